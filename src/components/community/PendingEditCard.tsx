import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ParkEdit } from '@/lib/api/contributions';
import { ComparisonMap } from './ComparisonMap';
import { DecisionButton } from './DecisionButton';
import { EditChanges } from './EditChanges';
import { ParkLink } from './ParkLine';
import type { Decisions } from './useDecisions';

export function PendingEditCard({ edit, decisions }: { edit: ParkEdit; decisions: Decisions }) {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormat();
  const target = { targetType: 'edit', targetId: edit.id } as const;
  const byline = { handle: edit.author.handle, age: formatRelativeTime(edit.createdAt) };
  return (
    <Card testID="edit-card">
      <Stack gap="md">
        <ParkLink park={edit.park} caption={t('moderation.byline', byline)} />
        <EditChanges edit={edit} />
        {edit.proposedPin && (
          <ComparisonMap
            subject={{ ...edit.proposedPin, name: t('edit.suggestedPin') }}
            others={[{ ...edit.park, name: t('edit.currentPin') }]}
          />
        )}
        {edit.note && <Text color="textSecondary">{t('quote', { text: edit.note })}</Text>}
        <Row wrap>
          <DecisionButton
            decisions={decisions}
            request={{ type: 'reject', ...target }}
            confirmation={{ kind: 'rejectEdit', name: edit.park.name }}
          />
          <DecisionButton
            decisions={decisions}
            request={{ type: 'approve', ...target }}
            variant="primary"
          />
        </Row>
      </Stack>
    </Card>
  );
}
