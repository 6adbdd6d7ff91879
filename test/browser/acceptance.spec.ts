import { expect, test } from './driver';
import { catchLinks, printedPdf } from './sharing';

test('1. square metres to pieces', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20', '12.5');
  await expect(app.id('pieces')).toHaveText('125');
  await expect(app.id('line-kg')).toHaveText('2,312.5 kg');
});

test('2. pallet layout', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20', '130', 'pc');
  await expect(app.id('pallets')).toContainText('2 full pallets + 10 loose');
  await expect(app.id('pallets')).toContainText('3 pallets to ship');
});

test('3. switching pallet size', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20', '130', 'pc');
  await app.choose(app.id('pallet-size'), '120x120');
  await expect(app.id('pallets')).toContainText('1 full pallet + 58 loose');
  await expect(app.id('total-120x120')).toHaveText('2');
});

test('4. totals across lines', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20', '12,5');
  await app.add('wall-15', '4.4');
  await app.add('foundation-30', '3', 'm3');
  await expect(app.id('pieces')).toHaveText(['125', '55', '80']);
  await expect(app.id('total-pieces')).toHaveText('260');
  await expect(app.id('total-kg')).toHaveText('5,158.5');
  await expect(app.id('more-totals')).toContainText(/26\.90 m².*6\.16 m³/);
});

test('5. warehouse price', async ({ app }) => {
  await app.start('warehouse');
  await app.setPrices({ 'price-wall-20': '5.00' });
  await app.add('wall-20', '100');
  await expect(app.id('grand-total')).toHaveText('595.00 RON');
});

test('6. missing price', async ({ app }) => {
  await app.start('warehouse');
  await app.setPrices({ 'price-wall-20': '5' });
  await app.add('wall-20', '100');
  await app.add('wall-15', '10');
  await expect(app.id('grand-total')).toHaveText('incomplete');
  await app.tap('open-summary', 'pdf');
  expect((await printedPdf(app)).text).toMatch(
    /500\.00 RON.*Wall block 15.*price on request.*Total with VAT incomplete/,
  );
});

test('7. saving and deleting orders', async ({ app }) => {
  await app.start('warehouse');
  await app.tap('new-order');
  await app.add('wall-20', '100');
  await app.saveAs('Site A');
  await app.tap('tab-orders');
  await expect(app.id('order')).toContainText(/Site A.*incomplete.*100 pieces.*Draft/);

  await app.swipeLeft(app.id('order'), 200);
  await expect(app.text('The order for “Site A” will be deleted')).toBeVisible();
  await app.tap('confirm');
  await expect(app.text('No saved orders')).toBeVisible();
});

test('8. shipping estimate', async ({ app }) => {
  await app.start('customer', '?shipping=stand-in');
  await app.add('wall-20', '10');
  await app.tap('open-shipping');
  await app.id('address').fill('Lugoj');
  await app.tap('compute-shipping');
  await expect(app.id('estimate')).toContainText(/100 km.*Trucks1.*estimate.*500\.00 RON/);

  await app.tap('back', 'increase');
  await expect(app.id('estimate-outdated')).toBeVisible();
  await app.tap('open-shipping');
  await expect(app.id('address')).toHaveValue('Lugoj');
  await expect(app.id('estimate')).toHaveCount(0);
});

test('9. shipping offline', async ({ app, context }) => {
  await app.start('customer', '?shipping=stand-in');
  await app.add('wall-20', '10');
  await app.tap('open-shipping');
  await app.id('address').fill('Lugoj');
  await context.setOffline(true);
  await app.tap('compute-shipping');
  await expect(app.text('No connection, try again')).toBeVisible();
  await context.setOffline(false);
  await app.tap('back');
  await expect(app.id('pieces')).toHaveText('100');
});

test('10. WhatsApp request', async ({ app }) => {
  const links = await catchLinks(app);
  await app.start('customer');
  await app.add('wall-20', '13');
  await app.add('pillar-30', '128');
  await app.tap('open-summary');
  await app.id('whatsapp').dblclick();
  await expect
    .poll(() => links.map(({ host, pathname }) => host + pathname))
    .toEqual(['wa.me/447700900123']);
  expect(links[0].searchParams.get('text').split('\n').slice(1)).toEqual([
    'Wall block 20 – 130 pc, 3 × 120×80',
    'Pillar block 30 – 128 pc, 2 × 120×120',
    'Total: 4,773 kg',
  ]);
});

test('11. PDF', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-03-04T12:00:00');
  await app.start('customer');
  await app.add('wall-20', '13');
  await app.tap('open-summary', 'pdf');
  const pdf = await printedPdf(app);
  expect(pdf).toMatchObject({
    size: [595, 842],
    drawings: 2,
    fileName: 'zidar-estimate-2027-03-04',
  });
  expect(pdf.pages).toEqual([
    expect.stringMatching(/4 Mar 2027.*Wall block 20.*Pieces 130.*Weight 2,405 kg.*Sample data/),
  ]);
});

test('12. invalid quantity', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-15', '2');
  const line = await app.add('wall-20', '1.5', 'pallet');
  await expect(line.getByTestId('line-error')).toContainText('whole number');
  await expect(app.id('total-pieces')).toHaveText('25');
  await expect(app.id('left-out')).toHaveText('1 line is left out of the totals');
});
