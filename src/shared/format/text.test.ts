import { capitalizeFirstLetter, getNameKey } from '.';

test.each([
  ['today at noon', 'Today at noon'],
  ['', ''],
])('capitalizeFirstLetter("%s") is "%s"', (text, expected) => {
  expect(capitalizeFirstLetter(text)).toBe(expected);
});

test.each([
  ['  Mia   ROSE ', 'mia rose'],
  ['Zoë', 'zoe'],
  ['Zoe\u0308', 'zoe'],
  ['李明', '李明'],
])('getNameKey("%s") is "%s"', (name, expected) => {
  expect(getNameKey(name)).toBe(expected);
});
