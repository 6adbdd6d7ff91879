import { createEstimator } from './estimator';
import { COUNTIES } from './geo/counties';
import { loadGeodata } from './geo/geodata';

const estimate = createEstimator(loadGeodata(), [21.23, 45.75]);

const FOUND = {
  'Giroc, jud. Timiș': [
    'Giroc',
    '  gIROC  ',
    'Giroc 14',
    'Giroc TM',
    'TM, Giroc',
    'Timiș Giroc',
    'jud timis giroc',
    'str.Viilor nr.4,Giroc,jud.Timis,Romania',
    'Județul: Timiş; Localitatea: Giroc',
    'Str. Viilor 4\nGiroc\nTimiș',
    'str viilor giroc timis',
    'Giroc, jud. Timișoara',
    'Giroc, jud. Timiss',
    'Giroc, Timis County',
    'sat Neștiuți, com. Giroc, jud. Timiș',
    'Neștiuți, comuna Giroc',
  ],
  'Chișoda, jud. Timiș': [
    'sat Chișoda, com. Giroc, jud. Timiș',
    'com Giroc sat Chisoda',
    'Giroc, Chișoda',
  ],
  'Timișoara, jud. Timiș': [
    'TIMISOARA',
    'Timişoara',
    'Tîmișoără',
    'Timiºoara',
    'Timisora',
    'Timișoarra',
    'Timisaora',
    'Timizoara',
    'Calea Aradului, Timișoara',
    'calea aradului timisoara',
    'Str. Cluj 8, Timișoara',
    'str liviu rebreanu timisoara',
    'Avram Iancu 5, Timișoara',
    'P-ța Unirii 1, 300085 Timișoara',
    '5 Brasov Street, Timisoara',
    'Timișoara Soarelui',
    'Temesvár',
  ],
  'Dumbrăvița, jud. Timiș': [
    'Dumbrăvița 307160',
    'Dumbravita TM',
    'DJ 691, Dumbrăvița, Timiș',
    'Dumbrăvița, Timișoara',
    'Dumbrăvița lângă Timișoara',
    'Dumbrăvița, jud. Timiș, 500001',
  ],
  'Târgu-Mureș, jud. Mureș': [
    'Tg. Mureș',
    'tg-mures',
    'Tîrgu Mureș',
    'Tirgu Mures',
    'Târgul Mureș',
  ],
  'Cluj-Napoca, jud. Cluj': [
    'Cluj',
    'Cluj - Napoca, Cluj',
    'Cluj Napoka',
    'Str. Fântâna Albă, Cluj',
  ],
  'Florești, jud. Cluj': ['Florești, Cluj', 'floresti cj'],
  București: ['Bucharest', 'Bucuresti', 'Bulevardul Timișoara 26, București', 'mun. București'],
  'Sector 3, București': [
    'Sector 3',
    'sector3',
    'București, sectorul 3',
    'B-dul Unirii 5, Sector 3, Buc.',
  ],
  'Otopeni, jud. Ilfov': ['Otopeni, București'],
  'Deva, jud. Hunedoara': ['Deva, Hunedoara', 'Bd. Decebal nr. 4, bl. AB, sc. B, ap. 3, Deva'],
  'Arad, jud. Arad': ['Arad', 'Revoluției 5, Arad', 'Str. Tudor Vladimirescu 5, Arad'],
  'Brașov, jud. Brașov': ['Calea București, Brașov', 'calea bucuresti brasov'],
  'Șiria, jud. Arad': ['Siria'],
  'Moldova Nouă, jud. Caraș-Severin': [
    'Moldova Nouă',
    'Moldova Neștiută, oraș Moldova Nouă, jud. Caraș',
  ],
  'Satu Mare, jud. Satu Mare': ['Satu Mare'],
  'Satu Mare, jud. Suceava': ['Satu Mare, Suceava', 'sat Satu Mare SV'],
  'Sfântu Gheorghe, jud. Covasna': ['Sf. Gheorghe', 'Sfântu Gheorghe, Covasna'],
  'Drobeta-Turnu Severin, jud. Mehedinți': ['Dr. Tr. Severin', 'Turnu Severin'],
  'Râmnicu Vâlcea, jud. Vâlcea': ['Rm. Vâlcea', 'Rm. Vîlcea', 'Rîmnicu Vâlcea'],
  'Slobozia, jud. Ialomița': ['Slobozia'],
  'Onești, jud. Bacău': ['Onesti'],
  'Toplița, jud. Harghita': ['Toplița'],
  'Meteș, jud. Alba': ['sat Poiana Neștiută, com. Meteș, jud. Alba'],
};

test.each(Object.entries(FOUND).flatMap(([place, forms]) => forms.map((form) => [form, place])))(
  '%j is %s',
  (address, place) => {
    expect(estimate(address)).toMatchObject({ status: 200, body: { place } });
  },
);

test.each([
  ['namesakes of like size', 'Dumbrăvița', ['Dumbrăvița, jud. Timiș', 'Dumbrăvița, jud. Brașov']],
  [
    'namesakes in one county',
    'Vânători IS',
    ['Vânători, com. Popricani, jud. Iași', 'Vânători, com. Vânători, jud. Iași'],
  ],
  ['a village named like a city', 'sat Slobozia', ['Slobozia, jud. Giurgiu']],
  ['a street or a village', 'Oituz 3, Bacău', ['Bacău, jud. Bacău', 'Oituz, jud. Bacău']],
  ['two places far apart', 'Lugoj, Oradea', ['Lugoj, jud. Timiș', 'Oradea, jud. Bihor']],
  [
    'a village far from its commune',
    'sat Chișoda, com. Cobadin',
    ['Chișoda, jud. Timiș', 'Cobadin, jud. Constanța'],
  ],
  ['an unknown village, or a part of the town', 'Neștiuți, Arad', ['Arad, jud. Arad']],
  ['part of an unknown name', 'Slatina Neștiută', ['Slatina, jud. Olt']],
  ['a slip in a village', 'Girok, jud. Timiș', ['Giroc, jud. Timiș']],
  ['the end of a street', 'str viilor giroc', ['Giroc, jud. Timiș']],
  ['an unknown county', 'Giroc, jud. Neștiut', ['Giroc, jud. Timiș']],
])('asks about %s: %j', (_name, address, candidates) => {
  expect(estimate(address)).toEqual({
    status: 409,
    body: { error: 'ambiguous', candidates: expect.arrayContaining(candidates) },
  });
});

test.each([
  'Timiș',
  'Alba',
  'TM',
  'Arad County',
  '300001',
  'România',
  'Giroc, jud. Cluj',
  'Timișoara, Bihor',
  'Timișoara 400001',
  'Calea Aradului',
  'Strada Brașov 4',
  'Strada Tudor Vladimirescu',
  'Str. General Dragalina 5',
  'Șoseaua București-Ploiești',
  'Roma, Italia',
  'via roma 5 milano italia',
  'Berlin, Germany',
  'Chișinău, Moldova',
  'Ungheni, Republica Moldova',
  'Victoria, Canada',
  'Szeged',
  'Berlin',
  'Paris',
  'Budapest',
  'Belgrad',
  'Viena',
  'Sofia',
  'Salzburg',
  'Szombathely',
  'Sector 7',
  'asdf qwer',
  'nu știu',
  '?!',
  '🧱',
  'constructor __proto__',
  'str. nr. jud.',
])('%j is not found', (address) => {
  expect(estimate(address)).toEqual({ status: 404, body: { error: 'not_found' } });
});

test('no county alone is found', () => {
  const addresses = COUNTIES.flatMap(({ name, code }) => [`jud. ${name}`, `județul ${code}`, code]);
  expect(addresses.filter((address) => estimate(address).status !== 404)).toEqual([]);
});
