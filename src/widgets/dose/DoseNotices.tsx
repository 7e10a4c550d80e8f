import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  convertMgToQuantity,
  describeViolations,
  type DoseDraft,
  type DoseReview,
} from '../../features/doseForm';
import { isWeightStale, STALE_WEIGHT_DAYS } from '../../features/dosing';
import {
  type RootState,
  selectActiveEpisode,
  selectAreEarlierDosesUnknown,
  selectEpisodeSummary,
  useAppSelector,
} from '../../features/store';
import { ADVICE_RULES } from '../../features/temperature';
import { formatTimeWithDay, getAgeInMonths } from '../../shared/datetime';
import {
  formatInlineDrugName,
  formatMg,
  formatQuantity,
} from '../../shared/format';
import { Notice } from '../../shared/ui';

type Props = { review: DoseReview; draft: DoseDraft; isEditing: boolean };

function selectHasEpisodeIbuprofen(
  state: RootState,
  profileId: string,
): boolean {
  const episode = selectActiveEpisode(state, profileId);
  return (
    episode !== undefined &&
    selectEpisodeSummary(state, episode.id).doseCounts.ibuprofen > 0
  );
}

/** What to know before giving the dose, most serious first. */
export function DoseNotices({
  review,
  draft: { product, replacedQuantity },
  isEditing,
}: Props): ReactElement {
  const { t } = useTranslation('dose');
  const { profile, drug, assessment, status, nowMs, locale } = review;
  const { name } = profile;
  const { limits, otherDrugDose } = assessment;
  const areEarlierDosesUnknown = useAppSelector(selectAreEarlierDosesUnknown);
  const hasEpisodeIbuprofen = useAppSelector(state =>
    selectHasEpisodeIbuprofen(state, profile.id),
  );
  const formatTime = (epochMs: number): string =>
    formatTimeWithDay(epochMs, nowMs, locale);

  const violations = describeViolations(review);
  const nextAllowedAtMs = review.isAlreadyGiven ? null : status.nextAllowedAtMs;
  const futureDoseAtMs =
    status.blockingReason === 'clockSkew' ? status.lastDoseAtMs : null;
  const isSuitable = !limits.isContraindicated;
  const isFirstIbuprofen =
    drug === 'ibuprofen' && !isEditing && !hasEpisodeIbuprofen;
  const isStrengthTooHigh =
    isSuitable && convertMgToQuantity(limits.singleMaxMg, product) === 0;
  const isYoungInfant =
    getAgeInMonths(profile.birthDate, review.localDate) <
    ADVICE_RULES.youngInfantBelowMonths;

  return (
    <>
      {futureDoseAtMs !== null && !isEditing && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('notice.clockSkew.title')}
          message={t('notice.clockSkew.message', {
            time: formatTime(futureDoseAtMs),
          })}
        />
      )}
      {violations && (
        <Notice
          tone="danger"
          title={violations.title}
          message={[
            ...violations.paragraphs,
            ...(nextAllowedAtMs === null
              ? []
              : [
                  t('notice.nextAllowed', {
                    time: formatTime(nextAllowedAtMs),
                  }),
                ]),
          ].join(' ')}
        />
      )}
      {areEarlierDosesUnknown && (
        <Notice
          tone="warning"
          title={t('notice.earlierDosesUnknown.title')}
          message={t('notice.earlierDosesUnknown.message', {
            name,
            drug: formatInlineDrugName(drug, locale.region),
          })}
        />
      )}
      {isStrengthTooHigh && (
        <Notice
          isAnnounced
          tone="warning"
          title={t('notice.strengthTooHigh.title', { name })}
          message={t('notice.strengthTooHigh.message', {
            mg: formatMg(limits.singleMaxMg),
          })}
        />
      )}
      {product && replacedQuantity !== null && (
        <Notice
          isAnnounced
          tone="warning"
          message={t('notice.amountConverted', {
            quantity: formatQuantity(replacedQuantity, product.form),
          })}
        />
      )}
      {isSuitable && isFirstIbuprofen && (
        <Notice
          tone="warning"
          icon="info"
          title={t('notice.ibuprofenCautions.title')}
          message={t('notice.ibuprofenCautions.message', { name })}
        />
      )}
      {isSuitable && drug === 'paracetamol' && isYoungInfant && (
        <Notice tone="warning" icon="info" message={t('notice.youngInfant')} />
      )}
      {!isEditing && isWeightStale(profile, nowMs, review.localDate) && (
        <Notice
          tone="warning"
          icon="scale"
          message={t('notice.staleWeight', { name, days: STALE_WEIGHT_DAYS })}
        />
      )}
      {otherDrugDose && (
        <Notice
          message={t('notice.otherDrug', {
            name,
            drug: formatInlineDrugName(
              drug === 'paracetamol' ? 'ibuprofen' : 'paracetamol',
              locale.region,
            ),
            time: formatTime(otherDrugDose.givenAtMs),
          })}
        />
      )}
    </>
  );
}
