import { screen } from '@testing-library/react-native';

import { logAnyway } from '../../testing/entrySteps';
import {
  createDose,
  createEpisode,
  createProduct,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  advanceTime,
  expectText,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
  resumeAt,
  typeText,
} from '../../testing/renderApp';

async function openDashboard({ profile = {}, ...records } = {}, options = {}) {
  const device = await renderApp({
    records: {
      profiles: [createProfile(profile)],
      episodes: [createEpisode()],
      ...records,
    },
    ...options,
  });
  await press(/^Mia,/);
  return device;
}

const expectLabel = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

const getOverdoseAnnouncements = () =>
  getAnnouncements().filter(message =>
    message.startsWith('Mia may have had too much'),
  );

describe('a medication tile', () => {
  test('speaks its countdown', async () => {
    await openDashboard(
      { doses: [createDose()] },
      { now: '2027-01-12T12:40:00Z' },
    );
    expectLabel(/^Paracetamol, next dose allowed in 1 hour 20 minutes\./);
  });

  test('counts down at each full minute', async () => {
    await openDashboard({ doses: [createDose()] });
    await advanceTime(60_000);
    expectText('1 h 59 min');
  });

  test('is up to date on return to the foreground', async () => {
    await openDashboard({ doses: [createDose()] });
    await resumeAt('2027-01-12T14:00:00Z');
    expectLabel(/^Paracetamol, allowed now if needed/);
  });

  test('follows a 12-hour clock and names another day', async () => {
    await openDashboard(
      { doses: [createDose({ givenAt: '2027-01-12T22:00:00.000Z' })] },
      { now: '2027-01-12T23:00:00Z', locale: { uses24HourClock: false } },
    );
    expectText('Next allowed at 2:00 AM tomorrow');
  });

  test('follows a change of time zone', async () => {
    const device = await openDashboard({ doses: [createDose()] });
    device.locale = { ...device.locale, timeZone: 'Europe/Berlin' };
    await resumeAt('2027-01-12T12:30:00Z');
    expectText('Next allowed at 15:00');
  });

  test('says "up to" beside a rounded volume', async () => {
    await openDashboard({
      profile: { weightKg: 16.4 },
      products: [createProduct()],
    });
    expectLabel(/10 ml, up to 246 mg, Liquid 120 mg\/5 ml/);
  });

  test('says when the strength is too high', async () => {
    const products = [
      createProduct({
        form: 'tablet',
        mgPerUnit: 500,
        mgPerMl: null,
        referenceMl: null,
      }),
    ];
    await openDashboard({ products });
    expectText('This strength is too high for Mia. Use a weaker one.');
  });

  test('goes by weight until the limits of a 45 kg twelve-year-old are chosen', async () => {
    await openDashboard({ profile: { birthDate: '2015-01-12', weightKg: 45 } });
    expectText('675 mg');
    await press('Choose limits');
    await press('Adult');
    expectText('1000 mg');
  });
});

describe('the header', () => {
  test('shows the trend since the previous reading', async () => {
    await openDashboard({
      temperatures: [
        createTemperature({ celsius: 39 }),
        createTemperature({
          takenAt: '2027-01-12T11:35:00.000Z',
          celsius: 38.5,
        }),
      ],
    });
    expectText('25 min ago · down 0.5 since 09:50');
  });

  test('switches to another person', async () => {
    await openDashboard({
      profiles: [
        createProfile(),
        createProfile({ id: 'profile-2', name: 'Leo', weightKg: 10 }),
      ],
    });
    await press(/^Switch person/);
    await press(/^Leo/, 'radio');
    expectText('150 mg');
  });
});

describe('the notices', () => {
  test('an overdose in the last 24 h says to call now', async () => {
    await openDashboard({ doses: [createDose({ mg: 516 })] });
    expectText('Mia may have had too much');
  });

  test('a logged overdose is announced once', async () => {
    await openDashboard();
    await press('Log dose of paracetamol');
    await typeText('Amount in mg', '516');
    await press('Save dose');
    await logAnyway();
    expect(getOverdoseAnnouncements()).toHaveLength(1);
  });

  test('an overdose is announced on People and again on the Dashboard', async () => {
    await openDashboard({ doses: [createDose({ mg: 516 })] });
    expect(getOverdoseAnnouncements()).toHaveLength(2);
  });

  test('40.5 °C says to seek medical advice', async () => {
    await openDashboard({
      temperatures: [createTemperature({ celsius: 40.5 })],
    });
    expectText(/Seek medical advice\./);
  });

  test('a dose in the future says to check the device time', async () => {
    await openDashboard({
      doses: [createDose({ givenAt: '2027-01-12T14:00:00.000Z' })],
    });
    expectText(/Correct this phone’s date and time/);
  });

  test('confirming a stale weight removes its notice', async () => {
    await openDashboard({
      profile: { weightUpdatedAt: '2026-10-01T09:00:00.000Z' },
    });
    await press('Still 16 kg');
    expect(screen.queryByText('Has Mia’s weight changed?')).toBeNull();
  });

  test('a stale weight that is typed again counts as confirmed', async () => {
    await openDashboard({
      profile: { weightUpdatedAt: '2026-10-01T09:00:00.000Z' },
    });
    await press('Update weight');
    await typeText('Weight', '');
    await typeText('Weight', '16');
    await press('Save');
    expectText('Mia saved');
    await press(/^Mia,/);
    expect(
      screen.queryByText('Has Mia’s weight changed?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('an episode without an entry for 3 days can end at its last entry', async () => {
    const device = await openDashboard(
      { doses: [createDose()] },
      { now: '2027-01-15T10:00:00Z' },
    );
    await press('End at last entry');
    expect(readStoredCollection(device, 'episodes')[0].endedAt).toBe(
      '2027-01-12T10:00:00.000Z',
    );
  });
});

describe('End episode', () => {
  test('keeps the timers', async () => {
    await openDashboard({ doses: [createDose()] });
    await press('End episode');
    expectText('Next allowed at 14:00');
  });

  test('can be undone', async () => {
    const device = await openDashboard({ doses: [createDose()] });
    await press('End episode');
    await press('Undo');
    expect(readStoredCollection(device, 'episodes')[0].status).toBe('active');
  });
});
