import { focusManager } from '@tanstack/react-query';
import { updateSettings } from '@/lib/stores/settings';
import { createSimulatedDevice } from '../simulatedDevice';
import type { DeviceState } from './previewConfig';
import { setTextScale } from './textScale';

export const previewDevice = createSimulatedDevice(window.rollcallPreviewConfig?.device);

export function setDevice(changes: Partial<DeviceState>): void {
  previewDevice.setState(changes);
  // On a phone these change while the rider is outside the app, so this counts as a return to it.
  if ('position' in changes || 'locationPermission' in changes) focusManager.onFocus();
}

window.rollcallPreview = {
  setDevice,
  setLanguage: (language) => updateSettings({ language }),
  setTextScale,
};
