export type ToastRequest = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
};

export type ToastRecord = ToastRequest & { id: number };

/**
 * From the bottom up. A toast keeps its slot until it leaves, because an Undo
 * button that moved under a finger would revert another person's dose.
 */
export type ToastSlots = (ToastRecord | null)[];

export function removeToasts(
  slots: ToastSlots,
  isRemoved: (toast: ToastRecord) => boolean,
): ToastSlots {
  const nextSlots = slots.map(toast =>
    toast && !isRemoved(toast) ? toast : null,
  );
  while (nextSlots.at(-1) === null) {
    nextSlots.pop();
  }
  return nextSlots;
}

/** Replaces any toast without Undo, and takes the lowest empty slot. */
export function addToast(slots: ToastSlots, toast: ToastRecord): ToastSlots {
  const nextSlots = removeToasts(slots, ({ onUndo }) => !onUndo);
  const emptyIndex = nextSlots.indexOf(null);
  nextSlots[emptyIndex === -1 ? nextSlots.length : emptyIndex] = toast;
  return nextSlots;
}
