import { createProfile } from '../../testing/fixtures';
import {
  changeWeightText,
  changeWeightUnit,
  createProfileFormSchema,
  createProfileFormValues,
  createWeightInput,
  parseWeight,
} from '.';

const TODAY = '2027-01-12';

const typeWeight = (text, unit = 'kg') => ({
  text,
  unit,
  storedKg: null,
  isTyped: true,
});

function parseForm(overrides, otherProfiles = []) {
  return createProfileFormSchema(TODAY, otherProfiles).safeParse({
    ...createProfileFormValues(createProfile(), 'kg'),
    ...overrides,
  });
}

const getErrors = result => result.error?.issues.map(issue => issue.message);

describe('parseWeight', () => {
  test.each([
    ['12,5', 'kg', 12.5],
    [' 12.5 ', 'kg', 12.5],
    ['16 kg', 'kg', 16],
    ['1.5', 'kg', 1.5],
    ['200', 'kg', 200],
    ['35', 'lb', 15.876],
    ['3.4', 'lb', 1.542],
    ['440.9', 'lb', 199.989],
  ])('reads "%s" %s as %d kg', (text, unit, expectedKg) => {
    expect(parseWeight(typeWeight(text, unit)).weightKg).toBe(expectedKg);
  });

  test.each([
    ['', 'kg', 'Enter the weight. The dose depends on it.'],
    ['16 lb', 'kg', 'This field takes kg only. Check the unit.'],
    ['1.2.3', 'kg', 'Use digits only, such as 12.5.'],
    ['1.4', 'kg', 'Enter a weight from 1.5 to 200 kg.'],
    ['200.1', 'kg', 'Enter a weight from 1.5 to 200 kg.'],
    ['3.3', 'lb', 'Enter a weight from 3.4 to 440.9 lb.'],
  ])('refuses "%s" %s and names the cause', (text, unit, expectedError) => {
    expect(parseWeight(typeWeight(text, unit)).error).toBe(expectedError);
  });

  test('returns the stored kg for an unchanged lb text', () => {
    expect(parseWeight(createWeightInput(16, 'lb')).weightKg).toBe(16);
  });
});

describe('changeWeightUnit', () => {
  test('converts a stored weight and keeps its kg', () => {
    const input = changeWeightUnit(createWeightInput(16, 'kg'), 'lb');
    expect([input.text, parseWeight(input).weightKg]).toEqual(['35.3', 16]);
  });

  test('keeps a typed number that equals the stored weight', () => {
    const input = changeWeightText(createWeightInput(20, 'kg'), '20');
    expect(parseWeight(changeWeightUnit(input, 'lb')).weightKg).toBe(9.072);
  });

  test('keeps a typed number, which then has the new unit', () => {
    expect(changeWeightUnit(typeWeight('70'), 'lb')).toEqual(
      typeWeight('70', 'lb'),
    );
  });
});

describe('createProfileFormSchema', () => {
  test('trims the name and collapses its spaces', () => {
    expect(parseForm({ name: '  Mia \n Rose ' }).data.name).toBe('Mia Rose');
  });

  test('trims invisible characters and keeps the joiner inside an emoji', () => {
    const name = 'Mia 👩\u200d🚀';
    expect(parseForm({ name: `\u200b${name}\u200f` }).data.name).toBe(name);
  });

  test('accepts a name of 40 characters', () => {
    expect(parseForm({ name: 'a'.repeat(40) }).success).toBe(true);
  });

  test.each([
    [{ name: '  ' }, 'Enter a name.'],
    [{ name: '\u200b' }, 'Enter a name.'],
    [{ name: '\u200d \ufe0f' }, 'Enter a name.'],
    [
      { name: '😀'.repeat(41) },
      'A name can have up to 40 characters. This one has 41.',
    ],
    [
      { name: 'a'.repeat(41) },
      'A name can have up to 40 characters. This one has 41.',
    ],
    [{ birthDate: '' }, 'Choose the date of birth.'],
    [{ birthDate: '2027-01-13' }, 'The date of birth cannot be in the future.'],
  ])('refuses %j', (overrides, expectedError) => {
    expect(getErrors(parseForm(overrides))).toEqual([expectedError]);
  });

  test('refuses a second person with the same name and birth date', () => {
    expect(getErrors(parseForm({ name: 'mia' }, [createProfile()]))).toEqual([
      expect.stringContaining('Mia is already in your list'),
    ]);
  });

  test('accepts a twin', () => {
    expect(parseForm({ name: 'Leo' }, [createProfile()]).success).toBe(true);
  });

  test('drops the adult override under 40 kg', () => {
    expect(parseForm({ limits: 'adult' }).data.isAdultOverride).toBeNull();
  });
});
