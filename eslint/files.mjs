export const app = 'apps/mobile/src';
export const protocol = 'packages/protocol/src';
export const tests = ['**/*.test.ts', 'e2e/**', 'playwright.config.ts'];

/** Everything that can end up in a release bundle. */
export const shipped = ['apps/mobile/*.{ts,tsx}', `${app}/**/*.{ts,tsx}`, `${protocol}/**/*.ts`];
