import { storedRows } from '../../dev/sampleUse';
import { expect, test } from './driver';
import { catchLinks, printedPdf } from './sharing';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the screen, the PDF and the WhatsApp text agree on every figure that they share', async ({
  app,
}) => {
  const links = await catchLinks(app);
  await app.startWith(await storedRows({ role: 'customer', lines: 3 }), '?shipping=stand-in');
  await app.tap('open-shipping');
  await app.id('address').fill('Lugoj');
  await app.tap('compute-shipping', 'back', 'open-summary', 'whatsapp', 'pdf');

  const screen = await app.id('summary').innerText();
  const { text: pdf } = await printedPdf(app);
  const message = links[0].searchParams.get('text');
  const figuresIn = (text) => text.match(/\d+(?:[,.]\d+)*/g);
  expect(figuresIn(pdf)).toEqual(expect.arrayContaining(figuresIn(screen)));
  expect(figuresIn(screen)).toEqual(expect.arrayContaining(figuresIn(message)));
  for (const text of [screen, pdf, message]) {
    expect(text).toMatch(
      /block 20.*170.*3 × 120×80.*block 25.*1,392.*26 × 120×80.*block 30.*2,438.*51 × 120×80.*84,621\.8 kg/s,
    );
    expect(text.match(/[\d,.]+ RON/g)).toEqual(['2,000.00 RON']);
  }
});

test("a warehouse's long PDF repeats its header, splits no row, and has the screen's total", async ({
  app,
}) => {
  await app.startWith(await storedRows({ role: 'warehouse', lines: 30, orders: 1 }));
  await app.tap('tab-calculator');
  const total = await app.id('grand-total').innerText();
  await app.tap('open-summary', 'pdf');
  const { pages, text } = await printedPdf(app);
  expect(text).toMatch(
    /Depozitul de probă SRL \+44 7700 900456.*Șantier Timișoara 1.*Etaj 1.*for waste \(5%\).*Net.*VAT 19%/,
  );
  expect(text).toContain(`Total with VAT ${total}`);

  const tablePages = pages.filter((page) => page.includes(' mm'));
  expect(tablePages.length).toBeGreaterThan(1);
  expect(text.match(/per piece/g)).toHaveLength(30);
  for (const page of tablePages) {
    expect(page).toContain('Product Pieces Weight Pallets');
    expect(page.match(/per piece/g)).toHaveLength(page.match(/ mm [\d,.]+ m²/g).length);
  }
});

for (const text of [
  'Popescu & Fiii #4',
  'Bl. 4/A',
  '<script>alert(1)</script>',
  'ăâîșț',
  'Casa 😀',
]) {
  test(`${text} stays text as a label and as an address`, async ({ app }) => {
    const links = await catchLinks(app);
    await app.startWith(await storedRows({ role: 'warehouse', lines: 1 }));
    await app.tap('tab-calculator');
    await app.saveAs(text);
    await app.tap('open-summary', 'pdf');
    expect(await printedPdf(app)).toMatchObject({
      pageText: expect.stringContaining(text),
      // An emoji reaches the PDF's own text only on a machine that has a font for it.
      text: expect.stringContaining(`Client ${text.replace('😀', '')}`),
      fileName: expect.stringMatching(/^zidar-quote-[a-z0-9-]+$/),
      scripts: 0,
    });

    await app.tap('back', 'tab-settings', 'change-role', 'role-customer', 'open-shipping');
    await app.id('address').fill(text);
    await app.tap('back', 'open-summary', 'whatsapp');
    await expect
      .poll(() => links[0]?.searchParams.get('text').split('\n').at(-1))
      .toBe(`Destination: ${text}`);
  });
}

test('a line that is left out is named, and nothing is shared before the user agrees', async ({
  app,
  page,
}) => {
  const links = await catchLinks(app);
  await app.start('customer');
  await app.add('wall-20', '10');
  await app.add('wall-15', '0');
  await app.tap('open-summary');
  await expect(app.id('omitted')).toContainText('Line 2 · Wall block 15');
  await app.tap('whatsapp', 'cancel', 'pdf');
  await expect(app.text('Share without 1 line?')).toBeVisible();
  expect([links, await page.locator('iframe').count()]).toEqual([[], 0]);
  await app.tap('confirm');
  expect((await printedPdf(app)).text).toContain(
    'Not included in the totals Line 2 · Wall block 15',
  );
});

test('the PDF gives each line one number, also after a line that is left out', async ({ app }) => {
  await app.start('customer');
  await app.add('wall-15', '0');
  await app.add('wall-20', '1');
  await app.add('wall-25', '1');
  await app.tap('open-summary', 'pdf', 'confirm');
  expect((await printedPdf(app)).text).toMatch(
    /2 Wall block 20.*3 Wall block 25.*Line 1 · Wall block 15.*2\. Wall block 20.*3\. Wall block 25.*lines 2, 3\./,
  );
});

test('Call sales opens the dialler', async ({ app }) => {
  const links = await catchLinks(app);
  await app.startWith(await storedRows({ role: 'customer', lines: 1 }));
  await app.tap('open-summary', 'call');
  await expect.poll(() => links.map(String)).toEqual(['tel:+447700900123']);
});

test('without WhatsApp or a dialler there is Copy, and a failed PDF says so', async ({
  app,
  page,
}) => {
  await app.startWith(
    await storedRows({ role: 'customer', lines: 1 }),
    '?whatsapp=missing&dialler=missing&pdf=failing',
  );
  await app.tap('open-summary');
  for (const [button, message, copied] of [
    ['whatsapp', 'WhatsApp is not installed', 'Wall block 20 – 170 pc'],
    ['call', '+44 7700 900123', '+44 7700 900123'],
  ]) {
    await app.tap(button);
    await expect(app.id('toast')).toContainText(message);
    await app.tap('toast-action');
    await expect(app.id('toast')).toContainText('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(copied);
  }
  await app.tap('pdf');
  await expect(app.id('toast')).toContainText('The PDF could not be made');
});
