import {
  addProfile,
  createAppStore,
  type DoseInput,
  logDose,
  logTemperature,
  type ProfileFields,
  refreshDevice,
  selectActiveEpisode,
  selectCollections,
  selectDosesBetween,
  type TemperatureInput,
} from '../features/store';
import type { DoseEntry, TemperatureEntry } from '../shared/schemas';
import { LONDON_LOCALE } from './fixtures';
import { getHourMs } from './hours';

/** The input of an edit that changes nothing in `dose`. */
export function toDoseInput(dose: DoseEntry, profileId: string): DoseInput {
  return { ...dose, profileId, givenAtMs: Date.parse(dose.givenAt) };
}

export function toTemperatureInput(
  entry: TemperatureEntry,
  profileId: string,
): TemperatureInput {
  return { ...entry, profileId, takenAtMs: Date.parse(entry.takenAt) };
}

/** A store with a manual clock, which starts at 10:00 on 12 January 2027. */
export function createStoreHarness(locale = LONDON_LOCALE) {
  const device = { nowMs: getHourMs(10), locale };
  const clock = { getNowMs: () => device.nowMs };
  const store = createAppStore({
    clock,
    deviceLocale: { getLocale: () => ({ ...device.locale }) },
  });
  const { dispatch, getState } = store;
  const getCollections = () => selectCollections(getState());

  function findAdded<Item extends { id: string }>(
    before: Item[],
    after: Item[],
  ) {
    return after.find(item => !before.some(({ id }) => id === item.id))!;
  }

  return {
    store,
    dispatch,
    getState,
    device,
    clock,
    getCollections,
    getActiveEpisode: (profileId: string) =>
      selectActiveEpisode(getState(), profileId)!,
    getDoses: (profileId: string) =>
      selectDosesBetween(getState(), profileId, -Infinity, Infinity),

    setHour(hourCount: number) {
      device.nowMs = getHourMs(hourCount);
      dispatch(refreshDevice());
    },

    /** By default a child of 4 years and 16 kg. Returns the id. */
    addChild(fields: Partial<ProfileFields> = {}) {
      return dispatch(
        addProfile({
          name: 'Mia',
          birthDate: '2022-09-03',
          weightKg: 16,
          isAdultOverride: null,
          ...fields,
        }),
      );
    },

    /** By default 240 mg of paracetamol without a product. */
    logDoseAt(
      profileId: string,
      hourCount: number,
      input: Partial<DoseInput> = {},
    ) {
      const before = getCollections().doses;
      const undo = dispatch(
        logDose({
          profileId,
          drug: 'paracetamol',
          givenAtMs: getHourMs(hourCount),
          mg: 240,
          ml: null,
          unitCount: null,
          strength: null,
          productId: null,
          note: null,
          ...input,
        }),
      );
      return { undo, dose: findAdded(before, getCollections().doses) };
    },

    logTemperatureAt(profileId: string, hourCount: number, celsius = 38.5) {
      const before = getCollections().temperatures;
      const undo = dispatch(
        logTemperature({
          profileId,
          takenAtMs: getHourMs(hourCount),
          celsius,
          enteredFahrenheit: null,
          note: null,
        }),
      );
      return { undo, entry: findAdded(before, getCollections().temperatures) };
    },
  };
}

export type StoreHarness = ReturnType<typeof createStoreHarness>;

export function createHarnessWithChild() {
  const harness = createStoreHarness();
  return { ...harness, profileId: harness.addChild() };
}
