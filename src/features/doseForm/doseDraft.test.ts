import { createDose } from '../../testing/fixtures';
import { createLiquidStrength, createSolidStrength } from '../dosing';
import { changeProduct } from './doseDraft';

const WEAK_SYRUP = createLiquidStrength(120, 5);
const STRONG_SYRUP = createLiquidStrength(250, 5);
const { limits } = createDose();

function changeFromWeakSyrup(draft, product, options = {}) {
  const initialDraft = { product: WEAK_SYRUP, amountText: '10', ...draft };
  return {
    ...initialDraft,
    ...changeProduct(initialDraft, product, {
      limits,
      isEditing: false,
      ...options,
    }),
  };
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
      changeFromWeakSyrup({ isAmountSuggested: true }, STRONG_SYRUP),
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
    expect(
      changeFromWeakSyrup({}, createSolidStrength('tablet', 500)).amountText,
    ).toBe('');
  });

  test('suggests no amount of a contraindicated drug', () => {
    expect(
      changeFromWeakSyrup(
        { amountText: '', isAmountSuggested: true },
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
