import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Sheet, Text } from '@/components/ui';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import { useFormat } from '@/hooks/useFormat';
import { type Badge, type BadgeStatus, MAX_PINNED_BADGES } from '@/lib/api/badges';
import { BadgeHeading } from '../BadgeHeading';

interface PinButtonProps {
  badge: Badge;
  /** In the order in which they were pinned. */
  pinnedBadges: Badge[];
  onChangePins: (badgeIds: string[]) => void;
}

/** At the limit, a new pin replaces the oldest one. */
function PinButton({ badge, pinnedBadges, onChangePins }: PinButtonProps) {
  const { t } = useTranslation('pro');
  const { getName } = useBadgeText();
  const otherIds = pinnedBadges.map(({ id }) => id).filter((id) => id !== badge.id);

  if (otherIds.length < pinnedBadges.length) {
    return (
      <Button
        variant="secondary"
        icon={PinOff}
        label={t('badges.unpin')}
        onPress={() => onChangePins(otherIds)}
      />
    );
  }
  const replacedBadge = pinnedBadges.at(-MAX_PINNED_BADGES);
  return (
    <Button
      icon={Pin}
      label={
        replacedBadge ? t('badges.pinInstead', { name: getName(replacedBadge) }) : t('badges.pin')
      }
      onPress={() => onChangePins([...otherIds, badge.id].slice(-MAX_PINNED_BADGES))}
    />
  );
}

interface BadgeSheetProps extends Omit<PinButtonProps, 'badge'> {
  status: BadgeStatus;
  onClose: () => void;
}

export function BadgeSheet({ status, onClose, ...pins }: BadgeSheetProps) {
  const { t } = useTranslation('pro');
  const { formatDate } = useFormat();
  const { getName, getProgress } = useBadgeText();
  const { badge, unlockedAt, progress } = status;
  const hasSteps = !unlockedAt && badge.criteria.threshold > 1;
  const lockedText = hasSteps ? getProgress(badge, progress) : t('badges.locked');

  return (
    <Sheet
      visible
      title={getName(badge)}
      onClose={onClose}
      footer={unlockedAt && <PinButton badge={badge} {...pins} />}
    >
      <BadgeHeading badge={badge} locked={!unlockedAt} />
      {hasSteps && (
        <ProgressBar label={lockedText} progress={progress / badge.criteria.threshold} />
      )}
      <Text color="textSecondary" align="center">
        {unlockedAt ? t('badges.unlockedOn', { date: formatDate(unlockedAt) }) : lockedText}
      </Text>
    </Sheet>
  );
}
