import { screen } from '@testing-library/react-native';

import { createProduct } from '../../testing/fixtures';
import {
  press,
  readStoredCollection,
  renderApp,
  typeText,
} from '../../testing/renderApp';

async function openStrengths(products = []) {
  const device = await renderApp({ records: { products } });
  await press(/^Settings/, 'tab');
  await press(/^Medicine strengths/);
  return device;
}

async function addLiquid(mg, ml) {
  await press('Add strength');
  await typeText('Strength in mg', mg);
  await typeText('In how many ml', ml);
  await press('Save strength');
}

const readProducts = device => readStoredCollection(device, 'products');

test('adds a liquid as printed', async () => {
  await openStrengths();
  expect(screen.getByText('No strengths yet')).toBeOnTheScreen();
  await addLiquid('120', '5');
  expect(
    screen.getByRole('button', { name: '120 mg/5 ml, Liquid' }),
  ).toBeOnTheScreen();
});

test('adds an ibuprofen tablet', async () => {
  const device = await openStrengths();
  await press('Add strength');
  await press('Ibuprofen', 'radio');
  await press('Tablet', 'radio');
  await typeText('Strength in mg', '200');
  await press('Save strength');
  expect(readProducts(device)).toMatchObject([
    { drug: 'ibuprofen', form: 'tablet', mgPerUnit: 200 },
  ]);
});

test('does not add the same product twice', async () => {
  const device = await openStrengths([createProduct()]);
  await addLiquid('120', '5');
  expect(readProducts(device)).toHaveLength(1);
});

test('saves an uncommon strength only after confirmation', async () => {
  const device = await openStrengths();
  await addLiquid('12', '5');
  expect(screen.getByText('Does the pack say 12 mg/5 ml?')).toBeOnTheScreen();
  await press('Check again');
  expect(readProducts(device)).toEqual([]);
  await press('Save strength');
  await press('Yes, save it');
  expect(readProducts(device)).toMatchObject([{ mgPerMl: 2.4 }]);
});

test('shows an error and keeps the typed text', async () => {
  await openStrengths();
  await addLiquid('120', '');
  expect(screen.getByText('Enter the ml on the bottle.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Strength in mg')).toHaveDisplayValue('120');
});

test('edits a product', async () => {
  const device = await openStrengths([createProduct()]);
  await press(/^120 mg\/5 ml/);
  await typeText('Strength in mg', '250');
  await typeText('Name (optional)', 'Six Plus');
  await press('Save strength');
  expect(readProducts(device)).toMatchObject([
    { id: 'product-1', mgPerMl: 50, label: 'Six Plus' },
  ]);
});

test('deletes a product after confirmation', async () => {
  const device = await openStrengths([createProduct()]);
  await press(/^120 mg\/5 ml/);
  await press('Delete strength');
  await press('Delete');
  expect(readProducts(device)).toEqual([]);
});
