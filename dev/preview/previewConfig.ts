import type { LocationPermission, Position } from '../../src/lib/device/location';
import type { Language } from '../../src/locales';

export interface DeviceState {
  /** Null means that no fix arrives. */
  position: Position | null;
  locationPermission: LocationPermission;
  isOffline: boolean;
}

/** Set as `window.rollcallPreviewConfig` before the bundle loads; it overrides the defaults. */
export interface PreviewConfig {
  apiUrl?: string;
  hideControls?: boolean;
  device?: Partial<DeviceState>;
}

declare global {
  interface Window {
    rollcallPreviewConfig?: PreviewConfig;
    rollcallPreview: {
      setDevice(changes: Partial<DeviceState>): void;
      setLanguage(language: Language): Promise<void>;
      setTextScale(scale: number): void;
    };
  }
}
