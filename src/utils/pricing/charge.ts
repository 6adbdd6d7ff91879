import Big from 'big.js';
import type { Line } from '../calculation/line';
import type { CountedLine } from '../calculation/workedLine';
import { sum, toMoney, type Decimal } from '../numbers/decimal';
import type { ListPrice, PriceBasis, UnitPrice } from './price';
import { addVat, type Bill } from './vat';

export interface Charge {
  unitPrice: UnitPrice;
  value: Decimal;
}

/** Which of the two list prices a line uses. */
export function listBasisOf(line: Line, price: ListPrice): PriceBasis {
  return line.unit === 'pallet' && price.pallet !== null ? 'pallet' : 'piece';
}

export function unitPriceOf(line: Line, price: ListPrice): UnitPrice | null {
  const basis = listBasisOf(line, price);
  const amount = price[basis];
  return line.unitPriceOverride ?? (amount === null ? null : { amount, basis });
}

/** Null where the line has no price. */
export function chargeOf({ line, price, figures }: CountedLine): Charge | null {
  const unitPrice = unitPriceOf(line, price);
  if (!unitPrice) return null;
  const count = unitPrice.basis === 'pallet' ? figures.fullPallets : figures.pieces;
  return { unitPrice, value: toMoney(Big(unitPrice.amount).times(count)) };
}

/** Null, which reads "incomplete", while a counted line has no price or no VAT rate is picked. */
export function billOf(charges: readonly (Charge | null)[], vatRate: Decimal | null): Bill | null {
  if (vatRate === null || !charges.every((charge) => charge !== null)) return null;
  return addVat(sum(charges.map(({ value }) => value)), vatRate);
}
