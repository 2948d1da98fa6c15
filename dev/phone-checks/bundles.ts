import path from 'node:path';
import { expectNone } from './expect';
import { read, root, type Checks } from './project';
import { inScratchFolder, run, runScript } from './tools';

const hermescFolders: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx', win32: 'win64' };
const hermesc = path.join(
  root,
  `node_modules/hermes-compiler/hermesc/${hermescFolders[process.platform] ?? 'linux64'}-bin/hermesc`
);

/** Bundles as a release build does, with `folder`'s Metro config. Lists the modules that went in. */
export async function bundle(
  folder: string,
  entry: string,
  platform: string,
  output: string
): Promise<string[]> {
  await runScript('react-native/cli.js', [
    'bundle',
    `--config=${path.join(root, folder, 'metro.config.js')}`,
    `--entry-file=${path.join(root, entry)}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(read(`${output}.map`));
  return sources.map((source) => path.relative(root, source));
}

/** `folder` holds an entry, index.ts, and its metro.config.js. */
export function bundleChecks(folder: string, platforms: ('android' | 'ios')[]): Checks {
  const isDev = (file: string): boolean => /^dev[\\/]/.test(file);

  async function check(platform: string, scratch: string): Promise<void> {
    const output = path.join(scratch, 'bundle.js');
    const modules = await bundle(folder, `${folder}/index.ts`, platform, output);
    if (!isDev(folder)) expectNone(modules.filter(isDev), 'Dev modules in the release bundle');
    await run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${output}.hbc`, output]);
  }

  return Object.fromEntries(
    platforms.map((platform) => [
      `${folder} bundles for ${platform} and compiles to Hermes bytecode`,
      () => inScratchFolder((scratch) => check(platform, scratch)),
    ])
  );
}
