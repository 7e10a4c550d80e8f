import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';

import { createRequiredContext } from '../../react/createRequiredContext';
import { announceMessage } from '../announce';
import { i18n } from '../../i18n';

export type ToastRequest = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
};

export type ToastRecord = ToastRequest & { id: number };

type ToastControls = {
  showToast(request: ToastRequest): void;
  dismissToast(id: number): void;
  dismissUndoToasts(): void;
  /** Called by `ToastHost` with its height. */
  setToastInset(height: number): void;
};

const [ToastControlsContext, useToasts] =
  createRequiredContext<ToastControls>('ToastProvider');
const [ToastRecordsContext, useToastRecords] =
  createRequiredContext<ToastRecord[]>('ToastProvider');
const [ToastInsetContext, useToastInset] =
  createRequiredContext<number>('ToastProvider');
export { useToastInset, useToastRecords, useToasts };

type Props = { children: ReactNode };

/** Holds the toasts. Each keeps its own timeout, so two quick deletions can both be undone. */
export function ToastProvider({ children }: Props): ReactElement {
  const [records, setRecords] = useState<ToastRecord[]>([]);
  const [toastInset, setToastInset] = useState(0);
  const nextIdRef = useRef(0);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(request) {
        const record = { ...request, id: nextIdRef.current++ };
        const { message, onUndo } = request;
        announceMessage(
          onUndo ? i18n.t('undoAvailable', { message }) : message,
        );
        setRecords(current => [
          ...current.filter(toast => toast.onUndo),
          record,
        ]);
      },
      dismissToast: id =>
        setRecords(current => current.filter(toast => toast.id !== id)),
      dismissUndoToasts: () =>
        setRecords(current => current.filter(toast => !toast.onUndo)),
      setToastInset,
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastRecordsContext value={records}>
        <ToastInsetContext value={toastInset}>{children}</ToastInsetContext>
      </ToastRecordsContext>
    </ToastControlsContext>
  );
}
