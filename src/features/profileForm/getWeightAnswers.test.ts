import { getWeightAnswers } from './getWeightAnswers';

const getTitles = (...weights) =>
  getWeightAnswers(...weights).map(({ title, variant }) => [title, variant]);

test('a lighter suggestion is the primary answer', () => {
  expect(
    getTitles({ weightKg: 35, unit: 'kg' }, { weightKg: 15.876, unit: 'lb' }),
  ).toEqual([
    ['Use 35 lb', 'primary'],
    ['Keep 35 kg', 'secondary'],
  ]);
});

test('a heavier suggestion is a secondary answer', () => {
  expect(
    getTitles({ weightKg: 3.402, unit: 'lb' }, { weightKg: 7.5, unit: 'kg' }),
  ).toEqual([
    ['Go back and check', 'primary'],
    ['Use 7.5 kg', 'secondary'],
    ['Keep 7.5 lb', 'secondary'],
  ]);
});

test('without a suggestion, going back is the primary answer', () => {
  expect(getTitles({ weightKg: 90, unit: 'kg' }, null)).toEqual([
    ['Go back and check', 'primary'],
    ['Keep 90 kg', 'secondary'],
  ]);
});
