import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RemotePhoto } from '@/components/photos/RemotePhoto';
import { Row, StarRating, Text, Touchable } from '@/components/ui';
import { radius } from '@/constants';
import type { ActionRecord, FlaggedTarget } from '@/lib/api/moderation';
import { createThemedStyles } from '@/lib/theme';
import { ParkLink } from './ParkLine';
import { RiderLine } from './RiderLine';

interface TargetPreviewProps {
  type: ActionRecord['targetType'];
  id: string;
  content: FlaggedTarget['content'];
}

/** What a flag or an action is about, with its author and its park. */
export function TargetPreview({ type, id, content }: TargetPreviewProps) {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, park, stars, text } = content;
  if (!author) return park && <ParkLink park={park} />;
  return (
    <>
      <Row>
        <RiderLine
          rider={author}
          caption={park?.name ?? t(`common:disciplines.${author.discipline}`)}
        />
        {stars !== null && <StarRating stars={stars} />}
      </Row>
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
