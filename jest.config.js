const presets = [
  [require.resolve('@babel/preset-env'), { targets: { node: 'current' } }],
  require.resolve('@babel/preset-typescript'),
];

/** Published as ES modules only, which Jest has to convert. */
const esmPackages = ['@noble', '@scure', 'p-limit', 'yocto-queue', 'tinyqueue'];

/** @type {import('jest').Config} */
module.exports = {
  roots: ['packages', 'apps/mobile/src', 'dev'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 120_000,
  transform: { '\\.[jt]s$': ['babel-jest', { presets, babelrc: false, configFile: false }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')})/)`],
};
