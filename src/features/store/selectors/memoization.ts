import {
  createSelectorCreator,
  lruMemoize,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../types';

/** Enough for both drugs of a few hundred people. */
const DEFAULT_MAX_KEY_COUNT = 500;

/** `shallowEqual` lists an array's keys as strings, which is slow for a person with hundreds of episodes. */
function isShallowlyEqual(left: unknown, right: unknown): boolean {
  return Array.isArray(left) && Array.isArray(right)
    ? left.length === right.length &&
        left.every((item, index) => item === right[index])
    : shallowEqual(left, right);
}

/** Caches one result, and keeps its identity while a recomputed result is shallowly equal. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isShallowlyEqual },
}).withTypes<RootState>();

/** Keeps one selector instance per key, so that calls with different keys do not evict each other's result. */
export function createKeyedSelector<Keys extends (string | number)[], Result>(
  createInstance: (...keys: Keys) => (state: RootState) => Result,
  maxKeyCount = DEFAULT_MAX_KEY_COUNT,
): (state: RootState, ...keys: Keys) => Result {
  const getInstance = weakMapMemoize(createInstance, { maxSize: maxKeyCount });
  return (state, ...keys) => getInstance(...keys)(state);
}
