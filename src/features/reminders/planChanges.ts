import { shallowEqual } from 'react-redux';

import type { Reminder } from '../../shared/services';
import { type RootState, selectProfiles, selectRecentDoses } from '../store';
import { deriveReminders, isReminderForDrug } from './deriveReminders';
import { selectAreDosesComplete } from './selectors';

/** Android's limit. iOS allows 64. */
const MAX_PENDING_COUNT = 50;

type SchedulerSnapshot = {
  pending: Reminder[];
  delivered: Reminder[];
  nowMs: number;
};

/** Apply `idsToCancel` first: an id can be in both lists. */
type ReminderChanges = {
  idsToCancel: string[];
  remindersToSchedule: Reminder[];
};

function planDifference(
  validReminders: Reminder[],
  { pending, delivered, nowMs }: SchedulerSnapshot,
): ReminderChanges {
  const elapsedIds = new Set(
    validReminders
      .filter(({ fireAtMs }) => fireAtMs <= nowMs)
      .map(({ id }) => id),
  );
  // Android can deliver late, so a valid reminder can be pending after its `fireAtMs`.
  const overdue = pending.filter(({ id }) => elapsedIds.has(id));
  const upcoming = validReminders
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .slice(0, Math.max(0, MAX_PENDING_COUNT - overdue.length));
  const keptIds = new Set([...overdue, ...upcoming].map(({ id }) => id));

  return {
    idsToCancel: [
      ...pending.filter(({ id }) => !keptIds.has(id)),
      ...delivered.filter(({ id }) => !elapsedIds.has(id)),
    ].map(({ id }) => id),
    remindersToSchedule: upcoming.filter(
      reminder => !pending.some(other => shallowEqual(other, reminder)),
    ),
  };
}

/**
 * Existing reminders were calculated from doses that the store now lacks, so they
 * stay and none is added. A new dose can make one early, and a person who was entered
 * again has a new `profileId`, so a recent dose cancels everyone's reminders for its drug.
 */
function planWithIncompleteDoses(
  state: RootState,
  { pending, delivered }: SchedulerSnapshot,
): ReminderChanges {
  const recentDoses = selectProfiles(state).flatMap(({ id }) =>
    selectRecentDoses(state, id),
  );
  return {
    idsToCancel: [...pending, ...delivered]
      .filter(reminder =>
        recentDoses.some(({ drug }) => isReminderForDrug(reminder, drug)),
      )
      .map(({ id }) => id),
    remindersToSchedule: [],
  };
}

/** The calls that make the scheduler's reminders agree with `state`. */
export function planChanges(
  state: RootState,
  snapshot: SchedulerSnapshot,
): ReminderChanges {
  return selectAreDosesComplete(state)
    ? planDifference(deriveReminders(state), snapshot)
    : planWithIncompleteDoses(state, snapshot);
}
