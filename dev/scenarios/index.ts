import { serializeDocuments } from '../../src/features/persistence';
import { createDefaultSettings } from '../../src/features/store';
import { truncateToMinute } from '../../src/shared/datetime';
import type { Collections, Settings } from '../../src/shared/schemas';
import {
  createScenarioBuilder,
  type ScenarioBuilder,
} from './createScenarioBuilder';
import { addEdgeCases } from './edgeCases';
import { addFamily } from './family';
import { addFamilyWithHistory } from './history';
import { addWard } from './ward';
import { addAdviceCases } from './advice';

const SCENARIOS = {
  empty: null,
  noPeople: () => {},
  family: addFamily,
  edgeCases: addEdgeCases,
  advice: addAdviceCases,
  manyProfiles: builder => addWard(builder, 12),
  fiftyProfiles: builder => addWard(builder, 50),
  familyHistory: builder => addFamilyWithHistory(builder, 2500),
  largeHistory: builder => addFamilyWithHistory(builder, 25_000),
} satisfies Record<
  string,
  ((builder: ScenarioBuilder, nowMs: number) => void) | null
>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

function createScenarioCollections(
  name: ScenarioName,
  nowMs: number,
): Collections {
  const minuteMs = truncateToMinute(nowMs);
  const builder = createScenarioBuilder(minuteMs);
  SCENARIOS[name]?.(builder, minuteMs);
  return builder.collections;
}

/** The storage values of an app that holds `collections` and is past its first launch. */
export function createStorageValues(
  collections: Collections,
  region: string,
  settings: Partial<Settings> = {},
): Record<string, string> {
  return serializeDocuments({
    ...collections,
    settings: {
      ...createDefaultSettings(region),
      disclaimerAccepted: true,
      firstLaunchDone: true,
      ...settings,
    },
    reminderChoices: [],
    dataLoss: null,
  });
}

export function createScenarioValues(
  name: ScenarioName,
  nowMs: number,
  region: string,
): Record<string, string> {
  return name === 'empty'
    ? {}
    : createStorageValues(createScenarioCollections(name, nowMs), region);
}
