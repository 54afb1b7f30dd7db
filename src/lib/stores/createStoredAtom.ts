import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom } from 'jotai';

/**
 * An atom kept in AsyncStorage under `storageKey`. It reads `undefined` until the stored value
 * has loaded, where jotai's `atomWithStorage` would give `defaultValue` and then suspend.
 */
export function createStoredAtom<Value>(storageKey: string, defaultValue: Value) {
  const valueAtom = atom<Value | undefined>(undefined);
  valueAtom.onMount = (setValue) => {
    AsyncStorage.getItem(storageKey).then((json) =>
      setValue((value?: Value) => value ?? (json === null ? defaultValue : JSON.parse(json))),
    );
  };
  return atom(
    (get) => get(valueAtom),
    (_get, set, value: Value) => {
      set(valueAtom, value);
      return AsyncStorage.setItem(storageKey, JSON.stringify(value));
    },
  );
}
