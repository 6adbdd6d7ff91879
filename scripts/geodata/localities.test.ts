import { extractLocalities } from './localities';

const line = (id, name, aliases, code, country, population) =>
  [
    id,
    name,
    '',
    aliases,
    45.5,
    21.5,
    'P',
    code,
    country,
    '',
    36,
    7,
    '',
    '',
    population,
    '',
    90,
    '',
    '',
  ].join('\t');

test('keeps each Romanian place once, corrected, with its readable aliases', () => {
  const table = [
    line(1, 'Şaţu', 'Satu,STU,sh tw,Шацу,Óvár', 'PPLA2', 'RO', 0),
    line(2, 'Șațu', '', 'PPL', 'RO', 100),
    line(3, 'Elsewhere', '', 'PPL', 'HU', 900),
  ].join('\n');
  expect(extractLocalities(table, { 1: { population: '800' } })).toEqual([
    ['Șațu', 'TM', 7, 1, 21.5, 45.5, 800, 90, 'Óvár'],
  ]);
});
