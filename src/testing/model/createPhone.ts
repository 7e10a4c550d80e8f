import { createMemoryReminderScheduler } from '../../../dev/standIns/memoryReminderScheduler';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import {
  type Collections,
  selectCollections,
  type Undo,
} from '../../features/store';
import { truncateToMinute } from '../../shared/datetime';
import { LONDON_LOCALE } from '../fixtures';
import { createSchedulerProxy } from './device/createSchedulerProxy';
import { launchApp } from './device/launchApp';
import { type ListedReminder, listReminders } from './device/listReminders';
import { createEmptyData } from './expected/data';
import { createStorageModel, STORAGE_EVENT_HANDLERS } from './expected/storage';

/** Each has a formatter that prints `YYYY-MM-DD`. */
const DATE_FORMATTERS = Object.fromEntries(
  [
    'Europe/London',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  ].map(timeZone => [timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone })]),
);
export const TIME_ZONES = Object.keys(DATE_FORMATTERS);

export type OfferedUndo = {
  undo: Undo;
  /** Reverts the change in the model and returns whether it did. `null` once the undo has run or is cancelled. */
  revertModel: ((beforeUndo: Collections) => boolean) | null;
};

type Options = {
  name: string;
  /** The true time, which both phones share. */
  referenceClock: { nowMs: number };
  countEvent(name: string): void;
};

/** A device with the running app, and the model of what both must hold. */
export function createPhone({ name, referenceClock, countEvent }: Options) {
  const clock = { getNowMs: () => referenceClock.nowMs + phone.clockOffsetMs };
  const storage = createMemoryStorage();
  const reminderScheduler = createMemoryReminderScheduler(clock);
  reminderScheduler.permission.isGranted = true;
  let idCount = 0;

  function createId(): string {
    idCount += 1;
    phone.createdIds.push(`${name}-${idCount}`);
    return phone.createdIds.at(-1);
  }

  const phone = {
    name,
    referenceClock,
    countEvent,
    storage,
    reminderScheduler,
    schedulerProxy: createSchedulerProxy(reminderScheduler),
    clockOffsetMs: 0,
    timeZone: LONDON_LOCALE.timeZone,
    app: null as ReturnType<typeof launchApp>,
    /** The ids that the app has created in this step. */
    createdIds: [] as string[],
    /** The reminders at the start of this step, or at its launch. */
    previousReminders: [] as ListedReminder[],

    data: createEmptyData(),
    storageModel: createStorageModel(),
    /** The launch time, until the app has read the storage. */
    unreadSinceMs: null as number | null,
    undos: [] as OfferedUndo[],

    getNowMs: clock.getNowMs,
    getMinuteMs: () => truncateToMinute(clock.getNowMs()),
    getLocalDate: (timeMs = clock.getNowMs()) =>
      DATE_FORMATTERS[phone.timeZone].format(timeMs),
    dispatch: action => phone.app.store.dispatch(action),
    getCollections: () => selectCollections(phone.app.store.getState()),

    cancelUndos() {
      phone.undos = phone.undos.map(({ undo }) => ({
        undo,
        revertModel: null,
      }));
    },

    /** Lets the app finish its work, and applies its storage calls to the model. */
    async waitUntilIdle() {
      await phone.app.waitUntilIdle();
      for (const event of phone.app.storageProxy.events.splice(0)) {
        STORAGE_EVENT_HANDLERS[event](phone);
      }
    },

    /** Starts a new process. The previous one gets no further frame. */
    async launch() {
      phone.data = createEmptyData();
      phone.storageModel.pendingData = null;
      phone.unreadSinceMs = clock.getNowMs();
      phone.undos = [];
      phone.previousReminders = await listReminders(reminderScheduler);
      const deviceLocale = {
        getLocale: () => ({ ...LONDON_LOCALE, timeZone: phone.timeZone }),
      };
      phone.app = launchApp({
        storage,
        clock,
        deviceLocale,
        reminderScheduler: phone.schedulerProxy.scheduler,
        createId,
      });
      await phone.waitUntilIdle();
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
