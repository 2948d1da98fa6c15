import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../apps/mobile/package.json';
import { expectAll, expectNone } from './expect';
import { mobile, read, root, type Checks } from './project';
import { inScratchFolder, runScript } from './tools';

interface Autolinking {
  dependencies: Record<string, { root: string; platforms: Record<string, object | null> }>;
}

const dependencyLine = /\b(implementation|api|runtimeOnly|dependency)[ (]+['"].*/g;
const reporting = /ml-?kit|firebase|play-services|crashlytics|sentry|bugsnag|analytics/i;

/** The folders of the app's dependencies that hold native code. */
export const nativeLibraries = Object.keys(dependencies)
  .map((name) => path.join(root, 'node_modules', name))
  .filter((folder) => existsSync(path.join(folder, 'android')));

function buildScripts(library: string): string[] {
  return [library, path.join(library, 'android')]
    .flatMap((folder) => readdirSync(folder).map((name) => path.join(folder, name)))
    .filter((file) => /\w\.(podspec|gradle|gradle\.kts)$/.test(file));
}

function codegenNames(): string[] {
  return nativeLibraries
    .map((library) => JSON.parse(read(library, 'package.json')).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
}

async function checkCodegen(platform: string, scratch: string): Promise<void> {
  await runScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${mobile}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${scratch}`,
    '--forceOutputPath',
  ]);
  const generated = readdirSync(scratch, { recursive: true, encoding: 'utf8' });
  const names = generated.map((file) => path.basename(file, '.h'));
  expectAll(names, codegenNames(), `the generated ${platform} code`);
}

export const libraryChecks: Checks = {
  async 'Every native library autolinks on both platforms'() {
    const config: Autolinking = JSON.parse(await runScript('react-native/cli.js', ['config']));
    for (const platform of ['android', 'ios']) {
      const linked = Object.values(config.dependencies)
        .filter((library) => library.platforms[platform])
        .map((library) => library.root);
      expectAll(linked, nativeLibraries, `${platform} autolinking`);
    }
  },

  async 'Codegen succeeds on both platforms'() {
    for (const platform of ['android', 'ios']) {
      await inScratchFolder((scratch) => checkCodegen(platform, scratch));
    }
  },

  'No native library depends on a reporting service'() {
    const found = nativeLibraries
      .flatMap(buildScripts)
      .flatMap((script) => read(script).match(dependencyLine) ?? [])
      .filter((line) => reporting.test(line));
    expectNone(found, 'Reporting services');
  },
};
