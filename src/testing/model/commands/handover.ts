import {
  BackupError,
  createBackupFile,
  type MatchAnswer,
  parseBackup,
  planImport,
} from '../../../features/backup';
import { backupImported, refreshDevice } from '../../../features/store';
import { DAY_MS } from '../../../shared/datetime';
import type { Phone } from '../createPhone';
import { findById, upsertItem } from '../expected/data';
import { mergeIntoModel, type MergeSource } from '../expected/merge';
import type { Command, StepContext } from '../types';

function getExportedData({ data }: Phone, profileId?: string): MergeSource {
  const isExported = (ownerId: string) => !profileId || ownerId === profileId;
  return {
    profiles: data.profiles.filter(profile => isExported(profile.id)),
    episodes: data.episodes.filter(episode => isExported(episode.profileId)),
    entries: data.entries.filter(entry => isExported(entry.profileId)),
  };
}

/** A birth date after the receiver's today, or a time over 24 h ahead of its clock. */
function hasFutureDate(
  { phone, otherPhone }: StepContext,
  file: MergeSource,
): boolean {
  const episodeTimesMs = otherPhone
    .getCollections()
    .episodes.filter(({ id }) =>
      file.episodes.some(episode => episode.id === id),
    )
    .map(({ startedAt, endedAt }) => Date.parse(endedAt ?? startedAt));
  const latestMs = Math.max(
    ...episodeTimesMs,
    ...file.entries.map(({ timeMs }) => timeMs),
    ...file.profiles.map(({ weightUpdatedAtMs }) => weightUpdatedAtMs),
  );
  return (
    latestMs > phone.getMinuteMs() + DAY_MS ||
    file.profiles.some(({ birthDate }) => birthDate > phone.getLocalDate())
  );
}

function importFile(context: StepContext, profileId?: string): boolean {
  const { phone, otherPhone, random } = context;
  const file = getExportedData(otherPhone, profileId);
  if (file.profiles.length === 0) {
    return false;
  }
  const { text } = createBackupFile(otherPhone.app.store.getState(), profileId);
  phone.dispatch(refreshDevice());
  const state = phone.app.store.getState();
  if (hasFutureDate(context, file)) {
    expect(() => parseBackup(text, state.device)).toThrow(BackupError);
    phone.countEvent('import rejected for a future date');
    return false;
  }

  // The app may skip the question for a person without entries, so theirs is always answered yes.
  const confirmsMatches = random.pickBoolean(80);
  const isSamePerson = (incomingId: string) =>
    confirmsMatches ||
    !file.entries.some(entry => entry.profileId === incomingId);
  const backup = parseBackup(text, state.device);
  const answers: MatchAnswer[] = [];
  let plan = planImport(state, backup, answers);
  while (plan.status === 'needsAnswer') {
    answers.push({
      ...plan.pair,
      isSamePerson: isSamePerson(plan.pair.incoming.id),
    });
    phone.countEvent('import asked about a person');
    plan = planImport(state, backup, answers);
  }
  phone.dispatch(backupImported(plan.merged));
  const localIds = mergeIntoModel(phone, file, isSamePerson);
  for (const { incoming } of answers.filter(answer => answer.isSamePerson)) {
    const profile = findById(phone.data.profiles, localIds[incoming.id]);
    phone.data.profiles = upsertItem(phone.data.profiles, {
      ...profile,
      aliasIds: [...(profile.aliasIds ?? []), incoming.id],
    });
  }
  phone.cancelUndos();
  return true;
}

export const importEveryone: Command = context => importFile(context);

export const importOnePerson: Command = context =>
  importFile(
    context,
    context.random.pickItem(context.otherPhone.data.profiles)?.id,
  );
