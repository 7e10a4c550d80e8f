import {
  flattenRecords,
  type RootState,
  type StoredState,
} from '../../features/store';
import {
  type DoseEntry,
  DRUGS,
  type TemperatureEntry,
} from '../../shared/schemas';
import type { ModelData, ModelEntry } from './types';

function toModelEntry(
  entry: DoseEntry | TemperatureEntry,
  profileId: string,
): ModelEntry {
  const { id, episodeId, note } = entry;
  const fields = {
    id,
    profileId,
    episodeId,
    note,
    updatedAtMs: Date.parse(entry.updatedAt),
  };
  if ('takenAt' in entry) {
    const { takenAt, celsius, enteredFahrenheit } = entry;
    return {
      ...fields,
      kind: 'temperature',
      timeMs: Date.parse(takenAt),
      celsius,
      enteredFahrenheit,
    };
  }
  const { drug, mg, ml, unitCount, strength, weightKgAtDose, limits } = entry;
  return {
    ...fields,
    kind: 'dose',
    timeMs: Date.parse(entry.givenAt),
    loggedAtMs: Date.parse(entry.loggedAt),
    drug,
    mg,
    ml,
    unitCount,
    strength,
    weightKgAtDose,
    limits,
  };
}

/** Converts what the app has loaded to the shape of the model. */
export function toModelData(state: StoredState): ModelData {
  const { records, settings, reminderChoices, dataLoss } = state;
  const { profiles, episodes, doses, temperatures, products } = flattenRecords(
    records,
    state.products,
  );
  return {
    profiles: profiles.map(profile => ({
      id: profile.id,
      name: profile.name,
      birthDate: profile.birthDate,
      weightKg: profile.weightKg,
      isAdultOverride: profile.isAdultOverride,
      excludedDrugs: profile.excludedDrugs,
      aliasIds: profile.aliasIds,
      weightUpdatedAtMs: Date.parse(profile.weightUpdatedAt),
      updatedAtMs: Date.parse(profile.updatedAt),
    })),
    episodes: episodes.map(({ id, profileId, status, note }) => ({
      id,
      profileId,
      status,
      note,
    })),
    entries: [...doses, ...temperatures].map(entry =>
      toModelEntry(entry, records.episodesById[entry.episodeId]?.profileId),
    ),
    products: products.map(
      ({
        id,
        drug,
        label,
        isImported,
        form,
        mgPerMl,
        mgPerUnit,
        referenceMl,
      }) => ({
        id,
        drug,
        label,
        isImported,
        form,
        mgPerMl,
        mgPerUnit,
        referenceMl,
      }),
    ),
    preselections: profiles.flatMap(({ id, preselectedProductIds }) =>
      DRUGS.filter(drug => preselectedProductIds[drug]).map(drug => ({
        profileId: id,
        drug,
        productId: preselectedProductIds[drug],
      })),
    ),
    settings,
    reminderChoices,
    dataLoss: dataLoss && {
      detectedAtMs: Date.parse(dataLoss.detectedAt),
      isNoticeDismissed: dataLoss.isNoticeDismissed,
    },
  };
}

export function readActualData(state: RootState): ModelData {
  return toModelData({ ...state, dataLoss: state.storageStatus.dataLoss });
}
