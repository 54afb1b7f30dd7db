import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import type { Park } from '@/lib/api/parks';
import { getConditionColor, isConditionCurrent } from '@/lib/community/conditions';

/** A park's latest report in a few words, for its card. It disappears when the report expires. */
export function ConditionSummary({
  condition,
}: {
  condition: NonNullable<Park['latestCondition']>;
}) {
  const { t } = useTranslation('community');
  if (!isConditionCurrent(condition, useCurrentTimeMs())) return null;
  const crowd = t(`conditions.values.${condition.crowd}`);
  const surface = t(`conditions.values.${condition.surface}`);
  return (
    <Text
      variant="captionStrong"
      color={getConditionColor(condition.surface)}
      aria-label={t('conditions.summary', { crowd, surface })}
    >
      {`• ${crowd} · ${surface}`}
    </Text>
  );
}
