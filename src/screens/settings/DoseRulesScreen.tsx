import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function DoseRulesScreen(): ReactElement {
  return <Screen header={<BackHeader title="DoseRules" />}>{null}</Screen>;
}
