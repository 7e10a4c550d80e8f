import { useMemo } from 'react';

import { createReport, type Report } from '../../features/report';
import {
  useAppSelector,
  useDeviceLocale,
  useSettings,
} from '../../features/store';
import type { ReportSelection } from './useReportSelection';

/** `null` when the selection holds no entry. */
export function useReport({ profile, period }: ReportSelection): Report | null {
  const records = useAppSelector(state => state.records);
  const settings = useSettings();
  const locale = useDeviceLocale();
  return useMemo(
    () =>
      profile && period
        ? createReport({ records, profile, period, settings, locale })
        : null,
    [records, profile, period, settings, locale],
  );
}
