import type { ReactElement } from 'react';

import { useDeviceLocale } from '../../features/store';
import { formatDrugName } from '../../shared/format';
import type { DoseEntry, Drug } from '../../shared/schemas';
import { SheetLayout } from '../../shared/ui';

export type DoseSheetRequest = {
  profileId: string;
  drug: Drug;
  entry?: DoseEntry;
};

type Props = DoseSheetRequest & { onDone: () => void };

export function DoseSheet({ drug }: Props): ReactElement {
  return <SheetLayout title={formatDrugName(drug, useDeviceLocale().region)} />;
}
