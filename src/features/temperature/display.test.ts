import {
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  formatTemperature,
} from '.';

describe.each([
  [34, 93.2],
  [38, 100.4],
  [38.3, 100.9],
  [43, 109.4],
])('%d °C and %d °F', (celsius, fahrenheit) => {
  test('convertCelsiusToFahrenheit', () => {
    expect(convertCelsiusToFahrenheit(celsius)).toBe(fahrenheit);
  });

  test('convertFahrenheitToCelsius', () => {
    expect(convertFahrenheitToCelsius(fahrenheit)).toBe(celsius);
  });
});

test.each([
  [{ celsius: 38.5 }, 'C', '38.5 °C'],
  [{ celsius: 38 }, 'C', '38.0 °C'],
  [{ celsius: 38.5, enteredFahrenheit: null }, 'F', '101.3 °F'],
  [{ celsius: 38.3, enteredFahrenheit: 101 }, 'F', '101.0 °F'],
  [{ celsius: 38.3, enteredFahrenheit: 101 }, 'C', '38.3 °C'],
])('formatTemperature(%j, %s) is %s', (reading, unit, expected) => {
  expect(formatTemperature(reading, unit)).toBe(expected);
});
