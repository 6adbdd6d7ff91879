import { openApp } from '../../../test/support/app';
import { selectDraft } from '../draft/selectors';
import { startNewDraft } from '../draft/thunks';
import { selectDelivery, selectEstimate, selectTrucksWithPallets } from './selectors';
import { editAddress, requestEstimate } from './thunks';

const found = {
  kind: 'found',
  destination: { lat: 45.7, lng: 21.2, distanceKm: '100', place: 'Giroc' },
};

async function withAddress(result, address = ' Giroc ') {
  const locate = jest.fn(async () => result);
  const app = await openApp({ shipping: { locate } });
  const id = app.add('wall-20', '129');
  app.dispatch(editAddress(address));
  return { app, id, locate };
}

test('trucks count the blocks alone, and a change to the lines clears the estimate but not the address', async () => {
  const first = await withAddress(found);
  await first.app.dispatch(requestEstimate());
  const app = await first.app.restart();
  expect(app.select(selectEstimate)).toMatchObject({ trucks: 1, cost: '500.00' });
  expect(app.select(selectTrucksWithPallets)).toBe(2);
  app.type(first.id, '130');
  expect(app.select(selectDelivery)).toEqual({
    address: ' Giroc ',
    destination: null,
    outdated: true,
  });
});

test.each([
  ['the lines', (app, id) => app.type(id, '500')],
  ['the address', (app) => app.dispatch(editAddress('Arad'))],
  ['the calculation', (app) => app.dispatch(startNewDraft())],
])('a reply that arrives after %s changed leaves no cost', async (_name, change) => {
  const { app, id } = await withAddress(found);
  const request = app.dispatch(requestEstimate());
  change(app, id);
  await request;
  expect(app.select(selectEstimate)).toBeNull();
});

test('a failure leaves the draft untouched', async () => {
  const { app } = await withAddress({ kind: 'noConnection' });
  const before = app.select(selectDraft);
  expect(await app.dispatch(requestEstimate())).toEqual({ kind: 'noConnection' });
  expect(app.select(selectDraft)).toBe(before);
});

test.each([
  ['empty', '   '],
  ['tooLong', 'a'.repeat(301)],
])('an address that is %s is not sent', async (kind, address) => {
  const { app, locate } = await withAddress(found, address);
  expect(await app.dispatch(requestEstimate())).toEqual({ kind });
  expect(locate).not.toHaveBeenCalled();
});
