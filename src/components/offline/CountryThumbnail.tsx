import { StyleSheet, View } from 'react-native';
import { CoverArt, Text } from '@/components/ui';
import { radius } from '@/constants';
import { useTheme } from '@/lib/theme';

const SIZE = 52;

export function CountryThumbnail({ country }: { country: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <CoverArt seed={country} terrain="pumpTrack" style={StyleSheet.absoluteFill} />
      <Text
        variant="numeral"
        color="onOverlay"
        allowFontScaling={false}
        align="center"
        style={[styles.code, { backgroundColor: colors.overlay }]}
      >
        {country}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    justifyContent: 'flex-end',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  code: { fontSize: 15, lineHeight: 18, letterSpacing: 1 },
});
