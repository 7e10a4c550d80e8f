import { findEmergencyNumber } from './emergencyNumbers';

test.each([
  ['GB', '999'],
  ['US', '911'],
  ['DE', '112'],
  ['AU', '000'],
  ['NO', '113'],
])('the number for %s is %s', (region, expectedNumber) => {
  expect(findEmergencyNumber(region)).toBe(expectedNumber);
});

test.each(['LR', '', 'G'])('region "%s" has no number', region => {
  expect(findEmergencyNumber(region)).toBeNull();
});
