import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TemperatureEntry } from '../../shared/schemas';
import { SheetLayout } from '../../shared/ui';

export type TemperatureSheetRequest = {
  profileId: string;
  entry?: TemperatureEntry;
};

type Props = TemperatureSheetRequest & { onDone: () => void };

export function TemperatureSheet(_props: Props): ReactElement {
  return <SheetLayout title={useTranslation().t('appName')} />;
}
