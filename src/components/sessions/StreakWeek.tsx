import Check from 'lucide-react-native/icons/check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, LIMITED_TEXT_SCALE, Row, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { type StreakCalendar, useStreakCalendar } from '@/hooks/sessions/useStreakCalendar';
import { useFormat } from '@/hooks/useFormat';
import { getWeekDates } from '@/lib/sessions/time';
import { createThemedStyles } from '@/lib/theme';

type DayState = 'ridden' | 'queued' | 'frozen' | 'today' | 'missed' | 'upcoming';

function getDayState(date: string, calendar: StreakCalendar): DayState {
  if (calendar.riddenDates.includes(date)) return 'ridden';
  if (calendar.queuedDates.includes(date)) return 'queued';
  if (calendar.frozenDates.includes(date)) return 'frozen';
  if (date === calendar.today) return 'today';
  return date < calendar.today ? 'missed' : 'upcoming';
}

/** The signed-in rider's current week, from Monday: ridden, frozen and open dates. */
export function StreakWeek() {
  const { t } = useTranslation('sessions');
  const { formatLocalDate } = useFormat();
  const styles = useStyles();
  const calendar = useStreakCalendar();

  return (
    <Row justify="space-between" gap="sm">
      {getWeekDates(calendar.today).map((date) => {
        const state = getDayState(date, calendar);
        const isToday = date === calendar.today;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(`streak.days.${state}`, { day: formatLocalDate(date, 'weekdayName') })}
            style={styles.day}
          >
            <Text
              variant={isToday ? 'captionStrong' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            >
              {formatLocalDate(date, 'weekdayNarrow')}
            </Text>
            <View style={[styles.circle, styles[state]]}>
              {state === 'ridden' && <Icon icon={Check} size={18} color="onStatus" />}
              {state === 'queued' && <Icon icon={Check} size={18} color="streak" />}
              {state === 'frozen' && <Icon icon={Snowflake} size={18} color="onStatus" />}
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { flexShrink: 1, width: 34, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ridden: { backgroundColor: colors.streak },
  queued: { borderWidth: 2, borderColor: colors.streak },
  frozen: { backgroundColor: colors.freeze },
  today: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.streak },
  missed: { backgroundColor: colors.elevated },
  upcoming: { backgroundColor: colors.elevated },
}));
