import { z } from 'zod';

import {
  formatWeight,
  formatWeightValue,
  getNameKey,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { convertUnitToKg, parseDecimal } from '../../shared/numbers';
import {
  drugSchema,
  NAME_MAX_LENGTH,
  nameSchema,
  type Profile,
  WEIGHT_RANGE_KG,
  type WeightUnit,
} from '../../shared/schemas';
import { canUseAdultLimits } from '../dosing';
import type { ProfileFields } from '../store';

export const LIMITS_CHOICES = ['automatic', 'child', 'adult'] as const;
export type LimitsChoice = (typeof LIMITS_CHOICES)[number];

const ADULT_OVERRIDE_BY_CHOICE = {
  automatic: null,
  child: false,
  adult: true,
} as const;

/** 1.5 kg prints as 3.3 lb, which is below the range. This value prints as 3.4 lb, the lowest that is accepted. */
const DISPLAYED_MIN_KG = { kg: WEIGHT_RANGE_KG.min, lb: 1.55 };

export type WeightInput = {
  text: string;
  unit: WeightUnit;
  /** Used while `text` still shows it, so that rounding to the displayed decimals rewrites nothing. */
  storedKg: number | null;
};

type WeightResult =
  { weightKg: number; error: null } | { weightKg: null; error: string };

export function createWeightInput(
  weightKg: number | null,
  unit: WeightUnit,
): WeightInput {
  const text = weightKg === null ? '' : formatWeightValue(weightKg, unit);
  return { text, unit, storedKg: weightKg };
}

function isStoredWeight(
  input: WeightInput,
): input is WeightInput & { storedKg: number } {
  const { text, unit, storedKg } = input;
  return storedKg !== null && text === formatWeightValue(storedKg, unit);
}

export function parseWeight(input: WeightInput): WeightResult {
  if (isStoredWeight(input)) {
    return { weightKg: input.storedKg, error: null };
  }
  const { text, unit } = input;
  const { value, error } = parseDecimal(text);
  if (error !== null) {
    const key =
      error === 'empty'
        ? 'profile:error.weightEmpty'
        : (`numberError.${error}` as const);
    return { weightKg: null, error: i18n.t(key) };
  }
  const weightKg = convertUnitToKg(value, unit);
  if (weightKg < WEIGHT_RANGE_KG.min || weightKg > WEIGHT_RANGE_KG.max) {
    const min = formatWeightValue(DISPLAYED_MIN_KG[unit], unit);
    const max = formatWeight(WEIGHT_RANGE_KG.max, unit);
    return {
      weightKg: null,
      error: i18n.t('profile:error.weightRange', { min, max }),
    };
  }
  return { weightKg, error: null };
}

/** A stored weight is converted. A typed number is kept, since people type it first and then choose its unit. */
export function changeWeightUnit(
  input: WeightInput,
  unit: WeightUnit,
): WeightInput {
  return isStoredWeight(input)
    ? createWeightInput(input.storedKg, unit)
    : { ...input, unit };
}

/** "Adult" falls back to "Automatic" while the weight rules it out. */
export function resolveLimitsChoice(
  choice: LimitsChoice,
  weightKg: number | null,
): LimitsChoice {
  const isRuledOut =
    choice === 'adult' && weightKg !== null && !canUseAdultLimits(weightKg);
  return isRuledOut ? 'automatic' : choice;
}

export type ProfileFormValues = {
  name: string;
  /** Empty until a date is picked. */
  birthDate: string;
  weight: WeightInput;
  limits: LimitsChoice;
  excludedDrugs: Profile['excludedDrugs'];
};

export function createProfileFormValues(
  profile: Profile | undefined,
  weightUnit: WeightUnit,
): ProfileFormValues {
  const limits = LIMITS_CHOICES.find(
    choice => ADULT_OVERRIDE_BY_CHOICE[choice] === profile?.isAdultOverride,
  );
  return {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? '',
    weight: createWeightInput(profile?.weightKg ?? null, weightUnit),
    limits: limits ?? 'automatic',
    excludedDrugs: profile?.excludedDrugs ?? [],
  };
}

const typedNameSchema = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .refine(name => name !== '', i18n.t('profile:error.nameEmpty'))
  .refine(name => name === '' || nameSchema.safeParse(name).success, {
    error: ({ input }) =>
      i18n.t('profile:error.nameTooLong', {
        max: NAME_MAX_LENGTH,
        length: String(input).length,
      }),
  });

const typedWeightSchema = z
  .custom<WeightInput>()
  .transform((input, context) => {
    const { weightKg, error } = parseWeight(input);
    if (error !== null) {
      context.addIssue(error);
      return z.NEVER;
    }
    return weightKg;
  });

/** `otherProfiles` guards against adding one person twice, which would split their doses between two sets of timers. */
export function createProfileFormSchema(
  today: string,
  otherProfiles: readonly Profile[],
): z.ZodType<Required<ProfileFields>, ProfileFormValues> {
  return z
    .object({
      name: typedNameSchema,
      birthDate: z
        .string()
        .min(1, i18n.t('profile:error.birthDateEmpty'))
        .refine(date => date <= today, i18n.t('profile:error.birthDateFuture')),
      weight: typedWeightSchema,
      limits: z.enum(LIMITS_CHOICES),
      excludedDrugs: z.array(drugSchema),
    })
    .superRefine(({ name, birthDate }, context) => {
      const duplicate = otherProfiles.find(
        other =>
          other.birthDate === birthDate &&
          getNameKey(other.name) === getNameKey(name),
      );
      if (duplicate) {
        const message = i18n.t('profile:error.nameTaken', {
          name: duplicate.name,
        });
        context.addIssue({ code: 'custom', path: ['name'], message });
      }
    })
    .transform(({ weight, limits, ...fields }) => ({
      ...fields,
      weightKg: weight,
      isAdultOverride:
        ADULT_OVERRIDE_BY_CHOICE[resolveLimitsChoice(limits, weight)],
    }));
}
