const SERVICE_INTERFACES = '^src/services/.*types\\.ts$';

/** Inside src/, files under `folder` may import only from it and from `allowed`. */
const only = (folder, ...allowed) => ({
  name: `${folder.replace('/', '-')}-imports`,
  severity: 'error',
  from: { path: `^${folder}/` },
  to: { path: '^(src|server)/', pathNot: [`^${folder}/`, ...allowed] },
});

module.exports = {
  forbidden: [
    only('src/screens', '^src/(store|components|utils)/'),
    only('src/store', '^src/(db|utils)/', SERVICE_INTERFACES),
    only('src/components', '^src/utils/'),
    only('src/db', '^src/utils/', SERVICE_INTERFACES),
    only('src/services', '^src/utils/'),
    only('src/utils'),
    only(
      'server',
      '^src/services/shipping/wire\\.ts$',
      '^src/db/manufacturer/config(Schema\\.ts|\\.json)$',
    ),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-stand-ins-in-the-product',
      severity: 'error',
      from: { path: '^(src/|server/|index\\.js)' },
      to: { path: '^(dev|test)/' },
    },
    {
      name: 'utils-are-pure',
      severity: 'error',
      from: { path: '^src/utils/' },
      to: { path: '^node_modules/(@?react|@?expo|@types/react)' },
    },
    {
      name: 'no-loose-utils-or-bundler-swaps',
      severity: 'error',
      from: {},
      module: {
        path: ['^src/utils/[^/]+$', '^(src|dev|server)/.*\\.web\\.'],
        numberOfDependentsLessThan: 100,
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
