import { searchIn } from './listing';

const search = searchIn([
  { id: 'comma', clientLabel: 'Str. Ștefan cel Mare', status: 'draft' },
  { id: 'cedilla', clientLabel: 'Bd. Ştefan', status: 'quoted' },
  { id: 'block', clientLabel: 'Bl. 4/A (nord)', status: 'draft' },
]);

test.each([
  ['stefan', 'all', ['comma', 'cedilla']],
  ['  ŞTEFAN ', 'all', ['comma', 'cedilla']],
  ['mare   stefan', 'all', ['comma']],
  ['stefan', 'quoted', ['cedilla']],
  ['(nord', 'all', ['block']],
  ['.*', 'all', []],
  ['', 'draft', ['comma', 'block']],
])('"%s" among %s finds %j', (query, status, ids) => {
  expect(search(query, status).map(({ id }) => id)).toEqual(ids);
});
