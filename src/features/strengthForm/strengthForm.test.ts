import { createProduct } from '../../testing/fixtures';
import {
  createEmptyValues,
  parseStrengthValues,
  toStrengthValues,
} from './strengthForm';

const parseValues = values =>
  parseStrengthValues({ ...createEmptyValues('paracetamol'), ...values });

describe('parseStrengthValues', () => {
  test('accepts a decimal comma and spaces', () => {
    expect(parseValues({ mg: ' 50 ', ml: '1,25' }).strength).toMatchObject({
      mgPerMl: 40,
      referenceMl: 1.25,
    });
  });

  test('ignores the volume of a tablet', () => {
    expect(
      parseValues({ form: 'tablet', mg: '500', ml: 'x' }).strength,
    ).toMatchObject({ form: 'tablet', mgPerUnit: 500, referenceMl: null });
  });

  test.each([
    [{ mg: '', ml: '5' }, 'mg', 'Enter the mg on the pack.'],
    [{ mg: '120', ml: '' }, 'ml', 'Enter the ml on the bottle.'],
    [{ mg: '120ml', ml: '5' }, 'mg', 'takes mg only'],
    [
      { mg: '120', ml: '5', label: '😀'.repeat(41) },
      'label',
      'This one has 41.',
    ],
    [{ mg: '1,000', ml: '5' }, 'mg', 'thousands or decimals'],
    [{ mg: '0', ml: '5' }, 'mg', 'from 1 to 5000'],
    [{ mg: '5001', ml: '5' }, 'mg', 'from 1 to 5000'],
    [{ mg: '120', ml: '0' }, 'ml', 'from 0.1 to 1000'],
    [{ mg: '120', ml: '1001' }, 'ml', 'from 0.1 to 1000'],
    [{ mg: '5000', ml: '0.5' }, 'ml', 'more than 5000 mg in each ml'],
    [{ mg: '120', ml: '5', label: 'x'.repeat(41) }, 'label', 'has 41'],
  ])('rejects %j', (values, field, message) => {
    const { strength, errors } = parseValues(values);
    expect(strength).toBeNull();
    expect(errors[field]).toContain(message);
  });
});

test('toStrengthValues prints a liquid as it was typed', () => {
  const product = createProduct({ mgPerMl: 100 / 3, referenceMl: 3 });
  expect(toStrengthValues(product)).toMatchObject({ mg: '100', ml: '3' });
});
