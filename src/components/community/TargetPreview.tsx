import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RiderRow } from '@/components/friends/RiderRow';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import { StarRating, Text, Touchable } from '@/components/ui';
import { radius } from '@/constants';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ActionRecord, FlaggedTarget } from '@/lib/api/moderation';
import { createThemedStyles } from '@/lib/theme';
import { ParkLink } from './ParkLine';

interface TargetPreviewProps {
  type: ActionRecord['targetType'];
  id: string;
  content: FlaggedTarget['content'];
}

/** What a flag or an action is about, with its author and its park. */
export function TargetPreview({ type, id, content }: TargetPreviewProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, park, parkName, stars, text } = content;
  const isNarrow = useIsNarrowWindow();
  const rating = stars !== null && <StarRating stars={stars} />;
  if (!author) return park && <ParkLink park={park} />;
  return (
    <>
      <RiderRow rider={author} subtitle={parkName ?? undefined}>
        {!isNarrow && rating}
      </RiderRow>
      {isNarrow && rating}
      {text && <Text>{text}</Text>}
      {type === 'photo' && (
        <Touchable
          aria-label={t('moderation.openPhoto')}
          onPress={() => navigation.navigate('PhotoViewer', { photoIds: [id] })}
          style={styles.photo}
        >
          <RemotePhoto photoId={id} size="full" style={StyleSheet.absoluteFill} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.elevated,
  },
}));
