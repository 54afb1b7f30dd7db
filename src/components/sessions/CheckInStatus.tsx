import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconComponent, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { createThemedStyles } from '@/lib/theme';

const PULSE_DURATION_MS = 1400;

function PulseRing() {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.7 * progress.get() }],
  }));
  return <Animated.View style={[styles.ring, pulseStyle]} />;
}

interface CheckInStatusProps {
  icon: IconComponent;
  parkName: string;
  title: string;
  message: string;
  isLocating?: boolean;
}

export function CheckInStatus({ icon, parkName, title, message, isLocating }: CheckInStatusProps) {
  const styles = useStyles();
  // On a small phone, the emblem would push the message under the buttons.
  const isCompact = !useIsTallWindow() && !isLocating;
  return (
    <Stack aria-live="polite" gap="sm" align="center" justify="center" style={styles.container}>
      {!isCompact && (
        <View style={styles.emblem}>
          {isLocating && <PulseRing />}
          <View style={[styles.disc, isLocating && styles.locatingDisc]}>
            <Icon icon={icon} size={30} color={isLocating ? 'onAccent' : 'accentText'} />
          </View>
        </View>
      )}
      <Text variant="label" color="textSecondary" align="center">
        {parkName}
      </Text>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1 },
  emblem: { marginBottom: spacing.md },
  disc: { padding: spacing.screen, borderRadius: radius.pill, backgroundColor: colors.surface },
  locatingDisc: { backgroundColor: colors.accent },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.accent },
  message: { maxWidth: 320 },
}));
