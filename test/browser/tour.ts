import { storedRows } from '../../dev/sampleUse';
import { breakStorage } from './breakStorage';
import { enterHouse, fillRow } from './house';

// Walks through every screen and state. `stop` takes its name and the taps to it.

async function customerTour(app, stop) {
  await app.page.goto('/?whatsapp=missing');
  await app.id('role-customer').waitFor();
  await stop('role-picker');
  await stop('calculator-empty', 'role-customer');
  await stop('picker', 'add-product');
  await stop('catalog', 'back', 'tab-catalog');
  await stop('product', 'catalog-foundation-30');
  await stop('settings', 'back', 'tab-settings');

  await app.tap('tab-calculator');
  await enterHouse(app);
  await app.line(0).getByTestId('measure').click();
  await stop('measure');
  await app.tap('back');
  await app.line(0).evaluate((line) => line.scrollIntoView({ block: 'end' }));
  await stop('calculator');
  await stop('pallets', 'open-pallets');
  await app.id('fill-pallet').first().scrollIntoViewIfNeeded();
  await stop('pallets-of-a-line');

  await app.tap('back', 'open-shipping');
  for (const [name, address, result] of [
    ['shipping-ambiguous', 'Poiana', 'candidate'],
    ['shipping-not-found', 'qwxzzy', 'shipping-error'],
    ['shipping', 'Lugoj', 'estimate'],
  ]) {
    await app.id('address').fill(address);
    await app.tap('compute-shipping');
    await app.id(result).first().waitFor();
    await stop(name);
  }
  await stop('summary', 'back', 'open-summary');
  await stop('summary-no-whatsapp', 'whatsapp');
  await app.tap('toast-close', 'back');

  const line = app.line(0);
  await line.getByTestId('waste').click();
  await stop('waste');
  await app.tap('cancel');
  await line.getByTestId('unit').click();
  await stop('unit-list');
  await stop('keep-pieces', 'option-pallet');
  await line.getByTestId('quantity').fill('1.250');
  await stop('ambiguous-quantity');
  await stop('summary-short', 'open-summary', 'pdf');
  await app.tap('fix-lines');
  await line.getByTestId('measure').click();
  await fillRow(app, 'wall', '10', '280');
  await stop('measure-error', 'use-area');
  await stop('measure-leave', 'back');
  await app.tap('discard');
  await app.line(3).getByTestId('measure').click();
  await stop('measure-pillars');
}

async function warehouseTour(app, stop) {
  await app.start('warehouse');
  await stop('orders-empty');
  await stop('settings', 'tab-settings');
  await stop('vat-question', 'open-price-list');
  await app.tap('vat-21');
  await app.id('price-wall-20').fill('5,35');
  await app.id('pallet-price-wall-15').fill('1.250');
  await stop('price-list');

  await app.tap('back', 'tab-calculator');
  await app.add('wall-20', '1121');
  await stop('calculator');
  await stop('line-menu', 'line-menu');
  await stop('note', 'edit-note');
  await stop('own-price', 'cancel', 'unit-price');
  await stop('save', 'cancel', 'save-order', 'confirm');
  await app.tap('cancel');
  await app.saveAs('Șantier Giroc');
  await stop('summary', 'open-summary');
  await stop('menu', 'back', 'calculator-menu');

  await app.tap('new-calculation');
  await app.add('partition-10', '100000', 'pallet');
  await app.add('pillar-30', '100000', 'pallet');
  await stop('calculator-huge');
  await stop('unsaved-work', 'tab-orders', 'order');
  await app
    .id('client-label')
    .fill('Ansamblul rezidențial de pe Calea Torontalului, etapa a doua, corpurile A și B');
  await stop('orders', 'confirm', 'tab-orders');
  await app.id('order-status').first().click();
  await stop('status-list');
  await app.tap('option-quoted');
  await app.id('order-menu').first().click();
  await stop('delete', 'delete-order');
  await app.tap('keep-order');
  await app.id('order-search').fill('Arad');
  await stop('orders-no-match');
  await stop('vat-change', 'tab-settings', 'change-vat');
  await stop('older-prices', 'vat-19', 'tab-calculator');
}

async function failureTour(app, stop) {
  const rows = await storedRows({ role: 'customer', lines: 1 });
  rows.set('zidar:prices', '{').set('zidar:order:1', '{');
  rows.set('zidar:customerDraft', rows.get('zidar:customerDraft').replace('wall-20', 'wall-99'));
  await app.page.addInitScript(breakStorage, 'getItem');
  await app.startWith(rows, '?shipping=none');
  await app.id('retry').waitFor();
  await stop('read-failed');
  await app.page.evaluate('mendStorage()');
  await app.tap('retry');
  await app.id('damaged').waitFor();
  await stop('damaged');
  await app.id('damaged').getByRole('button').click();
  await stop('shipping-not-set-up', 'open-shipping');
  await app.page.evaluate(breakStorage, 'setItem');
  await stop('write-failed', 'back', 'remove-line');
}

export const TOURS = { customer: customerTour, warehouse: warehouseTour, failure: failureTour };
