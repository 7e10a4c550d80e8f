import { i18n } from '../../shared/i18n';
import type { TemperatureEntry, TemperatureUnit } from '../../shared/schemas';
import type { EntryDraft } from '../entryForm';
import {
  formatTemperatureValue,
  getOtherUnit,
  parseTemperature,
  TEMPERATURE_RANGES,
  type TemperatureError,
  type TemperatureResult,
} from '../temperature';
import { applyKey, BACKSPACE, DECIMAL_POINT } from './keypadInput';

export type TemperatureDraft = EntryDraft & {
  text: string;
  unit: TemperatureUnit;
  /** False for a stored value or a preset, which the next digit replaces. */
  isTyped: boolean;
};

export function createTemperatureDraft(
  profileId: string,
  unit: TemperatureUnit,
  entry?: TemperatureEntry,
): TemperatureDraft {
  return {
    profileId,
    timeMs: entry ? Date.parse(entry.takenAt) : null,
    note: entry?.note ?? '',
    text: entry ? formatTemperatureValue(entry, unit) : '',
    unit,
    isTyped: false,
  };
}

export function typeKey(
  draft: TemperatureDraft,
  key: string,
): Partial<TemperatureDraft> {
  const isDigit = key !== BACKSPACE && key !== DECIMAL_POINT;
  const text = isDigit && !draft.isTyped ? '' : draft.text;
  return { text: applyKey(text, key), isTyped: true };
}

/** Text that still shows `entry` returns its stored reading, since a round trip through the other unit is lossy. */
export function parseDraftReading(
  { text, unit }: TemperatureDraft,
  entry?: TemperatureEntry,
): TemperatureResult {
  if (entry && text === formatTemperatureValue(entry, unit)) {
    const { celsius, enteredFahrenheit } = entry;
    return { reading: { celsius, enteredFahrenheit }, error: null };
  }
  return parseTemperature(text, unit);
}

export function describeReadingError(
  error: TemperatureError,
  unit: TemperatureUnit,
): string {
  switch (error) {
    case 'tooLow':
    case 'tooHigh': {
      const { min, max } = TEMPERATURE_RANGES[unit];
      return i18n.t('temperature:sheet.error.outOfRange', {
        min: min.toFixed(1),
        max: i18n.t(`temperature:value.${unit}`, { value: max.toFixed(1) }),
      });
    }
    case 'otherUnit':
      return i18n.t('temperature:sheet.error.otherUnit', {
        unit: i18n.t(`format:temperatureUnit.${unit}`),
        otherUnit: i18n.t(`format:temperatureUnit.${getOtherUnit(unit)}`),
      });
    default:
      // The keypad cannot produce text that is not a number.
      return i18n.t('temperature:sheet.error.empty');
  }
}
