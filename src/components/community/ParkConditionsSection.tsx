import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Card,
  DividedList,
  Icon,
  RiseIn,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
  TextButton,
} from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useParkConditions } from '@/hooks/community/useConditions';
import { useFormat } from '@/hooks/useFormat';
import type { ParkCondition } from '@/lib/api/conditions';
import type { ParkDetail } from '@/lib/api/parks';
import { getConditionColor } from '@/lib/community/conditions';
import { CONDITION_ICONS } from './conditionIcons';
import { ParkSectionContent } from './ParkSectionContent';
import { ReportButton } from './ReportButton';

const skeleton = (
  <SkeletonGroup>
    <Skeleton height={52} borderRadius={radius.card} />
  </SkeletonGroup>
);

function ConditionRow({ report }: { report: ParkCondition }) {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormat();
  const author = report.isOwn ? t('you') : report.authorHandle;
  return (
    <Stack gap="sm" style={styles.row}>
      <Row wrap justify="space-between" style={styles.wrapped}>
        <Row wrap gap="lg" style={styles.wrapped}>
          {[report.crowd, report.vibe, report.surface].map((value) => (
            <Row key={value} gap="xs">
              <Icon icon={CONDITION_ICONS[value]} size={18} color={getConditionColor(value)} />
              <Text variant="control">{t(`conditions.values.${value}`)}</Text>
            </Row>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          {[author, formatRelativeTime(report.createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {report.note && (
        <Row align="flex-start">
          <Text color="textSecondary" style={styles.note}>
            {t('quote', { text: report.note })}
          </Text>
          {!report.isOwn && (
            <ReportButton
              label={t('report.titles.condition')}
              targetType="condition"
              targetId={report.id}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

function ConditionList({ reports }: { reports: ParkCondition[] }) {
  const { t } = useTranslation('community');
  const [isExpanded, setIsExpanded] = useState(false);

  if (reports.length === 0) return <Banner icon={Radio} message={t('conditions.empty')} />;
  return (
    <Card style={styles.card}>
      <DividedList>
        {(isExpanded ? reports : reports.slice(0, 1)).map((report) => (
          <RiseIn key={report.id}>
            <ConditionRow report={report} />
          </RiseIn>
        ))}
        {reports.length > 1 && (
          <TextButton
            color="textSecondary"
            aria-expanded={isExpanded}
            label={
              isExpanded
                ? t('conditions.showLatest')
                : t('conditions.showEarlier', { count: reports.length - 1 })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Card>
  );
}

export function ParkConditionsSection({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useParkConditions(park.id);
  if (park.status !== 'approved') return null;
  return (
    <>
      <SectionHeader
        title={t('conditions.section')}
        actionLabel={t('conditions.title')}
        onAction={() => navigation.navigate('ReportConditions', { parkId: park.id })}
      />
      <ParkSectionContent
        offlineMessage={t('conditions.offline')}
        query={query}
        skeleton={skeleton}
      >
        {({ reports }) => <ConditionList reports={reports} />}
      </ParkSectionContent>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { paddingVertical: 14 },
  wrapped: { flexShrink: 1, rowGap: spacing.xs },
  note: { flex: 1 },
});
