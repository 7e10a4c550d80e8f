import { HOUR_MS, toTimestamp } from '../../shared/datetime';
import { createDose, createProfile } from '../../testing/fixtures';
import { BASE_DATE, createDosesAtHours, getHourMs } from '../../testing/hours';
import { assessDose } from '.';

/** Assesses paracetamol for a 16 kg child: 240 mg a dose and 960 mg in 24 h. */
function assessCandidate({ atMs = getHourMs(12), mg = 240, ...overrides }) {
  return assessDose({
    profile: createProfile(),
    drug: 'paracetamol',
    doses: [],
    candidateDose: { givenAt: toTimestamp(atMs), mg },
    localDate: BASE_DATE,
    ...overrides,
  });
}

describe('reasons', () => {
  test.each([
    [240, []],
    [241, ['singleMax']],
  ])('%d mg returns %j', (mg, expected) => {
    expect(assessCandidate({ mg }).reasons).toEqual(expected);
  });

  test.each([
    [720, []],
    [721, ['dailyMax']],
  ])('a full dose after %d mg returns %j', (mg, expected) => {
    const doses = createDosesAtHours([0], { mg });

    expect(assessCandidate({ doses }).reasons).toEqual(expected);
  });

  test.each([
    ['exactly 4 h after a dose', getHourMs(16), []],
    ['1 ms under 4 h after a dose', getHourMs(16) - 1, ['early']],
    ['exactly 4 h before a dose', getHourMs(8), []],
    ['1 ms under 4 h before a dose', getHourMs(8) + 1, ['early']],
  ])('%s', (_name, atMs, expected) => {
    const doses = createDosesAtHours([12]);

    expect(assessCandidate({ doses, atMs }).reasons).toEqual(expected);
  });

  test.each([
    ['1 ms under 24 h after the first', getHourMs(24) - 1, ['dailyMax']],
    ['exactly 24 h before the last', getHourMs(-12), []],
    ['1 ms under 24 h before the last', getHourMs(-12) + 1, ['dailyMax']],
  ])('a fifth dose %s', (_name, atMs, expected) => {
    const doses = createDosesAtHours([0, 4, 8, 12], { mg: 10 });

    expect(assessCandidate({ doses, atMs }).reasons).toEqual(expected);
  });

  test('ignores the other drug', () => {
    const doses = createDosesAtHours([9, 10, 11, 12], { drug: 'ibuprofen' });

    expect(assessCandidate({ doses }).reasons).toEqual([]);
  });

  test('an excluded drug is contraindicated', () => {
    const profile = createProfile({ excludedDrugs: ['paracetamol'] });

    expect(assessCandidate({ profile }).reasons).toEqual(['contraindicated']);
  });

  test('the limits parameter replaces the limits of the profile', () => {
    const limits = { ...createDose().limits, singleMaxMg: 200 };

    expect(assessCandidate({ limits })).toMatchObject({
      reasons: ['singleMax'],
      limits,
    });
  });
});

describe('conflictingDose', () => {
  test.each([
    ['is the nearest earlier dose', [9, 11, 14], 11, 1, 'before'],
    ['is the nearest later dose', [15, 9, 14], 14, 2, 'after'],
    ['is the earlier of two equally near doses', [14, 10], 10, 2, 'before'],
    ['treats a simultaneous dose as before', [12], 12, 0, 'before'],
  ])('%s', (_name, hourOffsets, expectedHour, gapHours, position) => {
    const doses = createDosesAtHours(hourOffsets, { mg: 120 });

    expect(assessCandidate({ doses }).conflictingDose).toEqual({
      givenAtMs: getHourMs(expectedHour),
      mg: 120,
      gapMs: gapHours * HOUR_MS,
      position,
    });
  });

  test('is null when the interval holds', () => {
    const doses = createDosesAtHours([8, 16]);

    expect(assessCandidate({ doses }).conflictingDose).toBeNull();
  });
});

describe('window totals', () => {
  test('include the candidate', () => {
    expect(assessCandidate({ mg: 100 })).toMatchObject({
      windowDoseCount: 1,
      windowTotalMg: 100,
    });
  });

  test('exclude a large dose exactly 24 h after the candidate', () => {
    const doses = createDosesAtHours([36], { mg: 1000 });

    expect(assessCandidate({ doses }).windowTotalMg).toBe(240);
  });

  test('never add doses that are 24 h apart', () => {
    const doses = createDosesAtHours([0, 24]);

    expect(assessCandidate({ doses }).windowDoseCount).toBe(2);
  });

  test('are the highest count and the highest mg, from different windows', () => {
    const doses = [
      ...createDosesAtHours([-8, -4], { mg: 10 }),
      ...createDosesAtHours([30], { mg: 500 }),
    ];

    expect(assessCandidate({ doses })).toMatchObject({
      windowDoseCount: 3,
      windowTotalMg: 740,
    });
  });

  test.each([
    ['earlier', [-28, -24, -20, -16, -12]],
    ['later', [36, 40, 44, 48, 52]],
  ])(
    'ignore an exceeded %s window without the candidate',
    (_name, hourOffsets) => {
      const doses = createDosesAtHours(hourOffsets);

      expect(assessCandidate({ doses }).windowDoseCount).toBe(1);
    },
  );
});

describe('isUrgent', () => {
  test.each([
    [479, false],
    [480, true],
  ])('for a dose of %d mg is %s', (mg, expected) => {
    expect(assessCandidate({ mg }).isUrgent).toBe(expected);
  });

  test.each([
    [1200, false],
    [1201, true],
  ])('for %d mg in 24 h is %s', (totalMg, expected) => {
    const doses = createDosesAtHours([0], { mg: totalMg - 240 });

    expect(assessCandidate({ doses }).isUrgent).toBe(expected);
  });
});

describe('otherDrugDose', () => {
  const doses = createDosesAtHours([11], { drug: 'ibuprofen' });

  test('is a dose of the other drug 1 ms under an hour ago', () => {
    const assessment = assessCandidate({ doses, atMs: getHourMs(12) - 1 });

    expect(assessment.otherDrugDose).toMatchObject({
      givenAtMs: getHourMs(11),
      mg: 160,
    });
  });

  test('is null after exactly an hour', () => {
    expect(assessCandidate({ doses }).otherDrugDose).toBeNull();
  });

  test('is never a dose of the same drug', () => {
    const assessment = assessCandidate({ doses: createDosesAtHours([12]) });

    expect(assessment.otherDrugDose).toBeNull();
  });
});
