import { act, fireEvent, screen } from '@testing-library/react-native';

import { typeReading } from '../../testing/entrySteps';
import {
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  advanceTime,
  expectText,
  press,
  readStoredCollection,
  renderApp,
  resumeAt,
  typeText,
} from '../../testing/renderApp';

function renderWithRecords({
  profile = {},
  temperatures = [],
  tempUnit = 'C',
}) {
  return renderApp({
    records: {
      profiles: [
        createProfile(profile),
        createProfile({ id: 'profile-2', name: 'Leo' }),
      ],
      episodes: [createEpisode()],
      temperatures,
    },
    settings: { tempUnit },
  });
}

async function openSheet(options = {}) {
  const device = await renderWithRecords(options);
  await press(/^Log temperature for Mia/);
  return device;
}

async function openEditSheet(reading = {}, tempUnit = 'C') {
  const temperatures = [createTemperature(reading)];
  const device = await renderWithRecords({ temperatures, tempUnit });
  await press(/^Mia,/);
  await press('Timeline');
  await press(/°[CF].*, 09:50$/);
  return device;
}

const readTemperatures = device => readStoredCollection(device, 'temperatures');

describe('logging', () => {
  test('prefills nothing', async () => {
    const device = await openSheet({ temperatures: [createTemperature()] });
    await press('Save');
    expectText('Enter the temperature first.');
    expect(readTemperatures(device)).toHaveLength(1);
  });

  test('offers chips around the last value', async () => {
    const device = await openSheet({ temperatures: [createTemperature()] });
    await press('38.7 °C', 'radio');
    await press('Save');
    expect(readTemperatures(device)[1].celsius).toBe(38.7);
  });

  test('reads "385" as 38.5 and shows its band', async () => {
    await openSheet();
    await typeReading('385');
    expect(screen.getByRole('img', { name: '38.5 °C' })).toBeOnTheScreen();
    expectText('Fever');
  });

  test('keeps 101.0 °F as typed', async () => {
    const device = await openSheet({ tempUnit: 'F' });
    await typeReading('101.0');
    await press('Save');
    expectText('101.0 °F logged for Mia');
    expect(readTemperatures(device)).toMatchObject([
      { celsius: 38.3, enteredFahrenheit: 101 },
    ]);
  });

  test('stores the note and the time of the tap', async () => {
    const device = await openSheet();
    await typeReading('39');
    await typeText('Note (optional)', ' Shivering ');
    await resumeAt('2027-01-12T13:00:40Z');
    await press('Save');
    expect(readTemperatures(device)).toMatchObject([
      { takenAt: '2027-01-12T13:00:00.000Z', note: 'Shivering' },
    ]);
  });

  test('stores one entry on a double tap', async () => {
    const device = await openSheet();
    await typeReading('39');
    const button = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);
    expect(readTemperatures(device)).toHaveLength(1);
  });
});

describe('while typing', () => {
  test('the first digit is no error', async () => {
    await openSheet();
    await typeReading('3');
    expect(screen.queryByText(/Check the reading|medical help/)).toBeNull();
  });

  test('a fever under 3 months says to get help', async () => {
    await openSheet({ profile: { birthDate: '2026-11-20', weightKg: 5 } });
    await typeReading('38');
    expectText(/^Get medical help now/);
  });

  test('a very high reading shows its band with the advice', async () => {
    await openSheet();
    await typeReading('408');
    expectText('Very high');
    expectText('Seek medical advice.');
  });

  test('advice replaces the "Normal" tag', async () => {
    await openSheet({ profile: { birthDate: '2026-11-20', weightKg: 5 } });
    await typeReading('355');
    expect(screen.queryByText('Normal')).toBeNull();
  });

  test('advice opens its full text', async () => {
    await openSheet({ profile: { birthDate: '2026-11-20', weightKg: 5 } });
    await typeReading('355');
    await press(/^Get medical help now.*When to get help$/);
    expectText(/A low temperature in a baby under 3 months can be serious/);
  });

  test('a reading out of range is refused, with advice', async () => {
    const device = await openSheet();
    await typeReading('431');
    await press('Save');
    expectText(/34.0 to 43.0 °C/);
    expectText('If it is right, get medical help now.');
    expect(readTemperatures(device)).toEqual([]);
  });

  test('a reading in the other unit can be saved in that unit', async () => {
    const device = await openSheet();
    await typeReading('1013');
    expectText('This looks like °F, not °C.');
    await press('Use 101.3 °F');
    await press('Save');
    expect(readTemperatures(device)[0].celsius).toBe(38.5);
  });
});

describe('editing', () => {
  test.each([
    ['C', { celsius: 38.3, enteredFahrenheit: 101 }],
    ['F', { celsius: 38.3, enteredFahrenheit: null }],
  ])('the note in °%s keeps the reading and time', async (unit, reading) => {
    const device = await openEditSheet(reading, unit);
    await typeText('Note (optional)', 'Asleep');
    await press('Save');
    expect(readTemperatures(device)).toMatchObject([
      { ...reading, takenAt: '2027-01-12T09:50:00.000Z', note: 'Asleep' },
    ]);
  });

  test('a digit replaces the stored value', async () => {
    const device = await openEditSheet();
    await typeReading('392');
    await press('Save');
    expect(readTemperatures(device)).toMatchObject([{ celsius: 39.2 }]);
  });

  test('the entry moves to another person', async () => {
    const device = await openEditSheet();
    await press('Change person');
    await press(/^Leo/, 'radio');
    await press('Save');
    const [{ episodeId }] = readTemperatures(device);
    expect(readStoredCollection(device, 'episodes')).toContainEqual(
      expect.objectContaining({ id: episodeId, profileId: 'profile-2' }),
    );
  });

  test('Delete can be undone', async () => {
    const device = await openEditSheet();
    await press('Delete temperature');
    expect(readTemperatures(device)).toEqual([]);
    await press(/^Undo/);
    expect(readTemperatures(device)).toHaveLength(1);
  });
});
