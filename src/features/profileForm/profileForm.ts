import { z } from 'zod';

import { countCharacters, getNameKey } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import {
  drugSchema,
  NAME_MAX_LENGTH,
  nameSchema,
  type Profile,
  type WeightUnit,
} from '../../shared/schemas';
import { canUseAdultLimits } from '../dosing';
import type { ProfileFields } from '../store';
import {
  createWeightInput,
  parseWeight,
  type WeightInput,
} from './weightInput';

export const LIMITS_CHOICES = ['automatic', 'child', 'adult'] as const;
export type LimitsChoice = (typeof LIMITS_CHOICES)[number];

const ADULT_OVERRIDE_BY_CHOICE = {
  automatic: null,
  child: false,
  adult: true,
} as const;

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

export type ProfileFormFields = ProfileFields & {
  /** A typed weight counts as checked today, also when it equals the stored one. */
  isWeightTyped?: boolean;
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

/** Spaces, zero-width characters, direction marks and fillers. A joiner inside a name is part of its spelling, and stays. */
const BLANK_CLASS = String.raw`\s\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164`;
/** A variation selector is blank only at the start, where it modifies no character. */
const BLANK_EDGES_PATTERN = new RegExp(
  `^[\\ufe00-\\ufe0f${BLANK_CLASS}]+|[${BLANK_CLASS}]+$`,
  'g',
);

const typedNameSchema = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').replace(BLANK_EDGES_PATTERN, ''))
  .refine(name => name !== '', i18n.t('profile:error.nameEmpty'))
  .refine(name => name === '' || nameSchema.safeParse(name).success, {
    error: ({ input }) =>
      i18n.t('profile:error.nameTooLong', {
        max: NAME_MAX_LENGTH,
        length: countCharacters(String(input)),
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
    return { weightKg, isWeightTyped: input.isTyped };
  });

/** `otherProfiles` guards against adding one person twice, which would split their doses between two sets of timers. */
export function createProfileFormSchema(
  today: string,
  otherProfiles: readonly Profile[],
): z.ZodType<Required<ProfileFormFields>, ProfileFormValues> {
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
      ...weight,
      isAdultOverride:
        ADULT_OVERRIDE_BY_CHOICE[resolveLimitsChoice(limits, weight.weightKg)],
    }));
}
