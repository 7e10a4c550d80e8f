import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDose, useAppSelector } from '../../features/store';
import { formatDrugName } from '../../shared/format';
import { EditActions } from '../entry/EditActions';
import { findEntryErrors } from '../entry/entryDraft';
import { EntrySheetLayout } from '../entry/EntrySheetLayout';
import { TimeField } from '../entry/TimeField';
import { useEntryForm } from '../entry/useEntryForm';
import { AmountCard } from './AmountCard';
import { DoseCalculation } from './DoseCalculation';
import {
  changeAmount,
  changeProduct,
  createDoseDraft,
  type DoseSheetRequest,
} from './doseDraft';
import { DoseNoteField } from './DoseNoteField';
import { DoseNotices } from './DoseNotices';
import { selectDoseReview } from './doseReview';
import { ProductField } from './ProductField';
import { useLimitsChoice } from './useLimitsChoice';
import { useSaveDose } from './useSaveDose';

type Props = { request: DoseSheetRequest; onDone: () => void };

export function DoseSheet({ request, onDone }: Props): ReactElement | null {
  const { t } = useTranslation('dose');
  const { drug, entry } = request;
  const isEditing = entry !== undefined;
  const form = useEntryForm({
    createDraft: state => createDoseDraft(state, request),
    isEditing,
    onDone,
  });
  const { draft, submitCount, updateDraft } = form;
  const saveDose = useSaveDose(form, request);
  const ensureLimitsChoice = useLimitsChoice();
  const review = useAppSelector(state =>
    selectDoseReview(state, draft, request),
  );
  if (!review) {
    return null;
  }

  const { profile, locale } = review;
  const { limits } = review.assessment;
  const errors = findEntryErrors(draft, form.initialDraft, review);

  async function moveToProfile(profileId: string): Promise<void> {
    if (await ensureLimitsChoice(profileId)) {
      updateDraft({ profileId });
    }
  }

  return (
    <EntrySheetLayout
      title={t('title', {
        drug: formatDrugName(drug, locale.region),
        name: profile.name,
      })}
      profile={profile}
      saveTitle={t('save')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onSave={saveDose}
    >
      <DoseNotices {...{ review, draft, isEditing }} />
      <AmountCard
        review={review}
        strength={draft.product}
        text={draft.amountText}
        submitCount={submitCount}
        onChange={text => updateDraft(changeAmount(text))}
      />
      <DoseCalculation review={review} strength={draft.product} />
      <ProductField
        drug={drug}
        product={draft.product}
        hasInlineChoices={!isEditing}
        onChange={product =>
          updateDraft(changeProduct(draft, product, { limits, isEditing }))
        }
      />
      <TimeField
        label={t('timeLabel')}
        timeMs={draft.timeMs}
        error={errors.time}
        submitCount={submitCount}
        onChange={timeMs => updateDraft({ timeMs })}
      />
      <DoseNoteField
        note={draft.note}
        error={errors.note}
        submitCount={submitCount}
        onChange={note => updateDraft({ note })}
      />
      {entry && (
        <EditActions
          ownerId={request.profileId}
          profile={profile}
          deleteLabel={t('deleteLabel')}
          onMove={moveToProfile}
          onDelete={name =>
            form.commitChange(deleteDose(entry), t('deleted', { name }))
          }
        />
      )}
    </EntrySheetLayout>
  );
}
