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

const WEAK_SYRUP = createLiquidStrength(120, 5);
const STRONG_SYRUP = createLiquidStrength(250, 5);

function createProductHarness() {
  const harness = createHarnessWithChild();
  const { dispatch, getState, profileId } = harness;
  return {
    ...harness,
    getProducts: () => selectProducts(getState()),
    getPreselectedMgPerMl: () =>
      selectPreselectedProduct(getState(), profileId, 'paracetamol')?.mgPerMl,
    logStrength: (strength, hourCount, id = profileId) =>
      harness.logDoseAt(id, hourCount, { strength }),
    dispatchEdit: (dose, changes) =>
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
    const { getProducts, logStrength } = createProductHarness();
    const { dose } = logStrength(WEAK_SYRUP, 10);
    expect(getProducts()).toMatchObject([
      { ...WEAK_SYRUP, id: dose.productId, drug: 'paracetamol' },
    ]);
  });

  it('reuses a product of equal strength', () => {
    const { logStrength } = createProductHarness();
    expect(logStrength(WEAK_SYRUP, 10).dose.productId).toBe(
      logStrength(WEAK_SYRUP, 6).dose.productId,
    );
  });

  it('does not reuse a product of the other drug', () => {
    const { getProducts, logDoseAt, logStrength, profileId } =
      createProductHarness();
    logStrength(WEAK_SYRUP, 6);
    logDoseAt(profileId, 10, { drug: 'ibuprofen', strength: WEAK_SYRUP });
    expect(getProducts().map(product => product.drug)).toEqual([
      'paracetamol',
      'ibuprofen',
    ]);
  });

  it("preselects the product and keeps the profile's updatedAt", () => {
    const { getPreselectedMgPerMl, getState, logStrength, profileId, setHour } =
      createProductHarness();
    const { updatedAt } = selectProfileById(getState(), profileId)!;
    setHour(12);
    logStrength(WEAK_SYRUP, 6);
    logStrength(STRONG_SYRUP, 10);
    expect(getPreselectedMgPerMl()).toBe(50);
    expect(selectProfileById(getState(), profileId)?.updatedAt).toBe(updatedAt);
  });

  it('clears isImported', () => {
    const { getProducts, importProduct, logStrength } = createProductHarness();
    importProduct();
    logStrength(WEAK_SYRUP, 10);
    expect(getProducts()).toEqual([createProduct({ isImported: false })]);
  });
});

describe('undoing a dose', () => {
  it('removes the product that it created and restores the preselection', () => {
    const { dispatch, getCollections, logStrength } = createProductHarness();
    logStrength(WEAK_SYRUP, 6);
    const expectedCollections = getCollections();
    dispatch(logStrength(STRONG_SYRUP, 10).undo);
    expect(getCollections()).toEqual(expectedCollections);
  });

  it('keeps the product and preselection that a later dose uses', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } =
      createProductHarness();
    logStrength(WEAK_SYRUP, 2);
    const { undo } = logStrength(STRONG_SYRUP, 6);
    logStrength(STRONG_SYRUP, 10);
    dispatch(undo);
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('keeps a product that was edited meanwhile', () => {
    const { dispatch, getProducts, logStrength } = createProductHarness();
    const { dose, undo } = logStrength(WEAK_SYRUP, 10);
    dispatch(
      saveProduct({
        id: dose.productId!,
        drug: 'paracetamol',
        label: 'Pink',
        strength: WEAK_SYRUP,
      }),
    );
    dispatch(undo);
    expect(getProducts()).toMatchObject([{ label: 'Pink' }]);
  });

  it('restores isImported', () => {
    const { dispatch, getProducts, importProduct, logStrength } =
      createProductHarness();
    importProduct();
    dispatch(logStrength(WEAK_SYRUP, 10).undo);
    expect(getProducts()).toMatchObject([{ isImported: true }]);
  });
});

describe('editing a dose', () => {
  it('does not recreate its deleted product', () => {
    const { dispatch, dispatchEdit, getProducts, logStrength } =
      createProductHarness();
    const { dose } = logStrength(WEAK_SYRUP, 10);
    dispatch(deleteProduct(dose.productId!));
    dispatchEdit(dose, { productId: null, mg: 120 });
    expect(getProducts()).toEqual([]);
  });

  it.each([
    ['last', 1, 50],
    ['earlier', 0, 24],
  ])(
    'after a correction of the %s dose (index %d), preselects %d mg/ml',
    (_name, index, expectedMgPerMl) => {
      const { dispatchEdit, getPreselectedMgPerMl, logStrength } =
        createProductHarness();
      const doses = [
        logStrength(WEAK_SYRUP, 6).dose,
        logStrength(WEAK_SYRUP, 10).dose,
      ];
      dispatchEdit(doses[index], { productId: null, strength: STRONG_SYRUP });
      expect(getPreselectedMgPerMl()).toBe(expectedMgPerMl);
    },
  );

  it("withdraws another person's product from the preselection when the dose moves", () => {
    const { addChild, dispatchEdit, getPreselectedMgPerMl, logStrength } =
      createProductHarness();
    logStrength(WEAK_SYRUP, 6);
    dispatchEdit(logStrength(STRONG_SYRUP, 10).dose, { profileId: addChild() });
    expect(getPreselectedMgPerMl()).toBe(24);
  });
});

describe('the product that a person last took', () => {
  it('stays preselected when an earlier dose of another strength is logged', () => {
    const { getPreselectedMgPerMl, logStrength } = createProductHarness();
    logStrength(STRONG_SYRUP, 10);
    logStrength(WEAK_SYRUP, 4);
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('is preselected again when a later dose of another strength is deleted', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } =
      createProductHarness();
    logStrength(STRONG_SYRUP, 4);
    dispatch(deleteDose(logStrength(WEAK_SYRUP, 10).dose));
    expect(getPreselectedMgPerMl()).toBe(50);
  });

  it('is preselected when the deletion of its dose is undone', () => {
    const { dispatch, getPreselectedMgPerMl, logStrength } =
      createProductHarness();
    logStrength(WEAK_SYRUP, 4);
    dispatch(dispatch(deleteDose(logStrength(STRONG_SYRUP, 10).dose)));
    expect(getPreselectedMgPerMl()).toBe(50);
  });
});

describe('saveProduct', () => {
  it('replaces the product and leaves past doses unchanged', () => {
    const { dispatch, getDoses, getProducts, logStrength, profileId } =
      createProductHarness();
    const { dose } = logStrength(WEAK_SYRUP, 10);
    dispatch(
      saveProduct({
        id: dose.productId!,
        drug: 'paracetamol',
        label: '',
        strength: STRONG_SYRUP,
      }),
    );
    expect(getProducts()).toMatchObject([STRONG_SYRUP]);
    expect(getDoses(profileId)).toEqual([dose]);
  });

  it('throws for an invalid strength', () => {
    const { dispatch } = createProductHarness();
    const strength = createLiquidStrength(0, 5);
    expect(() =>
      dispatch(saveProduct({ drug: 'paracetamol', label: '', strength })),
    ).toThrow();
  });
});
