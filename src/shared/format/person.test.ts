import { createProfile } from '../../testing/fixtures';
import { convertUnitToKg } from '../numbers';
import { formatAgeAndWeight, formatWeight, formatWeightValue } from '.';

test.each([
  [16, 'kg', '16 kg'],
  [15.876, 'kg', '15.88 kg'],
  [16, 'lb', '35.3 lb'],
])('formatWeight(%d, %s) is "%s"', (weightKg, unit, expected) => {
  expect(formatWeight(weightKg, unit)).toBe(expected);
});

test('every weight typed in lb with one decimal reads back unchanged', () => {
  const weightsLb = Array.from(
    { length: 4376 },
    (_, index) => (34 + index) / 10,
  );

  const texts = weightsLb.map(weightLb =>
    formatWeightValue(convertUnitToKg(weightLb, 'lb'), 'lb'),
  );

  expect(texts).toEqual(weightsLb.map(String));
});

test('formatAgeAndWeight joins the age and the weight', () => {
  expect(formatAgeAndWeight(createProfile(), '2027-01-12', 'kg')).toBe(
    '4 years · 16 kg',
  );
});
