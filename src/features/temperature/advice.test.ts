import { i18n } from '../../shared/i18n';
import { createTemperature } from '../../testing/fixtures';
import { createDosesAtHours, getHourTimestamp } from '../../testing/hours';
import { getDurationAdvice, getReadingAdvice } from '.';

describe('getReadingAdvice', () => {
  test.each([
    [2, 34.5, 'youngInfantLow', 'urgent'],
    [2, 35.9, 'youngInfantLow', 'urgent'],
    [2, 38, 'youngInfantFever', 'urgent'],
    [2, 39, 'youngInfantFever', 'urgent'],
    [3, 34.9, 'low', 'urgent'],
    [3, 39, 'infantHigh', 'caution'],
    [5, 40.4, 'infantHigh', 'caution'],
    [5, 40.5, 'infantVeryHigh', 'urgent'],
    [6, 40.5, 'veryHigh', 'urgent'],
    [480, 34.9, 'low', 'urgent'],
  ])('at %d months %d °C is %s', (ageInMonths, celsius, id, severity) => {
    expect(getReadingAdvice({ celsius, ageInMonths })).toEqual({
      id,
      severity,
    });
  });

  test.each([
    [2, 36],
    [2, 37.9],
    [3, 35],
    [3, 38.9],
    [6, 40.4],
  ])('at %d months %d °C has no advice', (ageInMonths, celsius) => {
    expect(getReadingAdvice({ celsius, ageInMonths })).toBeNull();
  });

  test.each([0, 3, 6, 480])(
    '40.5 °C at %d months says "Seek medical advice."',
    ageInMonths => {
      const { id } = getReadingAdvice({ celsius: 40.5, ageInMonths });

      expect(i18n.t(`temperature:advice.${id}`)).toContain(
        'Seek medical advice.',
      );
    },
  );
});

describe('getDurationAdvice', () => {
  function createReadingsAtHours(hourOffsets, celsius) {
    return hourOffsets.map(hourOffset =>
      createTemperature({ takenAt: getHourTimestamp(hourOffset), celsius }),
    );
  }

  function getAdviceId(overrides) {
    const defaults = {
      temperatures: [],
      doses: [],
      ageInMonths: 48,
      thresholdC: 38,
    };
    return getDurationAdvice({ ...defaults, ...overrides })?.id ?? null;
  }

  test('is null without entries', () => {
    expect(getAdviceId({})).toBeNull();
  });

  test.each([
    [119.5, 38, 38, null],
    [120, 38, 38, 'longFever'],
    [120, 37.9, 38, null],
    [120, 37.5, 37.5, 'longFever'],
    [120, 38, 39, 'longFever'],
  ])(
    'readings over %d h of %d °C with the threshold %d return %s',
    (spanHours, celsius, thresholdC, expected) => {
      const temperatures = createReadingsAtHours([spanHours, 0, 50], celsius);

      expect(getAdviceId({ temperatures, thresholdC })).toBe(expected);
    },
  );

  test.each([
    ['paracetamol', 72, 48, null],
    ['paracetamol', 72.5, 48, 'longDosing'],
    ['paracetamol', 24.5, 5, null],
    ['ibuprofen', 24, 5, null],
    ['ibuprofen', 24.5, 5, 'longInfantIbuprofen'],
    ['ibuprofen', 24.5, 6, null],
  ])(
    '%s over %d h at %d months returns %s',
    (drug, spanHours, ageInMonths, expected) => {
      const doses = createDosesAtHours([spanHours, 0], { drug });

      expect(getAdviceId({ doses, ageInMonths })).toBe(expected);
    },
  );

  test('measures the span across both drugs', () => {
    const doses = [
      ...createDosesAtHours([0]),
      ...createDosesAtHours([80], { drug: 'ibuprofen' }),
    ];

    expect(getAdviceId({ doses })).toBe('longDosing');
  });

  test('ranks a long fever above long dosing', () => {
    const temperatures = createReadingsAtHours([0, 120], 39);
    const doses = createDosesAtHours([0, 120]);

    expect(getAdviceId({ temperatures, doses })).toBe('longFever');
  });
});
