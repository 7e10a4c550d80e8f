import { useMemo } from 'react';

import { useSheets } from '../../shared/ui';
import { DoseSheet, type DoseSheetRequest } from '../dose/DoseSheet';
import {
  TemperatureSheet,
  type TemperatureSheetRequest,
} from '../temperature/TemperatureSheet';

type EntrySheets = {
  openDoseSheet(request: DoseSheetRequest): void;
  openTemperatureSheet(request: TemperatureSheetRequest): void;
};

/** Opens Log Dose and Log Temperature. A request with an `entry` edits it. */
export function useEntrySheets(): EntrySheets {
  const { openSheet } = useSheets();
  return useMemo(
    () => ({
      openDoseSheet(request) {
        openSheet(close => <DoseSheet {...request} onDone={close} />, {
          profileId: request.profileId,
        });
      },
      openTemperatureSheet(request) {
        openSheet(close => <TemperatureSheet {...request} onDone={close} />, {
          profileId: request.profileId,
        });
      },
    }),
    [openSheet],
  );
}
