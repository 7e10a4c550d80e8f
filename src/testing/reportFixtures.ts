import { createReport, type DateRange } from '../features/report';
import { buildRecordsState, createDefaultSettings } from '../features/store';
import { type DeviceLocale, HOUR_MS, toTimestamp } from '../shared/datetime';
import type { Collections, Profile } from '../shared/schemas';
import {
  createEpisode,
  createProfile,
  createTemperature,
  LONDON_LOCALE,
} from './fixtures';

type Options = Partial<
  Pick<Collections, 'episodes' | 'doses' | 'temperatures'>
> & {
  profile?: Partial<Profile>;
  locale?: Partial<DeviceLocale>;
  /** Without it, the report covers the first of `episodes`. */
  range?: DateRange;
};

/** The report of `profile-1`, with the default units of the region. `profile-2` also exists. */
export function createTestReport(options: Options) {
  const {
    episodes = [createEpisode()],
    doses = [],
    temperatures = [],
  } = options;
  const profile = createProfile(options.profile);
  const profiles = [profile, createProfile({ id: 'profile-2', name: 'Leo' })];
  const locale = { ...LONDON_LOCALE, ...options.locale };
  return createReport({
    records: buildRecordsState({
      profiles,
      episodes,
      doses,
      temperatures,
      products: [],
    }),
    profile,
    period: options.range
      ? { kind: 'dates', ...options.range }
      : { kind: 'episode', episode: episodes[0] },
    settings: createDefaultSettings(locale.region),
    locale,
  });
}

export function createHourlyTemperatures(firstTakenAt: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    createTemperature({
      takenAt: toTimestamp(Date.parse(firstTakenAt) + index * HOUR_MS),
    }),
  );
}
