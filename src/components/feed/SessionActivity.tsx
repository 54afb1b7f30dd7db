import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import { Row, Tag, Touchable } from '@/components/ui';
import { radius } from '@/constants';
import type { FeedPark } from '@/lib/api/feed';
import type { Schemas } from '@/lib/api/types';
import { createThemedStyles } from '@/lib/theme';
import { NewParkTag } from './NewParkTag';
import { SessionParkLink } from './SessionParkLink';

interface SessionActivityProps {
  session: Schemas['FeedSession'];
  park: FeedPark;
  handle: string;
  isOwn: boolean;
}

export function SessionActivity({ session, park, handle, isOwn }: SessionActivityProps) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const styles = useStyles();
  const { photoIds, trickTags } = session;
  const hasOnePhoto = photoIds.length === 1;

  function openPhoto(initialIndex: number) {
    const ownPhotoIds = isOwn ? photoIds : undefined;
    navigation.navigate('PhotoViewer', { photoIds, ownPhotoIds, initialIndex });
  }

  return (
    <>
      <SessionParkLink park={park} isCompact={photoIds.length > 0} />
      {photoIds.length > 0 && (
        <Row gap="xs">
          {photoIds.map((photoId, index) => (
            <Touchable
              key={photoId}
              aria-label={t('feed.photo', { index: index + 1, total: photoIds.length, handle })}
              onPress={() => openPhoto(index)}
              style={[styles.photo, { aspectRatio: hasOnePhoto ? 3 / 2 : 1 }]}
            >
              <RemotePhoto
                photoId={photoId}
                size={hasOnePhoto ? 'full' : 'thumbnail'}
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          ))}
        </Row>
      )}
      {(trickTags.length > 0 || park.isNewToViewer) && (
        <Row wrap gap="xs">
          {trickTags.map((trick) => (
            <Tag key={trick} label={trick} />
          ))}
          {park.isNewToViewer && <NewParkTag park={park} />}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.elevated,
  },
}));
