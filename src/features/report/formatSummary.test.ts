import {
  createDose,
  createEpisode,
  createTemperature,
} from '../../testing/fixtures';
import { createTestReport } from '../../testing/reportFixtures';
import { formatSummary } from './formatSummary';

const NOW = '2027-01-13T05:00:00.000Z';

function createSummary(options = {}, now = NOW) {
  const report = createTestReport({ doses: [createDose()], ...options });
  return formatSummary(report, Date.parse(now));
}

const COMPLETED_EPISODE = createEpisode({
  status: 'completed',
  endedAt: '2027-01-12T18:00:00.000Z',
});

it('measures an active episode until now', () => {
  expect(createSummary().keyFigures[1]).toEqual({
    label: 'Duration',
    value: '1 d 5 h',
    details: ['From Tue 12 Jan, 00:00', 'Ongoing'],
  });
});

it('ignores the seconds of the current minute', () => {
  const summary = createSummary({}, '2027-01-12T10:20:45.000Z');
  expect(summary.keyFigures[1].value).toBe('10 h 20 min');
});

it('measures a completed episode until its end', () => {
  const summary = createSummary({ episodes: [COMPLETED_EPISODE] });
  expect(summary.keyFigures[1].value).toBe('18 h');
});

it('measures a range from its first to its last entry', () => {
  const summary = createSummary({
    temperatures: [createTemperature()],
    range: { startDate: '2027-01-01', endDate: '2027-01-13' },
  });
  expect(summary.keyFigures[1].value).toBe('10 min');
});

it('gives the time and amount of the last dose', () => {
  const summary = createSummary({
    doses: [
      createDose(),
      createDose({ givenAt: '2027-01-12T15:00:00.000Z', mg: 200 }),
    ],
  });
  expect(summary.keyFigures[2]).toEqual({
    label: 'Last paracetamol',
    value: '200 mg',
    details: ['Tue 12 Jan, 15:00', '2 doses in total'],
  });
});

it('marks a last dose that precedes the period', () => {
  const summary = createSummary({
    temperatures: [createTemperature({ takenAt: NOW })],
    range: { startDate: '2027-01-13', endDate: '2027-01-13' },
  });
  expect(summary.keyFigures[2].details).toContain('Given before this period');
});

it('adds the year to times when the period spans two years', () => {
  const summary = createSummary({
    range: { startDate: '2026-12-01', endDate: '2027-01-13' },
  });
  expect(summary.keyFigures[2].details).toContain('Tue 12 Jan 2027, 10:00');
});

it('has no peak without readings', () => {
  expect(createSummary().keyFigures[0].value).toBe('No readings');
});

it('adds the age at the time of an old episode', () => {
  const summary = createSummary(
    { episodes: [COMPLETED_EPISODE] },
    '2029-01-13T05:00:00.000Z',
  );
  expect(summary.age).toBe('6 years (4 years at the time), born 3 Sep 2022');
});

it('adds kg to a weight in lb', () => {
  const summary = createSummary({ locale: { region: 'US' } });
  expect(summary.weight).toBe('35.3 lb (16 kg) on Jan 4, 2027');
});

it('names the excluded drugs', () => {
  const summary = createSummary({ profile: { excludedDrugs: ['ibuprofen'] } });
  expect(summary.exclusions).toBe('Must not take ibuprofen');
});

it('shows a last dose that another episode holds', () => {
  const summary = createSummary({
    episodes: [createEpisode({ id: 'episode-2' }), COMPLETED_EPISODE],
    temperatures: [createTemperature({ episodeId: 'episode-2' })],
  });
  expect(summary.keyFigures[2]).toMatchObject({
    value: '240 mg',
    details: ['Tue 12 Jan, 10:00', 'Logged in another episode'],
  });
});
