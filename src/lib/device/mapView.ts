import type { ComponentType, ReactNode } from 'react';
import type { Coordinates } from '@/lib/geo/distance';
import type { Region } from '@/lib/geo/region';

export interface MapMarker extends Coordinates {
  /** Must change with `content`: a native marker is a snapshot taken when it mounts. */
  key: string;
  /** The accessible name. */
  label: string;
  /** Centred on the coordinates. */
  content: ReactNode;
  zIndex?: number;
  onPress?: () => void;
}

/** Raster tiles stored as `{directory}/{z}/{x}/{y}`, without a file extension. */
export interface OfflineTiles {
  /** A file system path, not a `file://` URI. */
  directory: string;
  maxZoom: number;
}

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  /** The map moves here whenever it receives a new object. Gestures may then move it away. */
  targetRegion: Region;
  markers: readonly MapMarker[];
  /** False disables gestures. */
  interactive?: boolean;
  /** Replaces the platform's base map. */
  offlineTiles?: OfflineTiles | null;
  /** Called with the visible region when a movement ends. */
  onRegionChange?: (region: Region) => void;
  /** Called for a press that hits no marker. */
  onPress?: (coordinates: Coordinates) => void;
}

/** A map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
