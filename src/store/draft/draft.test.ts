import { openApp, openWarehouse } from '../../../test/support/app';
import { aRow } from '../../../test/support/lines';
import { rolePicked } from '../settings/slice';
import { appendRow, removeRow, selectMeasurement } from './measuring';
import { selectBill, selectTotals, selectWorkedLines } from './selectors';
import { duplicateLine, removeLine, startNewDraft } from './thunks';

const measurement = { rows: [aRow('wall', '10', '2,8')], wholeCourses: false };

test('a new line starts at 1: in m² for a customer, and in pieces for a pillar or a warehouse', async () => {
  const app = await openApp();
  app.add('foundation-30');
  app.add('pillar-25');
  expect(app.lines()).toMatchObject([
    { unit: 'm2', quantity: '1', palletSize: '120x120' },
    { unit: 'pc' },
  ]);
  app.dispatch(rolePicked('warehouse'));
  app.add('wall-20');
  expect(app.lines()).toMatchObject([{ unit: 'pc' }]);
});

test('a 31st line is refused, whether added, duplicated or brought back by Undo', async () => {
  const app = await openApp();
  const ids = Array.from({ length: 30 }, () => app.add('wall-20'));
  expect(app.add('wall-20')).toBeNull();
  app.dispatch(duplicateLine(ids[0]));
  expect(app.state().notice.message).toBe('calculator.tooManyLines');
  app.dispatch(removeLine(ids[0]));
  app.add('wall-15');
  await app.undo();
  expect(app.lines()).toHaveLength(30);
});

test('one Undo brings back every line removed in a row, each in its place', async () => {
  const app = await openApp();
  const ids = ['1', '2', '3'].map((quantity) => app.add('wall-20', quantity));
  const before = app.lines();
  app.dispatch(removeLine(ids[0]));
  app.dispatch(removeLine(ids[1]));
  await app.undo();
  await app.undo();
  expect(app.lines()).toEqual(before);
});

test('a new calculation can be undone until it has work of its own', async () => {
  const app = await openApp();
  app.add('wall-20', '3');
  app.dispatch(startNewDraft());
  await app.undo();
  expect(app.select(selectTotals).pieces).toBe(30);
  app.dispatch(startNewDraft());
  app.add('wall-20', '9');
  await app.undo();
  expect(app.select(selectTotals).pieces).toBe(90);
});

test.each([
  [{ kind: 'quantity', quantity: { typed: '3' } }, '5'],
  [{ kind: 'step', step: 1 }, '5'],
  [{ kind: 'unit', unit: 'pc' }, '5'],
  [{ kind: 'exactPieces', pieces: 300 }, '0'],
])('%j lets go of the rows, with Undo', async (edit, wastePercent) => {
  const app = await openApp();
  const id = app.add('wall-20');
  app.edit(id, { kind: 'measurement', measurement });
  app.edit(id, { kind: 'waste', wastePercent: '5' });
  app.edit(id, edit);
  expect(app.lines()).toMatchObject([{ measurement: null, wastePercent }]);
  app.edit(id, { kind: 'note', note: 'Ground floor' });
  await app.undo();
  expect(app.select(selectWorkedLines)).toMatchObject([
    { line: { measurement, note: 'Ground floor' }, figures: { pieces: 294, wastePieces: 14 } },
  ]);
});

test('a line holds 50 rows, and rows not yet used survive a restart', async () => {
  const app = await openApp();
  const id = app.add('wall-20');
  for (let row = 0; row < 50; row++) app.dispatch(appendRow(id, 'door'));
  expect(app.state().notice.message).toBe('measure.tooManyRows');
  app.dispatch(removeRow(id, 7));
  await app.undo();
  expect((await app.restart()).select(selectMeasurement, id).rows).toHaveLength(50);
});

test('a price typed per pallet is cleared by a change of unit, with Undo', async () => {
  const app = await openWarehouse();
  const id = app.add('wall-20', '2');
  app.edit(id, { kind: 'unit', unit: 'pallet' });
  app.edit(id, { kind: 'override', price: { amount: '280', basis: 'pallet' } });
  for (const [edit, net] of [
    [{ kind: 'unit', unit: 'pc' }, '10.00'],
    [{ kind: 'measurement', measurement }, '1400.00'],
  ]) {
    app.edit(id, edit);
    expect(app.select(selectBill).net).toBe(net);
    await app.undo();
    expect(app.select(selectBill).net).toBe('560.00');
  }
});

test('a keystroke leaves the other lines as they were, so that they do not render', async () => {
  const app = await openApp();
  const id = app.add('wall-20', '1');
  app.add('wall-15', '1');
  const other = app.select(selectWorkedLines)[1];
  app.type(id, '12');
  expect(app.select(selectWorkedLines)[1]).toBe(other);
});
