import { createDose, createProduct } from '../../testing/fixtures';
import {
  formatDoseAmount,
  formatDrugName,
  formatInlineDrugName,
  formatProduct,
  formatQuantity,
  formatStrength,
} from '.';

const TABLET = createProduct({
  form: 'tablet',
  mgPerMl: null,
  mgPerUnit: 500,
  referenceMl: null,
});

test.each([
  ['paracetamol', 'GB', 'Paracetamol'],
  ['paracetamol', 'US', 'Paracetamol (acetaminophen)'],
  ['paracetamol', 'CA', 'Paracetamol (acetaminophen)'],
  ['ibuprofen', 'US', 'Ibuprofen'],
])('formatDrugName(%s, %s) is "%s"', (drug, region, expected) => {
  expect(formatDrugName(drug, region)).toBe(expected);
});

test('formatInlineDrugName is lower case', () => {
  expect(formatInlineDrugName('ibuprofen', 'GB')).toBe('ibuprofen');
});

test.each([
  [7.5, 'liquid', '7.5 ml'],
  [1.875, 'liquid', '1.875 ml'],
  [1, 'tablet', '1 tablet'],
  [1.5, 'tablet', '1.5 tablets'],
  [2, 'suppository', '2 suppositories'],
])('formatQuantity(%d, %s) is "%s"', (quantity, form, expected) => {
  expect(formatQuantity(quantity, form)).toBe(expected);
});

test.each([
  ['120 mg/5 ml', createProduct()],
  ['50 mg/1.25 ml', createProduct({ mgPerMl: 40, referenceMl: 1.25 })],
  ['100 mg/3 ml', createProduct({ mgPerMl: 100 / 3, referenceMl: 3 })],
  ['500 mg', TABLET],
])('formatStrength returns "%s"', (expected, strength) => {
  expect(formatStrength(strength)).toBe(expected);
});

test.each([
  ['', 'Liquid 120 mg/5 ml'],
  ['Calpol', 'Calpol 120 mg/5 ml'],
])('formatProduct with the label "%s" is "%s"', (label, expected) => {
  expect(formatProduct(createProduct({ label }))).toBe(expected);
});

test.each([
  ['240 mg', {}],
  ['240 mg · 10 ml of 120 mg/5 ml', { ml: 10, strength: createProduct() }],
  [
    '1000 mg · 2 tablets of 500 mg',
    { mg: 1000, unitCount: 2, strength: TABLET },
  ],
])('formatDoseAmount returns "%s"', (expected, overrides) => {
  expect(formatDoseAmount(createDose(overrides))).toBe(expected);
});
