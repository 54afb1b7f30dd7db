import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Chip, ChipGroup, Icon, PopIn, Row, Stack, Text } from '@/components/ui';
import { useOwnEdits, useSuggestEdit } from '@/hooks/community/useSubmissions';
import { usePark } from '@/hooks/explore/usePark';
import { listUnknownChoiceFacts } from '@/lib/community/parkValues';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { useFactChoices } from './useFactChoices';

/** Asks for one unknown fact of the park that the rider has not already suggested. */
export function ParkQuestionCard({ parkId }: { parkId: string }) {
  const { t } = useTranslation('community');
  const choices = useFactChoices();
  const { data: park } = usePark(parkId);
  const ownEdits = useOwnEdits();
  const suggestion = useSuggestEdit(parkId);
  const [isSkipped, setIsSkipped] = useState(false);

  if (suggestion.isSuccess) {
    return (
      <Card role="status">
        <Row gap="md">
          <PopIn>
            <Icon icon={CircleCheck} color="success" />
          </PopIn>
          <Stack flex>
            <Text>{t('question.thanks')}</Text>
          </Stack>
        </Row>
      </Card>
    );
  }
  if (isSkipped || park?.status !== 'approved' || !ownEdits.firstPage) return null;

  const suggestedFields = ownEdits.items
    .filter((edit) => edit.park.id === park.id && edit.status === 'pending')
    .flatMap((edit) => edit.facts.map(({ name }) => name));
  const fact = listUnknownChoiceFacts(park).find((name) => !suggestedFields.includes(name));
  if (!fact) return null;

  const question = t(`question.${fact}`, { name: park.name });
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label" color="textSecondary">
          {t('question.title')}
        </Text>
        <Text variant="subheading">{question}</Text>
        <ChipGroup role="group" aria-label={question}>
          {choices[fact].map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              selected={suggestion.isPending && suggestion.variables.changes[fact] === value}
              disabled={suggestion.isPending}
              onPress={() => suggestion.mutate({ changes: { [fact]: value } })}
            />
          ))}
          <Chip label={t('question.skip')} onPress={() => setIsSkipped(true)} />
        </ChipGroup>
        {suggestion.error && <Banner tone="danger" message={getErrorMessage(suggestion.error)} />}
      </Stack>
    </Card>
  );
}
