import { launchWithStorage } from '../../testing/persistenceHarness';
import { createLiquidStrength } from '../dosing';
import {
  chooseReminder,
  selectAreEarlierDosesUnknown,
  selectStorageNotice,
  settingsChanged,
} from '../store';
import { getDocuments, STORAGE_KEYS } from './documents';

async function launchWithSavedChild() {
  const app = await launchWithStorage();
  const profileId = app.addChild();
  app.logTemperatureAt(profileId, 9);
  await app.renderFrame();
  return { ...app, profileId, setMany: jest.spyOn(app.storage, 'setMany') };
}

/** Blocks the next `setMany` until the returned function is called. */
function blockNextWrite({ setMany, storage }) {
  let unblock;
  const unblocked = new Promise(resolve => {
    unblock = resolve;
  });
  setMany.mockImplementationOnce(async entries => {
    await unblocked;
    Object.entries(entries).forEach(([key, value]) =>
      storage.values.set(key, value),
    );
  });
  return unblock;
}

async function expectSameAfterRestart(app) {
  const restarted = await launchWithStorage(app.storage);
  expect(getDocuments(restarted.getState())).toEqual(
    getDocuments(app.getState()),
  );
}

describe('a fresh install', () => {
  it('has no notice and writes nothing', async () => {
    const { getState, storage } = await launchWithStorage();
    expect(selectStorageNotice(getState())).toBeNull();
    expect(selectAreEarlierDosesUnknown(getState())).toBe(false);
    expect(storage.values.size).toBe(0);
  });

  it('writes every document on the first change', async () => {
    const { dispatch, renderFrame, storage } = await launchWithStorage();
    dispatch(settingsChanged({ disclaimerAccepted: true }));
    await renderFrame();
    expect([...storage.values.keys()]).toEqual(STORAGE_KEYS);
  });
});

describe('writing', () => {
  it('restores everything after a restart', async () => {
    const app = await launchWithSavedChild();
    app.logDoseAt(app.profileId, 10, {
      strength: createLiquidStrength(120, 5),
      ml: 10,
    });
    app.dispatch(chooseReminder(app.profileId, 'paracetamol', true));
    app.dispatch(settingsChanged({ tempUnit: 'F' }));
    await app.renderFrame();
    await expectSameAfterRestart(app);
  });

  it('writes the touched documents in one batch after the frame', async () => {
    const { logDoseAt, profileId, renderFrame, setMany } =
      await launchWithSavedChild();
    logDoseAt(profileId, 10);
    logDoseAt(profileId, 10, { drug: 'ibuprofen' });
    await Promise.resolve();
    expect(setMany).not.toHaveBeenCalled();
    await renderFrame();
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['schemaVersion', 'doses']],
    );
  });

  it('writes nothing on opening, on a tick or on an idle flush', async () => {
    const { setMany, storage } = await launchWithSavedChild();
    const { persistence, renderFrame, setHour } =
      await launchWithStorage(storage);
    setHour(11);
    await renderFrame();
    await persistence.flush();
    expect(setMany).not.toHaveBeenCalled();
  });

  it('flushes without waiting for a frame', async () => {
    const app = await launchWithSavedChild();
    app.logDoseAt(app.profileId, 10);
    await app.persistence.flush();
    await expectSameAfterRestart(app);
  });

  it('writes a change made during a write only after that write', async () => {
    const app = await launchWithSavedChild();
    const unblock = blockNextWrite(app);
    app.logDoseAt(app.profileId, 9);
    await app.renderFrame();
    app.logDoseAt(app.profileId, 10);
    await app.renderFrame();
    expect(app.setMany).toHaveBeenCalledTimes(1);
    unblock();
    await app.renderFrame();
    await expectSameAfterRestart(app);
  });

  it('ignores changes after stop', async () => {
    const { logDoseAt, persistence, profileId, renderFrame, setMany } =
      await launchWithSavedChild();
    persistence.stop();
    logDoseAt(profileId, 10);
    await renderFrame();
    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('a failed write', () => {
  async function failDoseWrite() {
    const app = await launchWithSavedChild();
    app.storage.faults.failsWrites = true;
    app.logDoseAt(app.profileId, 10);
    await app.renderFrame();
    app.storage.faults.failsWrites = false;
    return app;
  }

  it('keeps the state and shows the notice', async () => {
    const { getCollections, getState } = await failDoseWrite();
    expect(getCollections().doses).toHaveLength(1);
    expect(selectStorageNotice(getState())).toBe('notSaved');
  });

  it('is not retried by a tick', async () => {
    const { renderFrame, setHour, setMany } = await failDoseWrite();
    setHour(11);
    await renderFrame();
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'a change to another document',
      app => app.dispatch(settingsChanged({ theme: 'dark' })),
    ],
    ['flush', app => app.persistence.flush()],
    ['retry', app => app.persistence.retry()],
  ])('is retried by %s', async (_name, triggerRetry) => {
    const app = await failDoseWrite();
    await triggerRetry(app);
    await app.renderFrame();
    expect(selectStorageNotice(app.getState())).toBeNull();
    await expectSameAfterRestart(app);
  });
});

describe('deleteAllData', () => {
  it('removes every key and exported file, and resets the store', async () => {
    const app = await launchWithSavedChild();
    app.storage.values.set('backup.1.doses', '[');
    app.dispatch(settingsChanged({ firstLaunchDone: true }));
    await app.persistence.deleteAllData();
    await app.renderFrame();
    expect(app.storage.values.size).toBe(0);
    expect(app.fileSystem.deleteExportFiles).toHaveBeenCalled();
    await expectSameAfterRestart(app);
  });

  it('is not overtaken by a write in progress', async () => {
    const app = await launchWithSavedChild();
    const unblock = blockNextWrite(app);
    app.logDoseAt(app.profileId, 10);
    await app.renderFrame();
    const deletion = app.persistence.deleteAllData();
    await app.renderFrame();
    unblock();
    await deletion;
    await app.renderFrame();
    expect(app.storage.values.size).toBe(0);
  });

  it('stores later changes completely', async () => {
    const app = await launchWithSavedChild();
    await app.persistence.deleteAllData();
    app.addChild({ name: 'Leo' });
    await app.renderFrame();
    await expectSameAfterRestart(app);
  });

  it.each([
    ['the storage', app => jest.spyOn(app.storage, 'clear')],
    ['the file system', app => app.fileSystem.deleteExportFiles],
  ])('rejects and keeps the records when %s fails', async (_name, getMock) => {
    const app = await launchWithSavedChild();
    getMock(app).mockRejectedValueOnce(new Error('I/O error'));
    await expect(app.persistence.deleteAllData()).rejects.toThrow('I/O error');
    app.logDoseAt(app.profileId, 10);
    await app.renderFrame();
    await expectSameAfterRestart(app);
  });
});
