import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import type { Language } from '@/locales';
import { deviceStore } from './deviceStore';

export type Units = 'metric' | 'imperial';

export interface Settings {
  theme: 'system' | 'dark' | 'light';
  units: 'system' | Units;
  language: 'system' | Language;
}

const STORAGE_KEY = 'rollcall.settings';
const DEFAULT_SETTINGS: Settings = { theme: 'system', units: 'system', language: 'system' };

const settingsAtom = atom(DEFAULT_SETTINGS);

export async function restoreSettings(): Promise<void> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  deviceStore.set(settingsAtom, { ...DEFAULT_SETTINGS, ...JSON.parse(storedJson ?? '{}') });
}

export function getSettings(): Settings {
  return deviceStore.get(settingsAtom);
}

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  const settings = { ...getSettings(), ...changes };
  deviceStore.set(settingsAtom, settings);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function useSettings(): Settings {
  return useAtomValue(settingsAtom, { store: deviceStore });
}
