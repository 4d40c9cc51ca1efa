import type { Locator, Page } from '@playwright/test';

const STEPS = 16;

/** A real finger. Playwright's own touchscreen can only tap. */
export async function touchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let at = { x: 0, y: 0 };
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd') =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [at],
    });
  return {
    async down(target: Locator) {
      await target.hover({ trial: true });
      const { x, y, width, height } = (await target.boundingBox())!;
      at = { x: x + width / 2, y: y + height / 2 };
      await send('touchStart');
    },
    async moveBy(x: number, y: number) {
      for (let step = 0; step < STEPS; step++) {
        at = { x: at.x + x / STEPS, y: at.y + y / STEPS };
        await send('touchMove');
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    up: () => send('touchEnd'),
  };
}
