import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function BackupScreen(): ReactElement {
  return <Screen header={<BackHeader title="Backup" />}>{null}</Screen>;
}
