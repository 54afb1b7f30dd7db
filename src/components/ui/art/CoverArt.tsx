import { memo, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { type SkyName, skies, terrainColor } from '@/constants';
import { mixColors } from '@/lib/theme';
import { hashToFraction, pickBySeed } from '../hash';
import {
  SCENE_HEIGHT,
  SCENE_OVERFLOW,
  SCENE_WIDTH,
  type Terrain,
  type TerrainName,
  terrains,
} from './terrains';

const SKY_NAMES = Object.keys(skies) as SkyName[];
const SKY_TOP = -180;
const HORIZON = 215;
const FADE_HEIGHT = 56;
const RIDGE_STEP = 75;
const FULL_WIDTH = SCENE_WIDTH + 2 * SCENE_OVERFLOW;
const BOTTOM = SCENE_HEIGHT + 2;
const CLOSE_ALONG_BOTTOM = `V${BOTTOM} H${-SCENE_OVERFLOW} Z`;
const MIRROR_TRANSFORM = `translate(${SCENE_WIDTH} 0) scale(-1 1)`;

function createRidgePath(seed: string): string {
  const points = Array.from({ length: FULL_WIDTH / RIDGE_STEP + 1 }, (_, index) => {
    const jitter = hashToFraction(`${index}:${seed}`);
    const x = index * RIDGE_STEP - SCENE_OVERFLOW + (jitter - 0.5) * 40;
    const y = (index % 2 === 0 ? 162 : 180) + jitter * 14;
    return `${Math.round(x)} ${Math.round(y)}`;
  });
  return `M${points.join(' L')} ${CLOSE_ALONG_BOTTOM}`;
}

export interface CoverArtProps {
  /** Determines the sun's position, the ridge, the direction, and the default `sky`. */
  seed: string;
  terrain: TerrainName;
  sky?: SkyName;
  /** Fades the bottom edge into this colour. */
  fadeTo?: string;
  /** Must give the art a size. */
  style?: StyleProp<ViewStyle>;
}

/** A skatepark silhouette at dusk that fills a frame of any size and aspect ratio. */
export const CoverArt = memo(function CoverArt({
  seed,
  terrain,
  sky,
  fadeTo,
  style,
}: CoverArtProps) {
  const id = useId();
  const { top, horizon, sun } = skies[sky ?? pickBySeed(SKY_NAMES, `sky:${seed}`)];
  const { outline, rails, highlights }: Terrain = terrains[terrain];
  const silhouette = mixColors(terrainColor, top, 0.18);
  const isMirrored = hashToFraction(`direction:${seed}`) < 0.5;
  const fullWidth = { x: -SCENE_OVERFLOW, width: FULL_WIDTH };
  const vertical = { x1: 0, x2: 0, gradientUnits: 'userSpaceOnUse' } as const;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`${id}sky`} y1={SKY_TOP} y2={HORIZON} {...vertical}>
            <Stop offset={0} stopColor={mixColors(top, terrainColor, 0.6)} />
            <Stop offset={SKY_TOP / (SKY_TOP - HORIZON)} stopColor={top} />
            <Stop offset={1} stopColor={horizon} />
          </LinearGradient>
          <LinearGradient
            id={`${id}fade`}
            y1={SCENE_HEIGHT - FADE_HEIGHT}
            y2={SCENE_HEIGHT}
            {...vertical}
          >
            <Stop offset={0} stopColor={fadeTo ?? silhouette} stopOpacity={0} />
            <Stop offset={1} stopColor={fadeTo ?? silhouette} />
          </LinearGradient>
        </Defs>
        <Rect
          {...fullWidth}
          y={-SCENE_OVERFLOW}
          height={SCENE_OVERFLOW + SCENE_HEIGHT - 10}
          fill={`url(#${id}sky)`}
        />
        <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
          <Circle
            cx={112 + hashToFraction(`sunX:${seed}`) * 72}
            cy={128 + hashToFraction(`sunY:${seed}`) * 20}
            r={45}
            fill={sun}
          />
          <Path d={createRidgePath(seed)} fill={mixColors(horizon, top, 0.45)} />
          <Path d={`${outline} ${CLOSE_ALONG_BOTTOM}`} fill={silhouette} />
          {rails && (
            <Path
              d={rails}
              fill="none"
              stroke={silhouette}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          )}
          {highlights?.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={5} fill={sun} />
          ))}
        </G>
        {fadeTo && (
          <Rect
            {...fullWidth}
            y={BOTTOM - FADE_HEIGHT}
            height={FADE_HEIGHT}
            fill={`url(#${id}fade)`}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
