import Big from 'big.js';
import { toDecimal, type Decimal } from '../numbers/decimal';
import { checkEntry, readEntry, type Checked, type NumberProblem } from '../numbers/entry';
import { fieldsOf, type Row, type RowField } from './measurement';

const MAX_METRES = '100000';
const MAX_COUNT = '10000';
/** Typed sizes above these are more likely centimetres than metres. */
const USUAL_LENGTH_M = 150;
const USUAL_HEIGHT_M = 15;

export type RowProblems = Partial<Record<RowField, NumberProblem>>;

export type RowReading =
  | { status: 'blank' }
  | { status: 'invalid'; problems: RowProblems }
  | { status: 'valid'; values: Record<RowField, Decimal> };

function checkField(row: Row, field: RowField): Checked {
  const entry = row[field];
  if (field === 'count') return checkEntry(entry, { max: MAX_COUNT, maxPlaces: 0 });

  const size = checkEntry(entry, { max: MAX_METRES });
  const usual = field === 'width' && row.kind !== 'opening' ? USUAL_LENGTH_M : USUAL_HEIGHT_M;
  if (size.kind !== 'value' || typeof entry === 'string' || Big(size.value).lte(usual)) return size;

  const fromCentimetres = Big(size.value).times('0.01');
  const metres = fromCentimetres.gt(usual) ? fromCentimetres.times('0.1') : fromCentimetres;
  return { kind: 'notMetres', readings: [toDecimal(metres), size.value] };
}

/** A row with no size typed is blank, and is passed over. One with some is half filled in. */
export function readRow(row: Row): RowReading {
  const untouchedCount = typeof row.count === 'string' || readEntry(row.count).kind === 'empty';
  if (untouchedCount && [row.width, row.height].every((size) => readEntry(size).kind === 'empty')) {
    return { status: 'blank' };
  }
  const values = { width: '0', height: '0', count: '0' };
  const problems: RowProblems = {};
  for (const field of fieldsOf(row.kind)) {
    const checked = checkField(row, field);
    if (checked.kind === 'value') values[field] = checked.value;
    else problems[field] = checked;
  }
  return Object.keys(problems).length > 0
    ? { status: 'invalid', problems }
    : { status: 'valid', values };
}
