import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Row } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LeaderboardScope } from '@/lib/api/leaderboards';

const SCOPES = ['local', 'national', 'global', 'friends'] as const;

interface ScopeChipsProps {
  value: LeaderboardScope;
  onChange: (scope: LeaderboardScope) => void;
}

/** The four scopes on one line. The selected one names its place, unless the window is narrow. */
export function ScopeChips({ value, onChange }: ScopeChipsProps) {
  const { t } = useTranslation('ranks');
  const { formatCountry } = useFormat();
  const { homeCity, homeCountry } = useMe();
  const isNarrow = useIsNarrowWindow();
  const placeNames: Partial<Record<LeaderboardScope, string>> = {
    local: homeCity?.name,
    national: formatCountry(homeCountry),
  };

  return (
    <Row role="radiogroup" aria-label={t('scopes.label')} gap={isNarrow ? 'xs' : 'sm'}>
      {SCOPES.map((scope) => {
        const isSelected = scope === value;
        const scopeName = t(`scopes.${scope}`);
        const placeName = placeNames[scope];
        return (
          <View key={scope} style={styles.chip}>
            <Chip
              stretched
              role="radio"
              label={placeName && isSelected && !isNarrow ? placeName : scopeName}
              aria-label={placeName ? `${scopeName}, ${placeName}` : scopeName}
              selected={isSelected}
              onPress={() => onChange(scope)}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The limit truncates a long place name before it crowds out the other scopes.
  chip: { flexGrow: 1, maxWidth: '40%' },
});
