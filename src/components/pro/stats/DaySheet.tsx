import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParkPicture } from '@/components/explore/ParkPicture';
import { DividedList, ErrorState, IconButton, ListRow, Sheet, SkeletonRows } from '@/components/ui';
import { radius } from '@/constants';
import { useLog } from '@/hooks/sessions/useLog';
import { useFormat } from '@/hooks/useFormat';
import { getDurationSeconds } from '@/lib/sessions/time';

interface DaySheetProps {
  date: string;
  /** The dates that have a session, oldest first. */
  rideDates: string[];
  /** `undefined` closes the sheet. */
  onChangeDate: (date: string | undefined) => void;
}

/** The sessions of one day of the heatmap. */
export function DaySheet({ date, rideDates, onChangeDate }: DaySheetProps) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const { formatDuration, formatLocalDate, formatTime } = useFormat();
  const log = useLog({ date });
  const earlierDate = rideDates[rideDates.indexOf(date) - 1];
  const laterDate = rideDates[rideDates.indexOf(date) + 1];

  return (
    <Sheet
      visible
      title={formatLocalDate(date, 'medium')}
      onClose={() => onChangeDate(undefined)}
      action={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('heatmap.earlier')}
            disabled={!earlierDate}
            onPress={() => onChangeDate(earlierDate)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('heatmap.later')}
            disabled={!laterDate}
            onPress={() => onChangeDate(laterDate)}
          />
        </>
      }
    >
      {log.isPending && <SkeletonRows count={1} />}
      {log.error && log.items.length === 0 ? (
        <ErrorState compact error={log.error} onRetry={log.refresh} />
      ) : null}
      <DividedList>
        {log.items.map(({ session: { id, park, startedAt, endedAt, isAutoClosed, trickTags } }) => (
          <ListRow
            key={id}
            title={park.name}
            subtitle={[formatTime(startedAt, park.timeZone), ...trickTags].join(' · ')}
            value={
              isAutoClosed ? undefined : formatDuration(getDurationSeconds({ startedAt, endedAt }))
            }
            leading={
              <View style={styles.thumbnail}>
                <ParkPicture park={park} />
              </View>
            }
            onPress={() => {
              onChangeDate(undefined);
              navigation.navigate('SessionDetail', { sessionId: id });
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, overflow: 'hidden', borderRadius: radius.thumbnail },
});
