import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../shared/datetime';
import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  advanceTime,
  answerPicker,
  getAnnouncements,
  press,
  renderApp,
  typeText,
} from '../../testing/renderApp';

const SHARE = 'Share or print PDF';
const FAILURE = 'Could not create report, try again';

const createCompletedEpisode = (date: string) =>
  createEpisode({
    id: `episode-${date}`,
    status: 'completed',
    startedAt: `${date}T08:00:00.000Z`,
    endedAt: `${date}T20:00:00.000Z`,
  });

const RECORDS = {
  profiles: [createProfile({ id: 'profile-2', name: 'Leo' }), createProfile()],
  episodes: [createEpisode(), createCompletedEpisode('2026-11-18')],
  doses: [
    createDose({ givenAt: '2027-01-12T08:00:00.000Z' }),
    createDose({ flagged: true, flagReason: 'early' }),
  ],
  temperatures: [
    createTemperature(),
    createTemperature({
      episodeId: 'episode-2026-11-18',
      takenAt: '2026-11-18T09:00:00.000Z',
      celsius: 40.1,
    }),
  ],
};

async function openReport(options = {}) {
  const device = await renderApp({ records: RECORDS, ...options });
  await press(/History/, 'tab');
  await press('Report');
  return device;
}

/** Returns a function that lets the pending `generatePdf` call complete. */
function deferPdf({ services: { pdfGenerator } }) {
  const { generatePdf } = pdfGenerator;
  let resolvePdf;
  pdfGenerator.generatePdf = request =>
    new Promise(resolve => {
      resolvePdf = () => resolve(generatePdf(request));
    });
  return () => act(async () => resolvePdf());
}

describe('selection', () => {
  it('opens on the active episode of the person who is unwell', async () => {
    await openReport();
    expect(screen.getByRole('button', { name: 'Person, Mia' })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Episode, 12 Jan 2027 – today' }),
    ).toBeVisible();
  });

  it('opens on the episode of the Timeline', async () => {
    await renderApp({ records: RECORDS });
    await press(/History/, 'tab');
    await press(/^Mia.*18 Nov/);
    await press('Report');
    expect(
      screen.getByRole('button', { name: 'Episode, 18 Nov 2026' }),
    ).toBeVisible();
  });

  it('previews the reasons of a flagged dose', async () => {
    await openReport();
    expect(
      screen.getAllByText(/^Too early: 2 h after the previous dose/)[0],
    ).toBeVisible();
  });

  it('shares the picked episode', async () => {
    const device = await openReport();
    await press(/^Episode,/);
    await press('18 Nov 2026, Peak 40.1 °C', 'radio');
    await press(SHARE);
    expect(device.sharedFiles).toEqual([
      {
        path: '/exports/fever-report-mia-2026-11-18.pdf',
        mimeType: 'application/pdf',
        text: expect.stringContaining('40.1 °C'),
      },
    ]);
  });

  it('reaches the oldest of 200 episodes through its year', async () => {
    const episodes = Array.from({ length: 200 }, (_, index) =>
      createCompletedEpisode(addDays('2020-01-05', index * 12)),
    );
    await openReport({ records: { profiles: [createProfile()], episodes } });
    await press(/^Episode,/);
    await press('Episodes in 2020, 31 episodes', 'radio');
    await press('5 Jan 2020', 'radio');
    expect(
      screen.getByRole('button', { name: 'Episode, 5 Jan 2020' }),
    ).toBeVisible();
  });

  it('finds one of 50 people by name', async () => {
    const profiles = Array.from({ length: 50 }, (_, index) =>
      createProfile({ id: `profile-${index}`, name: `Bed ${index}` }),
    );
    await openReport({ records: { profiles } });
    await press(/^Person,/);
    await typeText('Search', 'bed 49');
    await press(/^Bed 49,/, 'radio');
    expect(
      screen.getByRole('button', { name: 'Person, Bed 49' }),
    ).toBeVisible();
  });

  it('covers several episodes with a date range', async () => {
    const device = await openReport();
    await press('Dates', 'radio');
    await press(/^From,/);
    await answerPicker(device, { date: '2026-11-01' });
    await press(SHARE);
    expect(device.sharedFiles[0].text).toMatch(/40\.1 °C.*38\.5 °C/s);
  });
});

describe('without a report', () => {
  it('offers to add a person after the only one is deleted', async () => {
    await openReport({ records: { profiles: [createProfile()] } });
    await press(/People/, 'tab');
    await press(/^Mia,/);
    await press('Edit Mia');
    await press('Delete person');
    await press('Delete');
    await press(/History/, 'tab');
    expect(screen.getByText('No one to report on yet')).toBeVisible();
    await press('Add a person');
    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  it('says that a person has no entries', async () => {
    await openReport();
    await press(/^Person,/);
    await press(/^Leo,/, 'radio');
    expect(screen.getByText('Nothing logged yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: SHARE })).toBeNull();
  });

  it('says that the range has no entries', async () => {
    const device = await openReport({ now: '2027-01-14T12:00:00.000Z' });
    await press('Dates', 'radio');
    await press(/^From,/);
    await answerPicker(device, { date: '2027-01-13' });
    expect(screen.getByText('Nothing in these dates')).toBeVisible();
  });

  it('names the cause when the end is before the start', async () => {
    const device = await openReport();
    await press('Dates', 'radio');
    await press(/^To,/);
    await answerPicker(device, { date: '2027-01-01' });
    expect(
      screen.getByText('The end date is before the start date.'),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: SHARE })).toBeNull();
  });
});

describe('export', () => {
  it('shows and announces progress', async () => {
    deferPdf(await openReport());
    await press(SHARE);
    expect(screen.getByRole('button', { name: 'Creating PDF…' })).toBeBusy();
    expect(getAnnouncements()).toContain('Creating PDF…');
  });

  it('shares one report after a double tap', async () => {
    const device = await openReport();
    const button = screen.getByRole('button', { name: SHARE });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);
    expect(device.sharedFiles).toHaveLength(1);
  });

  it('shows no failure after the share sheet is cancelled', async () => {
    const device = await openReport();
    const shareFile = jest
      .spyOn(device.services.shareSheet, 'shareFile')
      .mockResolvedValue(undefined);
    await press(SHARE);
    expect(shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(FAILURE)).toBeNull();
  });

  it.each(['failsPdf', 'failsShare'])(
    'shows the failure and keeps the preview when %s',
    async fault => {
      const device = await openReport();
      device.exportFaults[fault] = true;
      await press(SHARE);
      expect(screen.getByText(FAILURE)).toBeVisible();
      expect(screen.getByText('Last paracetamol')).toBeVisible();
    },
  );

  it('succeeds on a retry', async () => {
    const device = await openReport();
    device.exportFaults.failsPdf = true;
    await press(SHARE);
    device.exportFaults.failsPdf = false;
    await press(SHARE);
    expect(device.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(FAILURE)).toBeNull();
  });

  it('completes across a minute tick', async () => {
    const device = await openReport();
    const completePdf = deferPdf(device);
    await press(SHARE);
    await advanceTime(61_000);
    await completePdf();
    expect(device.sharedFiles).toHaveLength(1);
  });

  it.each([
    ['the selection changes', 'Dates', 'radio'],
    ['the user goes back', 'Back', 'button'],
    ['the user changes tab', /Settings/, 'tab'],
  ])('shares nothing when %s meanwhile', async (_event, name, role) => {
    const device = await openReport();
    const completePdf = deferPdf(device);
    await press(SHARE);
    await press(name, role);
    await completePdf();
    expect(device.sharedFiles).toEqual([]);
  });
});
