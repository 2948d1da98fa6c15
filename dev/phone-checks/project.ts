import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export { LANGUAGE_TAGS as languages } from '@cardlark/mobile/src/localization/languages';

/** Each check is named for what it promises, and throws if that is not so. */
export type Checks = Record<string, () => void | Promise<void>>;

export const root = path.resolve(__dirname, '../..');
export const mobile = path.join(root, 'apps/mobile');

export const appId = 'org.cardlark.caregiver';
export const fonts = readdirSync(path.join(mobile, 'assets/fonts')).filter((name) =>
  name.endsWith('.ttf')
);

export function read(...segments: string[]): string {
  return readFileSync(path.resolve(mobile, ...segments), 'utf8');
}
