/** Resolves after the next frame, so that progress is drawn before work that blocks the thread. */
export function waitForFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
