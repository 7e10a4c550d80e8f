import { Appearance } from 'react-native';

import { systemAppearance } from './systemAppearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets scheme %s as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
