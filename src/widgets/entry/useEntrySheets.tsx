import { useMemo } from 'react';

import type { DoseSheetRequest } from '../../features/doseForm';
import { useSheets } from '../../shared/ui';
import { DoseSheet } from '../dose/DoseSheet';
import { useLimitsChoice } from '../profile/useLimitsChoice';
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
  const ensureLimitsChoice = useLimitsChoice();
  return useMemo(
    () => ({
      async openDoseSheet(request) {
        const { profileId, entry } = request;
        if (entry || (await ensureLimitsChoice(profileId))) {
          openSheet(close => <DoseSheet request={request} onDone={close} />, {
            profileId,
          });
        }
      },
      openTemperatureSheet(request) {
        openSheet(close => <TemperatureSheet {...request} onDone={close} />, {
          profileId: request.profileId,
        });
      },
    }),
    [openSheet, ensureLimitsChoice],
  );
}
