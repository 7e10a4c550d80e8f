import { createFeverCourse, DAY_MINUTES } from './createFeverCourse';
import type { ScenarioBuilder } from './createScenarioBuilder';
import { addFamily } from './family';

const EPISODE_ENTRY_COUNT = 25;
const EPISODE_SPACING_DAYS = 5;

/** Older than the episodes of `addFamily`. */
const FIRST_DAYS_AGO = 345;

/** The age range of the older child in which episodes are added. */
const CHILD_HISTORY_DAYS = 1000;

/** The family, with completed episodes added until there are `entryCount` entries. */
export function addFamilyWithHistory(
  builder: ScenarioBuilder,
  entryCount: number,
): void {
  addFamily(builder);
  const { profiles, doses, temperatures } = builder.collections;
  const [child, , adult] = profiles;
  const countMissingEntries = (): number =>
    entryCount - doses.length - temperatures.length;

  for (let index = 0; countMissingEntries() > 0; index++) {
    const offsetDays = Math.floor(index / 2) * EPISODE_SPACING_DAYS;
    const isChild = index % 2 === 0;
    if (!isChild || offsetDays < CHILD_HISTORY_DAYS) {
      builder.addEpisode((isChild ? child : adult)!, {
        isCompleted: true,
        entries: createFeverCourse({
          entryCount: Math.min(EPISODE_ENTRY_COUNT, countMissingEntries()),
          endMinutesAgo: (FIRST_DAYS_AGO + offsetDays) * DAY_MINUTES,
          peakCelsius: 38.8 + (index % 7) * 0.2,
        }),
      });
    }
  }
}
