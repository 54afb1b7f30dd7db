import { useTranslation } from 'react-i18next';
import type { Badge } from '@/lib/api/badges';

/** Words a badge from its id, metric and threshold. */
export function useBadgeText() {
  const { t } = useTranslation('pro');

  function getGoal({ criteria }: Badge): string {
    return t(`badges.goals.${criteria.metric}`, { count: criteria.threshold, defaultValue: '' });
  }

  // The default values cover a badge that the server gained after this version of the app.
  return {
    getName: ({ id, name }: Badge) => t(`badges.names.${id}`, { defaultValue: name }),
    getCriteria: ({ criteria }: Badge) =>
      t(`badges.criteria.${criteria.metric}`, { count: criteria.threshold, defaultValue: '' }),
    getRarity: ({ rarity }: Badge) => t(`badges.rarities.${rarity}`),
    getGoal,
    getProgress: (badge: Badge, progress: number) =>
      badge.criteria.threshold > 1
        ? t('badges.progress', { progress, goal: getGoal(badge) })
        : getGoal(badge),
  };
}
