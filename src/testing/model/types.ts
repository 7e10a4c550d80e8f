import type {
  DoseLimits,
  Drug,
  Episode,
  Product,
  Profile,
  ReminderChoice,
  Settings,
  Strength,
} from '../../shared/schemas';
import type { Phone } from './createPhone';
import type { Random } from './random';

export type ModelProfile = Pick<
  Profile,
  | 'id'
  | 'name'
  | 'birthDate'
  | 'weightKg'
  | 'isAdultOverride'
  | 'excludedDrugs'
  | 'aliasIds'
> & { weightUpdatedAtMs: number; updatedAtMs: number };

/** The start and the end are not modelled; the invariants and the undo command check them. */
export type ModelEpisode = Pick<
  Episode,
  'id' | 'profileId' | 'status' | 'note'
>;

type EntryFields = {
  id: string;
  profileId: string;
  episodeId: string;
  timeMs: number;
  note: string | null;
  updatedAtMs: number;
};

export type ModelDose = EntryFields & {
  kind: 'dose';
  drug: Drug;
  mg: number;
  ml: number | null;
  unitCount: number | null;
  strength: Strength | null;
  weightKgAtDose: number;
  limits: DoseLimits;
  loggedAtMs: number;
};

export type ModelTemperature = EntryFields & {
  kind: 'temperature';
  celsius: number;
  enteredFahrenheit: number | null;
};

export type ModelEntry = ModelDose | ModelTemperature;

/** What a phone is expected to hold. Its values are replaced and never mutated, so a shallow copy is a snapshot. */
export type ModelData = {
  profiles: ModelProfile[];
  episodes: ModelEpisode[];
  entries: ModelEntry[];
  products: Omit<Product, 'updatedAt'>[];
  preselections: { profileId: string; drug: Drug; productId: string }[];
  settings: Settings;
  reminderChoices: ReminderChoice[];
  dataLoss: { detectedAtMs: number; isNoticeDismissed: boolean } | null;
};

export type StepContext = {
  phone: Phone;
  otherPhone: Phone;
  random: Random;
};

/** Applies one action to the app and to the model. Returns whether it took effect. */
export type Command = (context: StepContext) => boolean | Promise<boolean>;
