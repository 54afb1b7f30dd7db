import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeCityPrompt } from '@/components/ranks/HomeCityPrompt';
import { Leaderboard } from '@/components/ranks/Leaderboard';
import { LeaderboardControls } from '@/components/ranks/LeaderboardControls';
import { RankingHelpButton } from '@/components/ranks/RankingHelpButton';
import { Screen } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import type { LeaderboardSelection } from '@/lib/api/leaderboards';

export function RanksScreen() {
  const { t } = useTranslation('ranks');
  const { homeCity, isPro } = useMe();
  const [selection, setSelection] = useState<LeaderboardSelection>({
    category: 'parks',
    scope: homeCity ? 'local' : 'national',
  });

  return (
    <Screen
      header="large"
      title={t('title')}
      action={<RankingHelpButton selection={selection} />}
      controls={<LeaderboardControls selection={selection} onChange={setSelection} />}
    >
      {selection.scope === 'local' && !homeCity ? (
        <HomeCityPrompt />
      ) : (
        <Leaderboard
          key={`${selection.category}-${selection.scope}-${isPro}`}
          selection={selection}
        />
      )}
    </Screen>
  );
}
