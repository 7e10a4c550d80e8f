import type { Clock } from '../../src/shared/services';

/** A clock that reads `startMs` now and then runs at normal speed. */
export function createOffsetClock(startMs: number): Clock {
  const offsetMs = startMs - Date.now();
  return { getNowMs: () => Date.now() + offsetMs };
}
