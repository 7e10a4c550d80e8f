import { formatTime, MINUTE_MS, toTimestamp } from '../../shared/datetime';
import {
  createDose,
  createProduct,
  createProfile,
  LONDON_LOCALE,
} from '../../testing/fixtures';
import { BASE_DATE, createDosesAtHours, getHourMs } from '../../testing/hours';
import { calculateDoseStatus, createSolidStrength, resolvePickedTime } from '.';

function getStatus(overrides) {
  return calculateDoseStatus({
    profile: createProfile(),
    drug: 'paracetamol',
    doses: [],
    product: null,
    nowMs: getHourMs(12),
    localDate: BASE_DATE,
    ...overrides,
  });
}

const EXCLUDING_PROFILE = createProfile({ excludedDrugs: ['paracetamol'] });

describe('amount', () => {
  test('has mg only without a product', () => {
    expect(getStatus()).toMatchObject({
      doseMg: 240,
      volumeMl: null,
      unitCount: null,
      deliveredMg: null,
    });
  });

  test('reports the mg that a rounded volume delivers', () => {
    const status = getStatus({
      profile: createProfile({ weightKg: 16.4 }),
      product: createProduct(),
    });

    expect(status).toMatchObject({
      doseMg: 246,
      volumeMl: 10,
      unitCount: null,
      deliveredMg: 240,
    });
  });

  test('reports the mg that whole tablets deliver', () => {
    const status = getStatus({ product: createSolidStrength('tablet', 160) });

    expect(status).toMatchObject({
      volumeMl: null,
      unitCount: 1,
      deliveredMg: 160,
    });
  });
});

describe('contraindicated drug', () => {
  test('has no amount', () => {
    const status = getStatus({
      profile: EXCLUDING_PROFILE,
      product: createProduct(),
    });

    expect(status).toMatchObject({
      doseMg: null,
      volumeMl: null,
      unitCount: null,
      deliveredMg: null,
    });
  });

  test('names the contraindication', () => {
    expect(getStatus({ profile: EXCLUDING_PROFILE }).contraindication).toBe(
      'excluded',
    );
  });

  test('counts logged doses but has no next allowed time', () => {
    const status = getStatus({
      profile: EXCLUDING_PROFILE,
      doses: createDosesAtHours([14]),
    });

    expect(status).toMatchObject({
      blockingReason: 'contraindicated',
      nextAllowedAtMs: null,
      windowDoseCount: 1,
    });
  });
});

describe('interval', () => {
  describe.each([
    ['paracetamol', 4],
    ['ibuprofen', 6],
  ])('%s', (drug, intervalHours) => {
    const doses = createDosesAtHours([0], { drug });
    const intervalEndMs = getHourMs(intervalHours);

    test(`blocks 1 ms before ${intervalHours} h`, () => {
      expect(
        getStatus({ drug, doses, nowMs: intervalEndMs - 1 }),
      ).toMatchObject({
        blockingReason: 'early',
        nextAllowedAtMs: intervalEndMs,
      });
    });

    test(`allows at exactly ${intervalHours} h`, () => {
      expect(getStatus({ drug, doses, nowMs: intervalEndMs })).toMatchObject({
        blockingReason: null,
        nextAllowedAtMs: null,
      });
    });
  });

  test('a dose at 00:30 in Berlin on 2027-03-28 allows the next at 05:30', () => {
    const locale = { ...LONDON_LOCALE, timeZone: 'Europe/Berlin' };
    const nowMs = Date.parse('2027-03-28T00:45:00+01:00');
    const picked = { date: '2027-03-28', time: '00:30' };
    const { epochMs } = resolvePickedTime(picked, nowMs, locale.timeZone);

    const status = getStatus({
      doses: [createDose({ givenAt: toTimestamp(epochMs) })],
      nowMs,
      localDate: picked.date,
    });

    expect(formatTime(status.nextAllowedAtMs, locale)).toBe('05:30');
  });
});

describe('24 h window', () => {
  test.each([
    ['includes a dose 1 ms before it is 24 h old', getHourMs(24) - 1, 1],
    ['excludes a dose that is exactly 24 h old', getHourMs(24), 0],
  ])('%s', (_name, nowMs, expected) => {
    expect(
      getStatus({ doses: createDosesAtHours([0]), nowMs }).windowDoseCount,
    ).toBe(expected);
  });

  test('blocks on the count when the doses were small', () => {
    const doses = createDosesAtHours([0, 4, 8, 12], { mg: 10 });

    expect(getStatus({ doses, nowMs: getHourMs(18) })).toMatchObject({
      blockingReason: 'dailyMax',
      nextAllowedAtMs: getHourMs(24),
    });
  });

  test('blocks ibuprofen after three doses', () => {
    const doses = createDosesAtHours([0, 6, 12], { drug: 'ibuprofen', mg: 10 });

    expect(
      getStatus({ drug: 'ibuprofen', doses, nowMs: getHourMs(18) }),
    ).toMatchObject({
      blockingReason: 'dailyMax',
      nextAllowedAtMs: getHourMs(24),
    });
  });

  test.each([
    ['allows a full dose that reaches the mg limit', 720, null],
    ['blocks a full dose that exceeds the mg limit by 1 mg', 721, 'dailyMax'],
  ])('%s', (_name, mg, expected) => {
    expect(
      getStatus({ doses: createDosesAtHours([0], { mg }) }).blockingReason,
    ).toBe(expected);
  });

  test('waits until a large later dose leaves the window', () => {
    const doses = [
      ...createDosesAtHours([0]),
      ...createDosesAtHours([4], { mg: 900 }),
    ];

    expect(getStatus({ doses }).nextAllowedAtMs).toBe(getHourMs(28));
  });

  test('waits for the interval when it ends after the window clears', () => {
    const doses = createDosesAtHours([0, 4, 8, 22]);

    expect(getStatus({ doses, nowMs: getHourMs(23) })).toMatchObject({
      blockingReason: 'dailyMax',
      nextAllowedAtMs: getHourMs(26),
    });
  });
});

describe('clock skew', () => {
  test('applies when a dose is 5 min and 1 ms ahead', () => {
    const nowMs = getHourMs(12) - 5 * MINUTE_MS - 1;

    expect(
      getStatus({ doses: createDosesAtHours([12]), nowMs }).blockingReason,
    ).toBe('clockSkew');
  });

  test('ranks above dailyMax', () => {
    const doses = createDosesAtHours([0, 4, 8, 14]);

    expect(getStatus({ doses }).blockingReason).toBe('clockSkew');
  });

  test('ignores a future dose of the other drug', () => {
    const doses = createDosesAtHours([14], { drug: 'ibuprofen' });

    expect(getStatus({ doses }).blockingReason).toBeNull();
  });
});

describe('lastDoseAtMs', () => {
  test('is the latest dose of the drug, also outside the window', () => {
    const doses = [
      ...createDosesAtHours([-50, -40, -60]),
      ...createDosesAtHours([1], { drug: 'ibuprofen' }),
    ];

    expect(getStatus({ doses }).lastDoseAtMs).toBe(getHourMs(-40));
  });

  test('is null without a dose', () => {
    expect(getStatus().lastDoseAtMs).toBeNull();
  });
});
