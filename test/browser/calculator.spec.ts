import { storedRows } from '../../dev/sampleUse';
import { expect, test } from './driver';

test('a new line is in view with its quantity selected, ready to type over', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'customer', lines: 5 }));
  const line = await app.add('wall-20');
  const quantity = line.getByTestId('quantity');
  await expect(quantity).toBeFocused();
  await expect(quantity).toHaveJSProperty('selectionEnd', 1);
  await expect(quantity).toHaveJSProperty('selectionStart', 0);
  await expect(line.getByTestId('pallets')).toBeInViewport();
  await page.keyboard.type('12,');
  await expect(quantity).toHaveValue('12,');
  await expect(line.getByTestId('pieces')).toHaveText('120');
});

test('"1.250" offers both readings, and a value that the app set is never questioned', async ({
  app,
}) => {
  await app.start('customer');
  await app.add('partition-12', '1.250', 'pc');
  await expect(app.id('reading-1.25')).toBeVisible();
  await app.tap('reading-1250');
  await expect(app.id('pieces')).toHaveText('1,250');

  await app.id('quantity').fill('99');
  await app.choose(app.id('unit'), 'm2');
  await expect(app.id('pieces')).toHaveText('792');
  await app.tap('keep-pieces');
  await app.restart();
  await expect(app.id('quantity')).toHaveValue('12.375');
  await expect(app.id('pieces')).toHaveText('99');

  await app.choose(app.id('unit'), 'pallet');
  await expect(app.id('keep-pieces')).toContainText('Keep 99 pieces (rounds up to 2 pallets)');
  await app.tap('keep-pieces');
  await expect(app.id('pieces')).toHaveText('140');
});

test('a held stepper repeats, and stops at the end of the range', async ({ app, page }) => {
  await app.start('customer');
  await app.add('wall-20', '6,5');
  await app.id('decrease').hover();
  await page.mouse.down();
  await expect(app.id('quantity')).toHaveValue('0.5');
  await page.mouse.up();
  await expect(app.id('decrease')).toBeDisabled();
  await app.tap('increase');
  await page.waitForTimeout(300);
  await expect(app.id('quantity')).toHaveValue('1.5');
});

test('removing a line and starting again both have Undo', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20', '7');
  for (const taps of [['remove-line'], ['calculator-menu', 'new-calculation']]) {
    await app.tap(...taps);
    await expect(app.text('No products yet')).toBeVisible();
    await app.tap('toast-action');
    await expect(app.id('pieces')).toHaveText('70');
  }
});

test('a 31st line is refused with the reason', async ({ app }) => {
  await app.startWith(await storedRows({ role: 'customer', lines: 30 }));
  await app.tap('add-product', 'product-wall-20');
  await expect(app.id('toast')).toContainText('at most 30 lines');
  await app.tap('back');
  await expect(app.id('line')).toHaveCount(30);
});

test('the catalog leads to a product, its pallets, and a new line', async ({ app, page }) => {
  await app.start('customer');
  await app.tap('tab-catalog');
  await expect(app.text('Sample data')).toBeVisible();
  await expect(app.id(/^catalog-/)).toHaveCount(12);
  await app.tap('catalog-wall-20');
  await expect(page.getByRole('img', { name: 'A 120×120 pallet with 72 blocks' })).toBeVisible();
  await app.tap('add-to-calculation');
  await expect(app.id('pieces')).toHaveText('10');
});

test('a line added from the Catalog tab is in view and ready to type over', async ({ app }) => {
  await app.startWith(await storedRows({ role: 'customer', lines: 5 }));
  await app.tap('tab-catalog', 'catalog-wall-20', 'add-to-calculation');
  await expect(app.line(5).getByTestId('quantity')).toBeFocused();
  await expect(app.line(5).getByTestId('pallets')).toBeInViewport();
});

test('the Pallets screen shares, fills and drops, and leaves the totals as the lines have them', async ({
  app,
  page,
}) => {
  await app.start('customer');
  await app.add('wall-20', '112,1');
  await app.add('partition-10', '23', 'pc');
  await expect(
    page.getByRole('img', { name: 'pallet with 41 blocks: Wall block 20' }),
  ).toBeVisible();
  await app.tap('open-pallets');
  await expect(app.id('pallet-overview')).toContainText(
    /20 pallets to ship.*20,991\.5 kg of blocks · 21,491\.5 kg/,
  );
  await expect(app.id('sharing')).toContainText(
    /Save 1 pallet.*2 part pallets fit on 1.*1,036\.5 kg/,
  );
  await expect(app.id('drop-loose')).toHaveText(['Drop the 41 loose']);

  const wall = app.id('line-pallets').first();
  await expect(wall).toContainText(
    /18 × 60 pieces1,135 kg · 1\.39 m high.*1 × 41 pieces783\.5 kg · 1\.14 m high/,
  );
  await app.text('Fill the last pallet: +19 pieces').click();
  await expect(wall).toContainText('1,140 pieces');
  await expect(app.id('sharing')).toHaveCount(0);
  await app.tap('toast-action', 'drop-loose', 'back');
  await expect(app.id('pieces')).toHaveText(['1,080', '23']);
});

test.describe('on a Romanian phone', () => {
  test.use({ locale: 'ro-RO' });

  test('words and numbers follow the device until Settings says otherwise', async ({ app }) => {
    await app.start('customer');
    await app.add('wall-20', '119.5');
    await expect(app.id('total-kg')).toHaveText('22.107,5');
    await expect(app.id('pallets')).toContainText('20 de paleți de livrat');
    await app.tap('tab-settings', 'language-en');
    await app.restart();
    await expect(app.id('total-kg')).toHaveText('22,107.5');
  });
});

test('a tap outside closes a menu, but not a dialog that holds typed text', async ({
  app,
  page,
}) => {
  await app.startWith(await storedRows({ role: 'customer', lines: 1 }));
  await app.tap('line-menu');
  await app.id('edit-note').waitFor();
  await page.mouse.click(100, 30);
  await expect(app.id('edit-note')).toHaveCount(0);
  await app.tap('line-menu', 'edit-note');
  await app.id('note').fill('Ground floor');
  await page.mouse.click(100, 30);
  await app.tap('confirm');
  await expect(app.id('line-note')).toHaveText('Ground floor');
});
