import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function SettingsScreen(): ReactElement {
  return <Screen header={<BackHeader title="Settings" />}>{null}</Screen>;
}
