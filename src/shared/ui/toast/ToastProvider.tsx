import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';

import { i18n } from '../../i18n';
import { createRequiredContext } from '../../react/createRequiredContext';
import { announceMessage } from '../announce';
import {
  addToast,
  removeToasts,
  type ToastRequest,
  type ToastSlots,
} from './toastSlots';

type ToastControls = {
  showToast(request: ToastRequest): void;
  dismissToast(id: number): void;
  dismissUndoToasts(): void;
  /** Called by `ToastHost` with its height. */
  setToastInset(height: number): void;
};

const [ToastControlsContext, useToasts] =
  createRequiredContext<ToastControls>('ToastProvider');
const [ToastSlotsContext, useToastSlots] =
  createRequiredContext<ToastSlots>('ToastProvider');
const [ToastInsetContext, useToastInset] =
  createRequiredContext<number>('ToastProvider');
export { useToastInset, useToastSlots, useToasts };

type Props = { children: ReactNode };

/** Holds the toasts. Each keeps its own timeout, so two quick deletions can both be undone. */
export function ToastProvider({ children }: Props): ReactElement {
  const [slots, setSlots] = useState<ToastSlots>([]);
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
        setSlots(current => addToast(current, record));
      },
      dismissToast: id =>
        setSlots(current => removeToasts(current, toast => toast.id === id)),
      dismissUndoToasts: () =>
        setSlots(current =>
          removeToasts(current, toast => toast.onUndo !== undefined),
        ),
      setToastInset,
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastSlotsContext value={slots}>
        <ToastInsetContext value={toastInset}>{children}</ToastInsetContext>
      </ToastSlotsContext>
    </ToastControlsContext>
  );
}
