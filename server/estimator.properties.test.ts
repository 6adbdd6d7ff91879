import fc from 'fast-check';
import { keyOf } from './address/words';
import { createEstimator } from './estimator';
import { BUCHAREST, COUNTIES } from './geo/counties';
import { loadGeodata } from './geo/geodata';

const geodata = loadGeodata();
const estimate = createEstimator(geodata, [21.23, 45.75]);
fc.configureGlobal({ seed: 6, numRuns: 1000 });

const counties = COUNTIES.filter((county) => county !== BUCHAREST);
const locality = fc.noBias(fc.constantFrom(...geodata.localities));
const addressParts = fc
  .tuple(
    locality,
    fc.constantFrom('Str. Morii nr. 7', 'Calea Brașovului 12A', 'Bd. Ștefan cel Mare'),
  )
  .chain(([{ name, county }, street]) =>
    fc
      .subarray([street, `jud. ${county.name}`, `${county.postcodes[0]}7005`, 'România'])
      .map((rest) => [name, ...rest]),
  );
const placesIn = ({ body }) => body.candidates ?? (body.place ? [body.place] : []);

test.each([
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['dropping diacritics', (text) => text.normalize('NFD').replace(/\p{M}/gu, '')],
  ['combining diacritics', (text) => text.normalize('NFD')],
  ['cedillas', (text) => text.replaceAll('ș', 'ş').replaceAll('ț', 'ţ')],
  ['wrong diacritics', (text) => text.replace(/[aă]/g, 'â').replaceAll('s', 'ș')],
  ['stray spaces', (text) => `\t ${text.replace(/[ ,-]/g, ' $&\u00a0')} `],
  ['missing spaces', (text) => text.replace(/([,.]) /g, '$1')],
])('%s does not change the answer', (_name, retype) => {
  fc.assert(
    fc.property(addressParts, (parts) => {
      const address = parts.join(', ');
      expect(estimate(retype(address))).toEqual(estimate(address));
    }),
  );
});

test('the order of the parts does not change the answer', () => {
  const orders = addressParts.chain((parts) =>
    fc.tuple(fc.constant(parts), fc.shuffledSubarray(parts, { minLength: parts.length })),
  );
  fc.assert(
    fc.property(orders, ([parts, shuffled]) => {
      expect(estimate(shuffled.join(', '))).toEqual(estimate(parts.join(', ')));
    }),
  );
});

test('for every name in the data, each place or candidate resolves to itself', () => {
  const places = new Set(
    geodata.localities.flatMap(({ name, county }) =>
      [name, `${name}, jud. ${county.name}`].map(estimate).flatMap(placesIn),
    ),
  );
  expect(places.size).toBeGreaterThan(7000);
  expect([...places].filter((place) => estimate(place).body.place !== place)).toEqual([]);
});

test('a bare name is answered only when it has five times the people of each namesake', () => {
  const byName = new Map();
  for (const each of geodata.localities)
    byName.set(keyOf(each.name), [...(byName.get(keyOf(each.name)) ?? []), each]);
  const rash = [...byName].filter(([name, namesakes]) => {
    const { status, body } = estimate(name);
    if (status !== 200) return false;
    const chosen = namesakes.find(({ point }) => point[0] === body.lng && point[1] === body.lat);
    return (
      !chosen ||
      namesakes.some(
        (other) => other !== chosen && other.population * 5 > (chosen.population || 3000),
      )
    );
  });
  expect(rash.map(([name]) => name)).toEqual([]);
});

test('a named county is never overruled', () => {
  fc.assert(
    fc.property(locality, fc.constantFrom(...counties), ({ name }, county) => {
      for (const named of [`jud. ${county.name}`, county.code, `${county.postcodes[0]}7005`]) {
        const places = placesIn(estimate(`${name}, ${named}`));
        expect(places.filter((place) => !place.endsWith(`jud. ${county.name}`))).toEqual([]);
      }
    }),
  );
});

test('a street named after a locality is not that locality', () => {
  fc.assert(
    fc.property(locality, fc.constantFrom('Str.', 'Calea', 'Șos.', 'B-dul'), ({ name }, kind) => {
      expect(estimate(`${kind} ${name} nr. 3, Oradea`).body.place).toBe('Oradea, jud. Bihor');
      expect(estimate(`${kind} ${name} nr. 3`).status).toBe(404);
    }),
  );
});

test('no name is found in another country', () => {
  const country = fc.constantFrom('Italia', 'Germany', 'Moldova', 'Magyarország', 'Spania', 'UK');
  fc.assert(
    fc.property(
      locality,
      country,
      ({ name }, abroad) => estimate(`${name}, ${abroad}`).status === 404,
    ),
  );
});

test('random letters are not found', () => {
  const word = fc.stringMatching(/^[b-df-hj-np-tv-z]{3,12}$/);
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1 }),
      (words) => estimate(words.join(' ')).status === 404,
    ),
  );
});

test('any 300 characters get an answer whose places resolve', () => {
  const piece = fc.oneof(
    locality.map(({ name }) => name),
    fc.constantFrom(
      'str.',
      'nr.',
      'sat',
      'com.',
      'jud.',
      'lângă',
      'county',
      ',',
      '-',
      '7',
      'Poiana',
    ),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const places = placesIn(estimate(pieces.join(' ').slice(0, 300)));
      expect(places.map((place) => estimate(place).body.place)).toEqual(places);
    }),
  );
});
