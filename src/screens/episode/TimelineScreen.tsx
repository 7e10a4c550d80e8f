import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function TimelineScreen(): ReactElement {
  return <Screen header={<BackHeader title="Timeline" />}>{null}</Screen>;
}
