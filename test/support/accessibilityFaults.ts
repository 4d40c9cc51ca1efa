import type { Page } from '@playwright/test';
import axe from 'axe-core';

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Names each serious or critical violation that axe finds. */
export async function accessibilityFaults(page: Page, onlyColours: boolean) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    {
      resultTypes: ['violations'],
      ...(onlyColours && { runOnly: COLOUR_RULES }),
    },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`,
      ),
    );
}
