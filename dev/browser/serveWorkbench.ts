import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface ServedWorkbench {
  readonly url: string;
  close(): Promise<void>;
}

/** Builds the workbench and serves it on a free port. `development` keeps React's warnings. */
export async function serveWorkbench(mode: 'development' | 'production'): Promise<ServedWorkbench> {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'cardlark-'));
  const configFile = path.join(__dirname, '../workbench/vite.config.mts');
  const config = {
    configFile,
    mode,
    logLevel: 'error',
    build: { outDir, minify: false },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
