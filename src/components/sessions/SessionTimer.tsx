import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { formatTimer } from '@/lib/format/dates';
import { getDurationSeconds } from '@/lib/sessions/time';

/** The time since `startedAt`. It owns the tick, so that nothing else re-renders each second. */
export function SessionTimer({ startedAt, style, ...text }: TextProps & { startedAt: string }) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    // Aligning each tick to the start keeps timer drift from skipping a second.
    const delayMs = 1000 - (Math.abs(nowMs - Date.parse(startedAt)) % 1000);
    const timer = setTimeout(() => setNowMs(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [nowMs, startedAt]);

  return (
    <Text role="timer" numberOfLines={1} style={[styles.digits, style]} {...text}>
      {formatTimer(getDurationSeconds({ startedAt }, nowMs))}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
