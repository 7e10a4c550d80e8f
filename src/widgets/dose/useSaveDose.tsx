import { useTranslation } from 'react-i18next';

import {
  type DoseDraft,
  type DoseSheetRequest,
  selectDoseReview,
  toDoseInput,
} from '../../features/doseForm';
import { findEntryErrors, hasErrors } from '../../features/entryForm';
import { editDose, logDose } from '../../features/store';
import type { FlagReason } from '../../shared/schemas';
import { useSheets } from '../../shared/ui';
import type { EntryForm } from '../entry/useEntryForm';
import { DoseWarningSheet } from './DoseWarningSheet';

/** Returns a function that checks the draft at the time of the tap, and stores it or opens the blocking warning. */
export function useSaveDose(
  form: EntryForm<DoseDraft>,
  request: DoseSheetRequest,
): () => Promise<void> {
  const { t } = useTranslation(['dose', 'format']);
  const { openSheet } = useSheets();
  const { draft, initialDraft } = form;
  const { drug, entry } = request;

  async function saveDose(acceptedReasons: FlagReason[]): Promise<void> {
    const state = form.beginSubmit();
    const review = state && selectDoseReview(state, draft, request);
    const amount = review?.amountResult.amount;
    if (!amount || hasErrors(findEntryErrors(draft, initialDraft, review))) {
      return;
    }

    const needsWarning =
      !review.isUnchanged &&
      review.assessment.reasons.some(
        reason => !acceptedReasons.includes(reason),
      );
    if (needsWarning) {
      const reasons = await openSheet<FlagReason[] | undefined>(close => (
        <DoseWarningSheet {...{ draft, request }} onDone={close} />
      ));
      // "Now" has moved on while the warning was open, so the dose is checked again.
      return reasons && saveDose(reasons);
    }

    const { givenAtMs, profile } = review;
    const input = toDoseInput(draft, { drug, amount, givenAtMs });
    const names = { name: profile.name, drug: t(`format:drug.${drug}`) };
    if (entry) {
      form.commitChange(editDose(entry, input), t('updated', names));
    } else {
      form.commitChange(logDose(input), t('logged', names));
    }
  }

  return () => saveDose([]);
}
