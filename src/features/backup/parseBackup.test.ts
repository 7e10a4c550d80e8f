import {
  createDose,
  createEpisode,
  LONDON_LOCALE,
} from '../../testing/fixtures';
import { importText } from '../../testing/handover';
import { getHourMs, getHourTimestamp } from '../../testing/hours';
import { createStoreHarness } from '../../testing/storeHarness';
import { selectDoseStatus } from '../store';
import { parseBackup } from '.';
import version1 from './fixtures/version1.json';

const DEVICE = { nowMs: getHourMs(12), locale: LONDON_LOCALE };
const TEXT = JSON.stringify(version1, null, 2);

const serializeFile = changes => JSON.stringify({ ...version1, ...changes });
const changeFirstRecord = (name, changes) =>
  serializeFile({ [name]: [{ ...version1[name][0], ...changes }] });

it('imports a version 1 file', () => {
  const phone = createStoreHarness();
  importText(phone, TEXT);
  expect(phone.getCollections()).toMatchObject({
    profiles: [{ name: 'Mia', excludedDrugs: ['ibuprofen'] }],
    episodes: version1.episodes,
    doses: version1.doses,
    temperatures: version1.temperatures,
  });
  expect(
    selectDoseStatus(phone.getState(), 'profile-1', 'paracetamol')
      ?.nextAllowedAtMs,
  ).toBe(getHourMs(14));
});

it.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', `${TEXT.replace(/\n/g, '\r\n')}\r\n`],
  [
    'times with an offset',
    TEXT.replace(/T10:(\d\d):00.000Z/g, 'T15:$1:00+05:00'),
  ],
  ['no white space', JSON.stringify(version1)],
  [
    'reversed keys',
    JSON.stringify(Object.fromEntries(Object.entries(version1).reverse())),
  ],
  ['an unknown field', changeFirstRecord('doses', { colour: 'pink' })],
])('reads the same records from a file with %s', (_name, text) => {
  expect(parseBackup(text, DEVICE)).toEqual(parseBackup(TEXT, DEVICE));
});

it.each([
  ['is empty', ' \n', 'The file is empty.'],
  ['is not JSON', '%PDF-1.7', 'not a Fever Dose Tracker backup'],
  ['is other JSON', '{"profiles":[]}', 'not a Fever Dose Tracker backup'],
  ['is null', 'null', 'not a Fever Dose Tracker backup'],
  ['is truncated', TEXT.slice(0, 500), 'cut short or damaged'],
  ['is newer', serializeFile({ version: 2, doses: {} }), 'newer version'],
  [
    'has no version',
    serializeFile({ version: undefined }),
    'version, its date or a list of records is missing',
  ],
  [
    'has no doses',
    serializeFile({ doses: undefined }),
    'version, its date or a list of records is missing',
  ],
])('names the cause when the file %s', (_name, text, expectedMessage) => {
  expect(() => parseBackup(text, DEVICE)).toThrow(expectedMessage);
});

it.each([
  [
    'profiles',
    { weightKg: 900 },
    'Person 1 in the file (Mia): the weight in kg is 900, but can be at most 200.',
  ],
  [
    'profiles',
    { name: 'M'.repeat(41) },
    'Person 1 in the file: the name is longer than 40 characters.',
  ],
  ['profiles', { id: '__proto__' }, 'the ID is missing or not valid.'],
  [
    'profiles',
    { birthDate: '2027-01-13' },
    'Person 1 in the file (Mia): the birth date is 13 Jan 2027, which is in the future.',
  ],
  ['profiles', { birthDate: '0022-09-03' }, 'which is too long ago.'],
  [
    'profiles',
    { weightUpdatedAt: '2030-01-03T09:00:00.000Z' },
    'the date of the weight is 3 Jan 2030, which is in the future.',
  ],
  [
    'doses',
    { givenAt: getHourTimestamp(37) },
    'Dose 1 in the file (Mia): the time is 13 Jan 2027, which is in the future.',
  ],
  [
    'doses',
    { mg: -240 },
    'Dose 1 in the file: the amount in mg is -240, but must be at least 1.',
  ],
  ['doses', { ml: 0 }, 'the amount in ml is 0, but must be more than 0.'],
  ['doses', { drug: 'aspirin' }, 'the medicine is missing or not valid.'],
  [
    'temperatures',
    { celsius: 101 },
    'Temperature 1 in the file: the temperature in °C is 101, but can be at most 43.',
  ],
  [
    'episodes',
    { profileId: 'profile-2' },
    'Episode 1 in the file belongs to a person who is not in the file.',
  ],
  [
    'doses',
    { episodeId: 'episode-2' },
    'Dose 1 in the file belongs to an episode that is not in the file.',
  ],
])(
  'names the record and field for %s with %j',
  (name, changes, expectedMessage) => {
    expect(() => parseBackup(changeFirstRecord(name, changes), DEVICE)).toThrow(
      expectedMessage,
    );
  },
);

it.each([
  [
    'a record that is no object',
    { products: [7] },
    'Medicine strength 1 in the file: the form is missing or not valid.',
  ],
  [
    'a duplicate id',
    { doses: [createDose(), createDose()] },
    'Dose 2 in the file (Mia) has the same ID as an earlier record.',
  ],
  [
    'two active episodes',
    { episodes: [createEpisode(), createEpisode({ id: 'episode-2' })] },
    'second ongoing episode',
  ],
  [
    '101 doses on one day',
    {
      doses: Array.from({ length: 101 }, (_, index) =>
        createDose({ id: `dose-${index}` }),
      ),
    },
    'more than 100 doses on one day',
  ],
])('rejects %s', (_name, changes, expectedMessage) => {
  expect(() => parseBackup(serializeFile(changes), DEVICE)).toThrow(
    expectedMessage,
  );
});

it('accepts a dose from a phone whose clock is an hour ahead, which then blocks the tile', () => {
  const phone = createStoreHarness();
  importText(
    phone,
    changeFirstRecord('doses', { givenAt: getHourTimestamp(11) }),
  );
  expect(
    selectDoseStatus(phone.getState(), 'profile-1', 'paracetamol')
      ?.blockingReason,
  ).toBe('clockSkew');
});
