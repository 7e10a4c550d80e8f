import {
  DAY_MS,
  formatDate,
  getLocalDate,
  toTimestamp,
} from '../../shared/datetime';
import { type Collections, collectionsSchema } from '../../shared/schemas';
import {
  type CollectionsIndex,
  type DeviceState,
  indexCollections,
} from '../store';
import {
  type CollectionName,
  createRecordError,
  type RecordLocation,
} from './backupError';

/** How far the other phone's clock may be ahead. Within it, a tile shows "Check device time". */
const CLOCK_TOLERANCE_MS = DAY_MS;
const EARLIEST_DATE = '1900-01-01';
/** Refreshing a flag reads every dose within 24 h, so an unbounded count would freeze the app. */
const MAX_DOSES_PER_DAY = 100;

/** The fields from which ages, timers and the latest weight or temperature are derived. */
const CHECKED_DATE_FIELDS = [
  'birthDate',
  'weightUpdatedAt',
  'startedAt',
  'endedAt',
  'givenAt',
  'takenAt',
] as const;

type AnyRecord = Collections[CollectionName][number];

/** `undefined` for a product, and where a reference is broken. */
function findProfileId(
  file: CollectionsIndex,
  record: AnyRecord,
): string | undefined {
  if ('episodeId' in record) {
    return file.episodesById.get(record.episodeId)?.profileId;
  }
  return 'profileId' in record ? record.profileId : record.id;
}

function checkReference(
  file: CollectionsIndex,
  record: AnyRecord,
  location: RecordLocation,
): void {
  if ('profileId' in record && !file.profilesById.has(record.profileId)) {
    throw createRecordError('unknownProfile', location);
  }
  if ('episodeId' in record && !file.episodesById.has(record.episodeId)) {
    throw createRecordError('unknownEpisode', location);
  }
}

function createDateCheck({
  nowMs,
  locale,
}: DeviceState): (record: AnyRecord, location: RecordLocation) => void {
  const today = getLocalDate(nowMs, locale.timeZone);
  const latestTimestamp = toTimestamp(nowMs + CLOCK_TOLERANCE_MS);
  return (record, location) => {
    for (const field of CHECKED_DATE_FIELDS) {
      const date = (record as Record<string, unknown>)[field];
      const latest = field === 'birthDate' ? today : latestTimestamp;
      if (typeof date === 'string' && (date > latest || date < EARLIEST_DATE)) {
        const value = formatDate(date.slice(0, 10), 'medium', locale);
        const problem = date > latest ? 'future' : 'tooOld';
        throw createRecordError(problem, location, { field, value });
      }
    }
  };
}

/** Throws a `BackupError` for the first record that conflicts with the others or with the clock. */
export function checkCollections(
  collections: Collections,
  device: DeviceState,
): void {
  const file = indexCollections(collections);
  const checkDates = createDateCheck(device);
  const counts = new Map<string, number>();
  const incrementCount = (key: string): number =>
    counts.set(key, (counts.get(key) ?? 0) + 1).get(key)!;

  for (const collectionName of collectionsSchema.keyof().options) {
    collections[collectionName].forEach((record: AnyRecord, index) => {
      const profileId = findProfileId(file, record);
      const name = file.profilesById.get(profileId ?? '')?.name;
      const location = { collectionName, index, name };

      checkReference(file, record, location);
      checkDates(record, location);
      if (incrementCount(`id ${record.id}`) > 1) {
        throw createRecordError('duplicateId', location);
      }
      const isActive = 'status' in record && record.status === 'active';
      if (isActive && incrementCount(`active ${profileId}`) > 1) {
        throw createRecordError('secondActiveEpisode', location);
      }
      const day = 'givenAt' in record && record.givenAt.slice(0, 10);
      if (day && incrementCount(`${day} ${profileId}`) > MAX_DOSES_PER_DAY) {
        const limit = String(MAX_DOSES_PER_DAY);
        throw createRecordError('tooManyDoses', location, { limit });
      }
    });
  }
}
