import type { Services } from '../shared/services';
import { dateTimePicker } from './dateTimePicker';
import { deviceLocale } from './deviceLocale';
import { createPdfGenerator, fileSystem } from './files';
import { createReminderScheduler } from './reminders';
import { shareSheet } from './shareSheet';
import { createStorage } from './storage';
import { systemAppearance } from './systemAppearance';

export function createNativeServices(): Services {
  return {
    storage: createStorage(),
    clock: { getNowMs: () => Date.now() },
    deviceLocale,
    pdfGenerator: createPdfGenerator(),
    shareSheet,
    fileSystem,
    reminderScheduler: createReminderScheduler(),
    dateTimePicker,
    systemAppearance,
  };
}
