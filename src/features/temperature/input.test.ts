import { temperatureEntrySchema } from '../../shared/schemas';
import { createTemperature } from '../../testing/fixtures';
import {
  formatTemperatureValue,
  getPresetTemperatures,
  parseTemperature,
} from '.';

function listValueTexts(min, count) {
  return Array.from({ length: count }, (_, index) =>
    (min + index / 10).toFixed(1),
  );
}

describe('parseTemperature', () => {
  test.each([
    ['38.5', 38.5],
    [' 38,5 ', 38.5],
    ['38', 38],
    ['38.', 38],
    ['37.95', 38],
    ['34', 34],
    ['43', 43],
  ])('parses "%s" °C', (text, celsius) => {
    expect(parseTemperature(text, 'C')).toEqual({
      reading: { celsius, enteredFahrenheit: null },
      error: null,
    });
  });

  test('keeps the typed °F value beside the rounded celsius', () => {
    expect(parseTemperature('101', 'F').reading).toEqual({
      celsius: 38.3,
      enteredFahrenheit: 101,
    });
  });

  test.each([
    ['', 'C', 'empty'],
    ['38.5.1', 'C', 'notANumber'],
    ['-38', 'C', 'notANumber'],
    ['33.9', 'C', 'tooLow'],
    ['43.1', 'C', 'tooHigh'],
    ['385', 'C', 'tooHigh'],
    ['93.1', 'F', 'tooLow'],
    ['109.5', 'F', 'tooHigh'],
    ['101.3', 'C', 'otherUnit'],
    ['38.5', 'F', 'otherUnit'],
  ])('rejects "%s" °%s as %s', (text, unit, error) => {
    expect(parseTemperature(text, unit)).toEqual({ reading: null, error });
  });

  describe.each([
    ['C', listValueTexts(34, 91)],
    ['F', listValueTexts(93.2, 163)],
  ])('every valid °%s value', (unit, texts) => {
    const readings = texts.map(text => parseTemperature(text, unit).reading);

    test('reads back unchanged', () => {
      expect(
        readings.map(reading => formatTemperatureValue(reading, unit)),
      ).toEqual(texts);
    });

    test('passes the entry schema', () => {
      const entries = readings.map(reading => createTemperature(reading));

      expect(temperatureEntrySchema.array().parse(entries)).toEqual(entries);
    });
  });
});

describe('getPresetTemperatures', () => {
  test.each([
    [
      'centres on the last °C value',
      { celsius: 38.5 },
      'C',
      [38.1, 38.3, 38.5, 38.7, 38.9],
    ],
    [
      'centres on the typed °F value',
      { celsius: 38.3, enteredFahrenheit: 101 },
      'F',
      [100.2, 100.6, 101, 101.4, 101.8],
    ],
    [
      'shifts up at the minimum',
      { celsius: 34.1 },
      'C',
      [34, 34.2, 34.4, 34.6, 34.8],
    ],
    [
      'shifts down at the maximum',
      { celsius: 43 },
      'F',
      [107.8, 108.2, 108.6, 109, 109.4],
    ],
    [
      'spans the fever threshold without a °C reading',
      null,
      'C',
      [37, 37.5, 38, 38.5, 39],
    ],
    [
      'spans the fever threshold without a °F reading',
      null,
      'F',
      [99, 100, 101, 102, 103],
    ],
  ])('%s', (_name, lastReading, unit, expected) => {
    expect(getPresetTemperatures(lastReading, unit)).toEqual(expected);
  });
});
