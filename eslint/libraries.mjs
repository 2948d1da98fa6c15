import { app, protocol, shipped, tests } from './files.mjs';

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    'react-native-ble-plx',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-vision-camera',
  ],
  allowTypeImports: true,
  message: 'Use `import type`: the entry point hands the library in.',
};

const react = {
  regex: '(^|[@/-])react($|[/-])|^zustand($|/react)',
  message: 'This layer runs without React and React Native.',
};

const node = { regex: '^node:', message: 'A phone has no Node.' };
const dev = { regex: '^@cardlark/dev($|/)', message: 'Dev tooling is never shipped.' };

const forbid = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** Which packages each folder may import. A later entry replaces an earlier one. */
export const libraries = [
  forbid(shipped, [dev, node]),
  forbid([`${app}/**/*.{ts,tsx}`], [dev, node, deviceLibraries]),
  forbid([`${app}/{sync,link,storage}/**/*.{ts,tsx}`, `${protocol}/**/*.ts`], [dev, node, react]),
  forbid(['dev/child-device/**/*.{ts,tsx}'], [node, react]),
];
