import type { ReactElement } from 'react';

import { BackHeader, Screen } from '../../shared/ui';

export function ProfileFormScreen(): ReactElement {
  return <Screen header={<BackHeader title="ProfileForm" />}>{null}</Screen>;
}
