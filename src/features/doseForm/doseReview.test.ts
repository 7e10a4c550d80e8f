import { createStoreHarness } from '../../testing/storeHarness';
import { describeCalculation } from './describeCalculation';
import { createDoseDraft } from './doseDraft';
import { selectDoseReview } from './doseReview';

/** 41 kg, and 12 years old from midnight, which is hour 24. */
function createHarnessBeforeBirthday(drug = 'paracetamol') {
  const harness = createStoreHarness();
  const profileId = harness.addChild({ birthDate: '2015-01-13', weightKg: 41 });
  const request = { profileId, drug };
  const createDraft = () => createDoseDraft(harness.getState(), request);
  const getReview = draft =>
    selectDoseReview(harness.getState(), draft, request);
  return { ...harness, createDraft, getReview };
}

describe('until the limits are chosen at 12 years and 41 kg', () => {
  test('a draft from before the birthday keeps the weight-based limits', () => {
    const { createDraft, getReview, setHour } = createHarnessBeforeBirthday();
    const draft = createDraft();
    setHour(25);
    const { assessment, status } = getReview(draft);
    expect([assessment.limits.singleMaxMg, status.doseMg]).toEqual([615, 615]);
  });

  test('a new draft suggests the weight-based dose', () => {
    const { createDraft, setHour } = createHarnessBeforeBirthday();
    setHour(25);
    expect(createDraft().amountText).toBe('615');
  });

  test('the calculation goes by weight', () => {
    const { createDraft, getReview, setHour } =
      createHarnessBeforeBirthday('ibuprofen');
    setHour(25);
    expect(describeCalculation(getReview(createDraft()), null)).toBe(
      '10 mg per kg × 41 kg, capped at 400 mg.',
    );
  });
});
