import { measuresOf } from '../calculation/measures';
import { palletSizeLabel } from '../catalog/pallet';
import type { Locale } from '../locale/locale';
import {
  dimensionsText,
  dotted,
  measuresText,
  palletsBySizeText,
  palletSplitText,
  unitPriceText,
} from '../locale/phrases';
import type { Charge } from '../pricing/charge';
import { toPercent, type Bill } from '../pricing/vat';
import type { ShippingEstimate } from '../shipping/estimate';
import type { CustomerQuote, Quote, QuoteLine } from './quote';

// The quote in words. The Summary screen, the PDF and the WhatsApp text only lay these out, so
// they cannot disagree, and "price on request", "incomplete" and "contact sales" are decided here.

export interface Fact {
  label: string;
  value: string;
  detail?: string;
  /** The bottom line of its section. */
  strong?: boolean;
}

export interface LineWording {
  position: number;
  name: string;
  dimensions: string;
  note: string;
  waste: string;
  /** The number alone. */
  pieces: string;
  measures: string;
  weight: string;
  pallets: string;
  palletSplit: string;
  /** Only in a warehouse's quote. */
  price: { each: string; value: string } | null;
}

export interface QuoteWording {
  title: string;
  date: string;
  lines: LineWording[];
  omitted: string[];
  sections: { title: string; facts: Fact[]; note?: string }[];
}

function priceWording(locale: Locale, charge: Charge | null): LineWording['price'] {
  return charge
    ? { each: unitPriceText(locale, charge.unitPrice), value: locale.money(charge.value) }
    : { each: '', value: locale.t('quote.priceOnRequest') };
}

function lineWording(locale: Locale, line: QuoteLine, price: LineWording['price']): LineWording {
  const { t, number, kg, language } = locale;
  const { position, product, note, figures, wastePercent } = line;
  return {
    position,
    name: product.name[language],
    dimensions: dimensionsText(product),
    note,
    waste:
      figures.wastePieces > 0
        ? t('quote.waste', { pieces: figures.wastePieces, percent: wastePercent })
        : '',
    pieces: number(figures.pieces),
    measures: measuresText(locale, measuresOf([line])),
    weight: kg(figures.weightKg),
    pallets: `${number(figures.palletsToShip)} × ${palletSizeLabel(figures.palletSize)}`,
    palletSplit: palletSplitText(locale, figures),
    price,
  };
}

function totalFacts(locale: Locale, { totals }: Quote): Fact[] {
  const { t, number, kg } = locale;
  return [
    {
      label: t('quote.pieces'),
      value: number(totals.pieces),
      detail: measuresText(locale, totals),
    },
    {
      label: t('quote.weight'),
      value: kg(totals.weightKg),
      detail: t('pallets.withPallets', { weight: kg(totals.weightWithPalletsKg) }),
    },
    {
      label: t('quote.pallets'),
      value: number(totals.palletsToShip),
      detail: palletsBySizeText(locale, totals),
    },
  ];
}

export function totalText({ t, money }: Locale, bill: Bill | null): string {
  return bill ? money(bill.total) : t('quote.incomplete');
}

export function billFacts(locale: Locale, bill: Bill | null): Fact[] {
  const { t, money } = locale;
  const total = { label: t('quote.total'), value: totalText(locale, bill), strong: true };
  if (!bill) return [total];
  return [
    { label: t('quote.net'), value: money(bill.net) },
    { label: t('quote.vat', { percent: toPercent(bill.vatRate) }), value: money(bill.vat) },
    total,
  ];
}

export function shippingCostText({ t, money }: Locale, { cost }: ShippingEstimate): string {
  return cost === null ? t('quote.contactSales') : money(cost);
}

export function shippingFacts(locale: Locale, estimate: ShippingEstimate): Fact[] {
  const { t, number } = locale;
  return [
    { label: t('shipping.distance'), value: `${number(estimate.distanceKm)} km` },
    { label: t('shipping.trucks'), value: number(estimate.trucks) },
    {
      label: t('shipping.cost'),
      value: shippingCostText(locale, estimate),
      detail: estimate.place ?? undefined,
      strong: true,
    },
  ];
}

function deliverySections(locale: Locale, quote: CustomerQuote): QuoteWording['sections'] {
  const { t } = locale;
  const { address, shipping } = quote;
  if (!address) return [];
  const destination = { label: t('shipping.address'), value: address };
  const title = t('shipping.title');
  return shipping
    ? [
        {
          title,
          facts: [destination, ...shippingFacts(locale, shipping)],
          note: t('shipping.caveat'),
        },
      ]
    : [{ title, facts: [destination] }];
}

export function wordQuote(quote: Quote, locale: Locale): QuoteWording {
  const { t, language } = locale;
  const totals = { title: t('quote.totals'), facts: totalFacts(locale, quote) };
  const common = {
    title: t(`quote.title.${quote.role}`),
    date: locale.date(quote.date),
    omitted: quote.omitted.map(({ position, name, note }) =>
      dotted(t('quote.linePosition', { position }), name[language], note),
    ),
  };
  if (quote.role === 'customer') {
    const lines = quote.lines.map((line) => lineWording(locale, line, null));
    return { ...common, lines, sections: [totals, ...deliverySections(locale, quote)] };
  }
  const lines = quote.lines.map((line) =>
    lineWording(locale, line, priceWording(locale, line.charge)),
  );
  const bill = {
    title: t('quote.value'),
    facts: billFacts(locale, quote.bill),
    note: t('price.beforeVat'),
  };
  return { ...common, lines, sections: [totals, bill] };
}
