import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Choice, Icon, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { ParkEdit } from '@/lib/api/contributions';
import { getDistanceMeters } from '@/lib/geo/distance';
import { useFactChoices } from './useFactChoices';

type Fact = ParkEdit['facts'][number];

function useFormatFact(): (name: Fact['name'], fact: Fact['proposed']) => string {
  const { t } = useTranslation('community');
  const choices: Partial<Record<Fact['name'], readonly Choice<unknown>[]>> = useFactChoices();
  const { formatOpeningHours } = useFormat();
  return (name, fact) => {
    if (name === 'hoursNote' && typeof fact === 'string') return formatOpeningHours(fact);
    const labels = [fact ?? []]
      .flat()
      .map((value) => choices[name]?.find((choice) => choice.value === value)?.label ?? value);
    return labels.join(', ') || t('facts.unknown');
  };
}

interface ChangeProps {
  label: string;
  before?: string;
  after: string;
}

function Change({ label, before, after }: ChangeProps) {
  const { t } = useTranslation('community');
  const description = before && t('edit.change', { label, before, after });
  return (
    <Stack accessible role="group" aria-label={description} gap="xxs">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Row wrap style={styles.values}>
        {before && (
          <>
            <Text color="textSecondary" style={[styles.value, styles.before]}>
              {before}
            </Text>
            <Icon icon={ArrowRight} size={14} color="textSecondary" />
          </>
        )}
        <Text variant="bodyStrong" style={styles.value}>
          {after}
        </Text>
      </Row>
    </Stack>
  );
}

/** Each field of `edit`. The park's current value is shown only while the edit is pending. */
export function EditChanges({ edit }: { edit: ParkEdit }) {
  const { t } = useTranslation('community');
  const { formatDistance } = useFormat();
  const formatFact = useFormatFact();
  const { facts, park, proposedPin } = edit;
  const isPending = edit.status === 'pending';
  const distance = proposedPin && formatDistance(getDistanceMeters(park, proposedPin));
  return (
    <>
      {facts.map(({ name, current, proposed }) => (
        <Change
          key={name}
          label={t(`facts.${name}`)}
          before={isPending ? formatFact(name, current) : undefined}
          after={formatFact(name, proposed)}
        />
      ))}
      {distance && (
        <Change
          label={t('facts.pin')}
          after={isPending ? t('edit.pinMovedBy', { distance }) : t('edit.pinMoved')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: spacing.xxs },
  value: { flexShrink: 1 },
  before: { textDecorationLine: 'line-through' },
});
