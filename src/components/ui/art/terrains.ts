/**
 * Cover art is drawn in a 300 × 280 scene that always stays fully visible. Shapes continue to
 * `SCENE_OVERFLOW` on each side and above it, which fills frames of any aspect ratio.
 */
export const SCENE_WIDTH = 300;
export const SCENE_HEIGHT = 280;
export const SCENE_OVERFLOW = 600;

export interface Terrain {
  /** The silhouette's top edge as SVG path data, from x = -600 to x = 900. */
  outline: string;
  /** Stroked SVG path data: rails, fences and lamp posts. */
  rails?: string;
  /** Points drawn in the sun's colour: coping and lamps. */
  highlights?: readonly (readonly [x: number, y: number])[];
}

export const terrains = {
  bowl: {
    outline: 'M-600 150 H23 C23 205 55 230 120 230 H180 C245 230 277 205 277 150 H900',
    highlights: [
      [23, 150],
      [277, 150],
    ],
  },
  vert: {
    outline: 'M-600 96 H26 V128 C26 190 66 226 126 226 H174 C234 226 274 190 274 128 V96 H900',
    rails: 'M-28 96 V68 H8 V96 M292 96 V68 H328 V96',
    highlights: [
      [26, 96],
      [274, 96],
    ],
  },
  miniRamp: {
    outline: 'M-600 180 H44 C50 216 78 238 116 238 H184 C222 238 250 216 256 180 H900',
    rails: 'M-16 180 V152 H24 V180 M4 152 V180 M276 180 V152 H316 V180 M296 152 V180',
    highlights: [
      [44, 180],
      [256, 180],
    ],
  },
  stairs: {
    outline:
      'M-600 162 H48 V182 H74 V202 H100 V222 H126 V244 H186 L244 200 H330 V244 H420 L470 214 H900',
    rails: 'M40 162 V122 L138 196 V244 M88 158 V202',
  },
  pumpTrack: {
    outline: `M-600 212 q25 -40 50 0 ${'t50 0 '.repeat(29)}`,
  },
  bank: {
    outline: 'M-600 206 H-70 L-20 238 H128 L222 186 H340 L420 238 H900',
    rails: 'M266 186 V96 Q266 84 254 84 H244',
    highlights: [[242, 89]],
  },
  pyramid: {
    outline: 'M-600 196 H-90 L-30 240 H40 L112 202 H188 L260 240 H330 L390 196 H900',
    rails: 'M22 240 V118 Q22 106 34 106 H44',
    highlights: [[46, 111]],
  },
  doubleBank: {
    outline: 'M-600 178 H28 L112 240 H204 L268 206 H900',
    rails: 'M-24 178 V152 H14 V178',
  },
} satisfies Record<string, Terrain>;

export type TerrainName = keyof typeof terrains;
