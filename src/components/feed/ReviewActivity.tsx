import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ParkPicture } from '@/components/explore/ParkPicture';
import { Row, Stack, StarRating, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants';
import type { FeedPark } from '@/lib/api/feed';
import type { Schemas } from '@/lib/api/types';
import { NewParkTag } from './NewParkTag';

interface ReviewActivityProps {
  review: Schemas['FeedReview'];
  park: FeedPark;
}

export function ReviewActivity({ review, park }: ReviewActivityProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
      style={styles.review}
    >
      <Row gap="md">
        <View style={styles.thumbnail}>
          <ParkPicture park={park} />
        </View>
        <Stack flex gap="xs">
          <Text variant="bodyStrong">{park.name}</Text>
          <Row wrap>
            <StarRating stars={review.stars} />
            {park.isNewToViewer && <NewParkTag park={park} />}
          </Row>
        </Stack>
      </Row>
      <Text numberOfLines={4}>{review.text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm },
  thumbnail: { width: 56, height: 56, overflow: 'hidden', borderRadius: radius.thumbnail },
});
