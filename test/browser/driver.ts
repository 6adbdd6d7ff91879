import { test as base, expect } from '@playwright/test';

export { expect };

/** What a user does, in the app's terms. */
export function drive(page) {
  const id = (testId) => page.getByTestId(testId).filter({ visible: true });
  const app = {
    page,
    id,
    text: (text) => page.getByText(text).filter({ visible: true }),
    line: (index = 0) => id('line').nth(index),
    async tap(...testIds) {
      for (const testId of testIds) await id(testId).click();
    },
    async start(role, query = '') {
      await page.goto(`/${query}`);
      await app.tap(`role-${role}`);
    },
    /** Opens the app on rows that an earlier run stored. */
    async startWith(rows, query = '') {
      await page.goto('/health');
      await page.evaluate(
        (entries) => entries.forEach(([key, row]) => localStorage.setItem(key, row)),
        [...rows],
      );
      await page.goto(`/${query}`);
    },
    async add(productId, quantity, unit) {
      await app.tap('add-product', `product-${productId}`);
      await id('total-pieces').waitFor();
      const line = app.line((await id('line').count()) - 1);
      if (unit) await app.choose(line.getByTestId('unit'), unit);
      if (quantity !== undefined) await line.getByTestId('quantity').fill(quantity);
      return line;
    },
    async choose(select, value) {
      await select.click();
      await app.tap(`option-${value}`);
    },
    /** Drags to each distance in turn, and lets go. */
    async swipeLeft(row, ...distances) {
      const { x, y, width } = await row.boundingBox();
      await page.mouse.move(x + width - 30, y + 30);
      await page.mouse.down();
      for (const distance of distances) {
        await page.mouse.move(x + width - 30 - distance, y + 30, { steps: 12 });
      }
      await page.mouse.up();
    },
    async setPrices(prices) {
      await app.tap('tab-settings', 'open-price-list');
      await id('vat-19').or(id('price-wall-20')).waitFor();
      if (await id('vat-19').isVisible()) await app.tap('vat-19');
      for (const [field, price] of Object.entries(prices)) await id(field).fill(price);
      await app.tap('back', 'tab-calculator');
    },
    async saveAs(label) {
      await app.tap('save-order');
      await id('client-label').fill(label);
      await app.tap('confirm');
      await expect(id('toast')).toBeVisible();
    },
    /** A change is written on a timer of 0 ms, which fires before this one. */
    async restart() {
      await page.evaluate(() => new Promise((done) => setTimeout(done, 20)));
      await page.reload();
    },
  };
  return app;
}

/** Every test fails on a console error. The browser's own notes on failed estimates are not ours. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.location().url.endsWith('/shipping/estimate'))
        errors.push(message.text());
    });
    await page.route('**/favicon.ico', (route) => route.fulfill({ status: 204 }));
    await use(drive(page));
    expect(errors).toEqual([]);
  },
});
