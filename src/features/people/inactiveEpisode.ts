import { DAY_MS } from '../../shared/datetime';
import type { Episode } from '../../shared/schemas';
import { type RootState, selectEpisodeSummary, selectNowMs } from '../store';

const INACTIVITY_THRESHOLD_MS = 3 * DAY_MS;

/** The time of the episode's last entry (else its start), once that is 3 days old; otherwise `null`. */
export function selectInactiveSinceMs(
  state: RootState,
  episode: Episode,
): number | null {
  const lastActivityMs =
    selectEpisodeSummary(state, episode.id).lastEntryAtMs ??
    Date.parse(episode.startedAt);
  return selectNowMs(state) - lastActivityMs >= INACTIVITY_THRESHOLD_MS
    ? lastActivityMs
    : null;
}
