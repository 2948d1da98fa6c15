import assert from 'node:assert/strict';
import { parse as parseOldStylePlist } from '@bacons/xcode/json';
import plist from 'plist';
import { z } from 'zod';
import { expectAll, expectExactly, expectFile, expectNone } from './expect';
import { fonts, languages, read, type Checks } from './project';

const asked = ['Bluetooth', 'Camera', 'Microphone'];

/**
 * The photo picker asks for nothing, but the App Store wants a text for the code it links. The
 * permissions library warns at each check unless both Bluetooth texts are there.
 */
const purposes = [
  'BluetoothAlways',
  'BluetoothPeripheral',
  'Camera',
  'Microphone',
  'PhotoLibrary',
].map((name) => `NS${name}UsageDescription`);

const strings = z.array(z.string().min(1)).min(1);

const sceneManifest = z.object({
  UISceneConfigurations: z.object({
    UIWindowSceneSessionRoleApplication: z.tuple([
      z.object({ UISceneDelegateClassName: z.string() }),
    ]),
  }),
});

const infoPlist = z.looseObject({
  CFBundleLocalizations: strings,
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.literal(false) }),
  UIAppFonts: strings,
  UIApplicationSceneManifest: sceneManifest,
  UILaunchScreen: z.object({ UIColorName: z.string(), UIImageName: z.string() }),
});

const privacyManifest = z.object({
  NSPrivacyAccessedAPITypes: z.array(
    z.object({ NSPrivacyAccessedAPIType: z.string(), NSPrivacyAccessedAPITypeReasons: strings })
  ),
  NSPrivacyCollectedDataTypes: z.array(z.unknown()).max(0),
  NSPrivacyTracking: z.literal(false),
});

function readPlist<Shape>(name: string, schema: z.ZodType<Shape>): Shape {
  const result = schema.safeParse(plist.parse(read('ios/Cardlark', name)));
  if (!result.success) throw new Error(`${name}\n${z.prettifyError(result.error)}`);
  return result.data;
}

const info = (): z.infer<typeof infoPlist> => readPlist('Info.plist', infoPlist);

export const iosPlistChecks: Checks = {
  'iOS: Info.plist names the fonts, and only files that exist'() {
    const { UIAppFonts, UILaunchScreen, UIApplicationSceneManifest: scenes } = info();
    const [scene] = scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expectExactly(UIAppFonts, fonts, 'UIAppFonts');
    expectFile(`ios/Cardlark/${scene.UISceneDelegateClassName.split('.').at(-1)}.swift`);
    expectFile(`ios/Cardlark/Images.xcassets/${UILaunchScreen.UIColorName}.colorset`);
    expectFile(`ios/Cardlark/Images.xcassets/${UILaunchScreen.UIImageName}.imageset`);
  },

  'iOS: the app asks only for Bluetooth, the camera and the microphone'() {
    const declared = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    expectExactly(declared, purposes, 'Info.plist');
    const handlers = /^setup_permissions\(([^)]*)\)/m.exec(read('ios/Podfile'))?.[1];
    expectExactly(handlers?.match(/\w+/g) ?? [], asked, "the Podfile's setup_permissions");
  },

  'iOS: every language is declared and has its own purpose texts'() {
    const english = info();
    expectExactly(english.CFBundleLocalizations, languages, 'CFBundleLocalizations');
    for (const language of languages) {
      const file = `${language}.lproj/InfoPlist.strings`;
      const texts = parseOldStylePlist(`{${read('ios/Cardlark', file)}}`);
      expectExactly(Object.keys(texts), purposes, file);
      for (const [key, text] of Object.entries(texts)) {
        if (language === 'en') assert.equal(text, english[key]);
        else assert(text && text !== english[key], `${key} is not translated in ${file}`);
      }
    }
  },

  'iOS: the app shares no files and does not run in the background'() {
    const keys = ['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'];
    const present = Object.keys(info()).filter((key) => keys.includes(key));
    expectNone(present, 'Unexpected in Info.plist');
  },

  'iOS: the privacy manifest declares no collected data, and gives its reasons'() {
    const { NSPrivacyAccessedAPITypes: apis } = readPlist('PrivacyInfo.xcprivacy', privacyManifest);
    const used = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
    expectAll(
      apis.map((api) => api.NSPrivacyAccessedAPIType),
      used.map((category) => `NSPrivacyAccessedAPICategory${category}`),
      'PrivacyInfo.xcprivacy'
    );
  },
};
