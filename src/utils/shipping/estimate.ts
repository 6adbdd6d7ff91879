import Big from 'big.js';
import { quotient, toMoney, type Decimal } from '../numbers/decimal';
import type { Destination } from './destination';

const MAX_PRICED_KM = 1000;

export interface Tariff {
  ratePerKm: Decimal;
  minCharge: Decimal;
  truckCapacityKg: number;
}

export interface ShippingEstimate extends Destination {
  trucks: number;
  /** Null, which reads "contact sales", beyond MAX_PRICED_KM. */
  cost: Decimal | null;
}

export function trucksFor(weightKg: Decimal, { truckCapacityKg }: Tariff): number {
  return Math.max(1, Number(quotient(weightKg, truckCapacityKg, 0, Big.roundUp)));
}

export function costOf(distanceKm: Decimal, trucks: number, tariff: Tariff): Decimal | null {
  if (Big(distanceKm).gt(MAX_PRICED_KM)) return null;
  const cost = Big(distanceKm).times(tariff.ratePerKm).times(trucks);
  return toMoney(cost.gt(tariff.minCharge) ? cost : Big(tariff.minCharge));
}

export function estimateShipping(
  destination: Destination,
  weightKg: Decimal,
  tariff: Tariff,
): ShippingEstimate {
  const trucks = trucksFor(weightKg, tariff);
  return { ...destination, trucks, cost: costOf(destination.distanceKm, trucks, tariff) };
}
