import path from 'node:path';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { app, protocol, shipped, tests } from './files.mjs';

const screens = ['features', 'navigation', 'App.tsx'];
const ui = [...screens, 'components', 'theme', 'localization'];

const inApp = (names) => names.map((name) => `${app}/${name}`);

const forbid = (importers, imported, except = []) => ({
  target: inApp(importers),
  from: inApp(imported),
  except,
  message: 'Imports run one way: features → sync → link and storage → platform → protocol.',
});

const zones = [
  forbid(['features'], ['storage']),
  forbid(['features'], ['link'], ['types.ts']),
  forbid(['sync'], ui),
  forbid(['link'], [...ui, 'sync', 'storage']),
  forbid(['storage'], [...ui, 'sync', 'link']),
  forbid(['platform'], [...screens, 'components', 'sync', 'link', 'storage']),
  {
    target: inApp(['components/ui', 'theme', 'localization']),
    from: inApp(['features']),
    message: 'What the features share depends on none of them.',
  },
  { target: protocol, from: 'apps', message: 'The protocol does not depend on the app.' },
  { target: ['apps', 'packages'], from: ['dev', 'e2e'], message: 'Dev tooling is never shipped.' },
  {
    target: 'dev/child-device',
    from: ['apps', 'dev'],
    except: ['child-device', 'node_modules'],
    message: "The child's device is a separate product: it knows only the protocol.",
  },
];

/** Which of our folders may import which, by resolved path. */
export const layers = {
  files: [...shipped, 'dev/child-device/**/*.{ts,tsx}'],
  ignores: tests,
  plugins: { 'import-x': importX },
  settings: {
    'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
  },
  rules: {
    'import-x/no-restricted-paths': [
      'error',
      { basePath: path.dirname(import.meta.dirname), zones },
    ],
  },
};
