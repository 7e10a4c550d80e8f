import { createContext, type ReactElement } from 'react';

import { createRequiredContext } from '../../react/createRequiredContext';

export type SheetOptions = {
  /** Marks a sheet that belongs to one person. */
  profileId?: string;
  /** Keeps the sheet from taking the vertical drags of its content, such as a picker wheel. */
  hasOwnGestures?: boolean;
};

export type Sheets = {
  /**
   * Opens a sheet above any that are open. Resolves with the value passed to
   * `close`, or with `undefined` when the user dismisses the sheet.
   */
  openSheet<Result = void>(
    render: (close: (result: Result) => void) => ReactElement,
    options?: SheetOptions,
  ): Promise<Result | undefined>;
  /** Closes every sheet, unless the lowest belongs to `keptProfileId`. */
  closeSheets(keptProfileId?: string): void;
};

export const [SheetsContext, useSheets] =
  createRequiredContext<Sheets>('SheetProvider');

export type SheetControls = {
  /** True once the sheet has finished opening. */
  isOpen: boolean;
  /** True while the sheet is on top again, after another has covered it. */
  isRevealed: boolean;
  /** Closes the sheet, after a question when it has unsaved changes. */
  requestDismissal(): void;
  setHasUnsavedChanges(hasUnsavedChanges: boolean): void;
};

/** `null` outside a sheet. */
export const SheetControlsContext = createContext<SheetControls | null>(null);
