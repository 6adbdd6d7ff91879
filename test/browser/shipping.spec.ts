import { expect, test } from './driver';

async function openShipping(app, query, area = '10') {
  await app.start('customer', query);
  await app.add('wall-20', area);
  await app.tap('open-shipping');
}

async function estimate(app, address) {
  await app.id('address').fill(address);
  await app.tap('compute-shipping');
}

test('the real server finds a place, asks between namesakes, and refuses nonsense', async ({
  app,
  context,
}) => {
  await openShipping(app);
  await estimate(app, 'str. Morii 3, giroc, TM');
  await expect(app.id('estimate')).toContainText(/300\.00 RON.*Giroc, jud\. Timiș/);

  await estimate(app, 'str. Morii 3, Poiana');
  const place = await app.id('candidate').first().getAttribute('aria-label');
  await app.id('candidate').first().click();
  await expect(app.id('estimate')).toContainText(place);
  await expect(app.id('address')).toHaveValue('str. Morii 3, Poiana');

  await estimate(app, 'qwxzzy');
  await expect(app.text('Address not found')).toBeVisible();
  await context.setOffline(true);
  await estimate(app, 'Arad');
  await expect(app.text('No connection, try again')).toBeVisible();
});

test('each limit and refusal says what to do', async ({ app }) => {
  await openShipping(app, '?shipping=stand-in', '129');
  for (const [address, message] of [
    ['', 'Enter the locality and county.'],
    ['x'.repeat(301), 'at most 300 characters'],
    ['busy', 'Wait a minute'],
    ['far', 'contact sales'],
    ['Lugoj', "With the pallets' own weight, the load needs 2 trucks."],
  ]) {
    await estimate(app, address);
    await expect(app.text(message)).toBeVisible();
  }
});

test('a build without a server says so, and offers to call sales', async ({ app }) => {
  await openShipping(app, '?shipping=none');
  await expect(app.text("Shipping estimates aren't set up")).toBeVisible();
  await expect(app.id('call')).toBeVisible();
});
