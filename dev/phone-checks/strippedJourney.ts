import { LIMITS, liveCards } from '@cardlark/protocol';
// The one that React Native installs. It has no `reason` and no `throwIfAborted`.
import { AbortController } from 'abort-controller';
import assert from 'node:assert/strict';
import { standInKeychain } from '../stand-ins/keychain';
import type { PhoneHardware } from '../stand-ins/phoneHardware';
import { standInSqlite } from '../stand-ins/sqlite';
import { testPhone } from '../stand-ins/testPhone';
import { cardNamed, outline, sceneNamed } from '../world/lookUp';
import type { Checks } from './project';
import { loadStrippedApp } from './strippedContext';
import type { StrippedApp } from './strippedEntry';
import { inScratchFolder } from './tools';

/** Its letters take one to four bytes each, which phones decode without `TextDecoder`. */
const LABEL = 'Jus d’été 🧃';
const SETTLE_MS = 20_000;

function launch(app: StrippedApp, hardware: PhoneHardware): ReturnType<StrippedApp['open']> {
  const { app: run, fs, platform } = hardware.launch();
  return app.open({
    ...platform,
    fs,
    keychain: standInKeychain(run, hardware.keychain, () => undefined),
    sqlite: standInSqlite(run, hardware.disk, fs.DocumentDirectoryPath, hardware.sqlite),
    randomBytes: hardware.crypto.randomBytes,
  });
}

async function pairAndEdit(app: StrippedApp): Promise<void> {
  const { clock, hardware } = await testPhone('android');
  const first = await launch(app, hardware);
  const signal = new AbortController().signal as AbortSignal;
  const found = await clock.finish(first.companion.pair({ code: first.device.showCode() }, signal));
  assert(found.kind === 'new');
  const { draft, media } = await clock.finish(found.join('Mum'));
  await clock.advance(SETTLE_MS);

  const picture = hardware.crypto.randomBytes(10_000);
  const photo = media.scratchPath('image');
  hardware.writeFile(photo, picture);
  draft.begin([sceneNamed(first.device.state.library, 'Meals').id]);
  await clock.finish(draft.attach('image', photo));
  draft.update({ label: LABEL });
  draft.save();
  await clock.advance(SETTLE_MS);

  const { companion, device } = await launch(app, hardware);
  assert.equal(outline(device.state.library)[1], `Meals: ${LABEL}`);
  const card = cardNamed(device.state.library, LABEL);
  assert.deepEqual(new Uint8Array(device.state.files.get(card.image)?.bytes ?? []), picture);

  const [child] = companion.store.getState().children;
  assert(child, 'The phone has forgotten the child');
  const meals = sceneNamed(device.state.library, 'Meals').id;
  child.scenes.activate(meals);
  device.tap(card.id);
  await clock.advance(SETTLE_MS);
  const { library, shownSceneId, taps } = child.store.getState();
  assert.equal(device.state.library.settings.activeSceneId, meals);
  assert.equal(shownSceneId, meals);
  assert.equal(taps[0]?.cardId, card.id);

  const search = app.searchIn(liveCards(library), ({ label }) => label);
  assert.deepEqual([search("D'ETE").length, search('milk').length], [1, 0]);
}

function countAndMeasure({ createI18n, LANGUAGE_TAGS, textProblem }: StrippedApp): void {
  assert.equal(createI18n('en').t('common.cards', { count: 2000 }), '2,000 cards');
  for (const language of LANGUAGE_TAGS) {
    const { t } = createI18n(language);
    for (const count of [1, 2, 3, 11, 100]) {
      const { usedLng, exactUsedKey } = t('common.cards', { count, returnDetails: true });
      const form = new Intl.PluralRules(language).select(count);
      assert.deepEqual([usedLng, exactUsedKey], [language, `common.cards_${form}`]);
    }
  }

  const longest = '👩‍👧'.repeat(LIMITS.labelLength);
  assert.equal(textProblem(longest, LIMITS.labelLength), null);
  assert.equal(textProblem(`${longest}!`, LIMITS.labelLength), 'tooLong');
}

export const strippedJourneyChecks: Checks = {
  'Pairing, a card, a swipe, search, plurals and lengths work without what phones lack': () =>
    inScratchFolder(async (scratch) => {
      const app = await loadStrippedApp(scratch);
      await pairAndEdit(app);
      countAndMeasure(app);
    }),
};
