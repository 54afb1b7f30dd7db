import { StyleSheet } from 'react-native';
import { ProBadge, Row, Text } from '@/components/ui';
import type { TextVariant } from '@/constants';

interface RiderNameProps {
  name: string;
  isPro?: boolean;
  variant?: TextVariant;
}

/** One line: the name shortens before the Pro badge does. */
export function RiderName({ name, isPro = false, variant = 'bodyStrong' }: RiderNameProps) {
  return (
    <Row>
      <Text variant={variant} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {isPro && <ProBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
