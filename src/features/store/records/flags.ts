import { current } from '@reduxjs/toolkit';

import { DAY_MS } from '../../../shared/datetime';
import type { DoseEntry } from '../../../shared/schemas';
import { findStoredFlagReasons } from '../../dosing';
import type { RecordsState } from '../types';
import { getEntriesBetween, getEntryTimeMs } from './entryTimes';
import { getDoseGroups } from './queries';

/** Returns the doses in [fromMs, toMs] whose flag is out of date, corrected. Linear in `sortedDoses`. */
function findReflaggedDoses(
  sortedDoses: DoseEntry[],
  fromMs: number,
  toMs: number,
): DoseEntry[] {
  const timesMs = sortedDoses.map(getEntryTimeMs);
  let startIndex = 0;
  let endIndex = 0;

  return sortedDoses.flatMap(dose => {
    const givenAtMs = getEntryTimeMs(dose);
    if (givenAtMs < fromMs || givenAtMs > toMs) {
      return [];
    }
    while ((timesMs[startIndex] ?? Infinity) < givenAtMs - DAY_MS) {
      startIndex += 1;
    }
    while ((timesMs[endIndex] ?? Infinity) <= givenAtMs + DAY_MS) {
      endIndex += 1;
    }
    const nearbyDoses = sortedDoses.slice(startIndex, endIndex);
    const flagReason = findStoredFlagReasons(dose, nearbyDoses)[0] ?? null;
    const flagged = flagReason !== null;
    return dose.flagReason === flagReason && dose.flagged === flagged
      ? []
      : { ...dose, flagged, flagReason };
  });
}

/** Refreshes a person's flags from 24 h before the first of `changedDoses` to 24 h after the last. */
export function refreshFlags(
  draft: RecordsState,
  profileId: string,
  changedDoses: DoseEntry[],
): void {
  if (changedDoses.length === 0) {
    return;
  }
  const timesMs = changedDoses.map(getEntryTimeMs);
  const fromMs = timesMs.reduce((a, b) => Math.min(a, b)) - DAY_MS;
  const toMs = timesMs.reduce((a, b) => Math.max(a, b)) + DAY_MS;

  // Reading through the draft would create a proxy for every episode.
  const records = current(draft);
  const doses = getEntriesBetween(
    getDoseGroups(records, profileId),
    fromMs - DAY_MS,
    toMs + DAY_MS,
  );
  const reflaggedDoses = findReflaggedDoses(doses, fromMs, toMs);
  const reflaggedById = new Map(reflaggedDoses.map(dose => [dose.id, dose]));
  for (const episodeId of new Set(reflaggedDoses.map(dose => dose.episodeId))) {
    draft.dosesByEpisodeId[episodeId] = records.dosesByEpisodeId[
      episodeId
    ]!.map(dose => reflaggedById.get(dose.id) ?? dose);
  }
}
