import { expect, test } from './driver';
import { printedPdf } from './sharing';

test('the main flow works by keyboard alone', async ({ app, page }) => {
  async function tabTo(testId) {
    const target = app.id(testId);
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function press(...testIds) {
    for (const testId of testIds) {
      await tabTo(testId);
      await page.keyboard.press('Enter');
    }
  }
  async function type(testId, text) {
    await tabTo(testId);
    await page.keyboard.press('Control+A', { delay: 50 });
    await page.keyboard.type(text);
  }

  await page.goto('/');
  await press('role-warehouse', 'new-order', 'add-product', 'product-wall-20');
  await type('quantity', '12,5');
  await press('unit', 'option-m2', 'set-price', 'vat-21');
  await type('price-wall-20', '4');
  await press('back', 'save-order');
  await type('client-label', 'Site A\n');
  await press('open-summary', 'pdf');
  expect((await printedPdf(app)).text).toMatch(/Site A.*125.*605\.00 RON/);
  await press('back', 'tab-orders');
  await expect(app.id('order')).toContainText('Site A');
});

test('the Tab key never reaches a screen that is out of sight', async ({ app, page }) => {
  await app.start('customer');
  await app.add('wall-20');
  await app.tap('tab-settings');
  const reached = new Set();
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.dataset.testid));
  }
  expect(reached).toContain('change-role');
  expect(reached).not.toContain('remove-line');
});
