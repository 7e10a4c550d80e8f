import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createEpisode } from '../../testing/fixtures';
import {
  createStoredValues,
  launchWithStorage,
} from '../../testing/persistenceHarness';
import {
  selectAreEarlierDosesUnknown,
  selectStorageNotice,
  selectStorageStatus,
  updateEpisodeNote,
} from '../store';
import version1 from './fixtures/version1.json';

const VALID_VALUES = createStoredValues(version1);

/** An `undefined` override removes the key. */
function createStorage(overrides) {
  const entries = Object.entries({ ...VALID_VALUES, ...overrides });
  return createMemoryStorage(
    Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
  );
}

const toBackupValues = storage =>
  Object.fromEntries(
    [...storage.values].map(([key, value]) => [`backup.1.${key}`, value]),
  );

describe('a corrupt store', () => {
  it.each([
    ['truncated JSON', { doses: '[{"id":' }],
    ['an empty value', { doses: '' }],
    ['a value of the wrong type', { profiles: '{}' }],
    [
      'a value out of range',
      { doses: JSON.stringify([{ ...version1.doses[0], mg: -1 }]) },
    ],
    ['an episode without its profile', { profiles: '[]' }],
    ['an entry without its episode', { episodes: '[]' }],
    [
      'a duplicate id',
      { doses: JSON.stringify([version1.doses[0], version1.doses[0]]) },
    ],
    ['a missing document', { doses: undefined }],
    ['a missing version', { schemaVersion: undefined }],
    ['an invalid version', { schemaVersion: 'one' }],
  ])(
    'with %s starts empty and moves every document to a backup key',
    async (_name, overrides) => {
      const storage = createStorage(overrides);
      const expectedBackupValues = toBackupValues(storage);
      const { getCollections, getState } = await launchWithStorage(storage);
      expect(selectStorageNotice(getState())).toBe('corrupt');
      expect(getCollections().profiles).toEqual([]);
      expect(Object.fromEntries(storage.values)).toMatchObject({
        ...expectedBackupValues,
        doses: '[]',
      });
    },
  );

  it('does not overwrite the first backup on a second fault', async () => {
    const { storage } = await launchWithStorage(
      createStorage({ doses: 'first' }),
    );
    storage.values.set('doses', 'second');
    const { persistence } = await launchWithStorage(storage);
    expect(JSON.parse((await persistence.readBackupCopy())!)).toMatchObject({
      'backup.1.doses': 'first',
      'backup.2.doses': 'second',
    });
  });

  it.each([
    [33.9, true],
    [34, false],
  ])(
    'after a restart at hour %d, earlier doses unknown is %p',
    async (hourCount, expectedResult) => {
      const { storage } = await launchWithStorage(
        createStorage({ doses: '[' }),
        10,
      );
      const { getState } = await launchWithStorage(storage, hourCount);
      expect(selectAreEarlierDosesUnknown(getState())).toBe(expectedResult);
    },
  );

  it('keeps its notice dismissed after a restart, with earlier doses still unknown', async () => {
    const { persistence, renderFrame, storage } = await launchWithStorage(
      createStorage({ doses: '[' }),
    );
    persistence.dismissNotice();
    await renderFrame();
    const { getState } = await launchWithStorage(storage);
    expect(selectStorageNotice(getState())).toBeNull();
    expect(selectAreEarlierDosesUnknown(getState())).toBe(true);
  });

  describe('whose backup cannot be written', () => {
    async function launchWithFailingBackup() {
      const storage = createStorage({ doses: '[' });
      storage.faults.failsWrites = true;
      const app = await launchWithStorage(storage);
      storage.faults.failsWrites = false;
      return app;
    }

    it('stays untouched', async () => {
      const { getState, storage } = await launchWithFailingBackup();
      expect(Object.fromEntries(storage.values)).toEqual({
        ...VALID_VALUES,
        doses: '[',
      });
      expect(selectStorageStatus(getState()).hasUnsavedChanges).toBe(true);
    });

    it('can still be read as a backup copy', async () => {
      const { persistence, storage } = await launchWithFailingBackup();
      expect(JSON.parse((await persistence.readBackupCopy())!)).toEqual(
        toBackupValues(storage),
      );
    });

    it('is backed up by the next write', async () => {
      const { addChild, renderFrame, storage } =
        await launchWithFailingBackup();
      const expectedBackupValues = toBackupValues(storage);
      addChild();
      await renderFrame();
      expect(Object.fromEntries(storage.values)).toMatchObject(
        expectedBackupValues,
      );
    });
  });
});

it('has no backup copy for a valid store', async () => {
  const { persistence } = await launchWithStorage(createStorage({}));
  expect(await persistence.readBackupCopy()).toBeNull();
});

it('writes a store with merged episodes completely, so that no entry is orphaned', async () => {
  const earlierEpisode = createEpisode({ id: 'episode-0' });
  const storage = createStorage({
    episodes: JSON.stringify([earlierEpisode, ...version1.episodes]),
  });
  const { dispatch, renderFrame } = await launchWithStorage(storage);
  dispatch(updateEpisodeNote('episode-0', 'Cold'));
  await renderFrame();
  const { getCollections } = await launchWithStorage(storage);
  expect(getCollections().doses).toMatchObject([{ episodeId: 'episode-0' }]);
});

describe('a newer schema version', () => {
  const NEWER_VALUES = { schemaVersion: '999', doses: 'another format' };

  it('shows its notice, with earlier doses unknown', async () => {
    const { getState } = await launchWithStorage(
      createMemoryStorage(NEWER_VALUES),
    );
    expect(selectStorageNotice(getState())).toBe('newerVersion');
    expect(selectAreEarlierDosesUnknown(getState())).toBe(true);
  });

  it('is never written', async () => {
    const { addChild, persistence, storage } = await launchWithStorage(
      createMemoryStorage(NEWER_VALUES),
    );
    addChild();
    await persistence.retry();
    expect(Object.fromEntries(storage.values)).toEqual(NEWER_VALUES);
  });
});
