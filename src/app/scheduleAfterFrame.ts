/** Calls `callback` once the next frame has been drawn. */
export function scheduleAfterFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}
