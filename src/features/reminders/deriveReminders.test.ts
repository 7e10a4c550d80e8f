import fc from 'fast-check';

import { DRUGS } from '../../shared/schemas';
import { createHarnessWithChild } from '../../testing/storeHarness';
import { selectDoseStatus, selectNowMs, settingsChanged } from '../store';
import { deriveReminders, isReminderForDrug } from './deriveReminders';

const dosesArbitrary = fc.array(
  fc.record({
    drug: fc.constantFrom(...DRUGS),
    hour: fc.integer({ min: -30, max: 10 }),
    mg: fc.integer({ min: 40, max: 600 }),
  }),
  { maxLength: 8 },
);

test('at any later time, the upcoming reminders equal the next allowed times of the tiles', () => {
  fc.assert(
    fc.property(
      dosesArbitrary,
      fc.integer({ min: 10, max: 36 }),
      (doses, nowHour) => {
        const { dispatch, getState, logDoseAt, setHour, profileId } =
          createHarnessWithChild();
        dispatch(settingsChanged({ remindersByDefault: true }));
        doses.forEach(({ hour, ...input }) =>
          logDoseAt(profileId, hour, input),
        );
        const reminders = deriveReminders(getState());
        setHour(nowHour);

        for (const drug of DRUGS) {
          const upcoming = reminders.find(
            reminder =>
              isReminderForDrug(reminder, drug) &&
              reminder.fireAtMs > selectNowMs(getState()),
          );
          expect(upcoming?.fireAtMs ?? null).toBe(
            selectDoseStatus(getState(), profileId, drug)?.nextAllowedAtMs,
          );
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
