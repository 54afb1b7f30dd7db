import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing } from '@/constants';
import { createRange } from '@/lib/createRange';
import { useTheme } from '@/lib/theme';
import { Card } from './Card';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One block in the shape of content that is loading. Wrap blocks in a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.tag,
}: SkeletonProps) {
  const backgroundColor = useTheme().colors.elevated;
  return <View style={{ width, height, borderRadius, backgroundColor }} />;
}

/** Pulses `children` and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Cards with a thumbnail beside three lines. */
export function SkeletonCards({ count = 5, thumbnailSize = 88 }) {
  return (
    <SkeletonGroup>
      {createRange(count).map((key) => (
        <Card key={key} style={styles.card}>
          <Skeleton width={thumbnailSize} height={thumbnailSize} borderRadius={radius.thumbnail} />
          <Stack flex gap="md">
            <Skeleton width="75%" height={16} />
            <Skeleton width="90%" height={12} />
            <Skeleton width="45%" height={12} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Rows with a circle beside two lines. */
export function SkeletonRows({ count = 7 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {createRange(count).map((key) => (
        <Row key={key} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <Stack flex gap="sm">
            <Skeleton width="55%" />
            <Skeleton width="30%" height={10} />
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md },
  row: { paddingVertical: spacing.xxs },
});
