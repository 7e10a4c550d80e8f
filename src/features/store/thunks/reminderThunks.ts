import { type Drug, reminderChoiceSchema } from '../../../shared/schemas';
import { reminderChosen } from '../actions';
import { selectLastDose } from '../selectors/doseSelectors';
import type { AppThunk } from '../types';

/** Overrides `remindersByDefault` for the wait after the person's last dose of `drug`. */
export function chooseReminder(
  profileId: string,
  drug: Drug,
  isEnabled: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const lastDoseId = selectLastDose(getState(), profileId, drug)?.id;
    if (lastDoseId) {
      const choice = { profileId, drug, lastDoseId, isEnabled };
      dispatch(reminderChosen(reminderChoiceSchema.parse(choice)));
    }
  };
}
