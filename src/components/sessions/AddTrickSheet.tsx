import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, Sheet, TextField } from '@/components/ui';
import { MAX_TRICK_LENGTH } from '@/lib/sessions/limits';
import { parseTricks } from '@/lib/sessions/tricks';
import { countCharacters } from '@/lib/validation';

const MATCH_COUNT = 12;

interface AddTrickSheetProps {
  suggestions: readonly string[];
  onAdd: (tricks: string[]) => void;
  onClose: () => void;
}

export function AddTrickSheet({ suggestions, onAdd, onClose }: AddTrickSheetProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const [text, setText] = useState('');
  const tricks = parseTricks(text);
  const isTooLong = tricks.some((trick) => countCharacters(trick) > MAX_TRICK_LENGTH);
  const canAdd = tricks.length > 0 && !isTooLong;
  // A suggestion completes the last trick of the typed list.
  const matches = suggestions.filter((trick) => trick.includes(tricks.at(-1) ?? ''));

  return (
    <Sheet
      visible
      title={t('tricks.add')}
      onClose={onClose}
      footer={
        <Button label={t('tricks.confirm')} disabled={!canAdd} onPress={() => onAdd(tricks)} />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        label={t('tricks.name')}
        placeholder={t('tricks.placeholder')}
        error={isTooLong ? t('common:validation.tooLong', { count: MAX_TRICK_LENGTH }) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => canAdd && onAdd(tricks)}
      />
      <ChipGroup>
        {matches.slice(0, MATCH_COUNT).map((trick) => (
          <Chip key={trick} label={trick} onPress={() => onAdd([...tricks.slice(0, -1), trick])} />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
