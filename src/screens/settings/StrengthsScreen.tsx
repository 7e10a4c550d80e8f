import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function StrengthsScreen(): ReactElement {
  return <Screen header={<BackHeader title="Strengths" />}>{null}</Screen>;
}
