export type DeviceLocale = {
  /** ISO 3166-1 alpha-2, upper case. */
  region: string;
  /** IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
};

/** Wall-clock fields: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export type LocalDateTime = { date: string; time: string };
