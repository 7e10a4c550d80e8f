import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLiquidStrength } from '../../features/dosing';
import { DOUBLE_TAP_MS } from '../../shared/ui';
import { logAnyway } from '../../testing/entrySteps';
import {
  createDose,
  createEpisode,
  createProduct,
  createProfile,
} from '../../testing/fixtures';
import {
  advanceTime,
  answerPicker,
  expectText,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
  resumeAt,
  typeText,
} from '../../testing/renderApp';

const SYRUP_DOSE = createDose({
  ml: 10,
  productId: 'product-1',
  strength: createLiquidStrength(120, 5),
});
const LEO = createProfile({ id: 'profile-2', name: 'Leo', weightKg: 10 });
const INFANT = { birthDate: '2026-11-01', weightKg: 5.2 };

const createDoseAt = (time, overrides = {}) =>
  createDose({ givenAt: `2027-01-12T${time}:00.000Z`, ...overrides });

function renderWithRecords({ profile = {}, ...records } = {}, options = {}) {
  return renderApp({
    records: {
      profiles: [createProfile(profile), LEO],
      episodes: records.doses ? [createEpisode()] : [],
      products: [createProduct()],
      ...records,
    },
    ...options,
  });
}

/** Opens Log Dose for Mia (16 kg, 120 mg/5 ml) at 12:00. */
async function openSheet({ drug = 'paracetamol', ...records } = {}, options) {
  const device = await renderWithRecords(records, options);
  await press(new RegExp(`^Log ${drug}.* for Mia`));
  return device;
}

async function openEditSheet(doses, time = '10:00') {
  const device = await renderWithRecords({ doses });
  await press(/^Mia,/);
  await press('Timeline');
  await press(new RegExp(`^Paracetamol, 240 mg.*, ${time}$`));
  return device;
}

async function pickTime(device, value) {
  await press(/^Choose a time/, 'radio');
  await answerPicker(device, value);
}

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(DOUBLE_TAP_MS);
}

const readDoses = device => readStoredCollection(device, 'doses');
const expectAmount = (label, text) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);

describe('the amount', () => {
  test('is prefilled, with its strength and calculation', async () => {
    await openSheet();
    expectText('Paracetamol for Mia');
    expectText('240 mg = 10 ml');
    expectText('of 120 mg/5 ml');
    expectText('15 mg per kg × 16 kg = 240 mg. Dose 1 of 4 in 24 h.');
  });

  test('is stored as delivered when the volume is rounded', async () => {
    const device = await openSheet({ profile: { weightKg: 16.4 } });
    expectText(/16.4 kg = up to 246 mg/);
    await press('Save dose');
    expect(readDoses(device)).toMatchObject([{ mg: 240, ml: 10 }]);
  });

  test('accepts "12,5"', async () => {
    const device = await openSheet({ profile: { weightKg: 20 } });
    await typeText('Amount in ml', '12,5');
    await press('Save dose');
    expect(readDoses(device)).toMatchObject([{ mg: 300, ml: 12.5 }]);
  });

  test('keeps invalid text and names the cause', async () => {
    const device = await openSheet();
    await typeText('Amount in ml', '1,000');
    await press('Save dose');
    expectText(/thousands or decimals/);
    expectAmount('Amount in ml', '1,000');
    expect(readDoses(device)).toEqual([]);
  });

  test('names the cause before Save', async () => {
    await openSheet();
    await typeText('Amount in ml', '9999');
    expectText(/This is more than/);
  });

  test('shows no error for a leading zero', async () => {
    await openSheet();
    await typeText('Amount in ml', '0.');
    expectText('Enter an amount above zero');
    expect(screen.queryByText(/This is less than/)).toBeNull();
  });

  test('steps by half tablets', async () => {
    const device = await openSheet({
      profile: { birthDate: '1990-01-01', weightKg: 70 },
      products: [],
    });
    await press('Tablet 500 mg', 'radio');
    await press('Decrease amount');
    await press('Save dose');
    expect(readDoses(device)).toMatchObject([
      { mg: 750, unitCount: 1.5, ml: null },
    ]);
  });
});

describe('the strength', () => {
  test('is not assumed on first use', async () => {
    const device = await openSheet({ products: [] });
    expectAmount('Amount in mg', '240');
    await press('Save dose');
    expect(readDoses(device)).toMatchObject([{ mg: 240, strength: null }]);
  });

  test('has the presets of the region', async () => {
    await openSheet({ products: [] }, { locale: { region: 'US' } });
    await press('160 mg/5 ml', 'radio');
    expectText('240 mg = 7.5 ml');
  });

  test('can be typed under "Other"', async () => {
    await openSheet({ products: [] });
    await press('Other', 'radio');
    await typeText('Strength in mg', '200');
    await typeText('In how many ml', '5');
    await press('Save strength');
    expectText('240 mg = 6 ml');
  });

  test('recalculates the volume and says so', async () => {
    await openSheet();
    await press(/^Check that your bottle says/);
    await press('Liquid 250 mg/5 ml', 'radio');
    expectText('225 mg = 4.5 ml');
    expectText(/If you have already given 10 ml/);
  });

  test('prefills nothing when it is too high', async () => {
    await openSheet({ products: [] });
    await press('Tablet 500 mg', 'radio');
    expectText('This strength is too high for Mia');
    expectAmount('Number of tablets', '');
  });
});

describe('the time', () => {
  test('"Now" is the minute of the tap', async () => {
    const device = await openSheet();
    await resumeAt('2027-01-12T13:00:40Z');
    await press('Save dose');
    expect(readDoses(device)[0].givenAt).toBe('2027-01-12T13:00:00.000Z');
  });

  test('"15 min ago" keeps its instant and later shows it', async () => {
    const device = await openSheet();
    await press('15 min ago', 'radio');
    await resumeAt('2027-01-12T13:00:00Z');
    expect(
      screen.getByRole('radio', { name: 'Choose a time, 11:45' }),
    ).toBeChecked();
    await press('Save dose');
    expect(readDoses(device)[0].givenAt).toBe('2027-01-12T11:45:00.000Z');
  });

  test('23:50 picked at 00:10 is yesterday', async () => {
    const device = await openSheet({}, { now: '2027-01-12T00:10:00Z' });
    await pickTime(device, { time: '23:50' });
    expectText('23:50 yesterday');
  });

  test.each([
    [{ time: '12:10' }, /^12:10 is in the future/],
    [{ date: '2021-01-12' }, /before Mia was born/],
  ])('%j is refused', async (value, message) => {
    const device = await openSheet();
    await pickTime(device, value);
    await press('Save dose');
    expectText(message);
    expect(readDoses(device)).toEqual([]);
  });

  test('00:30 in Berlin on 2027-03-28 allows the next at 05:30', async () => {
    await openSheet(
      {},
      { now: '2027-03-27T23:30:00Z', locale: { timeZone: 'Europe/Berlin' } },
    );
    await press('Save dose');
    await press(/^Log paracetamol for Mia/);
    expectText(/had 240 mg at 00:30.*Next allowed at 05:30/);
  });
});

describe('the note', () => {
  test('"Vomited" warns against repeating, and is stored', async () => {
    const device = await openSheet();
    await typeText('Note (optional)', 'After 5 min');
    await press('Vomited', 'checkbox');
    expectText(/^Do not repeat the dose without advice/);
    await press('Save dose');
    expect(readDoses(device)[0].note).toBe('Vomited. After 5 min');
  });

  test('is refused over 500 characters', async () => {
    const device = await openSheet();
    await typeText('Note (optional)', 'x'.repeat(501));
    await press('Save dose');
    expectText(/This one has 501/);
    expect(readDoses(device)).toEqual([]);
  });

  test('is not discarded without a question', async () => {
    await openSheet();
    await typeText('Note (optional)', 'With juice');
    await press('Close');
    await press('Keep editing');
    expectAmount('Note (optional)', 'With juice');
  });
});

describe('saving', () => {
  test('announces no violation against the dose that it stored', async () => {
    await openSheet();
    await press('Save dose');
    expect(getAnnouncements().at(-1)).toMatch(/^Paracetamol logged for Mia/);
  });

  test('closing with a changed time asks first', async () => {
    await openSheet();
    await press('1 h ago', 'radio');
    await press('Close');
    expect(
      screen.getByRole('heading', { name: 'Discard your changes?' }),
    ).toBeOnTheScreen();
  });

  test('names the person and can be undone', async () => {
    const device = await openSheet();
    await press('Save dose');
    expectText('Paracetamol logged for Mia');
    await press(/^Undo/);
    expect(readDoses(device)).toEqual([]);
  });

  test('stores one entry on a double tap', async () => {
    const device = await openSheet();
    await pressTwice('Save dose');
    expect(readDoses(device)).toHaveLength(1);
    expect(screen.queryByText('Log anyway')).toBeNull();
  });
});

describe('on opening', () => {
  test.each([
    ['an early dose', { doses: [SYRUP_DOSE] }, 'Too early for paracetamol'],
    ['a future dose', { doses: [createDoseAt('14:00')] }, 'Check device time'],
    [
      'the other drug within the hour',
      { doses: [createDoseAt('11:30', { drug: 'ibuprofen' })] },
      'Mia also had ibuprofen at 11:30.',
    ],
    ['the label limit at 2 months', { profile: INFANT }, /only two doses/],
    ['the ibuprofen cautions', { drug: 'ibuprofen' }, /chickenpox/],
  ])('the sheet shows %s', async (_name, records, text) => {
    await openSheet(records);
    expectText(text);
  });

  test('a second ibuprofen dose has no cautions', async () => {
    await openSheet({
      drug: 'ibuprofen',
      doses: [createDoseAt('01:00', { drug: 'ibuprofen' })],
    });
    expectText('Ibuprofen for Mia');
    expect(screen.queryByText(/chickenpox/)).toBeNull();
  });

  test('a contraindicated drug has no amount', async () => {
    await openSheet({ drug: 'ibuprofen', profile: INFANT });
    expectText(/^Mia is under 3 months old/);
    expectAmount('Amount in mg', '');
    expect(screen.queryByText(/per kg/)).toBeNull();
  });

  test('someone aged 12 at 45 kg is asked for the limits', async () => {
    await openSheet({
      profile: { birthDate: '2015-01-01', weightKg: 45 },
      products: [],
    });
    await press('By weight (recommended)');
    expectAmount('Amount in mg', '675');
  });

  test('the sheet says that earlier doses are unknown', async () => {
    const dataLoss = JSON.stringify({
      detectedAt: '2027-01-12T11:00:00.000Z',
      isNoticeDismissed: true,
    });
    await openSheet(
      {},
      {
        prepareDevice: ({ services }) =>
          services.storage.values.set('dataLoss', dataLoss),
      },
    );
    expectText('Earlier doses unknown');
  });
});

describe('the blocking warning', () => {
  async function openWarning(doses = [SYRUP_DOSE], amount = '10') {
    const device = await openSheet({ doses });
    await typeText('Amount in ml', amount);
    await press('Save dose');
    return device;
  }

  test('shows and announces the reason and the next time', async () => {
    await openWarning();
    const reason =
      'Mia had 240 mg at 10:00, 2 h ago. Doses must be at least 4 hours apart.';
    expectText(reason);
    expectText('Next allowed at 14:00');
    expect(getAnnouncements()).toContain(
      `Too early for paracetamol. ${reason}`,
    );
  });

  test('lists every reason, and is urgent at twice the dose', async () => {
    const doses = ['00:00', '04:00', '08:00', '11:00'].map(time =>
      createDoseAt(time),
    );
    await openWarning(doses, '20');
    expectText(/5 doses and 1440 mg.*Mia is 4 doses and 960 mg/);
    expectText(/This dose is 480 mg.*one dose is 240 mg/);
    expectText(/240 mg at 11:00/);
    expectText(/^Call a doctor or poison line now, even if Mia seems well/);
  });

  test('counts a back-dated dose in the next time', async () => {
    await openSheet({ doses: [SYRUP_DOSE] });
    await press('1 h ago', 'radio');
    await press('Save dose');
    expectText(/10:00, 1 h before this dose/);
    expectText('Next allowed at 15:00');
  });

  test('"Go back" stores nothing', async () => {
    const device = await openWarning();
    await press('Go back');
    expectText('240 mg = 10 ml');
    expect(readDoses(device)).toHaveLength(1);
  });

  test('ignores a second tap where Save was', async () => {
    const device = await openWarning();
    await press('Log anyway');
    expect(readDoses(device)).toHaveLength(1);
  });

  test('"Log anyway" stores one flagged entry on a double tap', async () => {
    const device = await openWarning();
    await advanceTime(DOUBLE_TAP_MS);
    await pressTwice('Log anyway');
    expect(readDoses(device).map(dose => dose.flagReason)).toEqual([
      null,
      'early',
    ]);
  });

  test('"Log anyway" stores "Now" as the time of its own tap', async () => {
    const device = await openWarning();
    await resumeAt('2027-01-12T13:00:00Z');
    await logAnyway();
    expect(readDoses(device)[1].givenAt).toBe('2027-01-12T13:00:00.000Z');
  });

  test('closes without storing once the dose is allowed', async () => {
    const device = await openWarning();
    await resumeAt('2027-01-12T14:00:00Z');
    await advanceTime(DOUBLE_TAP_MS);
    expect(screen.queryByText('Log anyway')).toBeNull();
    expect(readDoses(device)).toHaveLength(1);
  });
});

describe('editing', () => {
  test('the amount leaves the instant unchanged', async () => {
    const device = await openEditSheet([SYRUP_DOSE]);
    await press('Decrease amount');
    await press('Save dose');
    expect(readDoses(device)).toMatchObject([
      { givenAt: SYRUP_DOSE.givenAt, ml: 9.5, mg: 228 },
    ]);
  });

  test('the note of a flagged dose needs no warning', async () => {
    const device = await openEditSheet([
      createDoseAt('09:00'),
      { ...SYRUP_DOSE, flagged: true, flagReason: 'early' },
    ]);
    await typeText('Note (optional)', 'By Dad');
    await press('Save dose');
    expect(readDoses(device)[1]).toMatchObject({
      note: 'By Dad',
      flagReason: 'early',
    });
  });

  test('the strength keeps the volume and rechecks the limits', async () => {
    const device = await openEditSheet([SYRUP_DOSE]);
    await press(/^Check that your bottle says/);
    await press('Liquid 250 mg/5 ml', 'radio');
    await press('Save dose');
    await logAnyway();
    expect(readDoses(device)).toMatchObject([
      { ml: 10, mg: 500, flagReason: 'singleMax' },
    ]);
  });

  test('the person checks the dose against their limits', async () => {
    const device = await openEditSheet([SYRUP_DOSE]);
    await press('Change person');
    await press(/^Leo/, 'radio');
    await press('Save dose');
    expectText(/The most for Leo in one dose is 150 mg/);
    await logAnyway();
    expect(readDoses(device)).toMatchObject([
      { mg: 240, weightKgAtDose: 10, flagReason: 'singleMax' },
    ]);
  });

  test('Delete can be undone', async () => {
    const device = await openEditSheet([SYRUP_DOSE]);
    await press('Delete dose');
    expect(readDoses(device)).toEqual([]);
    await press(/^Undo/);
    expect(readDoses(device)).toHaveLength(1);
  });
});
