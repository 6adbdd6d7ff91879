import { expect, test } from './driver';
import { enterHouse, fillRow } from './house';

test.describe('at 320 px in Romanian', () => {
  test.use({ locale: 'ro-RO', viewport: { width: 320, height: 568 } });

  test('a whole house survives a restart, and its rows reopen for editing', async ({ app }) => {
    await app.start('customer');
    await enterHouse(app);
    await app.restart();
    await expect(app.id('pieces')).toHaveText(['1.121', '216', '518', '128']);
    await expect(app.id(/^total-/)).toHaveText(['1.983', '34.528,5', '24', '8']);
    await expect(app.line(0)).toContainText(/Exterior.*include 53 pentru pierderi/);

    await app.line(0).getByTestId('measure').click();
    await expect(app.id('working')).toHaveText('100,80 pereți + 20,00 frontoane − 14,07 goluri');
    await fillRow(app, 'gable', '8', '2,5', '1');
    await app.tap('use-area');
    await expect(app.line(0).getByTestId('quantity')).toHaveValue('96,73');
  });
});

test("from first launch, one wall's block count is on its line after five taps", async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.tap('role-customer', 'add-product', 'product-wall-20', 'measure');
  await expect(app.id('wall-length')).toBeFocused();
  await page.keyboard.type('6\n3', { delay: 50 });
  await expect(app.id('measured')).toContainText('180 pieces');
  await app.tap('use-area');
  await expect(app.id('pieces')).toHaveText('180');
});

test('faults are shown at their cause, and leaving asks about changes', async ({ app }) => {
  await app.start('customer');
  await app.add('foundation-30');
  await app.tap('measure');
  await fillRow(app, 'wall', '36');
  await app.tap('use-area');
  await expect(app.id('row-error')).toHaveText('Height: Enter a number.');

  await app.id('wall-height').fill('60');
  await expect(app.id('row-error')).toContainText('looks like centimetres');
  await app.tap('reading-0.6');
  await expect(app.id('wall-row')).toContainText('3 courses, 0.75 m high');
  await app.tap('whole-courses');
  await expect(app.id('measured')).toContainText('173 pieces');

  await app.tap('add-door');
  await app.id('opening-count').fill('20');
  await expect(app.id('openings-error')).toBeVisible();
  await app.tap('back', 'discard');
  await expect(app.id('pieces')).toHaveText('8');
});

test('a duplicate keeps the rows, and typing lets go of them with Undo', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-20');
  await app.tap('measure');
  await fillRow(app, 'wall', '6', '3');
  await app.tap('use-area', 'waste');
  await app.id('waste-other').fill('51');
  await expect(app.id('field-error')).toHaveText('Enter at most 50.');
  await app.id('waste-other').fill('7,5');
  await app.tap('confirm', 'line-menu', 'duplicate-line');

  await app.line(1).getByTestId('quantity').fill('4');
  await expect(app.id('measure')).toContainText(['Measured walls', 'Measure walls']);
  await app.tap('toast-action');
  await expect(app.id('pieces')).toHaveText(['194', '194']);
});
