import { createDose } from '../../testing/fixtures';
import {
  createDosesAtHours,
  getHourMs,
  getHourTimestamp,
} from '../../testing/hours';
import { assessStoredDose, findStoredFlagReasons } from '.';

function createLoggedDose(id, givenHour, loggedHour) {
  return createDose({
    id,
    givenAt: getHourTimestamp(givenHour),
    loggedAt: getHourTimestamp(loggedHour),
  });
}

function findAllReasons(doses) {
  return doses.map(dose => findStoredFlagReasons(dose, doses));
}

describe('findStoredFlagReasons', () => {
  test('flags an early dose and not the dose before it', () => {
    expect(findAllReasons(createDosesAtHours([10, 12]))).toEqual([
      [],
      ['early'],
    ]);
  });

  test('flags only the dose that exceeds the 24 h limit', () => {
    expect(findAllReasons(createDosesAtHours([0, 4, 8, 12, 16]))).toEqual([
      [],
      [],
      [],
      [],
      ['dailyMax'],
    ]);
  });

  test('flags both a back-dated dose and the dose that it makes early', () => {
    const doses = [
      createLoggedDose('dose-a', 12, 12),
      createLoggedDose('dose-b', 10, 13),
    ];

    expect(findAllReasons(doses)).toEqual([['early'], ['early']]);
  });

  test('flags only the later-logged of two identical doses', () => {
    const doses = [
      createLoggedDose('dose-a', 10, 11),
      createLoggedDose('dose-b', 10, 10),
    ];

    expect(findAllReasons(doses)).toEqual([['early'], []]);
  });

  test('flags only the later-given of two doses with the same loggedAt', () => {
    const doses = [
      createLoggedDose('dose-a', 12, 12),
      createLoggedDose('dose-b', 10, 12),
    ];

    expect(findAllReasons(doses)).toEqual([['early'], []]);
  });

  test('flags only the higher id when both timestamps are equal', () => {
    const doses = [
      createLoggedDose('dose-b', 10, 10),
      createLoggedDose('dose-a', 10, 10),
    ];

    expect(findAllReasons(doses)).toEqual([['early'], []]);
  });

  test('ignores the previous version of an edited dose', () => {
    const previousVersion = createLoggedDose('dose-a', 10, 10);
    const editedDose = createLoggedDose('dose-a', 11, 12);

    expect(findStoredFlagReasons(editedDose, [previousVersion])).toEqual([]);
  });

  test('uses the limits that the dose keeps', () => {
    const limits = {
      ...createDose().limits,
      isContraindicated: true,
      singleMaxMg: 200,
    };

    expect(findStoredFlagReasons(createDose({ limits }), [])).toEqual([
      'contraindicated',
      'singleMax',
    ]);
  });
});

describe('assessStoredDose', () => {
  test('names the preceding dose, not a nearer dose that was given and logged later', () => {
    const doses = createDosesAtHours([9, 12, 13]);

    expect(assessStoredDose(doses[1], doses).conflictingDose.givenAtMs).toBe(
      getHourMs(9),
    );
  });
});
