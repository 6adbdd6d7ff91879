import { toPieces } from '../../src/utils/calculation/convert';
import { measuresOf } from '../../src/utils/calculation/measures';
import { stepQuantity } from '../../src/utils/calculation/step';
import { totalsOf } from '../../src/utils/calculation/totals';
import { workMeasurement } from '../../src/utils/measuring/working';
import { toDecimal } from '../../src/utils/numbers/decimal';
import { readNumber } from '../../src/utils/numbers/readNumber';
import { billOf, chargeOf } from '../../src/utils/pricing/charge';
import { addVat } from '../../src/utils/pricing/vat';
import { costOf, trucksFor } from '../../src/utils/shipping/estimate';
import cases from '../fixtures/arithmetic.json';
import { aProduct, aRow, worked } from './lines';

const tariff = { ratePerKm: '5', minCharge: '300', truckCapacityKg: 24000 };
const inM2 = { unit: 'm2', palletSize: '120x80' };
const bill = ({ net, rate, vat, total }) => ({ net, vatRate: rate, vat, total });

function expectedReading({ value, ambiguous, error }) {
  if (value) return { kind: 'value', value };
  if (ambiguous) return { kind: 'ambiguous', readings: ambiguous };
  return { kind: error === 'empty' ? 'empty' : 'notANumber' };
}

/** For each group of the fixture: what the app computes for a row, and what the row expects. */
const groups = {
  pieces: ({ quantity, rate, pieces }) => [
    worked({ unit: 'm2', quantity: { typed: quantity } }, { pcsPerM2: rate }).figures.pieces,
    pieces,
  ],
  shown: ({ pieces, rate, shown }) => [
    measuresOf([worked({ quantity: String(pieces) }, { pcsPerM3: rate })]).m3,
    shown,
  ],
  stepDown: ({ quantity, after }) => [
    stepQuantity({ typed: quantity }, 'm2', -1),
    toDecimal(after),
  ],
  typed: (row) => [readNumber(row.text), expectedReading(row)],
  vat: (row) => [addVat(row.net, row.rate), bill(row)],
  orders: (row) => [
    billOf(
      row.lines.map(({ pieces, price }) =>
        chargeOf(worked({ quantity: String(pieces) }, {}, { piece: price })),
      ),
      row.rate,
    ),
    bill(row),
  ],
  trucks: ({ lines, trucks }) => {
    const load = lines.map(({ pieces, weightKg }) =>
      worked({ quantity: String(pieces) }, { weightKg }),
    );
    return [trucksFor(totalsOf(load).weightKg, tariff), trucks];
  },
  shipping: ({ km, ratePerKm, trucks, cost }) => [
    costOf(km, trucks, { ...tariff, ratePerKm }),
    cost,
  ],
  walls: ({ walls, gables, openings, pcsPerM2, wastePercent, netM2, pieces }) => {
    const product = aProduct({ pcsPerM2 });
    const rows = Object.entries({ wall: walls, gable: gables, opening: openings }).flatMap(
      ([kind, sizes]) => sizes.map((size) => aRow(kind, ...size)),
    );
    const { quantity } = workMeasurement({ rows, wholeCourses: false }, product);
    return [
      { netM2: quantity, pieces: toPieces(quantity, inM2, product, String(wastePercent)) },
      { netM2, pieces },
    ];
  },
};

/** Every row of the fixture, worked by the app's logic. Runs on Node and on the Hermes VM. */
export function arithmeticCases() {
  return Object.keys(cases)
    .filter((group) => group !== 'about')
    .flatMap((group) =>
      cases[group].map((row) => {
        const [actual, expected] = groups[group](row);
        return { name: `${group} ${row.name ?? JSON.stringify(row)}`, actual, expected };
      }),
    );
}
