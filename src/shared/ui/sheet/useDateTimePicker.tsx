import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDateTime } from '../../datetime';
import {
  type DateTimeRequest,
  type InlinePickerProps,
  useServices,
} from '../../services';
import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { useSheets } from './contexts';
import { SheetLayout } from './SheetLayout';

type Props = {
  title: string;
  request: DateTimeRequest;
  InlinePicker: ComponentType<InlinePickerProps>;
  onPick: (value: LocalDateTime) => void;
};

function DateTimeSheet({
  title,
  request,
  InlinePicker,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(request.value);
  return (
    <SheetLayout
      title={title}
      footer={<Button title={t('done')} onPress={() => onPick(value)} />}
    >
      <InlinePicker
        {...request}
        value={value}
        colorScheme={colorScheme}
        onChange={setValue}
      />
    </SheetLayout>
  );
}

type PickDateTime = (
  title: string,
  request: DateTimeRequest,
) => Promise<LocalDateTime | null>;

/** Returns a function that opens the platform's own picker, and resolves with `null` on cancellation. */
export function useDateTimePicker(): PickDateTime {
  const { dateTimePicker } = useServices();
  const { openSheet } = useSheets();
  return useCallback(
    async (title, request) => {
      if (dateTimePicker.presentation === 'dialog') {
        return dateTimePicker.openDialog(request);
      }
      const { InlinePicker } = dateTimePicker;
      const value = await openSheet<LocalDateTime>(
        close => (
          <DateTimeSheet {...{ title, request, InlinePicker }} onPick={close} />
        ),
        { hasOwnGestures: true },
      );
      return value ?? null;
    },
    [dateTimePicker, openSheet],
  );
}
