import {
  countDaysBetween,
  type DeviceLocale,
  findEpochsMs,
  formatDate,
  formatTime,
  formatTimeZone,
  getLocalDate,
  getLocalDateTime,
} from '../../shared/datetime';
import {
  formatDoseAmount,
  formatDrugName,
  formatWeight,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { type Drug, DRUGS, type Profile } from '../../shared/schemas';
import { selectAvailability } from '../people';
import {
  type RootState,
  selectActiveEpisode,
  selectAreEarlierDosesUnknown,
  selectDeviceLocale,
  selectDoseStatus,
  selectLastDose,
  selectLatestTemperature,
  selectLocalDate,
  selectNowMs,
  selectProfiles,
  selectRecentDoses,
  selectSettings,
} from '../store';
import { formatTemperature } from '../temperature';

/** Further from today, a weekday could mean last week's or this week's. */
const MAX_WEEKDAY_DISTANCE_DAYS = 3;

function isInRepeatedHour(epochMs: number, locale: DeviceLocale): boolean {
  const local = getLocalDateTime(epochMs, locale.timeZone);
  return findEpochsMs(local, locale.timeZone)[1] === epochMs;
}

/** Never uses "today" or "yesterday", since the text may be read on another day. */
function formatAbsoluteTime(state: RootState, epochMs: number): string {
  const locale = selectDeviceLocale(state);
  const date = getLocalDate(epochMs, locale.timeZone);
  const dayDistance = Math.abs(countDaysBetween(selectLocalDate(state), date));
  const style =
    dayDistance > MAX_WEEKDAY_DISTANCE_DAYS ? 'weekdayDayMonth' : 'weekday';
  return i18n.t(
    isInRepeatedHour(epochMs, locale)
      ? 'backup:status.repeatedTime'
      : 'backup:status.time',
    {
      time: formatTime(epochMs, locale),
      day: formatDate(date, style, locale),
    },
  );
}

/** Follows the tile's availability, so the text never allows a dose that the tile does not. */
function describeNextDose(
  state: RootState,
  profileId: string,
  drug: Drug,
): string {
  const { nextAllowedAtMs } = selectDoseStatus(state, profileId, drug)!;
  const time = formatAbsoluteTime(state, nextAllowedAtMs ?? selectNowMs(state));
  switch (selectAvailability(state, profileId, drug)!) {
    case 'notSuitable':
      return i18n.t('backup:status.notSuitable');
    case 'clockSkew':
      return i18n.t('backup:status.checkDeviceTime');
    case 'unknown':
      return i18n.t('backup:status.unknown');
    case 'atLimit':
    case 'waiting':
      return selectAreEarlierDosesUnknown(state)
        ? i18n.t('backup:status.unknownAndWaiting', { time })
        : i18n.t('backup:status.waiting', { time });
    case 'allowed':
    case 'unused':
      return i18n.t('backup:status.allowed', { time });
  }
}

function describeDrug(state: RootState, profileId: string, drug: Drug): string {
  const status = selectDoseStatus(state, profileId, drug)!;
  const lastDose = selectLastDose(state, profileId, drug);
  const isOfThisIllness =
    status.windowDoseCount > 0 ||
    lastDose?.episodeId === selectActiveEpisode(state, profileId)?.id;
  const history =
    lastDose && isOfThisIllness
      ? i18n.t('backup:status.lastDose', {
          time: formatAbsoluteTime(state, Date.parse(lastDose.givenAt)),
          amount: formatDoseAmount(lastDose),
          doseCount: status.windowDoseCount,
          maxCount: status.limits.dailyMaxCount,
        })
      : i18n.t('backup:status.noDose');
  const name = formatDrugName(drug, selectDeviceLocale(state).region);
  return `${name}: ${history} ${describeNextDose(state, profileId, drug)}`;
}

function describeTemperature(state: RootState, profileId: string): string {
  const episode = selectActiveEpisode(state, profileId);
  const latest = selectLatestTemperature(state, profileId);
  if (!latest) {
    return i18n.t(
      episode ? 'backup:status.noTemperature' : 'backup:status.episodeEnded',
    );
  }
  return i18n.t('backup:status.temperature', {
    temperature: formatTemperature(latest, selectSettings(state).tempUnit),
    time: formatAbsoluteTime(state, Date.parse(latest.takenAt)),
  });
}

function describePerson(state: RootState, profile: Profile): string {
  const { weightUnit } = selectSettings(state);
  return [
    `${profile.name} (${formatWeight(profile.weightKg, weightUnit)})`,
    describeTemperature(state, profile.id),
    ...DRUGS.map(drug => describeDrug(state, profile.id, drug)),
  ].join('\n');
}

/** The people with an active episode, and those whose timers still run after it ended. */
export function findStatusProfiles(state: RootState): Profile[] {
  return selectProfiles(state).filter(
    ({ id }) =>
      selectActiveEpisode(state, id) !== undefined ||
      selectRecentDoses(state, id).length > 0,
  );
}

/** Returns `null` when `findStatusProfiles` finds nobody. */
export function createStatusText(state: RootState): string | null {
  const profiles = findStatusProfiles(state);
  if (profiles.length === 0) {
    return null;
  }
  const locale = selectDeviceLocale(state);
  const heading = i18n.t('backup:status.heading', {
    time: formatTime(selectNowMs(state), locale),
    date: formatDate(selectLocalDate(state), 'weekdayMedium', locale),
    timeZone: formatTimeZone(locale.timeZone),
  });
  return [
    heading,
    ...profiles.map(profile => describePerson(state, profile)),
  ].join('\n\n');
}
