import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, ProBadge, Row, Stack, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';

interface RiderLineProps {
  rider: { handle: string; isPro: boolean };
  caption: string;
}

/** A rider's avatar and handle over `caption`. It fills its row and opens their profile. */
export function RiderLine({ rider: { handle, isPro }, caption }: RiderLineProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('PublicProfile', { handle })}
      style={styles.line}
    >
      <Avatar handle={handle} />
      <Stack flex>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.handle}>
            {handle}
          </Text>
          {isPro && <ProBadge />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  handle: { flexShrink: 1 },
});
