import type { ReactElement } from 'react';

import type { InlinePickerProps } from '../../src/shared/services';

/** The browser's own date and time inputs, in place of the iOS wheel. */
export function BrowserDateTimePicker({
  mode,
  value,
  maxDate,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <div className={`picker ${colorScheme}`}>
      <input
        type="date"
        aria-label="Date"
        max={maxDate}
        defaultValue={value.date}
        onChange={({ target }) =>
          /^\d{4}-/.test(target.value) &&
          onChange({ ...value, date: target.value })
        }
      />
      {mode === 'dateTime' && (
        <input
          type="time"
          aria-label="Time"
          defaultValue={value.time}
          onChange={({ target }) =>
            target.value && onChange({ ...value, time: target.value })
          }
        />
      )}
    </div>
  );
}
