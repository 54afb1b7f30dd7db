import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkScheme } from '@/components/pro/DarkScheme';
import { Story } from '@/components/pro/review/Story';
import { skeletons } from '@/components/pro/skeletons';
import { ActionSheet, EmptyState, IconButton, QueryContent, Screen, Stack } from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useBasicStats, useYearInReview } from '@/hooks/pro/useStats';
import type { RootScreenProps } from '@/navigation/types';

function NoReview({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation('pro');
  const openExplore = useOpenExplore();
  return (
    <EmptyState
      sky="sunset"
      terrain="miniRamp"
      icon={Sparkles}
      title={title}
      message={message}
      actionLabel={t('findPark')}
      onAction={() => openExplore()}
    />
  );
}

function Review({ year }: { year: number | undefined }) {
  const { t } = useTranslation('pro');
  return (
    <QueryContent query={useYearInReview(year)} skeleton={skeletons.review}>
      {(review) => {
        if (review.sessionCount > 0) return <Story key={review.year} review={review} />;
        return year ? (
          <NoReview title={t('review.emptyTitle', { year })} message={t('review.emptyMessage')} />
        ) : (
          <NoReview title={t('review.notReadyTitle')} message={t('review.notReadyMessage')} />
        );
      }}
    </QueryContent>
  );
}

export function YearInReviewScreen({ navigation, route }: RootScreenProps<'YearInReview'>) {
  const { t } = useTranslation('pro');
  const { isPro } = useMe();
  const stats = useBasicStats();
  const [isPickingYear, setIsPickingYear] = useState(false);
  const years = stats.data?.reviewYears ?? [];
  const requestedYear = route.params?.year || undefined;
  const year = requestedYear ?? years[0];

  function renderContent() {
    if (!isPro) {
      return (
        <EmptyState
          sky="sunset"
          terrain="miniRamp"
          icon={Lock}
          title={year ? t('review.yearTitle', { year }) : t('review.title')}
          message={t('review.lockedMessage')}
          actionLabel={t('goPro')}
          onAction={() => navigation.navigate('Paywall', { benefit: 'yearInReview' })}
        />
      );
    }
    return <Review year={requestedYear} />;
  }

  return (
    <DarkScheme>
      <Screen
        header="close"
        title={t('review.title')}
        action={
          isPro &&
          years.length > 1 && (
            <IconButton
              icon={CalendarDays}
              label={t('review.chooseYear')}
              onPress={() => setIsPickingYear(true)}
            />
          )
        }
      >
        <Stack flex style={{ paddingHorizontal: spacing.md }}>
          {renderContent()}
        </Stack>
      </Screen>
      <ActionSheet
        visible={isPickingYear}
        title={t('review.chooseYear')}
        onClose={() => setIsPickingYear(false)}
        actions={years.map((option) => ({
          label: String(option),
          icon: Sparkles,
          onPress: () => navigation.setParams({ year: option }),
        }))}
      />
    </DarkScheme>
  );
}
