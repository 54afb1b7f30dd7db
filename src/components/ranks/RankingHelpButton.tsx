import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  DividedList,
  Icon,
  ListRow,
  Sheet,
  Text,
  Touchable,
  useIsLargeText,
} from '@/components/ui';
import { MIN_TOUCH_TARGET } from '@/constants';
import { useStanding } from '@/hooks/ranks/useLeaderboard';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormat } from '@/hooks/useFormat';
import type { LeaderboardSelection } from '@/lib/api/leaderboards';

const TOPICS = [
  { name: 'parks', icon: MapPin },
  { name: 'streak', icon: Flame },
  { name: 'sessions', icon: NotebookText },
  { name: 'ties', icon: Scale },
  { name: 'updates', icon: Clock },
] as const;

/** Says when the leaderboard was computed, and opens the sheet that explains ranking. */
export function RankingHelpButton({ selection }: { selection: LeaderboardSelection }) {
  const { t } = useTranslation(['ranks', 'common']);
  const { formatRelativeTime } = useFormat();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  // Keeps the age current while the screen stays open.
  useCurrentTimeMs();
  const computedAt = useStanding(selection).data?.computedAt;
  const updateText = computedAt && t('updated', { time: formatRelativeTime(computedAt) });
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={updateText ? `${updateText}. ${t('help.title')}` : t('help.title')}
        onPress={() => setIsOpen(true)}
        style={[styles.button, isLargeText && styles.narrowButton]}
      >
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {updateText}
        </Text>
        <Icon icon={Info} size={18} color="textSecondary" />
      </Touchable>
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title={t('help.title')}
        footer={<Button label={t('common:done')} variant="secondary" onPress={closeSheet} />}
      >
        <DividedList>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`help.${name}.title`)}
              subtitle={t(`help.${name}.text`)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  // Leaves a large title the width of its longest translation.
  narrowButton: { maxWidth: '45%' },
  text: { flexShrink: 1 },
});
