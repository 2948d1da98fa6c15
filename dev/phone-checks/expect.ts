import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { mobile, root } from './project';

export function expectFile(...segments: string[]): void {
  const file = path.resolve(mobile, ...segments);
  assert(existsSync(file), `${path.relative(root, file)} does not exist`);
}

export function expectNone(found: readonly string[], what: string): void {
  assert(found.length === 0, `${what}: ${found.join(', ')}`);
}

export function expectAll(
  actual: readonly string[],
  wanted: readonly string[],
  where: string
): void {
  const missing = wanted.filter((item) => !actual.includes(item));
  expectNone(missing, `Missing from ${where}`);
}

export function expectExactly(
  actual: readonly string[],
  wanted: readonly string[],
  where: string
): void {
  const unexpected = actual.filter((item) => !wanted.includes(item));
  expectNone(unexpected, `Unexpected in ${where}`);
  expectAll(actual, wanted, where);
}
