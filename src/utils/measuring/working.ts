import Big from 'big.js';
import mapValues from 'lodash/mapValues';
import { MAX_QUANTITY } from '../calculation/line';
import type { Product } from '../catalog/product';
import { quotient, sum, toDecimal, type Decimal } from '../numbers/decimal';
import type { Measurement, Row, RowKind } from './measurement';
import { readRow, type RowReading } from './readRow';

export interface Courses {
  /** Whole where the height was rounded up, otherwise rounded up to two places. */
  count: Decimal;
  /** The height that is counted, in metres. */
  heightM: Decimal;
}

export type WorkedRow =
  | Exclude<RowReading, { status: 'valid' }>
  /** `amount` is in m², and for pillars in pieces. */
  | { status: 'valid'; amount: Decimal; courses: Courses | null };

export type MeasurementProblem =
  'invalidRows' | 'nothingMeasured' | 'openingsTooLarge' | 'tooLarge';

export interface Working {
  /** The sum of each kind's valid rows. */
  amounts: Record<RowKind, Decimal>;
  /** Unrounded, and never below zero. */
  quantity: Decimal;
  unit: 'm2' | 'pc';
  problem: MeasurementProblem | null;
}

function coursesOf(heightM: Decimal, product: Product, whole: boolean): Courses {
  const courseM = toDecimal(Big(product.heightMm + (product.mortarJointMm ?? 0)).times('0.001'));
  const count = quotient(heightM, courseM, whole ? 0 : 2, Big.roundUp);
  return { count, heightM: whole ? toDecimal(Big(count).times(courseM)) : heightM };
}

export function workRow(row: Row, product: Product, wholeCourses: boolean): WorkedRow {
  const reading = readRow(row);
  if (reading.status !== 'valid') return reading;

  const { width, height, count } = reading.values;
  const valid = (each: Big, courses: Courses | null = null): WorkedRow => ({
    status: 'valid',
    amount: toDecimal(each.times(count)),
    courses,
  });
  switch (row.kind) {
    case 'wall': {
      const courses = coursesOf(height, product, wholeCourses);
      return valid(Big(width).times(courses.heightM), courses);
    }
    case 'gable':
      return valid(Big(width).times(height).times('0.5'));
    case 'opening':
      return valid(Big(width).times(height));
    case 'pillar': {
      const courses = coursesOf(height, product, true);
      return valid(Big(courses.count), courses);
    }
  }
}

function problemWith(net: Big, openings: Decimal): MeasurementProblem | null {
  if (net.gt(MAX_QUANTITY)) return 'tooLarge';
  if (net.gt(0)) return null;
  return openings === '0' ? 'nothingMeasured' : 'openingsTooLarge';
}

/** `work` lets a caller hand in a memoised `workRow`. */
export function workMeasurement(
  { rows, wholeCourses }: Measurement,
  product: Product,
  work = workRow,
): Working {
  const valid: Record<RowKind, Decimal[]> = { wall: [], gable: [], opening: [], pillar: [] };
  let hasInvalidRow = false;
  for (const row of rows) {
    const worked = work(row, product, wholeCourses);
    if (worked.status === 'valid') valid[row.kind].push(worked.amount);
    hasInvalidRow ||= worked.status === 'invalid';
  }

  const amounts = mapValues(valid, sum);
  const forPillars = product.kind === 'pillar';
  const net = forPillars
    ? Big(amounts.pillar)
    : Big(amounts.wall).plus(amounts.gable).minus(amounts.opening);
  return {
    amounts,
    quantity: net.gt(0) ? toDecimal(net) : '0',
    unit: forPillars ? 'pc' : 'm2',
    problem: hasInvalidRow ? 'invalidRows' : problemWith(net, amounts.opening),
  };
}
