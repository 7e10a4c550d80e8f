import { refreshDevice } from '../../../features/store';
import { HOUR_MS, MINUTE_MS } from '../../../shared/datetime';
import { type Phone, TIME_ZONES } from '../createPhone';
import type { Command } from '../types';

/** What src/app does when the user comes back from the system settings. */
function returnToForeground(phone: Phone): void {
  phone.dispatch(refreshDevice());
  phone.app.reconciler.reconcile();
}

export const advanceTime: Command = ({ phone, random }) => {
  const minuteCount = random.pickItem([
    random.pickInteger(1, 120),
    random.pickItem([4, 4, 6, 6, 24]) * 60 - random.pickInteger(0, 2),
  ]);
  phone.referenceClock.nowMs += minuteCount * MINUTE_MS;
  phone.dispatch(refreshDevice());
  return true;
};

function createClockCommand(direction: 1 | -1): Command {
  return ({ phone, random }) => {
    const distanceMs = random.pickItem([
      6 * MINUTE_MS,
      HOUR_MS,
      5 * HOUR_MS,
      30 * HOUR_MS,
    ]);
    phone.clockOffsetMs += direction * distanceMs;
    returnToForeground(phone);
    return true;
  };
}

export const setClockBack = createClockCommand(-1);
export const setClockForward = createClockCommand(1);

export const correctClock: Command = ({ phone }) => {
  const wasWrong = phone.clockOffsetMs !== 0;
  phone.clockOffsetMs = 0;
  returnToForeground(phone);
  return wasWrong;
};

export const changeTimeZone: Command = ({ phone, random }) => {
  phone.timeZone = random.pickItem(
    TIME_ZONES.filter(timeZone => timeZone !== phone.timeZone),
  );
  returnToForeground(phone);
  return true;
};

export const changeNotificationPermission: Command = ({ phone, random }) => {
  const { permission } = phone.reminderScheduler;
  const wasGranted = permission.isGranted;
  permission.isGranted = !wasGranted || random.pickBoolean();
  returnToForeground(phone);
  return permission.isGranted !== wasGranted;
};
