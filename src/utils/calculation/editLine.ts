import type { PalletSize } from '../catalog/pallet';
import type { Measurement } from '../measuring/measurement';
import { workMeasurement } from '../measuring/working';
import type { Decimal } from '../numbers/decimal';
import type { Entry } from '../numbers/entry';
import type { UnitPrice } from '../pricing/price';
import { toQuantity } from './convert';
import type { Line, Unit } from './line';
import { stepQuantity, type Step } from './step';
import type { EditableLine } from './workedLine';

export type LineEdit =
  | { kind: 'quantity'; quantity: Entry }
  | { kind: 'step'; step: Step }
  | { kind: 'unit'; unit: Unit }
  | { kind: 'palletSize'; palletSize: PalletSize }
  | { kind: 'exactPieces'; pieces: number }
  | { kind: 'measurement'; measurement: Measurement }
  | { kind: 'waste'; wastePercent: Decimal }
  | { kind: 'note'; note: string }
  | { kind: 'override'; price: UnitPrice | null };

function withQuantity(line: Line, quantity: Entry): Line {
  return { ...line, quantity, touched: true, formerPieces: null, measurement: null };
}

/** A price typed per pallet has no meaning in another unit. */
function withUnit(line: Line, unit: Unit): Line {
  const losesBasis = unit !== 'pallet' && line.unitPriceOverride?.basis === 'pallet';
  return { ...line, unit, unitPriceOverride: losesBasis ? null : line.unitPriceOverride };
}

/** The line after an edit, or the same object where the edit cannot be made. */
export function editLine(worked: EditableLine, edit: LineEdit): Line {
  const { line, product } = worked;
  switch (edit.kind) {
    case 'quantity':
      return withQuantity(line, edit.quantity);
    case 'step': {
      const quantity = stepQuantity(line.quantity, line.unit, edit.step);
      return quantity === null ? line : withQuantity(line, quantity);
    }
    case 'unit': {
      if (edit.unit === line.unit) return line;
      // The number stays, since people type 5 and then pick "pallet".
      const pieces = line.touched && worked.status === 'counted' ? worked.figures.pieces : null;
      const formerPieces = line.formerPieces ?? pieces;
      return { ...withUnit(line, edit.unit), measurement: null, formerPieces };
    }
    case 'palletSize':
      return { ...line, palletSize: edit.palletSize };
    case 'exactPieces': {
      const quantity = toQuantity(edit.pieces, line, product);
      return quantity === null ? line : { ...withQuantity(line, quantity), wastePercent: '0' };
    }
    case 'measurement': {
      const { quantity, unit, problem } = workMeasurement(edit.measurement, product);
      if (problem) return line;
      return { ...withQuantity(withUnit(line, unit), quantity), measurement: edit.measurement };
    }
    case 'waste':
      return { ...line, wastePercent: edit.wastePercent, formerPieces: null };
    case 'note':
      return { ...line, note: edit.note };
    case 'override':
      return { ...line, unitPriceOverride: edit.price };
  }
}
