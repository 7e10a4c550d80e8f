import * as store from '../../../features/store';
import { DRUGS } from '../../../shared/schemas';
import { createEmptyData, removeById, upsertItem } from '../expected/data';
import { findLastDoseId, isReminderEnabled } from '../expected/reminders';
import { createStorageModel } from '../expected/storage';
import type { Command, StepContext } from '../types';
import { pickProfile, pickStrength } from './inputs';

const SETTING_VALUES = {
  tempUnit: ['C', 'F'],
  weightUnit: ['kg', 'lb'],
  feverThresholdC: [37, 38, 39],
  theme: ['system', 'light', 'dark'],
  disclaimerAccepted: [true],
  firstLaunchDone: [true],
};

function saveSetting(
  { phone }: StepContext,
  key: string,
  value: unknown,
): boolean {
  const { settings } = phone.data;
  phone.dispatch(store.settingsChanged({ [key]: value }));
  phone.data.settings = { ...settings, [key]: value };
  return settings[key] !== value;
}

export const changeSetting: Command = context => {
  const [key, values] = context.random.pickItem(Object.entries(SETTING_VALUES));
  return saveSetting(context, key, context.random.pickItem(values));
};

export const changeReminderDefault: Command = context =>
  saveSetting(context, 'remindersByDefault', context.random.pickBoolean(80));

export const toggleBell: Command = context => {
  const { phone, random } = context;
  const profileId = pickProfile(context)?.id;
  const drug = random.pickItem(DRUGS);
  const lastDoseId = profileId && findLastDoseId(phone, profileId, drug);
  if (!lastDoseId) {
    return false;
  }
  const isEnabled = !isReminderEnabled(phone, profileId, drug);
  phone.dispatch(store.chooseReminder(profileId, drug, isEnabled));
  phone.data.reminderChoices = [
    ...phone.data.reminderChoices.filter(
      choice => choice.profileId !== profileId || choice.drug !== drug,
    ),
    { profileId, drug, lastDoseId, isEnabled },
  ];
  return true;
};

function saveProduct(
  { phone, random }: StepContext,
  existingId?: string,
): boolean {
  const fields = {
    drug: random.pickItem(DRUGS),
    label: `Bottle ${random.pickInteger(1, 99)}`,
  };
  const strength = pickStrength(random);
  const id = phone.dispatch(
    store.saveProduct({ ...fields, id: existingId, strength }),
  );
  phone.data.products = upsertItem(phone.data.products, {
    ...fields,
    ...strength,
    id,
    isImported: false,
  });
  return true;
}

export const addProduct: Command = context => saveProduct(context);

export const editProduct: Command = context => {
  const product = context.random.pickItem(context.phone.data.products);
  return product !== undefined && saveProduct(context, product.id);
};

export const deleteProduct: Command = ({ phone, random }) => {
  const product = random.pickItem(phone.data.products);
  if (product) {
    phone.dispatch(store.deleteProduct(product.id));
    phone.data.products = removeById(phone.data.products, product.id);
  }
  return Boolean(product);
};

export const dismissDataLossNotice: Command = ({ phone }) => {
  const { dataLoss } = phone.data;
  if (!dataLoss || dataLoss.isNoticeDismissed) {
    return false;
  }
  phone.app.persistence.dismissNotice();
  phone.data.dataLoss = { ...dataLoss, isNoticeDismissed: true };
  return true;
};

/** It queues behind a pending write. While writes fail it rejects, and nothing changes. */
export const deleteAllData: Command = async ({ phone }) => {
  phone.app.storageProxy.resume();
  await phone.waitUntilIdle();
  const deletion = phone.app.persistence.deleteAllData();
  if (phone.storage.faults.failsWrites) {
    await expect(deletion).rejects.toThrow('failsWrites');
    phone.countEvent('"Delete all data" failed');
    return false;
  }
  await deletion;
  expect([...phone.storage.values.keys()]).toEqual([]);
  phone.data = createEmptyData();
  phone.storageModel = createStorageModel();
  phone.unreadSinceMs = null;
  phone.cancelUndos();
  return true;
};
