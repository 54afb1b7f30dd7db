import { replaceEqualDeep } from '@tanstack/react-query';
import { type FunctionComponent, memo } from 'react';

/** `memo` for a list row. Each search returns new objects, so props are compared by value. */
export function memoByValue<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
