import { toTimestamp, truncateToMinute } from '../../../shared/datetime';

export function toMinuteTimestamp(epochMs: number): string {
  return toTimestamp(truncateToMinute(epochMs));
}

/** A blank note is stored as `null`. */
export function normalizeNote(note: string | null): string | null {
  return note?.trim() || null;
}
