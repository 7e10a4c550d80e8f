import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;
const START_INSET = 24;

/** Drags one finger from the right edge of `target` by the given offset, with real touch events. */
export async function dragByTouch(
  target: Locator,
  offset: { x: number; y: number },
) {
  // A trial click scrolls the target into view and waits until it is stable and uncovered.
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width - START_INSET + offset.x * progress,
          y: box.y + box.height / 2 + offset.y * progress,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** The default `distance` is enough to delete a Timeline row. */
export async function swipeLeft(target: Locator, distance = 200) {
  await dragByTouch(target, { x: -distance, y: 0 });
}
