import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expectExactly } from './expect';
import { nativeLibraries } from './libraries';
import type { Checks } from './project';
import { attribute, elements } from './xml';

interface Request {
  tag: string;
  name: string;
  maxSdk?: string;
  flags?: string;
  marker?: string;
}

const allowed = [
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'RECORD_AUDIO',
  'VIBRATE',
  'BLUETOOTH up to API 30',
  'BLUETOOTH_ADMIN up to API 30',
  'ACCESS_FINE_LOCATION up to API 30',
  'WRITE_EXTERNAL_STORAGE up to API 29',
];

/** Gradle downloads RxAndroidBle for react-native-ble-plx, so its manifest is not here to read. */
const fromRxAndroidBle: Request[] = [
  { tag: 'uses-permission-sdk-23', name: 'ACCESS_COARSE_LOCATION' },
  { tag: 'uses-permission-sdk-23', name: 'ACCESS_FINE_LOCATION' },
];

function requestsIn(manifest: string): Request[] {
  return elements(manifest, '*')
    .filter((element) => element.tagName.startsWith('uses-permission'))
    .map((element) => ({
      tag: element.tagName,
      name: attribute(element, 'android:name').replace('android.permission.', ''),
      maxSdk: attribute(element, 'android:maxSdkVersion'),
      flags: attribute(element, 'android:usesPermissionFlags'),
      marker: attribute(element, 'tools:node'),
    }));
}

/** A library with two manifests builds with the "New" one on current Android Gradle plugins. */
function requestsOf(library: string): Request[] {
  const manifest = ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((name) => path.join(library, 'android/src/main', name))
    .find(existsSync);
  return manifest ? requestsIn(manifest) : [];
}

/** As in the manifest merger, a `remove` or `replace` marker silences lower-priority requests. */
function merged(buildType: 'debug' | 'release'): Request[] {
  const requests = [
    ...requestsIn(`android/app/src/${buildType}/AndroidManifest.xml`),
    ...requestsIn('android/app/src/main/AndroidManifest.xml'),
    ...nativeLibraries.flatMap(requestsOf),
    ...fromRxAndroidBle,
  ];
  const settled = new Set<string>();
  return requests.filter(({ tag, name, marker }) => {
    const key = `${tag} ${name}`;
    if (settled.has(key)) return false;
    if (marker === 'remove' || marker === 'replace') settled.add(key);
    return marker !== 'remove';
  });
}

function describe({ name, maxSdk }: Request): string {
  return maxSdk ? `${name} up to API ${maxSdk}` : name;
}

export const androidPermissionChecks: Checks = {
  'Android: a release has no network access and no needless permission'() {
    expectExactly(merged('release').map(describe), allowed, 'the merged release manifest');
  },

  'Android: a debug build adds only the network, for Metro'() {
    const wanted = [...allowed, 'INTERNET'];
    expectExactly(merged('debug').map(describe), wanted, 'the merged debug manifest');
  },

  'Android: scanning needs no location from Android 12'() {
    const scan = merged('release').find(({ name }) => name === 'BLUETOOTH_SCAN');
    assert.equal(scan?.flags, 'neverForLocation');
  },
};
