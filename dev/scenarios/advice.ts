import { DAY_MINUTES } from './createFeverCourse';
import type { EntrySample, ScenarioBuilder } from './createScenarioBuilder';
import { addSyrups } from './family';

const YOUNG_INFANT = { ageDays: 70, weightKg: 5.4 };
const INFANT = { ageDays: 140, weightKg: 7 };

/** One person per kind of advice that `addEdgeCases` lacks. */
export function addAdviceCases(builder: ScenarioBuilder): void {
  const products = addSyrups(builder);

  function addPatient(
    name: string,
    ageAndWeight: typeof INFANT,
    entries: EntrySample[],
  ): void {
    const profile = builder.addPerson({ name, ...ageAndWeight, products });
    builder.addEpisode(profile, { entries });
  }

  addPatient('Bo', YOUNG_INFANT, [{ minutesAgo: 5, celsius: 35.7 }]);
  addPatient('Cai', INFANT, [{ minutesAgo: 5, celsius: 39.2 }]);
  addPatient('Eve', INFANT, [{ minutesAgo: 5, celsius: 40.6 }]);
  addPatient(
    'Gus',
    INFANT,
    [0.1, 0.7, 1.3].map(days => ({
      minutesAgo: days * DAY_MINUTES,
      drug: 'ibuprofen',
    })),
  );
  addPatient(
    'Ida',
    { ageDays: 1593, weightKg: 16 },
    [0.5, 1.5, 2.5, 3.2, 4].map(days => ({
      minutesAgo: days * DAY_MINUTES,
      drug: 'paracetamol',
    })),
  );
}
