import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  HeroScreen,
  ListGroup,
  ListRow,
  NumeralText,
  Row,
  Stack,
  Tag,
  Text,
  useToast,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { LoggedSession } from '@/lib/sessions/logRows';
import { getDurationSeconds } from '@/lib/sessions/time';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { DiscardSessionSheet } from './DiscardSessionSheet';
import { HeroCover } from './HeroCover';
import { SessionNotesSection } from './SessionNotesSection';
import { SessionNotice } from './SessionNotice';
import { SessionPhotosSection } from './SessionPhotosSection';
import { SessionTricksSection } from './SessionTricksSection';

function SessionHeading({ session }: { session: LoggedSession }) {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatLocalDate, formatTime } = useFormat();
  const { park, endedAt, isPrivate } = session;
  const start = formatTime(session.startedAt, park.timeZone);
  const end = endedAt && !session.isAutoClosed ? formatTime(endedAt, park.timeZone) : undefined;
  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {park.name}
        </Text>
        <Text color="textSecondary">{formatLocalDate(session.localDate, 'long')}</Text>
      </Stack>
      <Card>
        <Row wrap justify="space-between" gap="md">
          <Stack>
            <NumeralText variant="title">
              {end ? formatDuration(getDurationSeconds(session)) : start}
            </NumeralText>
            <Text variant="caption" color="textSecondary">
              {end ? t('timeRange', { start, end }) : t('detail.checkedIn')}
            </Text>
          </Stack>
          {!session.refusal && (
            <Stack gap="xs" align="flex-end" style={{ maxWidth: '100%' }}>
              <Tag
                icon={isPrivate ? EyeOff : Users}
                label={t(isPrivate ? 'log.private' : 'detail.friends')}
              />
              {session.sharesPhotosWithPark && !isPrivate && (
                <Tag icon={Images} label={t('detail.photosShared')} />
              )}
            </Stack>
          )}
        </Row>
      </Card>
    </>
  );
}

/** One session in full. A queued one can be discarded; a synced one edited or deleted. */
export function SessionOverview({ session }: { session: LoggedSession }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id: sessionId, isQueued } = session;
  const sheetProps = { sessionId, onClose: () => setIsRemoving(false) };

  function handleRemoved() {
    showToast(t(isQueued ? 'discard.done' : 'deletion.done'));
    navigation.goBack();
  }

  return (
    <HeroScreen
      title={session.park.name}
      renderHero={(height) => <HeroCover park={session.park} height={height} />}
      renderActions={(variant) =>
        !isQueued && (
          <Button
            size="small"
            variant={variant === 'overlay' ? 'overlay' : 'secondary'}
            icon={Pencil}
            label={t('common:edit')}
            onPress={() => navigation.navigate('EditSession', { sessionId })}
          />
        )
      }
    >
      <SessionHeading session={session} />
      <SessionNotice session={session} />
      <SessionNotesSection session={session} />
      <SessionTricksSection tricks={session.trickTags} />
      <SessionPhotosSection session={session} />
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={t('detail.viewPark')}
          onPress={() => navigation.navigate('ParkDetail', { parkId: session.park.id })}
        />
        <ListRow
          destructive
          icon={Trash}
          title={t(isQueued ? 'discard.action' : 'deletion.action')}
          trailing={null}
          onPress={() => setIsRemoving(true)}
        />
      </ListGroup>
      {isRemoving && isQueued && (
        <DiscardSessionSheet {...sheetProps} onDiscarded={handleRemoved} />
      )}
      {isRemoving && !isQueued && <DeleteSessionSheet {...sheetProps} onDeleted={handleRemoved} />}
    </HeroScreen>
  );
}
