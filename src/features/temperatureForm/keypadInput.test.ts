import { applyKey, BACKSPACE, hasCompleteInteger } from './keypadInput';

const typeKeys = keys => [...keys].reduce(applyKey, '');

describe('applyKey', () => {
  test.each([
    ['38.5', '38.5'],
    ['385', '38.5'],
    ['986', '98.6'],
    ['101', '101'],
    ['1013', '101.3'],
    ['38..5', '38.5'],
    ['38.55', '38.5'],
    ['.38', '38'],
    ['00000000', '000.0'],
  ])('the keys %s give %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  test('backspace removes the last character', () => {
    expect(applyKey('38.5', BACKSPACE)).toBe('38.');
  });
});

test.each([
  ['', false],
  ['3', false],
  ['10', false],
  ['3.', true],
  ['38', true],
  ['101', true],
])('hasCompleteInteger(%j) is %s', (text, expected) => {
  expect(hasCompleteInteger(text)).toBe(expected);
});
