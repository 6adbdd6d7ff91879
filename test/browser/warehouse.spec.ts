import { storedRows } from '../../dev/sampleUse';
import { expect, test } from './driver';

test('the VAT rate is asked once, before the first price, with nothing preselected', async ({
  app,
  page,
}) => {
  await app.start('warehouse');
  await app.tap('tab-calculator');
  await app.add('wall-20', '100');
  await app.tap('unit-price');
  await expect(page.getByRole('radio', { checked: false })).toHaveText([
    '21% (standard rate)',
    '19%',
  ]);
  await app.id('vat-other').fill('0,21');
  await expect(app.id('field-error')).toHaveText('Enter a percentage: 21 for 21%.');
  await app.tap('vat-21');
  await app.id('override').fill('5');
  await app.tap('confirm');
  await expect(app.id('grand-total')).toHaveText('605.00 RON');

  await app.tap('unit-price', 'clear-override', 'set-price');
  await expect(app.id('price-wall-20')).toBeFocused();
  await app.id('price-wall-20').fill('10000');
  await expect(app.id('prices-of-wall-20')).toContainText(/not set.*Enter at most 9,999\.99/);
});

test('a price typed per pallet never becomes a price per piece', async ({ app }) => {
  await app.start('warehouse');
  await app.setPrices({ 'price-wall-20': '5', 'pallet-price-wall-20': '290' });
  await app.add('wall-20', '2', 'pallet');
  await app.tap('unit-price');
  await app.id('override').fill('280');
  await app.tap('confirm');
  await expect(app.id('unit-price')).toContainText('280.00 RON per pallet');
  await app.choose(app.id('unit'), 'pc');
  await expect(app.id('line-value')).toHaveText('10.00 RON');
  await app.tap('toast-action');
  await expect(app.id('line-value')).toHaveText('560.00 RON');
});

test("an interrupted clerk loses nothing, and a reopened order offers today's prices", async ({
  app,
}) => {
  await app.start('warehouse');
  await app.setPrices({ 'price-wall-20': '5' });
  await app.add('wall-20', '100');
  await app.saveAs('Site A');
  await app.tap('calculator-menu', 'new-calculation');
  await app.setPrices({ 'price-wall-20': '6' });
  await app.add('wall-20', '10');

  await app.tap('tab-orders', 'order', 'confirm');
  await expect(app.id('field-error')).toHaveText('Enter a client label.');
  await app.id('client-label').fill('x'.repeat(81));
  await expect(app.id('field-error')).toContainText('at most 80');
  await app.id('client-label').fill('Site B');
  await app.tap('confirm');
  await expect(app.id('open-order')).toContainText(/Site A.*Up to date/);
  await expect(app.id('grand-total')).toHaveText('595.00 RON');

  await app.tap('update-prices');
  await expect(app.id('open-order')).toContainText('Unsaved changes');
  await app.tap('save-order');
  await app.restart();
  await expect(app.id('order')).toContainText([/Site B71\.40 RON/, /Site A714\.00 RON/]);
});

test('orders are searched, filtered, moved through their statuses, renamed and deleted', async ({
  app,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 3 }));
  await app.id('order-search').fill(' SANTIER timisoara');
  await expect(app.id('order')).toHaveCount(1);
  await app.tap('order-status');
  await expect(app.id(/^option-/)).toHaveText(['Quoted', 'Cancelled']);
  await app.tap('option-cancelled', 'toast-action');
  await app.choose(app.id('order-status'), 'quoted');
  await app.id('order-search').clear();
  await app.choose(app.id('status-filter'), 'quoted');
  await expect(app.id('order')).toHaveCount(1);

  await app.tap('order-menu', 'rename-order');
  await app.id('client-label').fill('Bl. 4/A');
  await app.tap('confirm', 'order-menu', 'delete-order');
  await expect(app.text('“Bl. 4/A”')).toBeVisible();
  await app.tap('confirm');
  await expect(app.text('No order matches')).toBeVisible();
  await app.restart();
  await expect(app.id('order')).toHaveCount(2);
});

test('a row that a search empties keeps nothing, and refilled acts on its new order', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 12 }));
  await app.id('order-search').fill('no such client');
  await expect(app.text('No order matches')).toBeInViewport();
  await expect(page.getByTestId('order')).toHaveCount(0);
  await expect(page.getByText(/Reșița/)).toHaveCount(0);
  await expect(app.id(/^(open|order-status|order-menu)$/)).toHaveCount(0);

  await app.id('order-search').fill('resita');
  await expect(app.id('order-menu')).toHaveAccessibleName('More for Garaj Reșița 4');
  await app.choose(app.id('order-status'), 'quoted');
  await app.id('order-search').fill('deva');
  await expect(app.id('order')).toContainText(/Gard Deva 5.*Draft/);
  await app.swipeLeft(app.id('order'), 150);
  await expect(app.text('“Gard Deva 5”')).toBeVisible();
  await app.tap('confirm');
  await app.text('Show all').click();
  await expect(app.id('order-count')).toHaveText('11 orders');
  await app.choose(app.id('status-filter'), 'quoted');
  await app.tap('order');
  await expect(app.id('open-order')).toContainText('Garaj Reșița 4');
});

test('a search typed right after launch finds the oldest orders', async ({ app }) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 500 }));
  await app.id('order-search').fill('santier timisoara 1');
  await expect(app.text(/^Șantier/)).toHaveText([/ 316$/, / 190$/, / 127$/, / 1$/]);
});

test('the list scrolls to the oldest order, keeps its place, and a search returns to the top', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 80 }));
  const oldest = app.text(/^Șantier Timișoara 1$/);
  await app.id('order').nth(2).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await oldest.click();
  await expect(app.id('open-order')).toContainText('Șantier Timișoara 1');
  await app.tap('tab-orders');
  await expect(oldest).toBeInViewport();
  await app.id('order-search').fill('ar');
  await expect(app.text('Hală Sânnicolau 80')).toHaveCount(0);
  await expect(app.id('order').first()).toBeInViewport();
});

test('a long order is whole and in its place after another tab, and the next opens at its top', async ({
  app,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 12, orders: 2 }));
  await app.tap('tab-calculator');
  await expect(app.id('line')).toHaveCount(12);
  const pieces = await app.id('pieces').allTextContents();
  const lookAtOrders = async () => {
    await app.tap('tab-orders');
    await app.choose(app.id('status-filter'), 'draft');
  };
  const lookAtSettings = async () => {
    await app.tap('tab-settings');
    await app.tap('language-ro');
    await app.tap('language-en');
  };
  await lookAtOrders();
  await app.tap('tab-calculator');
  await expect(app.id('pieces')).toHaveText(pieces);

  await app.line(6).scrollIntoViewIfNeeded();
  const place = await app.line(6).boundingBox();
  for (const lookAway of [lookAtOrders, lookAtSettings]) {
    await lookAway();
    await expect(app.page.getByTestId('pieces')).not.toHaveCount(12);
    await app.tap('tab-calculator');
    expect(await app.line(6).boundingBox()).toEqual(place);
    await expect(app.id('pieces')).toHaveText(pieces);
    expect(await app.line(6).boundingBox()).toEqual(place);
  }

  await lookAtOrders();
  await app.text('Șantier Timișoara 1').click();
  await expect(app.id('line')).toHaveCount(12);
  await expect(app.line(0)).toBeInViewport({ ratio: 1 });
  await expect(app.id('quantity').first()).toHaveValue('11');
});

test('a new line that was left alone does not take the focus again after another tab', async ({
  app,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 8, orders: 1 }));
  await app.tap('tab-calculator');
  await app.tap('add-product');
  await app.tap('product-wall-20');
  await expect(app.id('quantity').last()).toBeFocused();
  await expect(app.id('pieces').last()).toBeInViewport();
  await app.line(0).scrollIntoViewIfNeeded();
  await app.tap('tab-orders');
  await expect(app.page.getByTestId('pieces')).not.toHaveCount(9);
  await app.tap('tab-calculator');
  await expect(app.id('pieces')).toHaveCount(9);
  await expect(app.id('quantity').last()).not.toBeFocused();
  await expect(app.line(0)).toBeInViewport();
});

test('the 501st order is refused with the reason', async ({ app }) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 500 }));
  await app.tap('tab-calculator', 'calculator-menu', 'save-copy', 'confirm');
  await expect(app.id('refusal')).toContainText('at most 500 orders');
});

test('a customer sees no price or order, and switching back finds them all', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 1 }));
  await app.tap('tab-calculator', 'open-summary');
  await expect(app.id('summary')).toContainText('RON');
  await expect(page.getByTestId(/whatsapp|^call$|open-shipping/)).toHaveCount(0);

  await app.tap('back', 'tab-settings', 'change-role');
  for (const tap of [
    'role-customer',
    'open-pallets',
    'back',
    'open-summary',
    'back',
    'tab-settings',
    'tab-catalog',
    'catalog-wall-20',
  ]) {
    await app.tap(tap);
    await expect(page.locator('body')).not.toContainText(
      /RON|VAT|[Pp]rice|Order|Șantier|Depozitul/,
    );
  }
  await app.tap('back', 'tab-settings', 'change-role', 'role-warehouse');
  await expect(app.id('order')).toContainText(/Șantier.*70\.03 RON/);
});

test("a line saved without a price takes today's on request, and the others keep theirs", async ({
  app,
}) => {
  await app.start('warehouse');
  await app.setPrices({ 'price-wall-20': '5' });
  await app.add('wall-20', '10');
  await app.add('wall-15', '10');
  await app.saveAs('Site A');
  await app.setPrices({ 'price-wall-20': '9', 'price-wall-15': '4' });
  await app.tap('use-todays-price');
  await expect(app.id('line-value')).toHaveText(['50.00 RON', '40.00 RON']);
});

test('a short or withdrawn swipe neither deletes nor opens an order, and a tap then opens it', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 1, orders: 1 }));
  for (const distances of [[50], [150, 0]]) {
    await app.swipeLeft(app.id('order'), ...distances);
    await page.waitForTimeout(1000);
    await expect(app.id(/^(confirm|line)$/)).toHaveCount(0);
  }
  await app.tap('order');
  await expect(app.id('line')).toHaveCount(1);
});
