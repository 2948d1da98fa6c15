import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createContext, runInContext } from 'node:vm';
import { bundle } from './bundles';
import { read, root } from './project';
import type { StrippedApp } from './strippedEntry';

interface LintRules {
  'no-restricted-globals': [level: string, ...{ name: string }[]];
  'no-restricted-properties': [level: string, ...{ object?: string; property: string }[]];
}

/** A new context has only the language's own globals. Phones have these too. */
const PHONE_GLOBALS = { atob, btoa, clearTimeout, queueMicrotask, setTimeout, TextEncoder };

const STRIP = `
  for (const { name } of globals) delete globalThis[name];
  for (const { object, property } of properties) {
    if (object) delete globalThis[object]?.[property];
    else for (const name of Object.getOwnPropertyNames(globalThis))
      for (let owner = globalThis[name]?.prototype; owner; owner = Object.getPrototypeOf(owner))
        delete owner[property];
  }`;

/** Bundles strippedEntry.ts for a phone, and loads it where all that the linter forbids is gone. */
export async function loadStrippedApp(scratch: string): Promise<StrippedApp> {
  const filename = path.join(scratch, 'bundle.js');
  await bundle('dev/phone', 'dev/phone-checks/strippedEntry.ts', 'android', filename);

  const linter = pathToFileURL(path.join(root, 'eslint/runtime.mjs')).href;
  const { rules }: { rules: LintRules } = (await import(linter)).runtime;
  const context = createContext({ ...PHONE_GLOBALS });
  runInContext(`(globals, properties) => {${STRIP}}`, context)(
    rules['no-restricted-globals'].slice(1),
    rules['no-restricted-properties'].slice(1)
  );
  runInContext(read(filename), context, { filename });
  return context.strippedApp;
}
