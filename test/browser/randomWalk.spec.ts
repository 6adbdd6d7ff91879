import { dice } from '../support/dice';
import { storedRows } from '../../dev/sampleUse';
import { expect, test } from './driver';
import { catchLinks } from './sharing';

const STEPS = 300;
const TEXTS = [
  '',
  ' ',
  '0',
  '3',
  '12,5',
  '2.8',
  '280',
  '1.250',
  '100000',
  '999999999',
  '-1',
  '1e9',
  ',',
  '0,0000001',
  '<b>&"',
  '{{count}}',
  'Ștefănești',
  '😀',
  '9'.repeat(400),
];

/** Runs in the page: scrolls one of the controls on top into view, and says where it is. */
function pickControl(chance) {
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const controls = [
    ...top.querySelectorAll('button, input, [role="tab"], [tabindex="0"][data-testid]'),
  ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'));
  const control = controls[chance % controls.length];
  if (!control) return null;
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return {
    x: x + width / 2,
    y: y + height / 2,
    isField: control.tagName === 'INPUT',
    testId: control.dataset.testid,
  };
}

for (const [role, seed] of [
  ['customer', 1],
  ['warehouse', 2],
]) {
  test(`a random walk from ${role} ends with no crash, console error or damaged row`, async ({
    app,
    page,
  }) => {
    test.slow();
    const roll = dice(seed);
    const touched = new Set();
    await catchLinks(app);
    await app.startWith(await storedRows({ role, lines: 2, orders: 4 }), '?shipping=stand-in');

    for (let step = 1; step <= STEPS; step++) {
      if (step % 50 === 1) {
        await app.restart();
        await app.tap('tab-calculator');
      }
      if (step === 201)
        await app.tap(
          'tab-settings',
          'change-role',
          role === 'customer' ? 'role-warehouse' : 'role-customer',
        );
      const control = await page.evaluate(pickControl, roll(1e6));
      if (!control) continue;
      touched.add(control.testId);
      await page.mouse.click(control.x, control.y);
      if (control.isField) {
        await page.keyboard.press('Control+A');
        await page.keyboard.insertText(TEXTS[roll(TEXTS.length)]);
      }
      await expect(app.id(/^(retry|damaged)$/)).toHaveCount(0);
    }
    expect(touched.size).toBeGreaterThan(25);
  });
}
