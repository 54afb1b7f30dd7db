import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, SegmentedControl, Stack } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import type { LeaderboardScope, LeaderboardSelection } from '@/lib/api/leaderboards';

const CATEGORIES = ['parks', 'streak', 'sessions'] as const;
const SCOPES = ['local', 'national', 'global', 'friends'] as const;

interface LeaderboardControlsProps {
  selection: LeaderboardSelection;
  onChange: (selection: LeaderboardSelection) => void;
}

export function LeaderboardControls({ selection, onChange }: LeaderboardControlsProps) {
  const { t } = useTranslation('ranks');
  const { formatCountry } = useFormat();
  const { homeCity, homeCountry } = useMe();
  const scopeNames: Record<LeaderboardScope, string> = {
    local: homeCity?.name ?? t('scopes.local'),
    national: formatCountry(homeCountry),
    global: t('scopes.global'),
    friends: t('scopes.friends'),
  };

  return (
    <Stack gap="sm">
      <SegmentedControl
        label={t('categories.label')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        value={selection.category}
        onChange={(category) => onChange({ ...selection, category })}
      />
      <ChipGroup scroll role="radiogroup" aria-label={t('scopes.label')}>
        {SCOPES.map((scope) => (
          <Chip
            key={scope}
            role="radio"
            label={scopeNames[scope]}
            icon={scope === 'local' ? MapPin : undefined}
            selected={scope === selection.scope}
            onPress={() => onChange({ ...selection, scope })}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
