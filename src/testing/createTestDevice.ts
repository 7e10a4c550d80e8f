import { Platform } from 'react-native';

import {
  createMemoryExports,
  type SharedFile,
} from '../../dev/standIns/memoryExports';
import { createMemoryReminderScheduler } from '../../dev/standIns/memoryReminderScheduler';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { DeviceLocale, LocalDateTime } from '../shared/datetime';
import type { DateTimePicker, DateTimeRequest } from '../shared/services';
import { TextDateTimePicker } from './TextDateTimePicker';

type OpenDialog = {
  request: DateTimeRequest;
  resolve(value: LocalDateTime | null): void;
};

/** The stand-in services, and what a test reads from them or feeds to them. The clock follows Jest's fake timers. */
export function createTestDevice(
  storageValues: Record<string, string>,
  locale: DeviceLocale,
) {
  const clock = { getNowMs: () => Date.now() };
  const deviceState = {
    locale,
    sharedFiles: [] as SharedFile[],
    sharedTexts: [] as string[],
    /** What the document picker returns next; `null` cancels it. */
    pickedFile: null as { text: string; size?: number } | null,
    openDialog: null as OpenDialog | null,
  };
  const { files, faults, ...exportServices } = createMemoryExports({
    onFileShared: file => deviceState.sharedFiles.push(file),
    onTextShared: text => deviceState.sharedTexts.push(text),
    async pickFile() {
      const file = deviceState.pickedFile;
      return (
        file && {
          size: file.size ?? file.text.length,
          text: async () => file.text,
        }
      );
    },
  });
  const dateTimePicker: DateTimePicker =
    Platform.OS === 'ios'
      ? { presentation: 'inline', InlinePicker: TextDateTimePicker }
      : {
          presentation: 'dialog',
          openDialog: request =>
            new Promise(resolve => {
              deviceState.openDialog = { request, resolve };
            }),
        };

  return Object.assign(deviceState, {
    exportFiles: files,
    exportFaults: faults,
    services: {
      ...exportServices,
      storage: createMemoryStorage(storageValues),
      clock,
      deviceLocale: { getLocale: () => deviceState.locale },
      reminderScheduler: createMemoryReminderScheduler(clock),
      dateTimePicker,
      systemAppearance: { setColorScheme: jest.fn() },
    },
  });
}

export type TestDevice = ReturnType<typeof createTestDevice>;
