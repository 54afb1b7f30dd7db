// Workarounds for how react-native-maps 1.27 tracks a map's children on Android (MapView.java).
// A child that it loses track of can no longer be removed, and stays on the map.
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Keeps mounted `children` in order and appends new ones: an insertion overwrites its index. */
export function useAppendOnlyOrder(children: readonly ReactElement[]): ReactElement[] {
  const mountedKeys = useRef<ReactElement['key'][]>([]);
  const childrenByKey = new Map(children.map((child) => [child.key, child]));
  const keys = new Set([...mountedKeys.current, ...childrenByKey.keys()]);
  const orderedChildren = [...keys].flatMap((key) => childrenByKey.get(key) ?? []);

  useLayoutEffect(() => {
    mountedKeys.current = orderedChildren.map(({ key }) => key);
  });
  return orderedChildren;
}

/** A `key` that remounts the map when `children` change on a covered screen, which drops removals. */
export function useRemountKey(children: readonly ReactElement[]): number {
  const isDetached = !useIsFocused() && Platform.OS === 'android';
  const childKeys = children.map(({ key }) => key).join();
  const [state, setState] = useState({ childKeys, remountCount: 0 });

  if (state.childKeys !== childKeys) {
    setState({ childKeys, remountCount: state.remountCount + (isDetached ? 1 : 0) });
  }
  return state.remountCount;
}
