import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParkPicture } from '@/components/explore/ParkPicture';
import { Row, Stack, Text, Touchable, useIsLargeText } from '@/components/ui';
import { radius } from '@/constants';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import type { ParkReference } from '@/lib/api/contributions';
import type { Park } from '@/lib/api/parks';

interface ParkLineProps {
  park: Park | ParkReference;
  /** Replaces the park's place. */
  caption?: string;
  /** Shown under the caption. */
  children?: ReactNode;
}

/** A park's thumbnail beside its name and place. Large text takes the thumbnail's room. */
export function ParkLine({ park, caption, children }: ParkLineProps) {
  const isLargeText = useIsLargeText();
  const formatPlace = useFormatPlace();
  return (
    <Row gap="md">
      {!isLargeText && (
        <View style={styles.thumbnail}>
          <ParkPicture park={park} />
        </View>
      )}
      <Stack flex gap="xxs">
        <Text variant="subheading" numberOfLines={2}>
          {park.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption ?? formatPlace(park)}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

/** A `ParkLine` that opens Park Detail. */
export function ParkLink(props: ParkLineProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ParkDetail', { parkId: props.park.id })}
    >
      <ParkLine {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, overflow: 'hidden', borderRadius: radius.thumbnail },
});
