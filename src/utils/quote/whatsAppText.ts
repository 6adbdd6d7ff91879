import type { Locale } from '../locale/locale';
import type { CustomerQuote } from './quote';
import { shippingCostText, wordQuote } from './wording';

export function whatsAppText(quote: CustomerQuote, locale: Locale): string {
  const { t, kg } = locale;
  const { totals, shipping, address } = quote;
  return [
    t('whatsApp.greeting'),
    ...wordQuote(quote, locale).lines.map(({ name, pieces, pallets }) =>
      t('whatsApp.line', { name, pieces, pallets }),
    ),
    t('whatsApp.weight', { weight: kg(totals.weightKg) }),
    shipping &&
      t('whatsApp.shipping', {
        cost: shippingCostText(locale, shipping),
        km: shipping.distanceKm,
        count: shipping.trucks,
      }),
    shipping?.place && shipping.place !== address && t('whatsApp.place', { place: shipping.place }),
    address && t('whatsApp.address', { address }),
  ]
    .filter(Boolean)
    .join('\n');
}
