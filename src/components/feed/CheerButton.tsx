import HandMetal from 'lucide-react-native/icons/hand-metal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Chip, Confetti } from '@/components/ui';
import { durations } from '@/constants';
import { useCheer } from '@/hooks/friends/useCheer';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { FeedItem } from '@/lib/api/feed';

const PULSE_SCALE = 1.15;
const PULSE_TIMING = { duration: durations.medium / 2 };

export function CheerButton({ item }: { item: FeedItem }) {
  const { t } = useTranslation('friends');
  const { formatNumber } = useFormat();
  const { isCheered, cheerCount, toggleCheer } = useCheer(item);
  const [cheerPressCount, setCheerPressCount] = useState(0);
  // On a narrow window, the word would truncate the rider's handle.
  const showsCount = useIsNarrowWindow() || cheerCount > 0;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (!isCheered) {
      setCheerPressCount(cheerPressCount + 1);
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    toggleCheer();
  }

  return (
    <Animated.View style={pulseStyle}>
      {cheerPressCount > 0 && <Confetti key={cheerPressCount} color="streak" radius={60} />}
      <Chip
        role="checkbox"
        aria-label={t('cheer.label', { handle: item.actor.handle, count: cheerCount })}
        icon={HandMetal}
        label={showsCount ? formatNumber(cheerCount) : t('cheer.action')}
        selected={isCheered}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
