import { i18n } from '../../shared/i18n';
import {
  type AdviceId,
  getReadingAdvice,
  type TemperatureResult,
} from '../temperature';

export type SheetAdvice = {
  isUrgent: boolean;
  /** `title` and `detail` each fit one line of a 320-point screen. */
  title: string;
  detail: string;
  message: string;
};

/** `getReadingAdvice` returns none of the `long…` ids, which belong to episodes. */
type SheetAdviceId = Exclude<AdviceId, `long${string}`> | 'outOfRange';

const OUT_OF_RANGE_ADVICE = { id: 'outOfRange', severity: 'urgent' } as const;

/** The advice for a typed reading, including one that is refused as out of range. */
export function describeSheetAdvice(
  { reading, error }: TemperatureResult,
  ageInMonths: number,
): SheetAdvice | null {
  const advice =
    error === 'tooLow' || error === 'tooHigh'
      ? OUT_OF_RANGE_ADVICE
      : reading && getReadingAdvice({ celsius: reading.celsius, ageInMonths });
  if (!advice) {
    return null;
  }
  const id = advice.id as SheetAdviceId;
  return {
    isUrgent: advice.severity === 'urgent',
    title: i18n.t(`temperature:shortAdvice.${id}.title`),
    detail: i18n.t(`temperature:shortAdvice.${id}.detail`),
    message: i18n.t(`temperature:advice.${id}`),
  };
}
