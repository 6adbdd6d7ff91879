import { storedRows } from '../../dev/sampleUse';
import { breakStorage } from './breakStorage';
import { expect, test } from './driver';

const oneLine = () => storedRows({ role: 'customer', lines: 1 });

test('a failed read stops at Retry, which then finds everything', async ({ app, page }) => {
  await page.addInitScript(breakStorage, 'getItem');
  await app.startWith(await oneLine());
  await expect(app.text('Your saved data could not be read')).toBeVisible();
  await page.evaluate('mendStorage()');
  await app.tap('retry');
  await expect(app.id('pieces')).toHaveText('170');
});

test('a newer format stops the app and is left as it is', async ({ app, page }) => {
  const rows = (await oneLine()).set('zidar:prices', '{"version":2}');
  await app.startWith(rows);
  await expect(app.text('Your data is from a newer version')).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(Object.fromEntries(rows));
});

test('a corrupt row is reported, and the rest loads', async ({ app }) => {
  await app.startWith((await oneLine()).set('zidar:settings', '{"vers'));
  await expect(app.id('damaged')).toContainText('Damaged data was set aside: the settings.');
  await app.tap('role-customer');
  await expect(app.id('pieces')).toHaveText('170');
});

test('a failed write is shown, and Retry stores the change', async ({ app, page }) => {
  await app.startWith(await oneLine());
  await page.evaluate(breakStorage, 'setItem');
  await app.tap('increase');
  await expect(app.id('write-failed')).toBeVisible();
  await page.evaluate('mendStorage()');
  await app.tap('retry');
  await expect(app.id('write-failed')).toHaveCount(0);
  await app.restart();
  await expect(app.id('pieces')).toHaveText('180');
});

test('a line whose product has left the catalog says so on every screen that counts it', async ({
  app,
}) => {
  const rows = await oneLine();
  await app.startWith(
    rows.set('zidar:customerDraft', rows.get('zidar:customerDraft').replace('wall-20', 'wall-99')),
  );
  await expect(app.id('line-error')).toContainText('no longer in the catalog');
  await app.tap('open-pallets');
  await expect(app.id('pallet-overview')).toContainText('1 line is left out');
  await app.tap('back', 'open-summary');
  await expect(app.id('omitted')).toContainText('wall-99');
  await expect(app.id('pdf')).toBeDisabled();
});
