import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParkPicture } from '@/components/explore/ParkPicture';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Card, Icon, NumeralText, Row, Stack, Tag, Text, useIsLargeText } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useSessionPhotos } from '@/hooks/photos/useSessionPhotos';
import { useClockValue } from '@/hooks/useClockValue';
import { useFormat } from '@/hooks/useFormat';
import { translateErrorCode } from '@/lib/i18n/errorMessage';
import { memoByValue } from '@/lib/query/memoByValue';
import type { LoggedSession } from '@/lib/sessions/logRows';
import { addDays, getDurationSeconds, getToday } from '@/lib/sessions/time';

const SHOWN_TRICK_COUNT = 2;
export const THUMBNAIL_SIZE = 56;

function useDayLabel(localDate: string): string {
  const { t } = useTranslation('sessions');
  const { formatLocalDate } = useFormat();
  const today = useClockValue(getToday);
  if (localDate === today) return t('log.today');
  if (localDate === addDays(today, -1)) return t('log.yesterday');
  return formatLocalDate(localDate, localDate.startsWith(today.slice(0, 4)) ? 'weekday' : 'medium');
}

function SessionTags({
  session,
  hasQueuedPhotos,
}: {
  session: LoggedSession;
  hasQueuedPhotos: boolean;
}) {
  const { t } = useTranslation('sessions');
  const { trickTags, isQueued, isAutoClosed, isPrivate, refusal } = session;
  const tags = [
    isQueued &&
      !refusal && { icon: CloudUpload, label: t('log.waiting'), color: 'warning' as const },
    !isQueued &&
      hasQueuedPhotos && {
        icon: CloudUpload,
        label: t('log.photosWaiting'),
        color: 'warning' as const,
      },
    isAutoClosed && { icon: TimerOff, label: t('log.autoClosed') },
    isPrivate && { icon: EyeOff, label: t('log.private') },
    ...trickTags.slice(0, SHOWN_TRICK_COUNT).map((label) => ({ label })),
    trickTags.length > SHOWN_TRICK_COUNT && { label: `+${trickTags.length - SHOWN_TRICK_COUNT}` },
  ].filter((tag) => !!tag);
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

interface SessionCardProps {
  session: LoggedSession;
  /** False where the card only shows the session and does not open it. */
  isLink?: boolean;
}

export const SessionCard = memoByValue(function SessionCard({
  session,
  isLink = true,
}: SessionCardProps) {
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormat();
  const { park, refusal, notes } = session;
  const dayLabel = useDayLabel(session.localDate);
  const isLargeText = useIsLargeText();
  const photos = useSessionPhotos(session.id, session.photoIds);
  const openSession = () => navigation.navigate('SessionDetail', { sessionId: session.id });

  return (
    <Card
      outline={refusal ? 'danger' : undefined}
      onPress={isLink ? openSession : undefined}
      style={styles.card}
    >
      {!isLargeText && (
        <View style={styles.thumbnail}>
          <ParkPicture park={park} />
          {photos[0] && <PhotoImage photo={photos[0]} style={StyleSheet.absoluteFill} />}
        </View>
      )}
      <Stack flex gap="xxs">
        <Row wrap={isLargeText} align="flex-start" style={styles.heading}>
          <Text
            variant="bodyStrong"
            numberOfLines={2}
            style={isLargeText ? styles.fullWidth : styles.fill}
          >
            {park.name}
          </Text>
          {session.endedAt && !session.isAutoClosed && (
            <NumeralText variant="numeral" style={styles.duration}>
              {formatDuration(getDurationSeconds(session))}
            </NumeralText>
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {dayLabel} · {formatTime(session.startedAt, park.timeZone)}
        </Text>
        {refusal && (
          <Row gap="xs" align="flex-start">
            <Icon icon={CircleAlert} size={16} color="danger" />
            <Text variant="caption" color="danger" style={styles.fill}>
              {translateErrorCode(refusal.code, refusal.params)}
            </Text>
          </Row>
        )}
        {notes ? (
          <Text variant="caption" numberOfLines={1}>
            {notes}
          </Text>
        ) : null}
        <SessionTags session={session} hasQueuedPhotos={photos.some(({ uri }) => uri)} />
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
  duration: { flexShrink: 0, lineHeight: 21 },
  heading: { rowGap: 0 },
  fullWidth: { width: '100%' },
  fill: { flex: 1 },
  tags: { marginTop: spacing.xxs },
});
