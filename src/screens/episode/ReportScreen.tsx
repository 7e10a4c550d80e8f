import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function ReportScreen(): ReactElement {
  return <Screen header={<BackHeader title="Report" />}>{null}</Screen>;
}
