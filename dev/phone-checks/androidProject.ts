import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { name as component } from '../../apps/mobile/app.json';
import { expectAll, expectExactly, expectFile } from './expect';
import { appId, languages, mobile, read, type Checks } from './project';
import { attribute, attributes, elements } from './xml';

const main = path.join(mobile, 'android/app/src/main');
const manifest = path.join(main, 'AndroidManifest.xml');
const sources = path.join(main, 'java', ...appId.split('.'));
const appScript = 'android/app/build.gradle';

const application = (name: string): string | undefined =>
  attributes(manifest, 'application', `android:${name}`)[0];

function resourceFiles(): string[] {
  return readdirSync(path.join(main, 'res'), { recursive: true, encoding: 'utf8' })
    .filter((file) => path.extname(file))
    .map((file) => path.join(main, 'res', file));
}

function definedBy(file: string): string[] {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(file).name}`];
  return elements(file, '*').map((value) => `@${value.tagName}/${attribute(value, 'name')}`);
}

function referencedBy(file: string): string[] {
  return elements(file, '*')
    .flatMap((element) => [element, ...element.attributes])
    .flatMap((node) => node.textContent?.match(/^@\w+\/[\w.]+$/) ?? []);
}

export const androidProjectChecks: Checks = {
  'Android: the manifest and resources parse and name only what exists'() {
    const files = resourceFiles();
    const xmlFiles = [manifest, ...files.filter((file) => file.endsWith('.xml'))];
    expectAll(files.flatMap(definedBy), xmlFiles.flatMap(referencedBy), 'the resources');
    for (const tag of ['application', 'activity']) {
      for (const name of attributes(manifest, tag, 'android:name')) {
        expectFile(sources, `${name.slice(1)}.kt`);
      }
    }
  },

  'Android: Gradle names only files that exist'() {
    for (const script of ['android/settings.gradle', appScript]) {
      for (const [file] of read(script).matchAll(/(?<=\b(?:file|includeBuild)\(["'])[^"']+/g)) {
        expectFile(path.dirname(script), file);
      }
    }
  },

  'Android: the app has its own id and starts the registered component'() {
    assert(read(appScript).includes(`applicationId "${appId}"`), `The id is not ${appId}`);
    const activity = read(sources, 'MainActivity.kt');
    assert(activity.includes(`"${component}"`), `MainActivity does not start ${component}`);
  },

  'Android: nothing is backed up or moved to a new phone'() {
    assert.equal(application('allowBackup'), 'false');
    assert.equal(application('dataExtractionRules'), '@xml/data_extraction_rules');
    const rules = elements(path.join(main, 'res/xml/data_extraction_rules.xml'), 'exclude');
    for (const route of ['cloud-backup', 'device-transfer']) {
      const excluded = rules
        .filter((rule) => rule.parentNode?.nodeName === route && attribute(rule, 'path') === '.')
        .map((rule) => attribute(rule, 'domain'));
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
      expectAll(excluded, domains, `the ${route} exclusions`);
    }
  },

  'Android: every language is declared'() {
    assert.equal(application('supportsRtl'), 'true');
    assert.equal(application('localeConfig'), '@xml/locale_config');
    const config = path.join(main, 'res/xml/locale_config.xml');
    expectExactly(attributes(config, 'locale', 'android:name'), languages, 'locale_config.xml');

    const filters: string[] = JSON.parse(
      /localeFilters.*(\[.*\])/.exec(read(appScript))?.[1] ?? '[]'
    );
    const tags = filters.map((filter) => filter.replace('b+', '').replaceAll('+', '-'));
    expectAll(tags, languages, 'localeFilters');
  },
};
