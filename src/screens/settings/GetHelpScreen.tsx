import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function GetHelpScreen(): ReactElement {
  return <Screen header={<BackHeader title="GetHelp" />}>{null}</Screen>;
}
