import { filesWith } from '../../../test/support/app';
import { parseManufacturer } from './manufacturer';

const withWall20 = (changes) => parseManufacturer(filesWith({ 'wall-20': changes }));
const withConfig = (changes) =>
  parseManufacturer({ ...filesWith(), config: { ...filesWith().config, ...changes } });

test('the shipped data is twelve sample products, with no server and a number that rings nobody', () => {
  const { products, ...rest } = parseManufacturer(filesWith());
  expect(products).toHaveLength(12);
  expect(rest).toMatchObject({
    sample: true,
    shippingUrl: null,
    contact: { salesPhone: '+44 7700 900123' },
  });
});

test.each([18.5, '18,5', ' 18.50 '])('the weight %j reads as 18.5', (weightKg) => {
  expect(withWall20({ weightKg, kind: ' Wall', lengthMm: '400' })).toEqual(withWall20({}));
});

test.each([
  [{ weightKg: '18 kg' }, 'weightKg'],
  [{ weightKg: undefined }, 'weightKg'],
  [{ pcsPerM2: '0' }, 'pcsPerM2'],
  [{ lengthMm: 40 }, 'lengthMm'],
  [{ name: { en: 'Block' } }, 'name.ro'],
  [{ allowedPallets: [] }, 'allowedPallets'],
  [{ layers: { '120x80': 5 } }, 'layers.120x120'],
  [
    { pcsPerPallet: { '120x80': 61, '120x120': 72 } },
    'pcsPerPallet.120x80: 61 pieces do not make 5',
  ],
  [
    { pcsPerPallet: { '120x80': 65, '120x120': 72 } },
    'pcsPerPallet.120x80: 13 blocks a layer do not fit',
  ],
])('%j is refused, naming the product and %s', (changes, field) => {
  expect(() => withWall20(changes)).toThrow(`catalog.json: product "wall-20", ${field}`);
});

test('a misspelt field, an id used twice and a missing image are refused', () => {
  expect(() => withWall20({ overhang: 25 })).toThrow(/product "wall-20".*overhang/);
  expect(() => withWall20({ id: 'wall-15' })).toThrow('product "wall-15", id: is used twice');
  expect(() => parseManufacturer({ ...filesWith(), images: {} })).toThrow(
    '"wall-20": has no image',
  );
});

test('50 blocks of 500×250×250 fit a 120×120 pallet only with a 25 mm overhang', () => {
  const packed = {
    lengthMm: 500,
    widthMm: 250,
    allowedPallets: ['120x120'],
    pcsPerPallet: { '120x120': 50 },
    layers: { '120x120': 5 },
  };
  expect(() => withWall20(packed)).toThrow('10 blocks a layer do not fit');
  expect(withWall20({ ...packed, overhangMm: 25 }).products[1].overhangMm).toBe(25);
});

test.each([
  [{ shippingUrl: 'http://shipping.example' }, 'shippingUrl: must be an https address'],
  [{ contact: { salesPhone: '0700', whatsappNumber: '+44 7700 900123' } }, 'contact.salesPhone'],
  [{ shipping: { ...filesWith().config.shipping, minCharge: '1.500' } }, 'shipping.minCharge'],
])('the config %j is refused at %s', (changes, fault) => {
  expect(() => withConfig(changes)).toThrow(`config.json: ${fault}`);
});
