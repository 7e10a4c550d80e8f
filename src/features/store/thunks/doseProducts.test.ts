import { createProduct } from '../../../testing/fixtures';
import {
  createHarnessWithChild,
  toDoseInput,
} from '../../../testing/storeHarness';
import { createLiquidStrength } from '../../dosing';
import {
  backupImported,
  deleteDose,
  deleteProduct,
  editDose,
  saveProduct,
  selectPreselectedProduct,
  selectProducts,
  selectProfileById,
} from '..';

const WEAK = createLiquidStrength(120, 5);
const STRONG = createLiquidStrength(250, 5);

function setUp() {
  const harness = createHarnessWithChild();
  const { dispatch, getState, profileId } = harness;
  return {
    ...harness,
    getProducts: () => selectProducts(getState()),
    getPreselectedMgPerMl: () =>
      selectPreselectedProduct(getState(), profileId, 'paracetamol')?.mgPerMl,
    logStrength: (strength, hourCount, id = profileId) =>
      harness.logDoseAt(id, hourCount, { strength }),
    edit: (dose, changes) =>
      dispatch(editDose(dose, { ...toDoseInput(dose, profileId), ...changes })),
    importProduct: () =>
      dispatch(
        backupImported({
          records: getState().records,
          products: [createProduct({ isImported: true })],
        }),
      ),
  };
}

describe('logging a dose', () => {
  it('saves a new strength as a product', () => {
    const { getProducts, logStrength } = setUp();
    const { dose } = logStrength(WEAK, 10);
    expect(getProducts()).toMatchObject([
      { ...WEAK, id: dose.productId, drug: 'paracetamol' },
    ]);
  });

  it('reuses a product of equal strength', () => {
    const { logStrength } = setUp();
    expect(logStrength(WEAK, 10).dose.productId).toBe(
      logStrength(WEAK, 6).dose.productId,
    );
  });

  it('does not reuse a product of the other drug', () => {
    const { getProducts, logDoseAt, logStrength, profileId } = setUp();
    logStrength(WEAK, 6);
    logDoseAt(profileId, 10, { drug: 'ibuprofen', strength: WEAK });
    expect(getProducts().map(product => product.drug)).toEqual([
      'paracetamol',
      'ibuprofen',
    ]);
  });

  it("preselects the product and keeps the profile's updatedAt", () => {
    const { getPreselectedMgPerMl, getState, logStrength, profileId, setHour } =
      setUp();
    const { updatedAt } = selectProfileById(getState(), profileId)!;
    setHour(12);
    logStrength(WEAK, 6);
    logStrength(STRONG, 10);
    expect(getPreselectedMgPerMl()).toBe(50);
    expect(selectProfileById(getState(), profileId)?.updatedAt).toBe(updatedAt);
  });

  it('clears isImported', () => {
    const { getProducts, importProduct, logStrength } = setUp();
    importProduct();
    logStrength(WEAK, 10);
    expect(getProducts()).toEqual([createProduct({ isImported: false })]);
  });
});

describe('undoing a dose', () => {
  it('removes the product that it created and restores the preselection', () => {
    const { dispatch, getCollections, logStrength } = setUp();
    logStrength(WEAK, 6);
    const expectedCollections = getCollections();
    dispatch(logStrength(STRONG, 10).undo);
    expect(getCollections()).toEqual(expectedCollections);
  });

  it('keeps the product and preselection that a later dose uses', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } = setUp();
    logStrength(WEAK, 2);
    const { undo } = logStrength(STRONG, 6);
    logStrength(STRONG, 10);
    dispatch(undo);
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('keeps a product that was edited meanwhile', () => {
    const { dispatch, getProducts, logStrength } = setUp();
    const { dose, undo } = logStrength(WEAK, 10);
    dispatch(
      saveProduct({
        id: dose.productId!,
        drug: 'paracetamol',
        label: 'Pink',
        strength: WEAK,
      }),
    );
    dispatch(undo);
    expect(getProducts()).toMatchObject([{ label: 'Pink' }]);
  });

  it('restores isImported', () => {
    const { dispatch, getProducts, importProduct, logStrength } = setUp();
    importProduct();
    dispatch(logStrength(WEAK, 10).undo);
    expect(getProducts()).toMatchObject([{ isImported: true }]);
  });
});

describe('editing a dose', () => {
  it('does not recreate its deleted product', () => {
    const { dispatch, edit, getProducts, logStrength } = setUp();
    const { dose } = logStrength(WEAK, 10);
    dispatch(deleteProduct(dose.productId!));
    edit(dose, { productId: null, mg: 120 });
    expect(getProducts()).toEqual([]);
  });

  it.each([
    ['last', 1, 50],
    ['earlier', 0, 24],
  ])(
    'after a correction of the %s dose (index %d), preselects %d mg/ml',
    (_name, index, expectedMgPerMl) => {
      const { edit, getPreselectedMgPerMl, logStrength } = setUp();
      const doses = [logStrength(WEAK, 6).dose, logStrength(WEAK, 10).dose];
      edit(doses[index], { productId: null, strength: STRONG });
      expect(getPreselectedMgPerMl()).toBe(expectedMgPerMl);
    },
  );

  it("withdraws another person's product from the preselection when the dose moves", () => {
    const { addChild, edit, getPreselectedMgPerMl, logStrength } = setUp();
    logStrength(WEAK, 6);
    edit(logStrength(STRONG, 10).dose, { profileId: addChild() });
    expect(getPreselectedMgPerMl()).toBe(24);
  });
});

describe('the product that a person last took', () => {
  it('stays preselected when an earlier dose of another strength is logged', () => {
    const { getPreselectedMgPerMl, logStrength } = setUp();
    logStrength(STRONG, 10);
    logStrength(WEAK, 4);
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('is preselected again when a later dose of another strength is deleted', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } = setUp();
    logStrength(STRONG, 4);
    dispatch(deleteDose(logStrength(WEAK, 10).dose));
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('is preselected when the deletion of its dose is undone', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } = setUp();
    logStrength(WEAK, 4);
    dispatch(dispatch(deleteDose(logStrength(STRONG, 10).dose)));
    expect(getPreselectedMgPerMl()).toBe(50);
  });
});

describe('saveProduct', () => {
  it('replaces the product and leaves past doses unchanged', () => {
    const { dispatch, getDoses, getProducts, logStrength, profileId } = setUp();
    const { dose } = logStrength(WEAK, 10);
    dispatch(
      saveProduct({
        id: dose.productId!,
        drug: 'paracetamol',
        label: '',
        strength: STRONG,
      }),
    );
    expect(getProducts()).toMatchObject([STRONG]);
    expect(getDoses(profileId)).toEqual([dose]);
  });

  it('throws for an invalid strength', () => {
    const { dispatch } = setUp();
    const strength = createLiquidStrength(0, 5);
    expect(() =>
      dispatch(saveProduct({ drug: 'paracetamol', label: '', strength })),
    ).toThrow();
  });
});
