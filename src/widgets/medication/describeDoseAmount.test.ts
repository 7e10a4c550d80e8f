import { describeDoseAmount } from './describeDoseAmount';

test.each([
  ['ibuprofen', 'lb', 'Not under 11.1 lb'],
  ['paracetamol', 'lb', 'Not under 8.9 lb'],
  ['ibuprofen', 'kg', 'Not under 5 kg'],
])('the minimum weight for %s in %s reads "%s"', (drug, unit, expected) => {
  const status = { doseMg: null, contraindication: 'weight' };
  expect(describeDoseAmount(drug, status, null, unit).caption).toBe(expected);
});
