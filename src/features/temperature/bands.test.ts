import { getTemperatureBand } from '.';

test.each([
  [34.9, 38, 'low'],
  [35, 38, 'normal'],
  [37.9, 38, 'normal'],
  [38, 38, 'fever'],
  [39.4, 38, 'fever'],
  [39.5, 38, 'high'],
  [40.4, 38, 'high'],
  [40.5, 38, 'veryHigh'],
  [37, 37, 'fever'],
  [38.9, 39, 'normal'],
])('%d °C with the threshold %d is %s', (celsius, thresholdC, expected) => {
  expect(getTemperatureBand(celsius, thresholdC)).toBe(expected);
});
