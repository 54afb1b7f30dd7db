import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palettes } from '@/constants';

/** The opacities at the top and the bottom of each edge's gradient. */
const OPACITIES = { top: [0.55, 0], bottom: [0, 1] } as const;

/**
 * Darkens one edge of a photo. The top keeps the light status bar readable over a bright sky, and
 * the bottom fades into the dark background.
 */
export function PhotoScrim({ edge }: { edge: keyof typeof OPACITIES }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {OPACITIES[edge].map((opacity, offset) => (
              <Stop
                key={opacity}
                offset={offset}
                stopColor={palettes.dark.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, height: '40%', pointerEvents: 'none' },
  top: { top: 0 },
  // The overhang covers the photo's last pixel row, which a fractional height leaves exposed.
  bottom: { bottom: -1 },
});
