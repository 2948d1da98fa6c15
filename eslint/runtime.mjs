import { shipped, tests } from './files.mjs';

const offline = 'Cardlark makes no network calls.';
const hermes = "The phones' Hermes engine lacks it, though Node and browsers have it.";

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const networkMethods = ['sendBeacon', 'downloadFile', 'uploadFiles'];

const missingGlobals = ['TextDecoder', 'crypto', 'structuredClone', 'Buffer', 'WebAssembly'];
const missingMethods = ['toSorted'];
const missingStatics = [
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
];

const globals = [
  ...networkGlobals.map((name) => ({ name, message: offline })),
  ...missingGlobals.map((name) => ({ name, message: hermes })),
];

const properties = [
  ...networkMethods.map((property) => ({ property, message: offline })),
  ...missingMethods.map((property) => ({ property, message: hermes })),
  ...missingStatics.map((name) => {
    const [object, property] = name.split('.');
    return { object, property, message: hermes };
  }),
  ...['globalThis', 'global', 'window', 'self'].flatMap((object) =>
    globals.map(({ name, message }) => ({ object, property: name, message }))
  ),
];

/** What shipped code may not call, though it would pass in Jest and Chromium. */
export const runtime = {
  files: shipped,
  ignores: tests,
  rules: {
    'no-restricted-globals': ['error', ...globals],
    'no-restricted-properties': ['error', ...properties],
  },
};
