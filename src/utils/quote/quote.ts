import { totalsOf, weightWithPallets, type Totals } from '../calculation/totals';
import type { Blocks } from '../calculation/figures';
import { measuresOf, type Measures } from '../calculation/measures';
import { isCounted, type CountedLine, type WorkedLine } from '../calculation/workedLine';
import type { PalletSpecs } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import type { Decimal } from '../numbers/decimal';
import { billOf, chargeOf, type Charge } from '../pricing/charge';
import type { Bill } from '../pricing/vat';
import type { ShippingEstimate } from '../shipping/estimate';
import { tidy } from '../text/clean';

interface Listed {
  /** Its place in the Calculator, from 1, which is its number wherever it is named. */
  position: number;
  note: string;
}

export interface QuoteLine extends Listed, Blocks {
  wastePercent: Decimal;
}

interface OmittedLine extends Listed {
  name: Product['name'];
}

interface QuoteBasis {
  lines: readonly WorkedLine[];
  pallets: PalletSpecs;
  /** The manufacturer's data is the sample. */
  sample: boolean;
  date: string;
}

interface BaseQuote extends Omit<QuoteBasis, 'lines'> {
  omitted: OmittedLine[];
  totals: Totals & Measures & { weightWithPalletsKg: Decimal };
}

/** Has no field for a product's price, so showing one to a customer is a type error. */
export interface CustomerQuote extends BaseQuote {
  role: 'customer';
  lines: QuoteLine[];
  address: string;
  shipping: ShippingEstimate | null;
}

type Parties = Record<'businessName' | 'businessPhone' | 'clientLabel', string>;

export interface WarehouseQuote extends BaseQuote, Parties {
  role: 'warehouse';
  lines: (QuoteLine & { charge: Charge | null })[];
  bill: Bill | null;
}

/** What the Summary screen, the PDF and the WhatsApp text all show. */
export type Quote = CustomerQuote | WarehouseQuote;

function quoteLine({ line, product, figures }: CountedLine, index: number): QuoteLine {
  return {
    position: index + 1,
    note: line.note,
    wastePercent: line.wastePercent,
    product,
    figures,
  };
}

function omittedLines(lines: readonly WorkedLine[]): OmittedLine[] {
  return lines.flatMap((worked, index) => {
    if (isCounted(worked)) return [];
    const { productId, note } = worked.line;
    const name =
      worked.status === 'invalid' ? worked.product.name : { en: productId, ro: productId };
    return { position: index + 1, name, note };
  });
}

function baseQuote({ lines, ...basis }: QuoteBasis): BaseQuote {
  const totals = totalsOf(lines);
  return {
    ...basis,
    omitted: omittedLines(lines),
    totals: {
      ...totals,
      ...measuresOf(lines.filter(isCounted)),
      weightWithPalletsKg: weightWithPallets(totals, basis.pallets),
    },
  };
}

export function customerQuote(
  basis: QuoteBasis,
  address: string,
  shipping: ShippingEstimate | null,
): CustomerQuote {
  const lines = basis.lines.flatMap((line, index) =>
    isCounted(line) ? quoteLine(line, index) : [],
  );
  return { ...baseQuote(basis), role: 'customer', lines, address: tidy(address), shipping };
}

export function warehouseQuote(
  basis: QuoteBasis,
  vatRate: Decimal | null,
  { businessName, businessPhone, clientLabel }: Parties,
): WarehouseQuote {
  const lines = basis.lines.flatMap((line, index) =>
    isCounted(line) ? { ...quoteLine(line, index), charge: chargeOf(line) } : [],
  );
  return {
    ...baseQuote(basis),
    role: 'warehouse',
    businessName: tidy(businessName),
    businessPhone: tidy(businessPhone),
    clientLabel,
    lines,
    bill: billOf(
      lines.map(({ charge }) => charge),
      vatRate,
    ),
  };
}
