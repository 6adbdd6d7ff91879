import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './driver';
import { TOURS } from './tour';

/** Runs in the page: whatever reaches the screen's edge, bare keys, and targets under 48 px. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const texts = shown('[dir="auto"]');
  const clipped = [...texts, ...shown('[data-testid="line"]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left <= 0 || right >= innerWidth;
  });
  const untranslated = texts.filter(({ textContent }) => /{{|^[a-z]+(\.\w+)+$/.test(textContent));
  const small = shown('button, input, [role="switch"], [role="radio"], [role="tab"]').filter(
    (target) => {
      const { width, height } = target.getBoundingClientRect();
      return Math.min(width, height) < 47.5;
    },
  );
  return [...clipped, ...untranslated, ...small].map(
    (element) => element.ariaLabel ?? element.textContent,
  );
}

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];
const DEVICES = ['en-GB', 'ro-RO'].flatMap((locale) =>
  VIEWPORTS.map((viewport) => ({ locale, ...viewport })),
);

for (const { locale, width, height } of DEVICES) {
  test.describe(`${locale} at ${width} px`, () => {
    test.use({ locale, viewport: { width, height } });

    for (const [subject, tour] of Object.entries(TOURS)) {
      test(`every screen of a ${subject} fits and passes axe`, async ({ app, page }) => {
        test.slow();
        await tour(app, async (name, ...taps) => {
          await app.tap(...taps);
          // Contrast is judged once a dialog has faded in.
          await page.waitForFunction(
            () => !document.querySelector('[role="dialog"][style*="opacity: 0"]'),
          );
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          await page.screenshot({
            path: `test-results/screens/${locale}-${width}-${subject}-${name}.png`,
          });
          expect.soft([...serious, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
        });
      });
    }
  });
}
