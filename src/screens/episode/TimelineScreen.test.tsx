import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  advanceTime,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
  typeText,
} from '../../testing/renderApp';

const DOSE_ROW = 'Paracetamol, 240 mg, 10:00';
const READING_ROW = '38.5 °C, Fever, 09:50';
const OLD_READING = createTemperature({
  takenAt: '2027-01-10T08:00:00.000Z',
  celsius: 39.6,
  note: 'Shivering',
});
const EARLY_DOSE = createDose({
  givenAt: '2027-01-12T11:00:00.000Z',
  flagged: true,
  flagReason: 'early',
});

async function openTimeline(records = {}, options = {}) {
  const device = await renderApp({
    records: {
      profiles: [createProfile()],
      episodes: [createEpisode({ startedAt: '2027-01-10T00:00:00.000Z' })],
      doses: [createDose()],
      temperatures: [createTemperature()],
      ...records,
    },
    ...options,
  });
  await press(/^Mia,/);
  await press('Timeline');
  return device;
}

function layOutChart() {
  fireEvent(screen.getByLabelText('Temperature chart'), 'layout', {
    nativeEvent: { layout: { width: 334, height: 220 } },
  });
}

async function deleteRow(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(100);
}

const getLabels = (role: string, name?: RegExp) =>
  screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const getRowLabels = () => getLabels('button', /, \d+:\d\d/);

describe('the list', () => {
  test('shows entries newest first, with notes and flag reasons', async () => {
    await openTimeline({
      doses: [createDose(), EARLY_DOSE],
      temperatures: [OLD_READING, createTemperature()],
    });
    expect(getRowLabels()).toEqual([
      'Paracetamol, 240 mg, Too early, 11:00',
      DOSE_ROW,
      READING_ROW,
      '39.6 °C, High, 08:00, Shivering',
    ]);
    expect(screen.getByText('Too early')).toBeOnTheScreen();
    expect(screen.getByText('Shivering')).toBeOnTheScreen();
  });

  test('has a heading for each day', async () => {
    await openTimeline({ temperatures: [OLD_READING] });
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
  });

  test('follows the unit and the 12 h setting', async () => {
    await openTimeline(
      { doses: [] },
      { settings: { tempUnit: 'F' }, locale: { uses24HourClock: false } },
    );
    expect(getRowLabels()).toEqual(['101.3 °F, Fever, 9:50 AM']);
  });

  test('shows an edited entry', async () => {
    await openTimeline();
    await press(DOSE_ROW);
    await typeText('Note (optional)', 'With juice');
    await press(/^Save/);
    expect(getRowLabels()).toContain(`${DOSE_ROW}, With juice`);
  });
});

describe('the chart', () => {
  test('labels every point and marker', async () => {
    await openTimeline({ doses: [EARLY_DOSE] });
    layOutChart();
    expect(getLabels('img')).toEqual([
      '38.5 °C, Fever, Tue 12 Jan, 09:50',
      'Paracetamol 240 mg, Too early, Tue 12 Jan, 11:00',
    ]);
  });

  test('omits older entries in the 24 h range', async () => {
    await openTimeline({ doses: [], temperatures: [OLD_READING] });
    layOutChart();
    await press('24 h', 'radio');
    expect(getLabels('img')).toEqual([]);
    expect(screen.getByText('No temperature in this period')).toBeOnTheScreen();
  });
});

describe('deleting an entry', () => {
  test('removes the row and announces Undo', async () => {
    await openTimeline();
    await deleteRow(DOSE_ROW);
    expect(getRowLabels()).toEqual([READING_ROW]);
    expect(getAnnouncements()).toContain(
      'Paracetamol at 10:00 deleted. Undo is available.',
    );
  });

  test('recomputes the timer', async () => {
    await openTimeline({ doses: [createDose(), EARLY_DOSE] });
    await deleteRow('Paracetamol, 240 mg, Too early, 11:00');
    await press('Back');
    expect(screen.getByText('Next allowed at 14:00')).toBeOnTheScreen();
  });

  test('can be undone after a second deletion', async () => {
    await openTimeline();
    await deleteRow(DOSE_ROW);
    await deleteRow(READING_ROW);
    for (const button of screen.getAllByRole('button', { name: 'Undo' })) {
      fireEvent.press(button);
    }
    await advanceTime(100);
    expect(getRowLabels()).toEqual([DOSE_ROW, READING_ROW]);
  });
});

describe('resetting', () => {
  test('lists only the doses of the last 24 h', async () => {
    const oldDose = createDose({ givenAt: '2027-01-11T12:00:00.000Z' });
    await openTimeline({ doses: [oldDose, createDose()] });
    await press('Reset treatment history');
    expect(
      screen.getByText('The timers will forget this dose'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/• Paracetamol 240 mg at 10:00$/),
    ).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    await openTimeline();
    await press('Reset treatment history');
    await press('Cancel');
    expect(getRowLabels()).toEqual([DOSE_ROW, READING_ROW]);
  });

  test('removes the entries and keeps the episode', async () => {
    const device = await openTimeline();
    await press('Reset treatment history');
    await press('Reset');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(readStoredCollection(device, 'doses')).toEqual([]);
    expect(readStoredCollection(device, 'episodes')).toHaveLength(1);
  });
});

test('an active episode takes a note', async () => {
  const device = await openTimeline();
  await press('Add an episode note');
  await typeText('Note', ' Ear infection ');
  await press('Save note');
  expect(readStoredCollection(device, 'episodes')[0]?.note).toBe(
    'Ear infection',
  );
});

test('the screen goes back when an undo removes its episode', async () => {
  await renderApp({ records: { profiles: [createProfile()] } });
  await press(/^Mia,/);
  await press('Log dose of paracetamol');
  await press('Save dose');
  await press('Timeline');
  await press('Undo');
  expect(
    screen.getByRole('button', { name: 'Log dose of paracetamol' }),
  ).toBeOnTheScreen();
});

describe('moving the only entry to another person', () => {
  async function moveOnlyDose() {
    await openTimeline({
      profiles: [
        createProfile(),
        createProfile({ id: 'profile-2', name: 'Leo' }),
      ],
      temperatures: [],
    });
    await press(DOSE_ROW);
    await press('Change person');
    await press(/^Leo/, 'radio');
    await press('Save dose');
  }

  test('goes back to a Dashboard without an episode', async () => {
    await moveOnlyDose();
    expect(screen.getByText('No active episode')).toBeOnTheScreen();
  });

  test('can be undone from the Dashboard', async () => {
    await moveOnlyDose();
    await press('Undo');
    await press('Timeline');
    expect(getRowLabels()).toEqual([DOSE_ROW]);
  });
});

test('Report opens the report of the episode', async () => {
  await openTimeline();
  await press('Report');
  expect(
    screen.getByLabelText('Temperature chart, 1 reading, 1 dose'),
  ).toBeOnTheScreen();
});
