import { createI18n } from '../apps/mobile/src/localization/i18n';
import { expect, SAM, test } from './support/fixtures';
import { faultsOn } from './support/inspect';

// Each value of each setting appears, most of them with each value of every other.
const LOOKS = [
  { language: 'en', width: '390', colorScheme: 'light', text: '100%' },
  { language: 'en', width: '320', colorScheme: 'dark', text: '200%' },
  { language: 'de', width: '390', colorScheme: 'dark', text: '100%' },
  { language: 'de', width: '320', colorScheme: 'light', text: '200%' },
  { language: 'ar', width: '320', colorScheme: 'light', text: '100%' },
  { language: 'ar', width: '390', colorScheme: 'dark', text: '200%' },
];

for (const { language, width, colorScheme, text } of LOOKS) {
  test(`every screen is usable: ${language} ${width} ${colorScheme} ${text}`, async ({
    page,
    bench,
    phone,
  }, info) => {
    test.slow();
    const { t } = createI18n(language);
    const tap = (...keys) => phone.tap(...keys.map((key) => t(key, { child: 'Sam' })));
    const options = (name) => phone.tap(t('common.optionsFor', { name }));
    let count = 0;
    async function look(name) {
      await page.waitForTimeout(400);
      await phone.frame.screenshot({
        path: info.outputPath(`${String(++count).padStart(2, '0')}-${name}.png`),
      });
      await expect
        .configure({ soft: true })
        .poll(() => faultsOn(phone), { message: name, timeout: 15_000 })
        .toEqual([]);
    }

    await page.emulateMedia({ colorScheme });
    await phone.set('Language', language);
    await phone.set('Width', width);
    await phone.set('Allow bluetooth', false);
    await phone.set('Text size', text);
    await expect(phone.text(t('bluetooth.permission'))).toBeVisible();
    await look('welcome');
    await phone.set('Allow bluetooth', true);
    await tap('about.title');
    await look('about');
    await tap('common.back', 'welcome.pair');
    await look('scan');

    await phone.set('Storage', 'low');
    await phone.role('tab', t('pairing.codeTab')).click();
    await look('code');
    await bench.addChild({
      ...SAM,
      scenes: [...SAM.scenes, "Saturday at Grandmother's farm"],
      cards: [...SAM.cards, { label: 'Another go on the big swing in the park', scenes: ['Home'] }],
    });
    await phone
      .role('textbox')
      .first()
      .fill(await bench.showCode('Sam'));
    await phone.role('textbox', t('pairing.nameLabel')).fill('Mum');
    await look('name');
    await tap('common.continue');
    await expect(phone.text(t('status.phoneFull'))).toBeVisible();
    await look('first-sync');
    await phone.set('Storage', 'plenty');
    await expect(phone.text(t('taps.none'))).toBeVisible();
    for (const { label } of SAM.cards) await bench.tap('Sam', label);
    await look('home');

    await bench.setInRange(1, 'Sam', false);
    await tap('switcher.all');
    await look('scene-list');
    await phone.tap(/^Saturday/);
    await expect(phone.text(t('switcher.waiting'))).toBeVisible();
    await phone.role('button', t('editor.addCards')).scrollIntoViewIfNeeded();
    await look('home-away');
    await tap('children.switch');
    await look('children');
    await options('Sam');
    await tap('children.unpair');
    await look('unpair');
    await tap('common.cancel', 'common.close', 'settings.title');
    await look('settings');

    await tap('common.back', 'library.title');
    await look('library');
    await phone.tap(/^Another go/);
    await look('card');
    await tap('common.rename');
    await look('rename');
    await tap('common.cancel', 'card.replacePhoto');
    await look('replace-photo');
    await tap('common.back', 'card.reRecord');
    await look('replace-sound');
    await tap('common.back', 'common.back');
    await phone.id('library-search').fill('xyz');
    await look('no-match');

    await tap('wizard.title');
    await look('photo');
    await phone.tap(t('photo.take'), 'Shutter', 'Use photo', t('photo.cropChoose'));
    await tap('recorder.start');
    await look('recording');
    await expect(phone.role('button', t('card.play'))).toBeVisible();
    await tap('common.back');
    await look('crop');
    await tap('common.next', 'common.next', 'common.save');
    await look('done');
    await tap('common.close');
    await look('discard');

    await tap('wizard.discard', 'common.back', 'scenes.title');
    await look('scenes');
    await options('Home');
    await look('scene-menu');
    await tap('common.close');
    await phone.tap(/^Home/);
    await look('editor');
    await phone.role('tab', t('editor.previewTab')).click();
    await look('preview');
    await tap('editor.addCards');
    await look('add-cards');
    await phone.role('checkbox', 'Book').click();
    await tap('common.back');
    await look('discard-ticks');
    await tap('wizard.discard');
    await options('Home');
    await tap('common.delete');
    await look('delete-scene');
    await tap('common.delete');
    await look('undo');
    await tap('common.back', 'wizard.title');
    await phone.tap(t('photo.take'), 'Shutter', 'Use photo', t('photo.cropChoose'));
    await expect(phone.text(t('recorder.title'))).toBeVisible();
    await phone.restart();
    await tap('scenes.title');
    await phone.tap(/^Saturday/);
    await look('empty-scene');
    await tap('wizard.title');
    await look('unfinished');

    await bench.addChild({ name: 'Noor' });
    await bench.pair(1, 'Noor');
    await look('new-device');
    await tap('restore.title');
    await look('restore');
  });
}
