import { useTranslation } from 'react-i18next';
import { StatRow } from '@/components/ui';
import { useTrickHistories } from '@/hooks/sessions/useLog';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { getToday } from '@/lib/sessions/time';

/** How often, and since when, the rider has practised `trick`. */
export function TrickHistoryCard({ trick }: { trick: string }) {
  const { t } = useTranslation('sessions');
  const { formatLocalDate, formatNumber } = useFormat();
  const isNarrow = useIsNarrowWindow();
  const history = useTrickHistories().data?.items.find(({ name }) => name === trick);
  if (!history) return null;

  const currentYear = getToday().slice(0, 4);
  const formatDay = (date: string) =>
    formatLocalDate(date, date.startsWith(currentYear) ? 'short' : 'medium');
  return (
    <StatRow
      valueVariant={isNarrow ? 'numeral' : 'heading'}
      stats={[
        {
          label: t('summary.sessions'),
          value: formatNumber(history.sessionCount),
          color: 'accentText',
        },
        { label: t('tricks.firstDate'), value: formatDay(history.firstDate) },
        { label: t('tricks.lastDate'), value: formatDay(history.lastDate) },
      ]}
    />
  );
}
