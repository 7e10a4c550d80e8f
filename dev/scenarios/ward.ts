import { createFeverCourse } from './createFeverCourse';
import type { ScenarioBuilder } from './createScenarioBuilder';
import { addSyrups } from './family';

const NAMES = [
  'Amara',
  'Ben',
  'Chloé',
  'Dev',
  'Elif',
  'Finn',
  'Grace',
  'Hana',
  'Isaac',
  'Jonas',
  'Kofi',
  'Lucía',
];

/** `personCount` unwell children whose timers are at different stages. */
export function addWard(builder: ScenarioBuilder, personCount: number): void {
  const products = addSyrups(builder);
  for (let index = 0; index < personCount; index++) {
    const ageYears = 1 + ((index * 5) % 9);
    const repeatCount = Math.floor(index / NAMES.length);
    const name = NAMES[index % NAMES.length]!;
    const profile = builder.addPerson({
      name: repeatCount === 0 ? name : `${name} ${repeatCount + 1}`,
      ageDays: ageYears * 365 + 40,
      weightKg: 8 + ageYears * 2.5,
      products,
    });
    builder.addEpisode(profile, {
      entries: createFeverCourse({
        entryCount: 2 + (index % 8),
        endMinutesAgo: 10 + ((index * 37) % 150),
        peakCelsius: 39 + (index % 4) * 0.4,
      }),
    });
  }
}
