import type { DeviceLocale } from '../../src/shared/datetime';
import type { Services } from '../../src/shared/services';
import { createScenarioValues } from '../scenarios';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { browserDialogs } from '../standIns/browserDialogs';
import { createBrowserStorage } from '../standIns/browserStorage';
import { createOffsetClock } from '../standIns/clocks';
import { createMemoryExports } from '../standIns/memoryExports';
import { createMemoryReminderScheduler } from '../standIns/memoryReminderScheduler';
import { createMemoryStorage } from '../standIns/memoryStorage';
import type { FaultName, PreviewParameters } from './parameters';

function readBrowserLocale(regionParameter: string | undefined): DeviceLocale {
  const region =
    regionParameter ??
    new Intl.Locale(navigator.language).maximize().region ??
    'GB';
  const { language } = new Intl.Locale(`und-${region}`).maximize();
  const { timeZone, hour12 } = new Intl.DateTimeFormat(
    `${language}-${region}`,
    {
      hour: 'numeric',
    },
  ).resolvedOptions();
  return { region, timeZone, uses24HourClock: !hour12 };
}

export function createPreviewServices(parameters: PreviewParameters): Services {
  const { scenario, now } = parameters;
  const startMs = now ? Date.parse(now) : Date.now();
  const locale = readBrowserLocale(parameters.region);
  const storage = scenario
    ? createMemoryStorage(
        createScenarioValues(scenario, startMs, locale.region),
      )
    : createBrowserStorage();
  const clock = createOffsetClock(startMs);
  const reminderScheduler = createMemoryReminderScheduler(clock);
  const { pdfGenerator, shareSheet, fileSystem, faults } =
    createMemoryExports(browserDialogs);
  const services: Services = {
    storage,
    clock,
    deviceLocale: { getLocale: () => locale },
    pdfGenerator,
    shareSheet,
    fileSystem,
    reminderScheduler,
    dateTimePicker: {
      presentation: 'inline',
      InlinePicker: BrowserDateTimePicker,
    },
    // A browser has no native dialogs to theme.
    systemAppearance: { setColorScheme: () => {} },
  };

  const injectFault: Record<FaultName, () => unknown> = {
    read: () => (storage.faults.failsReads = true),
    write: () => (storage.faults.failsWrites = true),
    corrupt: () => storage.values.set('doses', '[{"id":'),
    newerVersion: () => storage.values.set('schemaVersion', '999'),
    pdf: () => (faults.failsPdf = true),
    slowPdf: () => (pdfGenerator.generatePdf = () => new Promise(() => {})),
    share: () => (faults.failsShare = true),
    permission: () => (reminderScheduler.permission.grantsOnRequest = false),
    exactAlarms: () =>
      (reminderScheduler.exactAlarmPermission.isGranted = false),
    pickerCrash: () =>
      (services.dateTimePicker = {
        presentation: 'inline',
        InlinePicker: () => {
          throw new Error('The picker failed to render: fault is pickerCrash.');
        },
      }),
  };
  parameters.fault.forEach(name => injectFault[name]());
  return services;
}
