import {
  type DeviceLocale,
  formatTimeWithDay,
  getLocalDate,
} from '../../shared/datetime';
import { i18n } from '../../shared/i18n';
import type { Profile } from '../../shared/schemas';
import { FUTURE_TOLERANCE_MS } from '../dosing';
import { findNoteError } from './findNoteError';

/** The form values that doses and temperatures share. */
export type EntryDraft = {
  profileId: string;
  /** A full minute, or `null` for "Now", which resolves when the entry is saved. */
  timeMs: number | null;
  note: string;
};

export type EntryErrors = { time?: string; note?: string };

export type EntryContext = {
  profile: Profile;
  nowMs: number;
  locale: DeviceLocale;
};

function hasSameTimeAndProfile(a: EntryDraft, b: EntryDraft): boolean {
  return a.timeMs === b.timeMs && a.profileId === b.profileId;
}

function findTimeError(
  timeMs: number | null,
  { profile, nowMs, locale }: EntryContext,
): string | undefined {
  if (timeMs === null) {
    return undefined;
  }
  if (timeMs > nowMs + FUTURE_TOLERANCE_MS) {
    const time = formatTimeWithDay(timeMs, nowMs, locale);
    return i18n.t('entry:time.future', { time });
  }
  return getLocalDate(timeMs, locale.timeZone) < profile.birthDate
    ? i18n.t('entry:time.beforeBirth', { name: profile.name })
    : undefined;
}

/** An unchanged time is always valid, so that an entry stays editable after the clock went back. */
export function findEntryErrors(
  draft: EntryDraft,
  initialDraft: EntryDraft,
  context: EntryContext,
): EntryErrors {
  return {
    time: hasSameTimeAndProfile(draft, initialDraft)
      ? undefined
      : findTimeError(draft.timeMs, context),
    note: findNoteError(draft.note),
  };
}

export function hasErrors(errors: Record<string, string | undefined>): boolean {
  return Object.values(errors).some(error => error !== undefined);
}
