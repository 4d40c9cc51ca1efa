import { accessibilityFaults } from './accessibilityFaults';
import { PHONE_WINDOW } from './chromium';
import { expect, test } from './fixtures';
import { layoutFaults, SMALL_PHONE } from './layoutFaults';
import type { PhoneDriver } from './phoneDriver';

const LOOKS = {
  en: { language: 'en', schemes: ['light', 'dark'] },
  he: { language: 'he' },
  ar: { language: 'ar' },
  ja: { language: 'ja' },
  'de-320': { language: 'de', viewport: SMALL_PHONE },
  'ru-320': { language: 'ru', viewport: SMALL_PHONE },
  large: { language: 'en', textScale: 2 },
};

/** A browser has no text size setting, so this enlarges the app's type styles. */
function scaleText(factor: number) {
  const { cssRules } = (
    document.getElementById('react-native-stylesheet') as HTMLStyleElement
  ).sheet!;
  const rules = [...cssRules].flatMap(rule =>
    'style' in rule ? rule : [...(rule.cssRules ?? [])],
  );
  for (const { style } of rules) {
    for (const property of ['font-size', 'line-height']) {
      const size = style?.getPropertyValue(property);
      // Tab labels, which are the smallest, do not scale on a phone either.
      if (size?.endsWith('px') && parseFloat(size) > 11)
        style.setProperty(property, `calc(${size} * var(--scale, ${factor}))`);
    }
  }
  // react-native-web drops `maxFontSizeMultiplier`, so only React's tree has it.
  for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
    const key = Object.keys(text).find(name => name.startsWith('__reactFiber'));
    let owner = text[key];
    while (owner && !owner.memoizedProps?.maxFontSizeMultiplier)
      owner = owner.return;
    const most = owner?.memoizedProps.maxFontSizeMultiplier;
    if (most < factor) text.style.setProperty('--scale', most);
  }
}

/**
 * A walk through some screens, which calls `capture` at each state worth a look.
 * Every capture is checked for clipped text and small controls. `npm test` also runs
 * axe on it in English, and `npm run screenshots` saves a picture of it.
 */
export function scene(
  title: string,
  walk: (
    phone: PhoneDriver,
    capture: (name: string) => Promise<void>,
  ) => Promise<void>,
) {
  for (const lookName of Object.keys(LOOKS)) {
    const {
      language,
      schemes = ['light'],
      viewport = PHONE_WINDOW.viewport,
      textScale,
    } = LOOKS[lookName];
    test.describe(() => {
      test.use({
        viewport,
        phoneDefaults: { system: { languageTags: [language] } },
      });
      test(`${title} @${lookName}`, async ({ phone, page }, { project }) => {
        test.slow();
        await walk(phone, async name => {
          await phone.still();
          if (textScale) {
            await page.evaluate(scaleText, textScale);
            await phone.still();
          }
          expect
            .soft(await layoutFaults(phone), `layout of ${name}.${lookName}`)
            .toEqual([]);
          for (const colorScheme of schemes) {
            await page.emulateMedia({ colorScheme });
            await expect(page.locator('body.dark')).toHaveCount(
              colorScheme === 'dark' ? 1 : 0,
            );
            const label = `${name}.${lookName === 'en' ? colorScheme : lookName}`;
            if (project.name === 'screenshots') {
              await page.screenshot({ path: `screenshots/${label}.png` });
            } else if (lookName === 'en') {
              // The dark theme changes nothing but colours.
              const faults = await accessibilityFaults(
                page,
                colorScheme === 'dark',
              );
              expect.soft(faults, `axe on ${label}`).toEqual([]);
            }
          }
        });
      });
    });
  }
}
