import { createSolidStrength } from '../../src/features/dosing';
import { DAY_MS, toTimestamp } from '../../src/shared/datetime';
import {
  createFeverCourse,
  DAY_MINUTES,
  HOUR_MINUTES,
} from './createFeverCourse';
import type {
  EntrySample,
  PersonSample,
  ScenarioBuilder,
} from './createScenarioBuilder';
import { addSyrups, addTablets } from './family';

const CHILD = { ageDays: 1593, weightKg: 16 };

const createParacetamolDoses = (...hoursAgo: number[]): EntrySample[] =>
  hoursAgo.map(hours => ({
    minutesAgo: hours * HOUR_MINUTES,
    drug: 'paracetamol',
  }));

/** One person per state that the other scenarios lack. */
export function addEdgeCases(builder: ScenarioBuilder, nowMs: number): void {
  const products = addSyrups(builder);
  const suppository = builder.addProduct(
    'paracetamol',
    '',
    createSolidStrength('suppository', 250),
  );

  function addPerson(person: PersonSample, entries?: EntrySample[]): void {
    const profile = builder.addPerson(person);
    if (entries) {
      builder.addEpisode(profile, { entries });
    }
  }

  // An infant: ibuprofen is not suitable, a fever is urgent, and the chart has one point.
  addPerson({ name: 'Ada', ageDays: 66, weightKg: 5.2, products }, [
    { minutesAgo: 10, celsius: 38.2 },
  ]);
  // At the 24 h limit, with doses only.
  addPerson(
    { name: 'Noah', ...CHILD, products },
    createParacetamolDoses(19, 14, 9, 3),
  );
  // Flagged doses and a very high reading.
  addPerson({ name: 'Omar', ...CHILD, products }, [
    { minutesAgo: 400, celsius: 39.4 },
    ...createParacetamolDoses(6, 4),
    { minutesAgo: 200, celsius: 39.9 },
    { minutesAgo: 120, drug: 'ibuprofen', mg: 240, note: 'Vomited' },
    { minutesAgo: 15, celsius: 40.7 },
  ]);
  // A dose in the future, and a low reading.
  addPerson({ name: 'Tess', ...CHILD, products }, [
    { minutesAgo: 30, celsius: 34.8 },
    ...createParacetamolDoses(-2),
  ]);
  // Fourteen days, with a gap of a day and a half.
  addPerson(
    {
      name: 'Ravi',
      ageDays: 12_000,
      weightKg: 78,
      products: addTablets(builder),
    },
    [
      ...createFeverCourse({
        entryCount: 50,
        endMinutesAgo: 7.6 * DAY_MINUTES,
        peakCelsius: 40,
      }),
      ...createFeverCourse({
        entryCount: 46,
        endMinutesAgo: 40,
        peakCelsius: 39.3,
      }),
    ],
  );
  // No entry for four days.
  addPerson({ name: 'Ivy', ...CHILD, products }, [
    { minutesAgo: 4 * DAY_MINUTES, celsius: 37.1 },
  ]);
  // An active episode without entries, a strength that is too high, and an excluded drug.
  addPerson(
    {
      name: 'Yuki 雪',
      ...CHILD,
      products: [suppository],
      excludedDrugs: ['ibuprofen'],
    },
    [],
  );
  // A 40-character name, a stale weight and no product.
  addPerson({
    name: 'Maximiliana Wolfeschlegel-Featherstonhau',
    ...CHILD,
    weightUpdatedAt: toTimestamp(nowMs - 120 * DAY_MS),
  });
  // Aged 12 at 45 kg: asked which limits to use.
  addPerson({ name: 'Zoe', ageDays: 4400, weightKg: 45 });
}
