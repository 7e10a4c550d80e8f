import { Appearance } from 'react-native';

import type { SystemAppearance } from '../shared/services';

export const systemAppearance: SystemAppearance = {
  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },
};
