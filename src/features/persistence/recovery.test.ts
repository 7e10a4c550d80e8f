import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { getHourMs } from '../../testing/hours';
import {
  createStoredValues,
  launchWithStorage,
} from '../../testing/persistenceHarness';
import {
  backupImported,
  buildRecordsState,
  selectAreEarlierDosesUnknown,
  selectDoseStatus,
  selectSettings,
  selectStorageNotice,
  settingsChanged,
} from '../store';
import { documentsSchema } from './documents';
import version1 from './fixtures/version1.json';

const STORED_VALUES = createStoredValues(version1);

async function launchWithFailedRead(values = STORED_VALUES) {
  const storage = createMemoryStorage(values);
  storage.faults.failsReads = true;
  const app = await launchWithStorage(storage, 12);
  async function recoverStorage() {
    storage.faults.failsReads = false;
    await app.persistence.retry();
  }
  return { ...app, recoverStorage };
}

describe('a failed read', () => {
  it('starts empty with a notice and earlier doses unknown', async () => {
    const { getCollections, getState } = await launchWithFailedRead();
    expect(getCollections().profiles).toEqual([]);
    expect(selectStorageNotice(getState())).toBe('readFailed');
    expect(selectAreEarlierDosesUnknown(getState())).toBe(true);
  });

  it('stops treating earlier doses as unknown 24 h after the first failure', async () => {
    const { getState, persistence, setHour } = await launchWithFailedRead();
    setHour(36);
    await persistence.retry();
    expect(selectAreEarlierDosesUnknown(getState())).toBe(false);
  });

  it('prevents every write', async () => {
    const { addChild, renderFrame, storage } = await launchWithFailedRead();
    addChild();
    await renderFrame();
    expect(Object.fromEntries(storage.values)).toEqual(STORED_VALUES);
  });

  it('is retried before the next write, which stores both sets of records', async () => {
    const { addChild, renderFrame, storage } = await launchWithFailedRead();
    storage.faults.failsReads = false;
    addChild({ name: 'Leo' });
    await renderFrame();
    const { getCollections } = await launchWithStorage(storage);
    expect(getCollections()).toMatchObject({
      profiles: [{ name: 'Mia' }, { name: 'Leo' }],
      doses: version1.doses,
    });
  });
});

describe('recovery', () => {
  it('loads the records and clears the notice', async () => {
    const { getCollections, getState, recoverStorage } =
      await launchWithFailedRead();
    await recoverStorage();
    expect(getCollections().doses).toEqual(version1.doses);
    expect(selectStorageNotice(getState())).toBeNull();
    expect(selectAreEarlierDosesUnknown(getState())).toBe(false);
  });

  it('counts the doses of a person entered again together with the stored ones', async () => {
    const { addChild, getCollections, getState, logDoseAt, recoverStorage } =
      await launchWithFailedRead();
    logDoseAt(addChild({ name: 'mia' }), 12);
    await recoverStorage();
    expect(getCollections()).toMatchObject({
      episodes: [{ id: 'episode-1' }],
      doses: [{ flagReason: null }, { flagReason: 'early' }],
    });
    expect(
      selectDoseStatus(getState(), 'profile-1', 'paracetamol')?.nextAllowedAtMs,
    ).toBe(getHourMs(16));
  });

  it("keeps that person's new weight and stored exclusions", async () => {
    const { addChild, getCollections, recoverStorage } =
      await launchWithFailedRead();
    addChild({ weightKg: 17 });
    await recoverStorage();
    expect(getCollections().profiles).toMatchObject([
      { id: 'profile-1', weightKg: 17, excludedDrugs: ['ibuprofen'] },
    ]);
  });

  it('applies only the settings changed meanwhile', async () => {
    const { dispatch, getState, recoverStorage } = await launchWithFailedRead();
    dispatch(settingsChanged({ feverThresholdC: 37.5 }));
    await recoverStorage();
    expect(selectSettings(getState())).toEqual({
      ...version1.settings,
      feverThresholdC: 37.5,
    });
  });

  it('does not duplicate records imported meanwhile', async () => {
    const { dispatch, getCollections, recoverStorage } =
      await launchWithFailedRead();
    const documents = documentsSchema.parse(version1);
    dispatch(
      backupImported({
        records: buildRecordsState(documents),
        products: documents.products,
      }),
    );
    const expectedCollections = getCollections();
    await recoverStorage();
    expect(getCollections()).toEqual(expectedCollections);
  });

  it('keeps the records made meanwhile when the store proves corrupt', async () => {
    const { addChild, recoverStorage, storage } = await launchWithFailedRead({
      ...STORED_VALUES,
      doses: '[',
    });
    addChild({ name: 'Leo' });
    await recoverStorage();
    const { getCollections } = await launchWithStorage(storage);
    expect(getCollections().profiles).toMatchObject([{ name: 'Leo' }]);
    expect(storage.values.get('backup.1.profiles')).toBe(
      STORED_VALUES.profiles,
    );
  });
});
