import { calculateDoseStatus, findDoseViolations } from '.';
import workedExamples from './workedExamples.json';

describe('calculateDoseStatus', () => {
  test.each(workedExamples.calculateDoseStatus)(
    '$name',
    ({ input, expected }) => {
      expect(calculateDoseStatus(input)).toMatchObject(expected);
    },
  );
});

describe('findDoseViolations', () => {
  test.each(workedExamples.findDoseViolations)(
    '$name',
    ({ input, expected }) => {
      expect(findDoseViolations(input)).toEqual(expected);
    },
  );
});
