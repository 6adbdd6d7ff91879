import Big from 'big.js';

/** An exact, non-negative decimal in plain notation, such as "12.5". */
export type Decimal = string;

export const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

export function toDecimal(value: Big.BigSource): Decimal {
  return Big(value).toFixed();
}

export function decimalPlaces(value: Decimal): number {
  return toDecimal(value).split('.')[1]?.length ?? 0;
}

export function ceiling(value: Big): number {
  return value.round(0, Big.roundUp).toNumber();
}

/** Rounds an amount of lei to the ban, half up. */
export function toMoney(value: Big): Decimal {
  return value.toFixed(2, Big.roundHalfUp);
}

export function sum(values: readonly Big.BigSource[]): Decimal {
  return toDecimal(values.reduce<Big>((total, value) => total.plus(value), Big(0)));
}

const Divider = Big();

/** Divides and rounds in one step. Rounding Big's 20-place quotient again could be one off. */
export function quotient(
  dividend: Decimal | number,
  divisor: Decimal | number,
  places: number,
  rounding: Big.RoundingMode = Big.roundHalfUp,
): Decimal {
  Divider.DP = places;
  Divider.RM = rounding;
  return Divider(dividend).div(divisor).toFixed();
}
