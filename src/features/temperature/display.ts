import { i18n } from '../../shared/i18n';
import { roundToDecimals } from '../../shared/numbers';
import type { TemperatureUnit } from '../../shared/schemas';

export type TemperatureReading = {
  celsius: number;
  enteredFahrenheit?: number | null;
};

/** Rounds to one decimal. */
export function convertCelsiusToFahrenheit(celsius: number): number {
  return roundToDecimals((celsius * 9) / 5 + 32, 1);
}

/** Rounds to one decimal. */
export function convertFahrenheitToCelsius(fahrenheit: number): number {
  return roundToDecimals(((fahrenheit - 32) * 5) / 9, 1);
}

/** The value in `unit`. A reading typed in °F returns the typed value. */
export function getDisplayTemperature(
  reading: TemperatureReading,
  unit: TemperatureUnit,
): number {
  return unit === 'C'
    ? reading.celsius
    : (reading.enteredFahrenheit ??
        convertCelsiusToFahrenheit(reading.celsius));
}

/** The number alone, always with one decimal: "38.5", "101.0". */
export function formatTemperatureValue(
  reading: TemperatureReading,
  unit: TemperatureUnit,
): string {
  return getDisplayTemperature(reading, unit).toFixed(1);
}

/** "38.5 °C". */
export function formatTemperature(
  reading: TemperatureReading,
  unit: TemperatureUnit,
): string {
  return i18n.t(`temperature:value.${unit}`, {
    value: formatTemperatureValue(reading, unit),
  });
}
