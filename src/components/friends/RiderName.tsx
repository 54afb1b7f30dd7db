import { StyleSheet } from 'react-native';
import { ProBadge, Row, Text, useIsLargeText } from '@/components/ui';
import type { TextVariant } from '@/constants';

interface RiderNameProps {
  name: string;
  isPro?: boolean;
  variant?: TextVariant;
}

/** The name shortens before the Pro badge does. */
export function RiderName({ name, isPro = false, variant = 'bodyStrong' }: RiderNameProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <Text variant={variant} numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
        {name}
      </Text>
      {isPro && <ProBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
