import {
  type DecimalError,
  parseDecimal,
  roundToDecimals,
} from '../../shared/numbers';
import {
  TEMPERATURE_RANGE_CELSIUS,
  TEMPERATURE_RANGE_FAHRENHEIT,
  type TemperatureEntry,
  type TemperatureUnit,
} from '../../shared/schemas';
import {
  convertFahrenheitToCelsius,
  getDisplayTemperature,
  type TemperatureReading,
} from './display';

export const TEMPERATURE_RANGES = {
  C: TEMPERATURE_RANGE_CELSIUS,
  F: TEMPERATURE_RANGE_FAHRENHEIT,
} as const;

const PRESET_OFFSETS = [-2, -1, 0, 1, 2];
const PRESET_STEPS = { C: 0.2, F: 0.4 } as const;
/** Without a reading the presets cover normal to high fever. */
const FIRST_PRESETS = {
  C: [37, 37.5, 38, 38.5, 39],
  F: [99, 100, 101, 102, 103],
} as const;

/** `otherUnit`: the value is out of range in the selected unit and valid in the other. */
export type TemperatureError =
  DecimalError | 'tooLow' | 'tooHigh' | 'otherUnit';

export type EnteredReading = Pick<
  TemperatureEntry,
  'celsius' | 'enteredFahrenheit'
>;

export type TemperatureResult =
  | { reading: EnteredReading; error: null }
  | { reading: null; error: TemperatureError };

export function getOtherUnit(unit: TemperatureUnit): TemperatureUnit {
  return unit === 'C' ? 'F' : 'C';
}

function isWithinRange(value: number, unit: TemperatureUnit): boolean {
  const { min, max } = TEMPERATURE_RANGES[unit];
  return value >= min && value <= max;
}

/** The stored fields for `value`, which has one decimal and is in `unit`. */
export function createReading(
  value: number,
  unit: TemperatureUnit,
): EnteredReading {
  return unit === 'C'
    ? { celsius: value, enteredFahrenheit: null }
    : { celsius: convertFahrenheitToCelsius(value), enteredFahrenheit: value };
}

/** Parses typed text in `unit`, rounded to one decimal. */
export function parseTemperature(
  text: string,
  unit: TemperatureUnit,
): TemperatureResult {
  const decimal = parseDecimal(text);
  if (decimal.error !== null) {
    return { reading: null, error: decimal.error };
  }
  const value = roundToDecimals(decimal.value, 1);
  if (isWithinRange(value, unit)) {
    return { reading: createReading(value, unit), error: null };
  }
  if (isWithinRange(value, getOtherUnit(unit))) {
    return { reading: null, error: 'otherUnit' };
  }
  const error = value < TEMPERATURE_RANGES[unit].min ? 'tooLow' : 'tooHigh';
  return { reading: null, error };
}

/** Five ascending values in `unit`, centred on `lastReading` and shifted to stay in the valid range. */
export function getPresetTemperatures(
  lastReading: TemperatureReading | null,
  unit: TemperatureUnit,
): number[] {
  if (lastReading === null) {
    return [...FIRST_PRESETS[unit]];
  }
  const step = PRESET_STEPS[unit];
  const margin = Math.max(...PRESET_OFFSETS) * step;
  const { min, max } = TEMPERATURE_RANGES[unit];
  const lastValue = getDisplayTemperature(lastReading, unit);
  const center = Math.min(Math.max(lastValue, min + margin), max - margin);
  return PRESET_OFFSETS.map(offset =>
    roundToDecimals(center + offset * step, 1),
  );
}
