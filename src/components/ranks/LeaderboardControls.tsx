import { useTranslation } from 'react-i18next';
import { SegmentedControl, Stack } from '@/components/ui';
import type { LeaderboardSelection } from '@/lib/api/leaderboards';
import { ScopeChips } from './ScopeChips';

const CATEGORIES = ['parks', 'streak', 'sessions'] as const;

interface LeaderboardControlsProps {
  selection: LeaderboardSelection;
  onChange: (selection: LeaderboardSelection) => void;
}

export function LeaderboardControls({ selection, onChange }: LeaderboardControlsProps) {
  const { t } = useTranslation('ranks');

  return (
    <Stack gap="sm">
      <SegmentedControl
        label={t('categories.label')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        value={selection.category}
        onChange={(category) => onChange({ ...selection, category })}
      />
      <ScopeChips value={selection.scope} onChange={(scope) => onChange({ ...selection, scope })} />
    </Stack>
  );
}
