import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getReadingAdvice,
  type TemperatureResult,
} from '../../features/temperature';
import { AdviceNotice } from '../guidance/AdviceNotice';

type Props = { result: TemperatureResult; ageInMonths: number };

/** The advice for a typed reading, including one that is refused as out of range. */
export function ReadingAdvice({
  result: { reading, error },
  ageInMonths,
}: Props): ReactElement | null {
  const { t } = useTranslation('temperature');
  if (error === 'tooLow' || error === 'tooHigh') {
    return <AdviceNotice severity="urgent" message={t('advice.outOfRange')} />;
  }
  const advice =
    reading && getReadingAdvice({ celsius: reading.celsius, ageInMonths });
  return (
    advice && (
      <AdviceNotice
        severity={advice.severity}
        message={t(`advice.${advice.id}`)}
      />
    )
  );
}
