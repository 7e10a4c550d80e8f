import {
  createBackupFile,
  type MatchAnswer,
  parseBackup,
  planImport,
} from '../features/backup';
import { backupImported } from '../features/store';
import {
  createHarnessWithChild,
  createStoreHarness,
  type StoreHarness,
} from './storeHarness';

export function exportText(phone: StoreHarness, profileId?: string) {
  return createBackupFile(phone.getState(), profileId).text;
}

/** Imports `text`, and answers every question about a person with `isSamePerson`. */
export function importText(
  phone: StoreHarness,
  text: string,
  isSamePerson = true,
) {
  const state = phone.getState();
  const backup = parseBackup(text, state.device);
  const answers: MatchAnswer[] = [];
  let plan = planImport(state, backup, answers);
  while (plan.status === 'needsAnswer') {
    answers.push({ ...plan.pair, isSamePerson });
    plan = planImport(state, backup, answers);
  }
  phone.dispatch(backupImported(plan.merged));
  return { ...plan.summary, questionCount: answers.length };
}

export function sendFile(
  sender: StoreHarness,
  receiver: StoreHarness,
  isSamePerson?: boolean,
) {
  return importText(receiver, exportText(sender), isSamePerson);
}

/** Two phones that both hold Mia under one id, with a dose of paracetamol at 08:00. */
export function createSyncedPhones() {
  const phone = createHarnessWithChild();
  const otherPhone = createStoreHarness();
  const { dose } = phone.logDoseAt(phone.profileId, 8);
  sendFile(phone, otherPhone);
  return { phone, otherPhone, profileId: phone.profileId, dose };
}
