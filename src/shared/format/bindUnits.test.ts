import { bindUnits } from './bindUnits';

test.each([
  ['Syrup 120 mg/5 ml', 'Syrup 120\u00A0mg/5\u00A0ml'],
  ['In 1 h 20 min', 'In 1\u00A0h 20\u00A0min'],
  ['38.5 °C', '38.5\u00A0°C'],
])('binds the units of "%s"', (text, expected) => {
  expect(bindUnits(text)).toBe(expected);
});

test('keeps the space before a word that only starts like a unit', () => {
  expect(bindUnits('4 doses in 24 hours')).toBe('4 doses in 24 hours');
});
