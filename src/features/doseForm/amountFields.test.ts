import { createDose } from '../../testing/fixtures';
import { createLiquidStrength, createSolidStrength } from '../dosing';
import { changeAmount, changeProduct } from './amountFields';

const WEAK_SYRUP = createLiquidStrength(120, 5);
const STRONG_SYRUP = createLiquidStrength(250, 5);
const { limits } = createDose();

const TABLET = createSolidStrength('tablet', 500);

function changeProducts(initialDraft, products, options = {}) {
  return products.reduce(
    (draft, product) => ({
      ...draft,
      ...changeProduct(draft, product, {
        limits,
        isEditing: false,
        ...options,
      }),
    }),
    initialDraft,
  );
}

const createTypedDraft = (text, product = WEAK_SYRUP) => ({
  product,
  ...changeAmount(text, product),
});

function changeFromWeakSyrup(
  { amountText = '10', product = WEAK_SYRUP, ...overrides },
  nextProduct,
  options,
) {
  const draft = { ...createTypedDraft(amountText, product), ...overrides };
  return changeProducts(draft, [nextProduct], options);
}

describe('changeProduct', () => {
  test.each([
    ['10', 10],
    ['200', null],
  ])(
    'after typing %s without a strength, the replaced quantity is %s',
    (amountText, expected) => {
      expect(
        changeFromWeakSyrup({ product: null, amountText }, WEAK_SYRUP)
          .replacedQuantity,
      ).toBe(expected);
    },
  );

  test('recalculates a suggested amount', () => {
    expect(
      changeFromWeakSyrup({ enteredAmount: null }, STRONG_SYRUP),
    ).toMatchObject({ amountText: '4.5', replacedQuantity: 10 });
  });

  test('converts a typed amount without raising its mg', () => {
    expect(
      changeFromWeakSyrup({ amountText: '5' }, STRONG_SYRUP).amountText,
    ).toBe('2');
  });

  test('keeps a typed amount for an equal strength', () => {
    expect(
      changeFromWeakSyrup({ amountText: '4.2' }, createLiquidStrength(24, 1))
        .amountText,
    ).toBe('4.2');
  });

  test('converts a volume to mg when the strength is removed', () => {
    expect(changeFromWeakSyrup({ amountText: '5' }, null).amountText).toBe(
      '120',
    );
  });

  test('empties the amount when one tablet exceeds it', () => {
    expect(changeFromWeakSyrup({}, TABLET).amountText).toBe('');
  });

  test('suggests no amount of a contraindicated drug', () => {
    expect(
      changeFromWeakSyrup(
        { amountText: '', enteredAmount: null },
        STRONG_SYRUP,
        { limits: { ...limits, isContraindicated: true } },
      ).amountText,
    ).toBe('');
  });

  test('keeps the volume of an edited dose', () => {
    expect(
      changeFromWeakSyrup({}, STRONG_SYRUP, { isEditing: true }).amountText,
    ).toBe('10');
  });
});

describe('changing the product repeatedly', () => {
  test('restores the typed text for its own strength', () => {
    expect(
      changeProducts(createTypedDraft('7,5'), [STRONG_SYRUP, WEAK_SYRUP]),
    ).toMatchObject({ amountText: '7,5', replacedQuantity: null });
  });

  test('converts and quotes the typed quantity', () => {
    expect(
      changeProducts(createTypedDraft('7,5'), [
        STRONG_SYRUP,
        createLiquidStrength(200, 5),
      ]),
    ).toMatchObject({ amountText: '4.5', replacedQuantity: 7.5 });
  });

  test('keeps the mg through a tablet that exceeds it', () => {
    expect(
      changeProducts(createTypedDraft('5'), [TABLET, null]).amountText,
    ).toBe('120');
  });

  test('quotes the displayed volume of an amount that was typed in mg', () => {
    expect(
      changeProducts(createTypedDraft('240', null), [WEAK_SYRUP, STRONG_SYRUP])
        .replacedQuantity,
    ).toBe(10);
  });

  test('keeps invalid text', () => {
    expect(
      changeProducts(createTypedDraft('1,000'), [STRONG_SYRUP, null])
        .amountText,
    ).toBe('1,000');
  });

  test('converts an edited dose from its corrected strength', () => {
    expect(
      changeProducts(createTypedDraft('10'), [STRONG_SYRUP, null], {
        isEditing: true,
      }).amountText,
    ).toBe('500');
  });
});
