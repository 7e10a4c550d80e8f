import { formatWeight } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { WeightUnit } from '../../shared/schemas';

type Weight = { weightKg: number; unit: WeightUnit };

type WeightAnswer = {
  /** The kg to store, or `undefined` to keep editing. */
  value: number | undefined;
  title: string;
  variant: 'primary' | 'secondary';
};

function createAnswer(
  action: 'use' | 'keep',
  { weightKg, unit }: Weight,
): WeightAnswer {
  const title = i18n.t(`profile:weightQuestion.${action}`, {
    weight: formatWeight(weightKg, unit),
  });
  return { value: weightKg, title, variant: 'secondary' };
}

/** The answers about an unusual weight. The primary one never raises the dose. */
export function getWeightAnswers(
  entered: Weight,
  suggested: Weight | null,
): WeightAnswer[] {
  const changeAnswer: WeightAnswer = {
    value: undefined,
    title: i18n.t('profile:weightQuestion.change'),
    variant: 'primary',
  };
  const keepAnswer = createAnswer('keep', entered);
  if (!suggested) {
    return [changeAnswer, keepAnswer];
  }
  const suggestedAnswer = createAnswer('use', suggested);
  return suggested.weightKg < entered.weightKg
    ? [{ ...suggestedAnswer, variant: 'primary' }, keepAnswer]
    : [changeAnswer, suggestedAnswer, keepAnswer];
}
