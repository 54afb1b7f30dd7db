import { StyleSheet, View } from 'react-native';
import { avatarColors, type ColorName, radius } from '@/constants';
import { useTheme } from '@/lib/theme';
import { pickBySeed } from './hash';
import { Text } from './Text';

interface AvatarProps {
  handle: string;
  /** The diameter, without the ring. */
  size?: number;
  ring?: ColorName;
}

/** A rider's initials on a colour derived from `handle`. Decorative: show the handle beside it. */
export function Avatar({ handle, size = 40, ring }: AvatarProps) {
  const { colors } = useTheme();
  const backgroundColor = pickBySeed(avatarColors, handle.toLowerCase());
  const initials = (handle.replaceAll('_', '') || handle).slice(0, 2).toUpperCase();
  return (
    <View aria-hidden style={ring && [styles.ring, { borderColor: colors[ring] }]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Text
          variant="numeral"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.54 }}
        >
          {initials}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
