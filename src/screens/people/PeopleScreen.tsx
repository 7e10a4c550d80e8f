import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function PeopleScreen(): ReactElement {
  return <Screen header={<BackHeader title="People" />}>{null}</Screen>;
}
