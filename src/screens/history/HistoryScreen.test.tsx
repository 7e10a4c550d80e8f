import { screen } from '@testing-library/react-native';

import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  press,
  readStoredCollection,
  renderApp,
  typeText,
} from '../../testing/renderApp';

const MIA_CARD = /^Mia, .*of ibuprofen/;
const LEO_CARD = /^Leo, .*of ibuprofen/;
const LEO = createProfile({ id: 'profile-2', name: 'Leo' });
const MIA_EPISODE = createEpisode({
  status: 'completed',
  startedAt: '2027-01-10T07:00:00.000Z',
  endedAt: '2027-01-12T11:00:00.000Z',
});
const LEO_EPISODE = createEpisode({
  id: 'episode-2',
  profileId: LEO.id,
  status: 'completed',
  startedAt: '2026-10-02T07:00:00.000Z',
  endedAt: '2026-10-03T07:00:00.000Z',
});

async function openHistory(records = {}) {
  const device = await renderApp({
    records: {
      profiles: [createProfile(), LEO],
      episodes: [MIA_EPISODE, LEO_EPISODE],
      doses: [createDose()],
      temperatures: [createTemperature()],
      ...records,
    },
  });
  await press('History', 'tab');
  return device;
}

const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', { name });

describe('the list', () => {
  test('speaks the dates, peak and dose counts of an episode', async () => {
    await openHistory();
    expect(
      queryButton(
        'Mia, 10–12 Jan 2027, 2 days 4 hours, peak 38.5 °C, Fever, 1 dose of paracetamol, 0 doses of ibuprofen',
      ),
    ).toBeOnTheScreen();
  });

  test('has a heading for each year, newest first', async () => {
    await openHistory();
    const years = screen
      .getAllByText(/^\d{4}$/)
      .map(text => text.props.children);
    expect(years).toEqual(['2027', '2026']);
  });

  test('is empty while the only episode is active', async () => {
    await openHistory({ episodes: [createEpisode()] });
    expect(screen.getByText('No past illnesses yet')).toBeOnTheScreen();
  });
});

describe('the filter', () => {
  test('shows one person', async () => {
    await openHistory();
    await press('Leo', 'radio');
    expect(queryButton(LEO_CARD)).toBeOnTheScreen();
    expect(queryButton(MIA_CARD)).toBeNull();
  });

  test('offers everyone when the person has no episode', async () => {
    await openHistory({ episodes: [MIA_EPISODE] });
    await press('Leo', 'radio');
    await press('Show everyone');
    expect(queryButton(MIA_CARD)).toBeOnTheScreen();
  });

  test('is a searchable picker for 50 people', async () => {
    const patients = Array.from({ length: 48 }, (_, index) =>
      createProfile({ id: `patient-${index}`, name: `Patient ${index}` }),
    );
    await openHistory({ profiles: [createProfile(), ...patients, LEO] });
    await press('Show history of, Everyone');
    await typeText('Search', 'leo');
    await press(/^Leo/, 'radio');
    expect(queryButton(LEO_CARD)).toBeOnTheScreen();
    expect(queryButton(MIA_CARD)).toBeNull();
  });
});

describe('a completed episode', () => {
  async function openEpisode(records = {}) {
    const device = await openHistory(records);
    await press(MIA_CARD);
    return device;
  }

  test('is read-only', async () => {
    await openEpisode();
    expect(screen.getByText('240 mg')).toBeOnTheScreen();
    expect(queryButton(/240 mg/)).toBeNull();
    expect(queryButton('Reset treatment history')).toBeNull();
  });

  test('shows its edited note in the list', async () => {
    await openEpisode();
    await press('Add an episode note');
    await typeText('Note', 'Ear infection');
    await press('Save note');
    await press('Back');
    expect(screen.getByText('Mia · Ear infection')).toBeOnTheScreen();
  });

  test('refuses a note over 500 characters and keeps the text', async () => {
    const text = 'a'.repeat(501);
    await openEpisode();
    await press('Add an episode note');
    await typeText('Note', text);
    await press('Save note');
    expect(screen.getByText(/This one has 501/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  test('is editable after reopening', async () => {
    await openEpisode();
    await press('Reopen episode');
    expect(queryButton('Paracetamol, 240 mg, 10:00')).toBeOnTheScreen();
  });

  test('keeps its end time when reopening is undone', async () => {
    const device = await openEpisode({ episodes: [MIA_EPISODE] });
    await press('Reopen episode');
    await press('Undo');
    expect(readStoredCollection(device, 'episodes')).toMatchObject([
      { status: 'completed', endedAt: MIA_EPISODE.endedAt },
    ]);
  });

  test('cannot be reopened while another is active', async () => {
    const activeEpisode = createEpisode({
      id: 'episode-3',
      startedAt: '2027-01-12T11:30:00.000Z',
    });
    await openEpisode({ episodes: [MIA_EPISODE, activeEpisode] });
    await press('Reopen episode');
    expect(
      screen.getByText('Mia already has an active episode'),
    ).toBeOnTheScreen();
  });

  test('lists the doses of the last 24 h before deletion', async () => {
    await openEpisode();
    await press('Delete episode');
    expect(screen.getByText(/• Paracetamol 240 mg at 10:00/)).toBeOnTheScreen();
  });

  test('returns to the list after deletion', async () => {
    await openEpisode();
    await press('Delete episode');
    await press('Delete');
    expect(queryButton(LEO_CARD)).toBeOnTheScreen();
    expect(queryButton(MIA_CARD)).toBeNull();
  });
});
