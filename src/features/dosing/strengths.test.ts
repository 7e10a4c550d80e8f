import { strengthSchema } from '../../shared/schemas';
import { createProduct, createProfile } from '../../testing/fixtures';
import {
  createLiquidStrength,
  createSolidStrength,
  findPreselectedProduct,
  isSameStrength,
} from '.';

test('createLiquidStrength keeps the printed volume', () => {
  expect(strengthSchema.parse(createLiquidStrength(120, 5))).toEqual({
    form: 'liquid',
    mgPerMl: 24,
    mgPerUnit: null,
    referenceMl: 5,
  });
});

test('createSolidStrength has no volume', () => {
  expect(strengthSchema.parse(createSolidStrength('tablet', 500))).toEqual({
    form: 'tablet',
    mgPerMl: null,
    mgPerUnit: 500,
    referenceMl: null,
  });
});

describe('isSameStrength', () => {
  test.each([
    [
      'equal concentrations',
      createLiquidStrength(120, 5),
      createLiquidStrength(24, 1),
      true,
    ],
    [
      'quotients that differ by float error',
      createLiquidStrength(55, 0.55),
      createLiquidStrength(100, 1),
      true,
    ],
    [
      'different concentrations',
      createLiquidStrength(120, 5),
      createLiquidStrength(125, 5),
      false,
    ],
    [
      'equal tablets',
      createSolidStrength('tablet', 500),
      createSolidStrength('tablet', 500),
      true,
    ],
    [
      'different tablets',
      createSolidStrength('tablet', 500),
      createSolidStrength('tablet', 325),
      false,
    ],
    [
      'different forms',
      createSolidStrength('tablet', 325),
      createSolidStrength('suppository', 325),
      false,
    ],
  ])('%s', (_name, first, second, expected) => {
    expect(isSameStrength(first, second)).toBe(expected);
  });
});

describe('findPreselectedProduct', () => {
  const first = createProduct({ id: 'product-1' });
  const second = createProduct({ id: 'product-2', mgPerMl: 50 });
  const imported = createProduct({ id: 'product-3', isImported: true });
  const ibuprofen = createProduct({ id: 'product-4', drug: 'ibuprofen' });

  test.each([
    ['returns the product last taken', second.id, [first, second], second],
    ['returns the only product of the drug', null, [ibuprofen, first], first],
    ['returns the only local product', null, [imported, first], first],
    ['returns null for several products', null, [first, second], null],
    ['returns null without products', null, [], null],
    ['never returns an imported product', imported.id, [imported], null],
    ['ignores an id of the other drug', ibuprofen.id, [ibuprofen], null],
    ['ignores the id of a deleted product', 'product-9', [first, second], null],
  ])('%s', (_name, productId, products, expected) => {
    const profile = createProfile({
      preselectedProductIds: { paracetamol: productId, ibuprofen: null },
    });

    expect(findPreselectedProduct(profile, 'paracetamol', products)).toBe(
      expected,
    );
  });
});
