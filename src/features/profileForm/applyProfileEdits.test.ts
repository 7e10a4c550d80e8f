import { createProfile } from '../../testing/fixtures';
import { applyProfileEdits } from './applyProfileEdits';

test('an edit keeps the weight and exclusion that were imported while the form was open', () => {
  const imported = createProfile({
    weightKg: 14,
    excludedDrugs: ['ibuprofen'],
  });
  const formFields = {
    name: 'Mia Rose',
    birthDate: '2022-09-03',
    weightKg: 16,
    isAdultOverride: null,
    excludedDrugs: [],
  };
  expect(applyProfileEdits(imported, createProfile(), formFields)).toEqual({
    ...imported,
    name: 'Mia Rose',
  });
});

test('a weight that is typed again replaces an imported one', () => {
  const initial = createProfile();
  const imported = createProfile({ weightKg: 14 });
  const formFields = { ...initial, isWeightTyped: true };
  expect(applyProfileEdits(imported, initial, formFields)).toEqual(initial);
});
