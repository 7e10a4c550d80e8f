import type { Page } from '@playwright/test';
import type * as Axe from 'axe-core';

/** The global that `injectAxe` defines in the page. */
declare const axe: typeof Axe;

export async function injectAxe(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

/** Runs axe's default rules on a page that `injectAxe` has prepared. */
export function findAxeViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  });
}
