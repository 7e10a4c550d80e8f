import type {
  DoseEntry,
  Episode,
  Product,
  Profile,
  TemperatureEntry,
} from '../shared/schemas';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

export const LONDON_LOCALE = {
  region: 'GB',
  timeZone: 'Europe/London',
  uses24HourClock: true,
};

/** A child of 4 years and 16 kg in January 2027. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    name: 'Mia',
    birthDate: '2022-09-03',
    weightKg: 16,
    weightUpdatedAt: CREATED_AT,
    isAdultOverride: null,
    excludedDrugs: [],
    preselectedProductIds: { paracetamol: null, ibuprofen: null },
    badgeIndex: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createEpisode(overrides: Partial<Episode> = {}): Episode {
  return {
    id: 'episode-1',
    profileId: 'profile-1',
    startedAt: '2027-01-12T00:00:00.000Z',
    endedAt: null,
    note: null,
    status: 'active',
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Paracetamol liquid, 120 mg in 5 ml. */
export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'product-1',
    drug: 'paracetamol',
    label: '',
    form: 'liquid',
    mgPerMl: 24,
    mgPerUnit: null,
    referenceMl: 5,
    isImported: false,
    updatedAt: CREATED_AT,
    ...overrides,
  } as Product;
}

const FULL_DOSES_AT_16_KG = {
  paracetamol: { mg: 240, dailyMaxCount: 4, intervalHours: 4 },
  ibuprofen: { mg: 160, dailyMaxCount: 3, intervalHours: 6 },
};

/** A full dose for 16 kg, in mg only. The id is derived from the drug and time. */
export function createDose(overrides: Partial<DoseEntry> = {}): DoseEntry {
  const { drug = 'paracetamol', givenAt = '2027-01-12T10:00:00.000Z' } =
    overrides;
  const { mg, dailyMaxCount, intervalHours } = FULL_DOSES_AT_16_KG[drug];
  return {
    id: `${drug}-${Date.parse(givenAt)}`,
    episodeId: 'episode-1',
    drug,
    givenAt,
    mg,
    productId: null,
    strength: null,
    ml: null,
    unitCount: null,
    weightKgAtDose: 16,
    limits: {
      isContraindicated: false,
      singleMaxMg: mg,
      dailyMaxMg: mg * dailyMaxCount,
      dailyMaxCount,
      intervalHours,
    },
    flagged: false,
    flagReason: null,
    note: null,
    loggedAt: givenAt,
    updatedAt: givenAt,
    ...overrides,
  };
}

export function createTemperature(
  overrides: Partial<TemperatureEntry> = {},
): TemperatureEntry {
  const { takenAt = '2027-01-12T09:50:00.000Z' } = overrides;
  return {
    id: `temperature-${Date.parse(takenAt)}`,
    episodeId: 'episode-1',
    takenAt,
    celsius: 38.5,
    enteredFahrenheit: null,
    note: null,
    updatedAt: takenAt,
    ...overrides,
  };
}
