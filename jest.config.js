const ESM_ONLY = ['uuid', '@exodus/bytes', 'jose', '@faker-js'];

const shared = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
};

module.exports = {
  projects: [
    { ...shared, displayName: 'app', roots: ['src', 'dev', 'test'] },
    { ...shared, displayName: 'server', roots: ['server'] },
  ].map(project => ({ ...project, testRegex: '\\.test\\.ts$' })),
};
