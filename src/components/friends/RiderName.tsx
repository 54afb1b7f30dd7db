import { StyleSheet } from 'react-native';
import { ProBadge, Row, Text, useIsLargeText } from '@/components/ui';
import type { TextVariant } from '@/constants';

interface RiderNameProps {
  name: string;
  isPro?: boolean;
  variant?: TextVariant;
}

/** The Pro badge moves below the name before the name shortens. */
export function RiderName({ name, isPro = false, variant = 'bodyStrong' }: RiderNameProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap style={styles.row}>
      <Text
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit={isLargeText}
        style={styles.name}
      >
        {name}
      </Text>
      {isPro && <ProBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, name: { flexShrink: 1 } });
