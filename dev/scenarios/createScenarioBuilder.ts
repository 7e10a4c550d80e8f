import {
  findStoredFlagReasons,
  getDeliveredMg,
  getDoseLimits,
  getQuantityForMg,
} from '../../src/features/dosing';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  MINUTE_MS,
  toTimestamp,
} from '../../src/shared/datetime';
import {
  BADGE_COUNT,
  type Collections,
  type DoseEntry,
  type Drug,
  type Episode,
  type Product,
  type Profile,
  type Strength,
  strengthSchema,
} from '../../src/shared/schemas';

export type PersonSample = Partial<Profile> & {
  name: string;
  ageDays: number;
  weightKg: number;
  products?: Product[];
};

/** `mg` defaults to a full dose of the person's preselected product. */
export type EntrySample = { minutesAgo: number; note?: string } & (
  { celsius: number } | { drug: Drug; mg?: number }
);

export type EpisodeSample = {
  entries: EntrySample[];
  note?: string;
  isCompleted?: boolean;
};

export type ScenarioBuilder = {
  collections: Collections;
  addProduct(drug: Drug, label: string, strength: Strength): Product;
  addPerson(sample: PersonSample): Profile;
  addEpisode(profile: Profile, sample: EpisodeSample): void;
};

/** Builds valid records at times relative to `nowMs`. Ids are sequential, so every run gives the same ids. */
export function createScenarioBuilder(nowMs: number): ScenarioBuilder {
  const collections: Collections = {
    profiles: [],
    episodes: [],
    doses: [],
    temperatures: [],
    products: [],
  };
  const today = getLocalDate(nowMs, 'UTC');
  const setupAt = toTimestamp(nowMs - 9 * DAY_MS);
  let idCount = 0;

  const createId = (): string =>
    `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const getTimestamp = (minutesAgo: number): string =>
    toTimestamp(nowMs - minutesAgo * MINUTE_MS);

  function createDose(
    profile: Profile,
    episode: Episode,
    { drug, mg, minutesAgo, note }: Extract<EntrySample, { drug: Drug }>,
  ): DoseEntry {
    const givenAt = getTimestamp(minutesAgo);
    const limits = getDoseLimits({
      profile,
      drug,
      localDate: givenAt.slice(0, 10),
    });
    const product = collections.products.find(
      ({ id }) => id === profile.preselectedProductIds[drug],
    );
    const requestedMg = mg ?? limits.singleMaxMg;
    const quantity = product ? getQuantityForMg(requestedMg, product) : null;
    return {
      id: createId(),
      episodeId: episode.id,
      drug,
      givenAt,
      mg: product && quantity ? getDeliveredMg(quantity, product) : requestedMg,
      productId: product?.id ?? null,
      strength: product ? strengthSchema.parse(product) : null,
      ml: product?.form === 'liquid' ? quantity : null,
      unitCount: product?.form === 'liquid' ? null : quantity,
      weightKgAtDose: profile.weightKg,
      limits,
      flagged: false,
      flagReason: null,
      note: note ?? null,
      loggedAt: givenAt,
      updatedAt: givenAt,
    };
  }

  return {
    collections,

    addProduct(drug, label, strength) {
      const product = {
        ...strength,
        id: createId(),
        drug,
        label,
        isImported: false,
        updatedAt: setupAt,
      };
      collections.products.push(product);
      return product;
    },

    addPerson({ ageDays, products = [], ...fields }) {
      const findProductId = (drug: Drug): string | null =>
        products.find(product => product.drug === drug)?.id ?? null;
      const profile: Profile = {
        id: createId(),
        birthDate: addDays(today, -ageDays),
        weightUpdatedAt: setupAt,
        isAdultOverride: null,
        excludedDrugs: [],
        preselectedProductIds: {
          paracetamol: findProductId('paracetamol'),
          ibuprofen: findProductId('ibuprofen'),
        },
        badgeIndex: collections.profiles.length % BADGE_COUNT,
        createdAt: toTimestamp(
          Date.parse(setupAt) + collections.profiles.length,
        ),
        updatedAt: setupAt,
        ...fields,
      };
      collections.profiles.push(profile);
      return profile;
    },

    addEpisode(profile, { entries, note, isCompleted = false }) {
      const entryMinutesAgo = entries.map(entry => entry.minutesAgo);
      const startedAt = getTimestamp(Math.max(0, ...entryMinutesAgo));
      const endedAt = isCompleted
        ? getTimestamp(Math.min(...entryMinutesAgo))
        : null;
      const episode: Episode = {
        id: createId(),
        profileId: profile.id,
        startedAt,
        endedAt,
        note: note ?? null,
        status: isCompleted ? 'completed' : 'active',
        updatedAt: endedAt ?? startedAt,
      };
      const doses = entries
        .filter(entry => 'drug' in entry)
        .map(entry => createDose(profile, episode, entry));

      collections.episodes.push(episode);
      for (const dose of doses) {
        const [flagReason = null] = findStoredFlagReasons(dose, doses);
        collections.doses.push({
          ...dose,
          flagged: flagReason !== null,
          flagReason,
        });
      }
      for (const entry of entries.filter(sample => 'celsius' in sample)) {
        const takenAt = getTimestamp(entry.minutesAgo);
        collections.temperatures.push({
          id: createId(),
          episodeId: episode.id,
          takenAt,
          celsius: entry.celsius,
          enteredFahrenheit: null,
          note: entry.note ?? null,
          updatedAt: takenAt,
        });
      }
    },
  };
}
