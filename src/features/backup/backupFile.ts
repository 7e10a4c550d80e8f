import { getLocalDateTime, toTimestamp } from '../../shared/datetime';
import type { Collections } from '../../shared/schemas';
import { SCHEMA_VERSION } from '../persistence';
import {
  type RootState,
  selectCollections,
  selectDeviceLocale,
  selectNowMs,
} from '../store';

export const BACKUP_FORMAT = 'fever-dose-tracker-backup';
export const BACKUP_MAX_MEGABYTES = 50;
export const BACKUP_MAX_BYTES = BACKUP_MAX_MEGABYTES * 1_000_000;

export type Backup = Collections & { exportedAt: string };

/** Keeps one person's records, and only the products that their doses name. */
function filterByProfile(all: Collections, profileId: string): Collections {
  const episodes = all.episodes.filter(item => item.profileId === profileId);
  const episodeIds = new Set(episodes.map(({ id }) => id));
  const doses = all.doses.filter(dose => episodeIds.has(dose.episodeId));
  const productIds = new Set(doses.map(dose => dose.productId));
  return {
    profiles: all.profiles.filter(({ id }) => id === profileId),
    episodes,
    doses,
    temperatures: all.temperatures.filter(entry =>
      episodeIds.has(entry.episodeId),
    ),
    products: all.products.filter(({ id }) => productIds.has(id)),
  };
}

/** Without `profileId`, the file holds everyone. Its name is ASCII and names nobody. */
export function createBackupFile(
  state: RootState,
  profileId?: string,
): { fileName: string; text: string } {
  const collections = selectCollections(state);
  const nowMs = selectNowMs(state);
  const { date, time } = getLocalDateTime(
    nowMs,
    selectDeviceLocale(state).timeZone,
  );
  return {
    fileName: `fever-dose-backup-${date}-${time.replace(':', '')}.json`,
    text: JSON.stringify({
      format: BACKUP_FORMAT,
      version: SCHEMA_VERSION,
      exportedAt: toTimestamp(nowMs),
      ...(profileId ? filterByProfile(collections, profileId) : collections),
    }),
  };
}
