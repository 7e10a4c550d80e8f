import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function DashboardScreen(): ReactElement {
  return <Screen header={<BackHeader title="Dashboard" />}>{null}</Screen>;
}
