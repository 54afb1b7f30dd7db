import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { LogRow } from '@/lib/sessions/logRows';
import { getToday } from '@/lib/sessions/time';
import { SessionCard } from './SessionCard';

export function LogRowView({ row }: { row: LogRow }) {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatLocalDate } = useFormat();
  if (row.kind === 'session') return <SessionCard session={row.session} />;
  if (row.kind === 'queueHeader') return <SectionHeader title={t('log.onThisPhone')} />;

  const { month, sessionCount, durationSeconds } = row.total;
  const isCurrentYear = month.startsWith(getToday().slice(0, 4));
  const parts = [
    formatLocalDate(`${month}-01`, isCurrentYear ? 'monthName' : 'month'),
    t('sessionCount', { count: sessionCount }),
    durationSeconds > 0 && formatDuration(durationSeconds),
  ];
  return <SectionHeader title={parts.filter(Boolean).join(' · ')} />;
}
