import {
  createSyncedPhones,
  exportText,
  importText,
  sendFile,
} from '../../testing/handover';
import { getHourMs } from '../../testing/hours';
import {
  createHarnessWithChild,
  createStoreHarness,
  toDoseInput,
} from '../../testing/storeHarness';
import { createLiquidStrength } from '../dosing';
import {
  confirmWeight,
  deleteDose,
  editDose,
  saveProduct,
  selectDoseStatus,
  selectPreselectedProduct,
  settingsChanged,
  updateProfile,
} from '../store';
import { isEmptySummary } from '.';

const getNames = phone =>
  phone.getCollections().profiles.map(({ name }) => name);
const getProfile = phone => phone.getCollections().profiles[0];

/** Mia was added on each phone, and given paracetamol at 04:00 here and at 09:00 there. */
function createSeparatePhones(otherFields = {}) {
  const phone = createHarnessWithChild();
  const otherPhone = createStoreHarness();
  const otherId = otherPhone.addChild(otherFields);
  phone.logDoseAt(phone.profileId, 4);
  otherPhone.logDoseAt(otherId, 9);
  return { phone, otherPhone, otherId };
}

describe('a person created on both phones', () => {
  it('gets one set of timers after one confirmation', () => {
    const { phone, otherPhone } = createSeparatePhones({ name: 'MÍA' });
    expect(sendFile(otherPhone, phone).questionCount).toBe(1);
    expect(
      selectDoseStatus(phone.getState(), phone.profileId, 'paracetamol'),
    ).toMatchObject({ windowDoseCount: 2, nextAllowedAtMs: getHourMs(13) });
  });

  it('is matched without a question afterwards, on both phones', () => {
    const { phone, otherPhone, otherId } = createSeparatePhones();
    sendFile(otherPhone, phone);
    otherPhone.logTemperatureAt(otherId, 10);
    expect(sendFile(otherPhone, phone).questionCount).toBe(0);
    expect(sendFile(phone, otherPhone).questionCount).toBe(0);
    expect([getNames(phone), getNames(otherPhone)]).toEqual([['Mia'], ['Mia']]);
  });

  it('is matched without a question after the shared dose is edited', () => {
    const { phone, otherPhone, otherId } = createSeparatePhones();
    sendFile(otherPhone, phone);
    const [dose] = otherPhone.getDoses(otherId);
    otherPhone.dispatch(
      editDose(dose, { ...toDoseInput(dose, otherId), mg: 120 }),
    );
    expect(sendFile(otherPhone, phone).questionCount).toBe(0);
  });

  it('is matched without a question on the other phone after the shared dose is deleted', () => {
    const { phone, otherPhone, otherId } = createSeparatePhones();
    sendFile(otherPhone, phone);
    otherPhone.dispatch(deleteDose(otherPhone.getDoses(otherId)[0]));
    expect(sendFile(phone, otherPhone).questionCount).toBe(0);
  });

  it('is still recognized after a change of name', () => {
    const { phone, otherPhone } = createSeparatePhones();
    sendFile(otherPhone, phone);
    phone.dispatch(updateProfile(phone.profileId, { name: 'Mia Rose' }));
    sendFile(phone, otherPhone);
    expect(getNames(otherPhone)).toEqual(['Mia Rose']);
  });

  it('stays two people when the match is declined', () => {
    const { phone, otherPhone, otherId } = createSeparatePhones();
    sendFile(otherPhone, phone, false);
    expect(phone.getDoses(phone.profileId)).toHaveLength(1);
    expect(phone.getDoses(otherId)).toHaveLength(1);
  });

  it('is not asked about again after a declined match', () => {
    const { phone, otherPhone } = createSeparatePhones();
    sendFile(otherPhone, phone, false);
    expect(sendFile(otherPhone, phone).questionCount).toBe(0);
  });
});

it('keeps a dose with its person when only the other phone has matched two people', () => {
  const { phone, otherPhone, profileId } = createSyncedPhones();
  const namesakeId = phone.addChild();
  phone.logTemperatureAt(namesakeId, 6);
  importText(otherPhone, exportText(phone, namesakeId));
  otherPhone.logDoseAt(profileId, 10);
  sendFile(otherPhone, phone);
  expect(phone.getDoses(profileId)).toHaveLength(2);
});

it('does not ask again about a matched person without entries', () => {
  const phone = createHarnessWithChild();
  const otherPhone = createStoreHarness();
  otherPhone.addChild({ weightKg: 15 });
  expect(sendFile(otherPhone, phone).questionCount).toBe(1);
  expect(sendFile(otherPhone, phone).questionCount).toBe(0);
  expect(getNames(phone)).toEqual(['Mia']);
});

it('asks once a person who was matched without a question has entries', () => {
  const phone = createHarnessWithChild();
  const otherPhone = createStoreHarness();
  const otherId = otherPhone.addChild();
  sendFile(otherPhone, phone);
  otherPhone.logDoseAt(otherId, 9);
  expect(sendFile(otherPhone, phone).questionCount).toBe(1);
});

it('keeps twins with different names apart', () => {
  const { phone, otherPhone } = createSeparatePhones({ name: 'Leo' });
  expect(sendFile(otherPhone, phone).questionCount).toBe(0);
  expect(getNames(phone)).toEqual(['Mia', 'Leo']);
});

it('gives an added person an unused badge', () => {
  const { phone, otherPhone } = createSeparatePhones({ name: 'Leo' });
  sendFile(otherPhone, phone);
  expect(phone.getCollections().profiles).toMatchObject([
    { badgeIndex: 0 },
    { badgeIndex: 1 },
  ]);
});

describe('a profile changed on both phones', () => {
  /** The other phone's change is the later one. */
  function mergeChanges(changes, otherChanges, otherHourCount = 12) {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    phone.setHour(11);
    phone.dispatch(updateProfile(profileId, changes));
    otherPhone.setHour(otherHourCount);
    otherPhone.dispatch(updateProfile(profileId, otherChanges));
    sendFile(otherPhone, phone);
    return getProfile(phone);
  }

  it('keeps the later weight under a later change of name', () => {
    expect(mergeChanges({ weightKg: 17 }, { name: 'Mimi' })).toMatchObject({
      name: 'Mimi',
      weightKg: 17,
    });
  });

  it('takes the lower of two weights with the same date', () => {
    expect(mergeChanges({ weightKg: 18 }, { weightKg: 17 }, 11).weightKg).toBe(
      17,
    );
  });

  it('keeps the exclusions of both', () => {
    expect(
      mergeChanges(
        { excludedDrugs: ['ibuprofen'] },
        { excludedDrugs: ['paracetamol'] },
      ).excludedDrugs,
    ).toEqual(['paracetamol', 'ibuprofen']);
  });

  it('keeps "by weight" limits under a later change that left them automatic', () => {
    expect(
      mergeChanges({ isAdultOverride: false }, { weightKg: 45 })
        .isAdultOverride,
    ).toBe(false);
  });

  it('takes the date of a confirmed weight', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    otherPhone.setHour(12);
    otherPhone.dispatch(confirmWeight(profileId));
    expect(sendFile(otherPhone, phone).people).toMatchObject([
      { changedFields: ['weightUpdatedAt'] },
    ]);
  });
});

describe('what belongs to this phone', () => {
  const strength = createLiquidStrength(120, 5);
  const strongerStrength = createLiquidStrength(250, 5);
  const getPreselected = (phone, profileId) =>
    selectPreselectedProduct(phone.getState(), profileId, 'paracetamol');

  it('never preselects an imported product', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    otherPhone.logDoseAt(profileId, 10, { strength });
    sendFile(otherPhone, phone);
    expect(phone.getCollections().products).toMatchObject([
      { isImported: true },
    ]);
    expect(getPreselected(phone, profileId)).toBeNull();
  });

  it('keeps its preselected product', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    phone.logDoseAt(profileId, 9, { strength });
    otherPhone.logDoseAt(profileId, 10, { strength: strongerStrength });
    sendFile(otherPhone, phone);
    expect(getPreselected(phone, profileId)).toMatchObject(strength);
  });

  it('keeps the strength of a product that the other phone edited', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    const { dose } = phone.logDoseAt(profileId, 9, { strength });
    sendFile(phone, otherPhone);
    otherPhone.dispatch(
      saveProduct({
        id: dose.productId,
        drug: 'paracetamol',
        label: '',
        strength: strongerStrength,
      }),
    );
    sendFile(otherPhone, phone);
    expect(phone.getCollections().products).toMatchObject([strength]);
  });

  it('lists a strength that both phones saved once', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    phone.logDoseAt(profileId, 9, { strength });
    otherPhone.logDoseAt(profileId, 10, { strength });
    sendFile(otherPhone, phone);
    expect(phone.getCollections().products).toMatchObject([
      { isImported: false },
    ]);
  });

  it('keeps its settings', () => {
    const { phone, otherPhone } = createSyncedPhones();
    otherPhone.dispatch(settingsChanged({ tempUnit: 'F' }));
    sendFile(otherPhone, phone);
    expect(phone.getState().settings.tempUnit).toBe('C');
  });
});

describe('an export', () => {
  it("of one person holds nothing of anyone else's", () => {
    const phone = createHarnessWithChild();
    const leoId = phone.addChild({ name: 'Leo' });
    const { dose } = phone.logDoseAt(leoId, 8);
    phone.logDoseAt(phone.profileId, 9, {
      strength: createLiquidStrength(120, 5),
    });
    phone.logTemperatureAt(phone.profileId, 9);
    expect(JSON.parse(exportText(phone, leoId))).toMatchObject({
      profiles: [{ name: 'Leo' }],
      episodes: [{ profileId: leoId }],
      doses: [dose],
      temperatures: [],
      products: [],
    });
  });

  it('has nothing new for the phone that made it', () => {
    const { phone } = createSyncedPhones();
    expect(isEmptySummary(importText(phone, exportText(phone)))).toBe(true);
  });
});
