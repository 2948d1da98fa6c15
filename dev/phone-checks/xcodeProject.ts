import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXNativeTarget, XcodeProject, type PBXGroup } from '@bacons/xcode';
import { name as component } from '../../apps/mobile/app.json';
import { version } from '../../apps/mobile/package.json';
import { expectAll, expectFile } from './expect';
import { appId, fonts, languages, mobile, read, type Checks } from './project';
import { attributes } from './xml';

type Node = PBXGroup['props']['children'][number];

const folder = path.join(mobile, 'ios/Cardlark.xcodeproj');
const sources = path.join(mobile, 'ios/Cardlark');

const open = (): XcodeProject => XcodeProject.open(path.join(folder, 'project.pbxproj'));

function appTarget(): PBXNativeTarget {
  const [target] = open().rootObject.props.targets;
  assert(PBXNativeTarget.is(target), 'The project has no app target');
  return target;
}

function filesUnder(node: Node, parent: string): string[] {
  // Anything else is relative to the SDK or to the products of a build.
  if (node.props.sourceTree !== '<group>') return [];
  const location = path.join(parent, node.props.path ?? '');
  if (!('children' in node.props)) return [location];
  return node.props.children.flatMap((child) => filesUnder(child, location));
}

function referencedFiles(): string[] {
  const files = filesUnder(open().rootObject.props.mainGroup, path.dirname(folder));
  return files.filter((file) => !file.startsWith(path.join(mobile, 'ios/Pods')));
}

export const xcodeProjectChecks: Checks = {
  'iOS: the Xcode project and its scheme parse and name only what exists'() {
    for (const file of referencedFiles()) expectFile(file);
    expectFile(/^export ENTRY_FILE=(.+)$/m.exec(read('ios/.xcode.env'))?.[1] ?? 'index.js');
    const scheme = path.join(folder, 'xcshareddata/xcschemes/Cardlark.xcscheme');
    const built = attributes(scheme, 'BuildableReference', 'BlueprintIdentifier');
    expectAll([appTarget().uuid], built, "the project's targets");
  },

  'iOS: the app is built with its sources, fonts, texts and privacy manifest'() {
    const built = appTarget()
      .props.buildPhases.flatMap((phase) => phase.props.files)
      .map((file) => file.getDisplayName());
    const swift = readdirSync(sources).filter((name) => name.endsWith('.swift'));
    const resources = ['Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'];
    expectAll(built, [...swift, ...fonts, ...resources], 'the build phases');

    const texts = languages.map((tag) => path.join(sources, `${tag}.lproj/InfoPlist.strings`));
    expectAll(referencedFiles(), texts, 'the project');
    expectAll(open().rootObject.props.knownRegions, languages, 'knownRegions');
  },

  'iOS: every image in the asset catalogue has its file'() {
    const catalogue = path.join(sources, 'Images.xcassets');
    for (const set of readdirSync(catalogue).filter((name) => name.endsWith('set'))) {
      const { images = [] } = JSON.parse(read(catalogue, set, 'Contents.json'));
      for (const { filename } of images) {
        assert(filename, `${set} has an empty slot`);
        expectFile(catalogue, set, filename);
      }
    }
  },

  "iOS: the app has its own id and package.json's version, and starts the registered component"() {
    for (const { props } of appTarget().props.buildConfigurationList.props.buildConfigurations) {
      assert.equal(props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, appId);
      assert.equal(props.buildSettings.MARKETING_VERSION, version);
    }
    const scene = read(sources, 'SceneDelegate.swift');
    assert(scene.includes(`"${component}"`), `SceneDelegate does not start ${component}`);
  },
};
