/** Calls `callback` once the next frame has been drawn. */
export function scheduleAfterFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}

/** Resolves after the next frame, so that progress is drawn before work that blocks the thread. */
export function waitForFrame(): Promise<void> {
  return new Promise(resolve => scheduleAfterFrame(resolve));
}
