import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCalculation, type DoseReview } from '../../features/doseForm';
import {
  selectAreEarlierDosesUnknown,
  useAppSelector,
} from '../../features/store';
import type { Strength } from '../../shared/schemas';
import { Text } from '../../shared/ui';

type Props = { review: DoseReview; strength: Strength | null };

/** The sum behind the dose, and its number in the 24 h window. A contraindicated drug has neither. */
export function DoseCalculation({
  review,
  strength,
}: Props): ReactElement | null {
  const { t } = useTranslation('dose');
  const areEarlierDosesUnknown = useAppSelector(selectAreEarlierDosesUnknown);
  const { limits, windowDoseCount } = review.assessment;
  if (limits.isContraindicated) {
    return null;
  }

  const sentences = [describeCalculation(review, strength)];
  if (!areEarlierDosesUnknown && windowDoseCount <= limits.dailyMaxCount) {
    sentences.push(
      t('calculation.count', {
        doseCount: windowDoseCount,
        maxCount: limits.dailyMaxCount,
      }),
    );
  }
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {sentences.join(' ')}
    </Text>
  );
}
