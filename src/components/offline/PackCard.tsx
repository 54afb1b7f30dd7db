import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Icon, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import type { LabelledPackRow } from '@/hooks/offline/usePackRows';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { isNetworkError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { memoByValue } from '@/lib/query/memoByValue';
import { CountryThumbnail } from './CountryThumbnail';
import { PackActions, type PackHandlers } from './PackActions';

const statusMarks = {
  current: { icon: CircleCheck, color: 'success' },
  outdated: { icon: RefreshCw, color: 'accentText' },
  locked: { icon: Lock, color: 'pro' },
} as const;

function PackStatusLine({ row: { status, downloadedAt } }: { row: LabelledPackRow }) {
  const { t } = useTranslation('offline');
  const { formatDate } = useFormat();
  if (status !== 'current' && status !== 'outdated' && status !== 'locked') {
    return null;
  }
  const { icon, color } = statusMarks[status];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color} style={styles.shrinking}>
        {t(`status.${status}`, { date: downloadedAt && formatDate(downloadedAt, 'short') })}
      </Text>
    </Row>
  );
}

function PackProgress({ row: { status, progress, label } }: { row: LabelledPackRow }) {
  const { t } = useTranslation('offline');
  if (status !== 'downloading' && status !== 'paused') {
    return null;
  }
  return (
    <Stack gap="sm">
      <ProgressBar
        progress={progress}
        label={t('progressLabel', { country: label })}
        color={status === 'paused' ? 'textSecondary' : 'accentText'}
        height={6}
      />
      <Text variant="caption" color="textSecondary">
        {t(`status.${status}`, { percent: Math.floor(progress * 100) })}
      </Text>
    </Stack>
  );
}

function PackFailure({ row: { error, status } }: { row: LabelledPackRow }) {
  const { t } = useTranslation('offline');
  if (status === 'paused' && isNetworkError(error)) {
    return <Banner tone="warning" message={t('waitingForSignal')} />;
  }
  return <Banner tone="danger" message={getErrorMessage(error)} />;
}

export const PackCard = memoByValue(function PackCard({
  row,
  ...handlers
}: PackHandlers & { row: LabelledPackRow }) {
  const { t } = useTranslation('offline');
  const { formatBytes, formatNumber } = useFormat();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      <Row gap="md" wrap justify="flex-end">
        {!isNarrow && <CountryThumbnail country={row.country} />}
        <Stack flex style={styles.texts}>
          <Text variant="bodyStrong">{row.label}</Text>
          <Text variant="caption" color="textSecondary">
            {t('packSize', {
              count: row.parkCount,
              parkCount: formatNumber(row.parkCount),
              size: formatBytes(row.bytes),
            })}
          </Text>
          <PackStatusLine row={row} />
        </Stack>
        <PackActions row={row} {...handlers} />
      </Row>
      <PackProgress row={row} />
      {row.error !== undefined && <PackFailure row={row} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  texts: { minWidth: 120, gap: 2 },
  shrinking: { flexShrink: 1 },
});
