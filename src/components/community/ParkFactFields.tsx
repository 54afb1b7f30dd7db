import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  type Choice,
  ChoiceChips,
  Field,
  FormTextField,
  ListGroup,
  MultiChoiceChips,
  Row,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants';
import { type ParkValues, textLimits } from '@/lib/community/forms';
import type { SingleChoiceFact } from '@/lib/community/parkValues';
import { useFactChoices } from './useFactChoices';

const YES_OR_NO_FACTS = ['kidFriendly', 'indoor', 'lit'] as const;

interface FieldsProps {
  control: Control<ParkValues>;
}

interface FactProps extends FieldsProps {
  name: SingleChoiceFact;
}

/** Choosing the selected value again makes the fact unknown. */
function useFactField({ control, name }: FactProps) {
  const { t } = useTranslation('community');
  const { field } = useController({ control, name });
  const options: readonly Choice<string | boolean>[] = useFactChoices()[name];
  return {
    label: t(`facts.${name}`),
    options,
    value: field.value,
    onChange: (value: string | boolean) => field.onChange(value === field.value ? null : value),
  };
}

function FactChips(props: FactProps) {
  return <ChoiceChips {...useFactField(props)} />;
}

function FactRow(props: FactProps) {
  const { label, options, value, onChange } = useFactField(props);
  return (
    <Row wrap justify="space-between" style={styles.factRow}>
      <Text variant="bodyStrong" style={styles.factLabel}>
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Row>
  );
}

export function ParkNameField({ control }: FieldsProps) {
  const { t } = useTranslation('community');
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('facts.name')}
      placeholder={t('parkForm.namePlaceholder')}
      autoCapitalize="words"
      returnKeyType="done"
      characterLimit={textLimits.parkName.max}
    />
  );
}

/** Every optional fact of a park. */
export function ParkFactFields({ control }: FieldsProps) {
  const { t } = useTranslation('community');
  const choices = useFactChoices();
  const { field: features } = useController({ control, name: 'features' });
  const [admission, admissionNote] = useWatch({ control, name: ['admission', 'admissionNote'] });
  return (
    <>
      <MultiChoiceChips
        label={t('facts.features')}
        options={choices.features}
        values={features.value}
        onChange={features.onChange}
      />
      <FactChips control={control} name="surface" />
      <FactChips control={control} name="admission" />
      {(admission === 'paid' || admissionNote !== '') && (
        <FormTextField
          control={control}
          name="admissionNote"
          label={t('facts.admissionNote')}
          placeholder={t('parkForm.admissionPlaceholder')}
          characterLimit={textLimits.parkNote.max}
        />
      )}
      <Field label={t('parkForm.amenities')} hint={t('parkForm.skipHint')}>
        <ListGroup>
          {YES_OR_NO_FACTS.map((name) => (
            <FactRow key={name} control={control} name={name} />
          ))}
        </ListGroup>
      </Field>
      <FormTextField
        control={control}
        name="hoursNote"
        label={t('facts.hoursNote')}
        placeholder={t('parkForm.hoursPlaceholder')}
        characterLimit={textLimits.parkNote.max}
      />
    </>
  );
}

const styles = StyleSheet.create({
  factRow: { paddingVertical: spacing.sm },
  factLabel: { flexShrink: 1 },
});
