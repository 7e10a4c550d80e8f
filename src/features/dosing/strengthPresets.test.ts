import { formatProduct } from '../../shared/format';
import {
  createLiquidStrength,
  createSolidStrength,
  getStrengthPresets,
  isCommonStrength,
} from '.';

function listPresetNames(drug, region) {
  return getStrengthPresets(drug, region).map(formatProduct);
}

describe('getStrengthPresets', () => {
  const northAmericanSolids = [
    'Tablet 160 mg',
    'Tablet 325 mg',
    'Tablet 500 mg',
    'Suppository 80 mg',
    'Suppository 120 mg',
    'Suppository 325 mg',
  ];

  test('lists paracetamol in US', () => {
    expect(listPresetNames('paracetamol', 'US')).toEqual([
      'Liquid 160 mg/5 ml',
      ...northAmericanSolids,
    ]);
  });

  test('adds paracetamol drops in CA', () => {
    expect(listPresetNames('paracetamol', 'CA')).toEqual([
      'Liquid 160 mg/5 ml',
      'Liquid 80 mg/1 ml',
      ...northAmericanSolids,
    ]);
  });

  test.each(['GB', 'IE', 'NZ'])('lists paracetamol in %s', region => {
    expect(listPresetNames('paracetamol', region)).toEqual([
      'Liquid 120 mg/5 ml',
      'Liquid 250 mg/5 ml',
      'Tablet 500 mg',
    ]);
  });

  test('lists paracetamol in other regions', () => {
    expect(listPresetNames('paracetamol', 'DE')).toEqual([
      'Liquid 120 mg/5 ml',
      'Liquid 160 mg/5 ml',
      'Liquid 200 mg/5 ml',
      'Liquid 240 mg/5 ml',
      'Liquid 250 mg/5 ml',
      'Liquid 100 mg/1 ml',
      'Tablet 500 mg',
      'Suppository 125 mg',
      'Suppository 250 mg',
    ]);
  });

  test.each(['US', 'CA'])('lists ibuprofen in %s', region => {
    expect(listPresetNames('ibuprofen', region)).toEqual([
      'Liquid 100 mg/5 ml',
      'Liquid 50 mg/1.25 ml',
      'Tablet 100 mg',
      'Tablet 200 mg',
    ]);
  });

  test.each(['GB', 'DE'])('lists ibuprofen in %s', region => {
    expect(listPresetNames('ibuprofen', region)).toEqual([
      'Liquid 100 mg/5 ml',
      'Liquid 200 mg/5 ml',
      'Tablet 200 mg',
      'Tablet 400 mg',
    ]);
  });
});

describe('isCommonStrength', () => {
  test.each([
    ['a preset of one region', createLiquidStrength(80, 1), true],
    ['a default preset', createSolidStrength('suppository', 125), true],
    ['a preset typed per ml', createLiquidStrength(24, 1), true],
    [
      '120 mg in 5 ml typed as 120 mg in 1 ml',
      createLiquidStrength(120, 1),
      false,
    ],
    ['a preset of the other drug', createSolidStrength('tablet', 400), false],
  ])('%s', (_name, strength, expected) => {
    expect(isCommonStrength('paracetamol', strength)).toBe(expected);
  });
});
