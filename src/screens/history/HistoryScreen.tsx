import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function HistoryScreen(): ReactElement {
  return <Screen header={<BackHeader title="History" />}>{null}</Screen>;
}
