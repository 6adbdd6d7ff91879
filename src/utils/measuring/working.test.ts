import { aProduct, aRow } from '../../../test/support/lines';
import { product } from '../../../test/support/sample';
import { toPieces } from '../calculation/convert';
import { newMeasurement } from './measurement';
import { readRow } from './readRow';
import { workMeasurement, workRow } from './working';

const block = aProduct();

test.each([
  [true, 216],
  [false, 173],
])('a 36 m plinth 0.6 m high, whole courses %s, is %i blocks', (wholeCourses, pieces) => {
  const foundation = product('foundation-30');
  const working = workMeasurement({ rows: [aRow('wall', '36', '0,6')], wholeCourses }, foundation);
  expect(toPieces(working.quantity, working, foundation)).toBe(pieces);
});

test('whole courses start on for foundation blocks only', () => {
  expect(newMeasurement(product('foundation-30')).wholeCourses).toBe(true);
  expect(newMeasurement(product('wall-20')).wholeCourses).toBe(false);
});

test.each([
  [{ heightMm: 200 }, '0.6', { count: '3', heightM: '0.6' }],
  [{ heightMm: 200 }, '0.6001', { count: '4', heightM: '0.8' }],
  [{ heightMm: 190, mortarJointMm: 10 }, '2.8', { count: '14', heightM: '2.8' }],
])('courses of %j in %s m', (figures, height, courses) => {
  expect(workRow(aRow('wall', '1', height), aProduct(figures), true).courses).toEqual(courses);
});

test.each([
  ['2', '128'],
  ['2,1', '144'],
])('16 pillars of %s m are %s pieces', (height, quantity) => {
  const measurement = { rows: [aRow('pillar', '', height, 16)], wholeCourses: false };
  expect(workMeasurement(measurement, product('pillar-30'))).toMatchObject({
    quantity,
    unit: 'pc',
  });
});

test('the area is not rounded, and a blank row is passed over', () => {
  const rows = [aRow('gable', '3.33', '2.55'), ...newMeasurement(block).rows];
  expect(workMeasurement({ rows, wholeCourses: true }, block)).toMatchObject({
    quantity: '4.24575',
    problem: null,
  });
});

test.each([
  ['nothingMeasured', []],
  ['invalidRows', [aRow('wall', '3', '3'), aRow('wall', '3', '')]],
  ['invalidRows', [aRow('wall', '3', '3', '1,5')]],
  ['invalidRows', [aRow('wall', '3', '2.800')]],
  ['openingsTooLarge', [aRow('wall', '2', '2'), aRow('opening', '2', '2,1')]],
  ['tooLarge', [aRow('wall', '100', '10', 101)]],
])('%s is refused', (problem, rows) => {
  expect(workMeasurement({ rows, wholeCourses: false }, block).problem).toBe(problem);
});

test.each([
  [aRow('wall', '10', '280'), 'height', ['2.8', '280']],
  [aRow('wall', '10', '2800'), 'height', ['2.8', '2800']],
  [aRow('wall', '850', '3'), 'width', ['8.5', '850']],
  [aRow('opening', '90', '2'), 'width', ['0.9', '90']],
])(
  'a size that is not in metres is questioned until a reading is picked (%#)',
  (row, field, readings) => {
    expect(readRow(row).problems).toEqual({ [field]: { kind: 'notMetres', readings } });
    for (const reading of readings)
      expect(readRow({ ...row, [field]: reading }).status).toBe('valid');
  },
);
