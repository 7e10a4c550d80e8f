import type { Drug } from '../../../shared/schemas';
import type { ModelData, ModelDose, ModelEpisode } from '../types';

type Identified = { id: string };

export function createEmptyData(): ModelData {
  return {
    profiles: [],
    episodes: [],
    entries: [],
    products: [],
    preselections: [],
    settings: {
      tempUnit: 'C',
      weightUnit: 'kg',
      feverThresholdC: 38,
      theme: 'system',
      remindersByDefault: false,
      disclaimerAccepted: false,
      firstLaunchDone: false,
    },
    reminderChoices: [],
    dataLoss: null,
  };
}

export function findById<Item extends Identified>(items: Item[], id?: string) {
  return items.find(item => item.id === id);
}

export function removeById<Item extends Identified>(items: Item[], id: string) {
  return items.filter(item => item.id !== id);
}

/** Replaces the item with the same id, else appends `item`. */
export function upsertItem<Item extends Identified>(items: Item[], item: Item) {
  return findById(items, item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Where the rules allow several results, the model takes the app's if it is one of them. */
export function resolveTie<Item>(
  candidates: Item[],
  isActual: (item: Item) => boolean,
): Item {
  return candidates.find(isActual) ?? candidates[0];
}

/** A change is stamped after the versions that it supersedes, even if the clock went back. */
export function createStampMs(
  nowMs: number,
  ...earlierStampsMs: number[]
): number {
  return Math.max(nowMs, ...earlierStampsMs.map(stampMs => stampMs + 1));
}

/** Without `drug`, the doses of both drugs. */
export function getDoses(
  data: ModelData,
  profileId: string,
  drug?: Drug,
): ModelDose[] {
  return data.entries.filter(
    (entry): entry is ModelDose =>
      entry.kind === 'dose' &&
      entry.profileId === profileId &&
      (!drug || entry.drug === drug),
  );
}

export function findActiveEpisode(
  data: ModelData,
  profileId: string,
): ModelEpisode | undefined {
  return data.episodes.find(
    episode => episode.profileId === profileId && episode.status === 'active',
  );
}

/** The product that the person last took, else the drug's only one. An imported product is neither. */
export function findTileProduct(
  data: ModelData,
  profileId: string,
  drug: Drug,
) {
  const products = data.products.filter(
    product => product.drug === drug && !product.isImported,
  );
  const preselection = data.preselections.find(
    item => item.profileId === profileId && item.drug === drug,
  );
  return (
    findById(products, preselection?.productId) ??
    (products.length === 1 ? products[0] : undefined)
  );
}
