import { createLiquidStrength } from '../dosing';
import { createDose, createTemperature } from '../../testing/fixtures';
import { createTestReport } from '../../testing/reportFixtures';
import { formatEntry } from './formatRows';

function formatFirstDay(options) {
  const report = createTestReport(options);
  return report.days[0].entries.map(entry => formatEntry(entry, report));
}

it('gives the strength and mg/kg of a dose', () => {
  const strength = createLiquidStrength(120, 5);
  const [text] = formatFirstDay({ doses: [createDose({ strength, ml: 10 })] });
  expect(text).toMatchObject({
    detail: '240 mg · 10 ml of 120 mg/5 ml',
    weightBasis: '15 mg/kg at 16 kg',
  });
});

it('gives a reading as it was typed in °F', () => {
  const [text] = formatFirstDay({
    temperatures: [
      createTemperature({ celsius: 38.3, enteredFahrenheit: 101 }),
    ],
    locale: { region: 'US' },
  });
  expect(text).toMatchObject({ title: '101.0 °F', detail: 'Fever' });
});

it('gives every reason of a flag with its numbers', () => {
  const [, text] = formatFirstDay({
    doses: [
      createDose(),
      createDose({
        givenAt: '2027-01-12T11:30:00.000Z',
        mg: 800,
        limits: { ...createDose().limits, isContraindicated: true },
        flagged: true,
      }),
    ],
  });
  expect(
    text.reasons.map(({ title, detail }) => `${title}: ${detail}`),
  ).toEqual([
    'Not suitable: Excluded for this person, or under the minimum age or weight.',
    'Over 24 h limit: 2 doses, 1040 mg (65 mg/kg); limit 4 doses, 960 mg.',
    'Over single dose: 800 mg given; limit 240 mg.',
    'Too early: 1 h 30 min after the previous dose; minimum 4 h.',
  ]);
});

it('relates a back-dated dose to the next dose', () => {
  const [text] = formatFirstDay({
    doses: [
      createDose({
        givenAt: '2027-01-12T09:00:00.000Z',
        loggedAt: '2027-01-12T12:00:00.000Z',
        flagged: true,
      }),
      createDose(),
    ],
  });
  expect(text.reasons[0].detail).toBe('1 h before the next dose; minimum 4 h.');
});
