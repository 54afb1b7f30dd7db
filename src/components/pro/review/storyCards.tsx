import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { YearInReview } from '@/lib/api/stats';
import { StoryFrame } from './StoryFrame';
import { BadgeRow, BigNumber, FigureGrid, MonthBars, Ranking } from './StoryParts';

interface CardProps {
  review: YearInReview;
}

function SessionsCard({ review: { year, sessionCount, sessionsByMonth } }: CardProps) {
  const { t } = useTranslation('pro');
  const { formatLocalDate } = useFormat();
  const months = sessionsByMonth.map((count, index) => ({
    date: `${year}-${String(index + 1).padStart(2, '0')}-01`,
    sessionCount: count,
  }));
  const busiestMonth = months.reduce((busiest, month) =>
    month.sessionCount > busiest.sessionCount ? month : busiest,
  );
  return (
    <StoryFrame year={year} sky="sunset" terrain="bowl" lead={t('review.sessionsLead')}>
      <BigNumber value={sessionCount} unit={t('review.sessionsUnit', { count: sessionCount })} />
      <MonthBars months={months} />
      <Text>
        {t('review.busiestMonth', { month: formatLocalDate(busiestMonth.date, 'monthName') })}
      </Text>
    </StoryFrame>
  );
}

function useRideTime(rideSeconds: number): { value: number; unit: string } {
  const { t } = useTranslation('pro');
  const isUnderAnHour = rideSeconds < 3600;
  const count = Math.round(rideSeconds / (isUnderAnHour ? 60 : 3600));
  const unit = t(isUnderAnHour ? 'review.minutesUnit' : 'review.hoursUnit', { count });
  return { value: count, unit };
}

function TimeCard({ review }: CardProps) {
  const { t } = useTranslation('pro');
  return (
    <StoryFrame year={review.year} sky="ocean" terrain="pumpTrack" lead={t('review.timeLead')}>
      <BigNumber {...useRideTime(review.rideSeconds)} />
      <FigureGrid
        figures={[
          { label: t('review.daysRidden'), value: review.rideDayCount },
          { label: t('review.longestStreak'), value: review.longestStreak },
        ]}
      />
    </StoryFrame>
  );
}

function ParksCard({ review: { year, parkCount, newParkCount, topParks } }: CardProps) {
  const { t } = useTranslation('pro');
  return (
    <StoryFrame year={year} sky="forest" terrain="stairs" lead={t('review.parksLead')}>
      <BigNumber value={parkCount} unit={t('review.parksUnit', { count: parkCount })} />
      {newParkCount > 0 && <Text>{t('review.newParks', { count: newParkCount })}</Text>}
      <Ranking items={topParks} />
    </StoryFrame>
  );
}

function TricksCard({ review: { year, topTricks } }: CardProps) {
  const { t } = useTranslation('pro');
  return (
    <StoryFrame year={year} sky="rose" terrain="miniRamp" lead={t('review.tricksLead')}>
      <Text variant="display" color="accentText" numberOfLines={2}>
        {topTricks[0]?.name}
      </Text>
      <Ranking items={topTricks} />
    </StoryFrame>
  );
}

function BadgesCard({ review: { year, badges } }: CardProps) {
  const { t } = useTranslation('pro');
  const visibleBadges = badges.slice(0, useIsTallWindow() ? 6 : 3);
  return (
    <StoryFrame year={year} sky="night" terrain="vert" lead={t('review.badgesLead')}>
      <BigNumber value={badges.length} unit={t('review.badgesUnit', { count: badges.length })} />
      <BadgeRow badges={visibleBadges} />
    </StoryFrame>
  );
}

function SummaryCard({ review }: CardProps) {
  const { t } = useTranslation('pro');
  const { sessionCount, parkCount } = review;
  const rideTime = useRideTime(review.rideSeconds);
  const isTall = useIsTallWindow();
  return (
    <StoryFrame year={review.year} sky="sunset" terrain="vert" lead={t('review.summaryLead')}>
      <FigureGrid
        figures={[
          { label: t('review.sessionsUnit', { count: sessionCount }), value: sessionCount },
          { label: rideTime.unit, value: rideTime.value },
          { label: t('review.parksUnit', { count: parkCount }), value: parkCount },
          { label: t('review.longestStreak'), value: review.longestStreak },
        ]}
      />
      {isTall && <BadgeRow badges={review.badges.slice(0, 3)} />}
    </StoryFrame>
  );
}

export interface StoryCard {
  Component: ComponentType<CardProps>;
  isShareable: boolean;
}

/** The cards that `review` has content for, in order. */
export function listStoryCards(review: YearInReview): StoryCard[] {
  return [
    { Component: SessionsCard, isShareable: true, hasContent: true },
    { Component: TimeCard, isShareable: true, hasContent: review.rideSeconds > 0 },
    // The names of a rider's regular parks give away where they live.
    { Component: ParksCard, isShareable: false, hasContent: true },
    { Component: TricksCard, isShareable: true, hasContent: review.topTricks.length > 0 },
    { Component: BadgesCard, isShareable: true, hasContent: review.badges.length > 0 },
    { Component: SummaryCard, isShareable: true, hasContent: true },
  ].filter((card) => card.hasContent);
}
