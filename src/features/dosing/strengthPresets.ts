import type { Drug, Strength } from '../../shared/schemas';
import {
  createLiquidStrength,
  createSolidStrength,
  isSameStrength,
} from './strengths';
import type { DosingStrength } from './types';

type PackSizes = {
  /** `[mg, ml]` as printed on the pack. */
  liquids: [number, number][];
  tabletsMg: number[];
  suppositoriesMg: number[];
};

type RegionPackSizes = Record<Drug, PackSizes>;

const US_PACK_SIZES: RegionPackSizes = {
  paracetamol: {
    liquids: [[160, 5]],
    tabletsMg: [160, 325, 500],
    suppositoriesMg: [80, 120, 325],
  },
  ibuprofen: {
    liquids: [
      [100, 5],
      [50, 1.25],
    ],
    tabletsMg: [100, 200],
    suppositoriesMg: [],
  },
};

const CA_PACK_SIZES: RegionPackSizes = {
  ...US_PACK_SIZES,
  paracetamol: {
    ...US_PACK_SIZES.paracetamol,
    liquids: [
      [160, 5],
      [80, 1],
    ],
  },
};

const DEFAULT_PACK_SIZES: RegionPackSizes = {
  paracetamol: {
    liquids: [
      [120, 5],
      [160, 5],
      [200, 5],
      [240, 5],
      [250, 5],
      [100, 1],
    ],
    tabletsMg: [500],
    suppositoriesMg: [125, 250],
  },
  ibuprofen: {
    liquids: [
      [100, 5],
      [200, 5],
    ],
    tabletsMg: [200, 400],
    suppositoriesMg: [],
  },
};

const GB_PACK_SIZES: RegionPackSizes = {
  ...DEFAULT_PACK_SIZES,
  paracetamol: {
    liquids: [
      [120, 5],
      [250, 5],
    ],
    tabletsMg: [500],
    suppositoriesMg: [],
  },
};

const PACK_SIZES_BY_REGION: Record<string, RegionPackSizes> = {
  US: US_PACK_SIZES,
  CA: CA_PACK_SIZES,
  GB: GB_PACK_SIZES,
  IE: GB_PACK_SIZES,
  NZ: GB_PACK_SIZES,
};

function createStrengths(sizes: PackSizes): Strength[] {
  return [
    ...sizes.liquids.map(([mg, ml]) => createLiquidStrength(mg, ml)),
    ...sizes.tabletsMg.map(mg => createSolidStrength('tablet', mg)),
    ...sizes.suppositoriesMg.map(mg => createSolidStrength('suppository', mg)),
  ];
}

/** The strengths commonly sold in `region` (ISO 3166-1 alpha-2): liquids, tablets, then suppositories. */
export function getStrengthPresets(drug: Drug, region: string): Strength[] {
  const packSizes = PACK_SIZES_BY_REGION[region] ?? DEFAULT_PACK_SIZES;
  return createStrengths(packSizes[drug]);
}

/** Whether `strength` is a preset of `drug` in any region. */
export function isCommonStrength(
  drug: Drug,
  strength: DosingStrength,
): boolean {
  return [DEFAULT_PACK_SIZES, ...Object.values(PACK_SIZES_BY_REGION)]
    .flatMap(packSizes => createStrengths(packSizes[drug]))
    .some(preset => isSameStrength(preset, strength));
}
