/** From the top down. A layer imports only its own folders and those below it. */
const LAYERS = [
  'screens|navigation',
  'components',
  'hooks',
  'context|theme',
  'usecases|sync',
  'store',
  'repositories|api|i18n',
  'services|config',
  'domain',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        'imports-point-down',
        { path: `^src/(${layer})/` },
        {
          path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
          // Route names and text keys are vocabulary that every layer may use.
          pathNot: '^src/(navigation/routes|i18n/locales/en)',
        },
      ),
    ),
    forbid(
      'domain-is-pure',
      { path: '^src/domain/' },
      { path: 'node_modules/.*(react|zustand|i18next)' },
    ),
    forbid(
      'no-node-on-a-phone',
      { path: '^(src/|App|index)' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'only-the-entry-imports-native',
      { pathNot: '^(index\\.js|src/native/)' },
      { path: '^src/native/' },
    ),
    forbid(
      'native-libraries-stay-in-native',
      { pathNot: '^(index\\.js|src/native/)' },
      {
        path: 'node_modules/.*(react-native-(fs|blob-util|haptic-feedback|device-info|contacts|share|localize|background-fetch|keychain|restart|documents|clipboard|async-storage|google-signin|apple-authentication)|netinfo)/',
      },
    ),
    forbid('nothing-ships-with-tooling', {}, { path: '^(dev|test|bench)/' }),
    forbid(
      'nothing-ships-with-dev-packages',
      {},
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'] },
    ),
    forbid(
      'the-app-is-not-the-server',
      { pathNot: '^server/' },
      { path: '^server/' },
    ),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
  ],
  options: {
    exclude: '\\.test\\.ts$|^server/test/',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
