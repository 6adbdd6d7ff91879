import { LANGUAGES } from '../../src/utils/locale/language';
import { localeFor } from '../../src/utils/locale/locale';
import { productLayer } from '../../src/utils/pallets/productLayer';
import { planSharing } from '../../src/utils/pallets/sharing';
import { arithmeticCases } from '../support/arithmeticCases';

function wordsIn(language) {
  const { t, money, date } = localeFor(language);
  return {
    pallets: [1, 2, 19, 20, 101, 1002, 1250].map((count) => t('count.pallets', { count })),
    money: money('123456789.005'),
    date: date('2027-01-07T12:00:00.000Z'),
  };
}

/** What the app's logic answers on whichever engine runs this. */
export function answers({ products, pallets }) {
  const order = products.flatMap((product, index) =>
    product.allowedPallets.map((palletSize) => ({ product, palletSize, pieces: 7 * (index + 1) })),
  );
  return {
    arithmetic: arithmeticCases().map(({ actual }) => actual),
    words: Object.fromEntries(LANGUAGES.map((language) => [language, wordsIn(language)])),
    sharing: planSharing(order, pallets),
    layers: products.map((product) =>
      product.allowedPallets.map((size) => productLayer(product, size)),
    ),
  };
}
