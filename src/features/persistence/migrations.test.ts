import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { getHourMs } from '../../testing/hours';
import {
  createStoredValues,
  launchWithStorage,
} from '../../testing/persistenceHarness';
import { selectDoseStatus, selectStorageNotice } from '../store';
import { getDocuments } from './documents';
import { migrateDocuments, SCHEMA_VERSION } from './migrations';
import version1 from './fixtures/version1.json';

const FIXTURES = [version1];

const launchFixture = fixture =>
  launchWithStorage(createMemoryStorage(createStoredValues(fixture)));

it('has a fixture for each schema version', () => {
  expect(FIXTURES).toHaveLength(SCHEMA_VERSION);
});

it.each(FIXTURES)(
  'opens version $schemaVersion with its timer',
  async fixture => {
    const { getState } = await launchFixture(fixture);
    expect(selectStorageNotice(getState())).toBeNull();
    expect(
      selectDoseStatus(getState(), 'profile-1', 'paracetamol'),
    ).toMatchObject({
      volumeMl: 10,
      nextAllowedAtMs: getHourMs(14),
    });
  },
);

it('loads every field of the current version', async () => {
  const { getState } = await launchFixture(FIXTURES.at(-1));
  expect({
    schemaVersion: SCHEMA_VERSION,
    ...getDocuments(getState()),
  }).toEqual(FIXTURES.at(-1));
});

it.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])(
  'migrates version %d through versions %j',
  (storedVersion, expectedVersions) => {
    const migrations = [2, 3].map(version => documents => ({
      versions: [...documents.versions, version],
    }));
    expect(
      migrateDocuments({ versions: [] }, storedVersion, migrations),
    ).toEqual({ versions: expectedVersions });
  },
);
