import { getFittingScale } from './fitText';
import { textVariants } from './typography';

const { maxScale } = textVariants.title;

test('short words keep the maximum scale', () => {
  expect(getFittingScale('Paracetamol for Mia', 'title', 320)).toBe(maxScale);
});

test('a word that is wider than the screen lowers the scale', () => {
  expect(getFittingScale('(acetaminophen)', 'title', 320)).toBeCloseTo(1.5, 1);
});

test('the same word keeps the maximum scale on a wide screen', () => {
  expect(getFittingScale('(acetaminophen)', 'title', 430)).toBe(maxScale);
});

test('the parts of a hyphenated name count as separate words', () => {
  expect(getFittingScale('Anne-Charlotte', 'title', 320)).toBe(maxScale);
});

test('the scale is never below 1', () => {
  expect(getFittingScale('M'.repeat(40), 'title', 320)).toBe(1);
});
