import type { Product } from '../catalog/product';
import { EMPTY_ENTRY, type Entry } from '../numbers/entry';

export const MAX_ROWS = 50;

export const ROW_KINDS = ['wall', 'gable', 'opening', 'pillar'] as const;
export type RowKind = (typeof ROW_KINDS)[number];
export type RowField = 'width' | 'height' | 'count';

/** Sizes are in metres. `width` is a wall's length and a gable's base; a pillar has none. */
export interface Row extends Record<RowField, Entry> {
  /** Unique within its measurement. */
  id: number;
  kind: RowKind;
}

export interface Measurement {
  rows: Row[];
  /** Round each wall's height up to whole courses. */
  wholeCourses: boolean;
}

const BLANK = { width: EMPTY_ENTRY, height: EMPTY_ENTRY, count: '1' };

const TEMPLATES = {
  wall: { ...BLANK, kind: 'wall' },
  gable: { ...BLANK, kind: 'gable' },
  pillar: { ...BLANK, kind: 'pillar' },
  door: { kind: 'opening', width: '0.9', height: '2.1', count: '1' },
  window: { kind: 'opening', width: '1.2', height: '1.4', count: '1' },
} as const satisfies Record<string, Omit<Row, 'id'>>;

export type RowTemplate = keyof typeof TEMPLATES;

/** The fields that a kind of row asks for, in the order asked. */
export function fieldsOf(kind: RowKind): RowField[] {
  return kind === 'pillar' ? ['count', 'height'] : ['width', 'height', 'count'];
}

export function addRow(measurement: Measurement, template: RowTemplate): Measurement {
  const id = Math.max(0, ...measurement.rows.map((row) => row.id)) + 1;
  return { ...measurement, rows: [...measurement.rows, { ...TEMPLATES[template], id }] };
}

export function newMeasurement(product: Product): Measurement {
  // Foundation blocks are not cut lengthways.
  const empty = { rows: [], wholeCourses: product.kind === 'foundation' };
  return addRow(empty, product.kind === 'pillar' ? 'pillar' : 'wall');
}
