import type { DoseEntry } from '../../shared/schemas';
import {
  createDose,
  createEpisode,
  createTemperature,
} from '../../testing/fixtures';
import {
  createHourlyTemperatures,
  createTestReport,
} from '../../testing/reportFixtures';

const EARLY: Partial<DoseEntry> = { flagged: true, flagReason: 'early' };
const BERLIN = { timeZone: 'Europe/Berlin' };

const EARLIER_EPISODE = createEpisode({
  id: 'episode-0',
  status: 'completed',
  startedAt: '2027-01-11T08:00:00.000Z',
  endedAt: '2027-01-12T09:00:00.000Z',
});
const CURRENT_EPISODE = createEpisode({
  startedAt: '2027-01-12T10:00:00.000Z',
});

const createTemperatures = (...times: string[]) =>
  times.map(takenAt => createTemperature({ takenAt }));

const countEntriesByDate = report =>
  report.days.map(day => [day.date, day.entries.length]);

describe('period', () => {
  it('returns null for an episode without entries', () => {
    expect(createTestReport({})).toBeNull();
  });

  it('returns null for a range without entries', () => {
    const report = createTestReport({
      doses: [createDose()],
      range: { startDate: '2027-01-13', endDate: '2027-01-14' },
    });
    expect(report).toBeNull();
  });

  it('bounds a range at local midnight on both sides', () => {
    const report = createTestReport({
      temperatures: createTemperatures(
        '2027-01-12T22:59:00.000Z',
        '2027-01-12T23:00:00.000Z',
        '2027-01-13T22:59:00.000Z',
        '2027-01-13T23:00:00.000Z',
      ),
      range: { startDate: '2027-01-13', endDate: '2027-01-13' },
      locale: BERLIN,
    });
    expect(countEntriesByDate(report)).toEqual([['2027-01-13', 2]]);
  });

  it("includes all of the person's episodes in a range, and no other person's", () => {
    const report = createTestReport({
      episodes: [
        CURRENT_EPISODE,
        EARLIER_EPISODE,
        createEpisode({ id: 'episode-2', profileId: 'profile-2' }),
      ],
      doses: [
        createDose(),
        createDose({
          episodeId: 'episode-0',
          givenAt: '2027-01-11T08:00:00.000Z',
        }),
        createDose({ episodeId: 'episode-2', drug: 'ibuprofen' }),
      ],
      range: { startDate: '2027-01-11', endDate: '2027-01-12' },
    });
    expect(report.doseCounts).toEqual({ paracetamol: 2, ibuprofen: 0 });
  });
});

describe('days', () => {
  it('splits a 23-hour day at local midnight', () => {
    const report = createTestReport({
      temperatures: createHourlyTemperatures('2027-03-27T22:00:00.000Z', 25),
      locale: BERLIN,
    });
    expect(countEntriesByDate(report)).toEqual([
      ['2027-03-27', 1],
      ['2027-03-28', 23],
      ['2027-03-29', 1],
    ]);
  });

  it('splits a 25-hour day at local midnight', () => {
    const report = createTestReport({
      temperatures: createHourlyTemperatures('2027-10-30T21:00:00.000Z', 27),
      locale: BERLIN,
    });
    expect(countEntriesByDate(report)).toEqual([
      ['2027-10-30', 1],
      ['2027-10-31', 25],
      ['2027-11-01', 1],
    ]);
  });

  it('divides each dose by the weight stored with it', () => {
    const report = createTestReport({
      profile: { weightKg: 30 },
      doses: [
        createDose({ weightKgAtDose: 16 }),
        createDose({ weightKgAtDose: 20, givenAt: '2027-01-12T15:00:00.000Z' }),
      ],
    });
    expect(report.days[0].totals.paracetamol).toEqual({
      doseCount: 2,
      mg: 480,
      mgPerKg: 27,
    });
  });

  it('orders readings and doses by time', () => {
    const report = createTestReport({
      doses: [createDose()],
      temperatures: createTemperatures(
        '2027-01-12T09:00:00.000Z',
        '2027-01-12T11:00:00.000Z',
      ),
    });
    expect(report.days[0].entries.map(entry => entry.kind)).toEqual([
      'temperature',
      'dose',
      'temperature',
    ]);
  });
});

describe('doses of an earlier episode', () => {
  const createReportAfterDose = (overrides: Partial<DoseEntry>) =>
    createTestReport({
      episodes: [CURRENT_EPISODE, EARLIER_EPISODE],
      doses: [
        createDose({ episodeId: 'episode-0', ...overrides }),
        createDose(EARLY),
      ],
    });

  it('explain a flag', () => {
    const report = createReportAfterDose({
      givenAt: '2027-01-12T08:00:00.000Z',
    });
    expect(report.flaggedDoses[0].assessment).toMatchObject({
      reasons: ['early'],
      conflictingDose: { gapMs: 2 * 3_600_000 },
    });
  });

  it('count in the total of a shared day', () => {
    const report = createReportAfterDose({
      givenAt: '2027-01-12T08:00:00.000Z',
    });
    expect(report.days[0].totals.paracetamol.mg).toBe(480);
    expect(report.otherEpisodeDoseCount).toBe(1);
  });

  it.each([
    ['2027-01-11T23:00:00.000Z', true],
    ['2027-01-11T09:00:00.000Z', false],
  ])('at %s are the last dose: %s', (givenAt, isExpected) => {
    const report = createReportAfterDose({ drug: 'ibuprofen', givenAt });
    expect(report.lastDoses.ibuprofen !== null).toBe(isExpected);
  });
});

describe('chart of 5,000 readings', () => {
  const temperatures = createHourlyTemperatures(
    '2027-01-12T00:00:00.000Z',
    5000,
  );
  temperatures[1234].celsius = 40.2;
  const { chart } = createTestReport({ temperatures });

  it('has at most 100 points', () => {
    expect(chart.isCondensed).toBe(true);
    expect(chart.temperatures.length).toBeLessThanOrEqual(100);
  });

  it('keeps the peak', () => {
    expect(chart.temperatures).toContainEqual(temperatures[1234]);
  });
});
