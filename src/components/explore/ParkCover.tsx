import { CoverArt, type CoverArtProps, pickBySeed, type TerrainName } from '@/components/ui';

/** In order of precedence: a park's cover shows the first of these that it has. */
const FEATURE_TERRAINS: readonly (readonly [feature: string, terrain: TerrainName])[] = [
  ['bowl', 'bowl'],
  ['vert', 'vert'],
  ['pump_track', 'pumpTrack'],
  ['stairs', 'stairs'],
  ['rails', 'stairs'],
  ['mini_ramp', 'miniRamp'],
  ['street', 'stairs'],
];

const NEUTRAL_TERRAINS: readonly TerrainName[] = ['bank', 'pyramid', 'doubleBank'];

interface CoverPark {
  id: string;
  features?: readonly string[];
}

export function selectTerrain({ id, features = [] }: CoverPark): TerrainName {
  const match = FEATURE_TERRAINS.find(([feature]) => features.includes(feature));
  return match?.[1] ?? pickBySeed(NEUTRAL_TERRAINS, `terrain:${id}`);
}

interface ParkCoverProps extends Pick<CoverArtProps, 'fadeTo' | 'style'> {
  park: CoverPark;
}

/** The cover art of `park`, drawn from its id and features. */
export function ParkCover({ park, ...art }: ParkCoverProps) {
  return <CoverArt seed={park.id} terrain={selectTerrain(park)} {...art} />;
}
