import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field } from '@/components/ui';
import { useTrickSuggestions } from '@/hooks/sessions/useTrickSuggestions';
import { triggerHaptic } from '@/lib/haptics';
import { MAX_TRICK_COUNT } from '@/lib/sessions/limits';
import { AddTrickSheet } from './AddTrickSheet';

const SUGGESTION_COUNT = 5;

interface TrickPickerProps {
  label: string;
  tricks: readonly string[];
  onChange: (tricks: string[]) => void;
}

/** Toggles suggested tricks and adds typed ones. A chip keeps its position when it is toggled. */
export function TrickPicker({ label, tricks, onChange }: TrickPickerProps) {
  const { t } = useTranslation('sessions');
  const suggestions = useTrickSuggestions();
  const [addedTricks, setAddedTricks] = useState(tricks);
  const [isAdding, setIsAdding] = useState(false);
  const shownTricks = new Set([
    ...suggestions.slice(0, SUGGESTION_COUNT),
    ...addedTricks,
    ...tricks,
  ]);
  const isFull = tricks.length >= MAX_TRICK_COUNT;

  function toggleTrick(trick: string) {
    triggerHaptic('selection');
    onChange(tricks.includes(trick) ? tricks.filter((name) => name !== trick) : [...tricks, trick]);
  }

  function addTricks(names: string[]) {
    setAddedTricks([...addedTricks, ...names]);
    onChange([...new Set([...tricks, ...names])].slice(0, MAX_TRICK_COUNT));
    setIsAdding(false);
  }

  return (
    <Field label={label} hint={isFull ? t('tricks.limit', { count: MAX_TRICK_COUNT }) : undefined}>
      <ChipGroup role="group" aria-label={label}>
        {[...shownTricks].map((trick) => (
          <Chip
            key={trick}
            role="checkbox"
            label={trick}
            selected={tricks.includes(trick)}
            disabled={isFull && !tricks.includes(trick)}
            onPress={() => toggleTrick(trick)}
          />
        ))}
        {!isFull && <Chip icon={Plus} label={t('tricks.add')} onPress={() => setIsAdding(true)} />}
      </ChipGroup>
      {isAdding && (
        <AddTrickSheet
          suggestions={suggestions.filter((trick) => !tricks.includes(trick))}
          onAdd={addTricks}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
