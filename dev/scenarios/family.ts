import {
  createLiquidStrength,
  createSolidStrength,
} from '../../src/features/dosing';
import type { Product } from '../../src/shared/schemas';
import { createFeverCourse, DAY_MINUTES } from './createFeverCourse';
import type { ScenarioBuilder } from './createScenarioBuilder';

export function addSyrups(builder: ScenarioBuilder): Product[] {
  return [
    builder.addProduct('paracetamol', 'Syrup', createLiquidStrength(120, 5)),
    builder.addProduct('ibuprofen', 'Syrup', createLiquidStrength(100, 5)),
  ];
}

export function addTablets(builder: ScenarioBuilder): Product[] {
  return [
    builder.addProduct('paracetamol', '', createSolidStrength('tablet', 500)),
    builder.addProduct('ibuprofen', '', createSolidStrength('tablet', 200)),
  ];
}

/** Two unwell children and a well adult, each with one completed episode. */
export function addFamily(builder: ScenarioBuilder): void {
  const products = addSyrups(builder);
  const mia = builder.addPerson({
    name: 'Mia',
    ageDays: 1593,
    weightKg: 16,
    products,
  });
  const leo = builder.addPerson({
    name: 'Leo',
    ageDays: 480,
    weightKg: 10.2,
    products,
  });
  const sam = builder.addPerson({
    name: 'Sam',
    ageDays: 13_400,
    weightKg: 71,
    products: addTablets(builder),
  });

  builder.addEpisode(mia, {
    entries: [
      { minutesAgo: 1750, celsius: 38.9 },
      { minutesAgo: 1720, drug: 'paracetamol' },
      { minutesAgo: 1610, celsius: 37.9 },
      { minutesAgo: 1385, celsius: 39.2 },
      { minutesAgo: 1370, drug: 'ibuprofen' },
      { minutesAgo: 1190, celsius: 37.8 },
      { minutesAgo: 1020, celsius: 38.8 },
      { minutesAgo: 1010, drug: 'paracetamol' },
      { minutesAgo: 830, celsius: 38.1 },
      { minutesAgo: 575, celsius: 39.7 },
      { minutesAgo: 570, drug: 'ibuprofen' },
      { minutesAgo: 370, celsius: 37.9 },
      { minutesAgo: 170, celsius: 39 },
      { minutesAgo: 160, drug: 'paracetamol' },
      { minutesAgo: 25, celsius: 38.5, note: 'Drinking well' },
    ],
  });
  builder.addEpisode(leo, {
    entries: [
      { minutesAgo: 330, celsius: 38.8 },
      { minutesAgo: 325, drug: 'ibuprofen' },
      { minutesAgo: 5, celsius: 39.6 },
      { minutesAgo: 5, drug: 'paracetamol' },
    ],
  });

  const pastEpisodes = [
    {
      profile: mia,
      note: 'Ear infection',
      entryCount: 25,
      daysAgo: 53,
      peakCelsius: 39.8,
    },
    {
      profile: leo,
      note: undefined,
      entryCount: 10,
      daysAgo: 102,
      peakCelsius: 39,
    },
    {
      profile: sam,
      note: 'Flu',
      entryCount: 39,
      daysAgo: 333,
      peakCelsius: 39.2,
    },
  ];
  for (const { profile, note, daysAgo, ...course } of pastEpisodes) {
    const entries = createFeverCourse({
      ...course,
      endMinutesAgo: daysAgo * DAY_MINUTES,
    });
    builder.addEpisode(profile, { entries, note, isCompleted: true });
  }
}
