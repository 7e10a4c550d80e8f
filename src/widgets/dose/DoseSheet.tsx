import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  changeAmount,
  changeProduct,
  createDoseDraft,
  type DoseSheetRequest,
  selectDoseReview,
} from '../../features/doseForm';
import { findEntryErrors } from '../../features/entryForm';
import { deleteDose, useAppSelector } from '../../features/store';
import { formatDrugName } from '../../shared/format';
import { Notice } from '../../shared/ui';
import { EditActions } from '../entry/EditActions';
import { EntrySheetLayout } from '../entry/EntrySheetLayout';
import { TimeAndNoteFields } from '../entry/TimeAndNoteFields';
import { useEntryForm } from '../entry/useEntryForm';
import { useLimitsChoice } from '../profile/useLimitsChoice';
import { AmountCard } from './AmountCard';
import { DoseCalculation } from './DoseCalculation';
import { DoseNotices } from './DoseNotices';
import { ProductField } from './ProductField';
import { useSaveDose } from './useSaveDose';
import { hasVomitedPrefix, VomitedChip } from './VomitedChip';

type Props = { request: DoseSheetRequest; onDone: () => void };

export function DoseSheet({ request, onDone }: Props): ReactElement | null {
  const { t } = useTranslation('dose');
  const { drug, entry } = request;
  const isEditing = entry !== undefined;
  const form = useEntryForm({
    createDraft: state => createDoseDraft(state, request),
    onDone,
  });
  const { draft, submitCount, updateDraft } = form;
  const saveDose = useSaveDose(form, request);
  const ensureLimitsChoice = useLimitsChoice();
  // The closing sheet keeps its last review. A new one would find the dose too early after itself.
  const review = useAppSelector(
    state => selectDoseReview(state, draft, request),
    (previous, next) => previous === next || form.isCommitted(),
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
        onChange={text => updateDraft(changeAmount(text, draft.product))}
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
      <TimeAndNoteFields
        {...{ form, errors }}
        timeLabel={t('timeLabel')}
        noteNotice={
          hasVomitedPrefix(draft.note) && (
            <Notice isAnnounced tone="warning" message={t('vomited.notice')} />
          )
        }
        noteAccessory={
          <VomitedChip
            note={draft.note}
            onChange={note => updateDraft({ note })}
          />
        }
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
