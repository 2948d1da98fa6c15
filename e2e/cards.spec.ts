import { expect, openCard, renameCard, test } from './support/fixtures';
import { mainColour, photoFile, pixelAt, symbolFile } from './support/photos';

test('a card takes eight taps, and a double tap on Save makes one', async ({
  page,
  phone,
  sam,
}) => {
  await phone.tap('New card');
  await phone.takePhoto();
  await phone.holdToRecord(900);
  await phone.tap('Next');
  await expect(phone.role('textbox', 'Label')).toBeFocused();
  await expect(phone.text('A new card for Sam')).toBeVisible();
  await expect(phone.text(/^This card is in no scene/)).toBeVisible();
  await page.keyboard.type('milk ');
  await expect(phone.text(/^Another card already has this label/)).toBeVisible();
  await phone.role('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await phone.tap('Library');
  await expect(phone.text('7 cards')).toBeVisible();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
});

test('each card keeps its own picture, and a replacement shows at once', async ({
  page,
  phone,
  sam,
}) => {
  const onDevice = (label) => mainColour(page.getByRole('button', { name: label }).locator('img'));
  await phone.tap('Scenes', /^Home/, 'New card');
  for (const [colour, save] of [
    ['red', 'Save and add another'],
    ['blue', 'Save'],
  ]) {
    await phone.chooseFile(await photoFile(page, { colour }));
    await phone.tap('Choose', 'Skip', save);
    await expect(phone.text('This cannot be empty.')).toBeVisible();
    await phone.role('textbox', 'Label').fill(`A ${colour} one`);
    await phone.tap(save);
  }
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'A red one', 'A blue one'] });
  expect([await onDevice('A red one'), await onDevice('A blue one')]).toEqual(['red', 'blue']);

  await phone.tap('A red one', 'Replace photo');
  await phone.chooseFile(await photoFile(page, { colour: 'green' }));
  await phone.tap('Cancel');
  expect(await onDevice('A red one')).toBe('red');
  await phone.chooseFile(await photoFile(page, { colour: 'green' }));
  await phone.tap('Choose');
  await expect.poll(() => onDevice('A red one')).toBe('green');
  expect(await mainColour(phone.screen.locator('img').filter({ visible: true }))).toBe('green');
});

test('a draft survives Back, a change of language and a kill, until it is discarded', async ({
  phone,
  sam,
}) => {
  await phone.tap('New card');
  await phone.takePhoto();
  await phone.holdToRecord(900);
  await phone.tap('Next');
  await phone.role('textbox', 'Label').fill('Jui');
  await phone.tap(
    'Back',
    'Play sound',
    'Back',
    'Back',
    'Back',
    'Keep editing',
    'Next',
    'Next',
    'Next'
  );
  await phone.set('Language', 'de');
  await expect(phone.text('Save')).toBeHidden();
  await expect(phone.role('textbox')).toHaveValue('Jui');
  await phone.set('Language', 'en');
  await phone.restart();
  await phone.tap('Finish it');
  await expect(phone.role('textbox', 'Label')).toHaveValue('Jui');
  await expect(phone.text('No sound')).toBeHidden();

  await phone.tap('Close');
  await expect(phone.text('Discard this card?')).toBeVisible();
  await phone.tap('Discard', 'Library');
  await expect(phone.text('6 cards')).toBeVisible();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
});

test('a short hold is explained, and recording stops by itself at 10 s', async ({ phone, sam }) => {
  await sam.leave();
  await openCard(phone, 'Milk');
  await phone.tap('Re-record');
  await phone.holdToRecord(0);
  await expect(phone.text(/^That was too short/)).toBeVisible();
  await expect(phone.role('button', 'Save')).toBeDisabled();
  await phone.tap('Record without holding');
  await expect(phone.text(/^\d seconds left$/)).toBeVisible();
  await expect(phone.role('progressbar', 'Loudness')).toBeVisible();
  await phone.tap('Play sound', 'Back', 'Keep editing', 'Save');
  await expect(phone.text('Not sent yet')).toBeVisible();
});

test('a bad file, a cancelled camera and a full disk each say so, and lose nothing', async ({
  phone,
  sam,
}) => {
  await phone.tap('New card');
  await phone.chooseFile({
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Buy milk'),
  });
  await expect(phone.text(/^That file is not a picture/)).toBeVisible();
  await phone.tap('Take a photo', 'Cancel');
  await expect(phone.text('No photo was chosen.')).toBeVisible();
  await phone.takePhoto();
  await phone.tap('Skip');
  await phone.role('checkbox', 'Home').click();
  await phone.set('Storage', 'full');
  await phone.role('textbox', 'Label').fill('Juice');
  await phone.tap('Save');
  await expect(phone.text(/^This phone is full/)).toBeVisible();
  await phone.set('Storage', 'plenty');
  await phone.tap('Save');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'Juice'] });
});

test('without the camera or the microphone a card can still be made, and both recover', async ({
  page,
  phone,
  sam,
}) => {
  await sam.leave();
  await phone.set('Allow camera', false);
  await phone.set('Allow microphone', false);
  await phone.tap('New card', 'Take a photo', 'Open settings');
  await phone.chooseFile(await photoFile(page));
  await phone.tap('Choose');
  await expect(phone.text(/^Cardlark cannot use the microphone/)).toBeVisible();
  await phone.set('Allow microphone', true);
  await expect(phone.role('button', 'Hold to record')).toBeVisible();
  await phone.tap('Skip');
  await phone.role('textbox', 'Label').fill('Juice');
  await phone.tap('Save', 'Library');
  await phone.tap('Juice No sound Not sent yet', 'Replace photo', 'Take a photo');
  await expect(phone.text(/^Cardlark cannot use the camera/)).toBeVisible();
  await phone.set('Allow camera', true);
  await expect(phone.text(/^Cardlark cannot use the camera/)).toBeHidden();
});

test('the wizard also works on Android, where the camera covers the app', async ({
  bench,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await phone2.tap('Scenes', /^Home/, 'New card');
  await phone2.takePhoto();
  await phone2.holdToRecord(900);
  await phone2.tap('Next');
  await phone2.role('textbox', 'Label').fill('Juice');
  await phone2.tap('Save');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'Juice'] });
});

test('a deleted card leaves every scene, and its tap and its open screen break nothing', async ({
  bench,
  phone,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await bench.tap('Sam', 'Water');
  await phone.id('recent-tap').click();
  await openCard(phone2, 'Water');
  await openCard(phone, 'Water');
  await phone.tap('Delete card', 'Delete', 'Back');
  await sam.shows({ labels: ['Milk', 'Bed'] });
  await expect(phone2.text('This card has been deleted')).toBeVisible();
  await expect(phone.role('button', /^Transport/)).toContainText('1 card');
  await phone.tap(/^Deleted card \d+ seconds ago/);
  await expect(phone.text('This card has been deleted')).toBeVisible();
});

test('odd labels are synced, searched and shown in toasts exactly as typed', async ({
  phone,
  sam,
}) => {
  let before = 'Milk';
  for (const label of [
    "'); DROP TABLE cards;--",
    '{{count}}',
    '{{scene}}',
    '$t(x)',
    '../x',
    '<b>&',
  ]) {
    await renameCard(phone, before, label);
    await sam.shows({ labels: ['Water', label, 'Bed'] });
    await phone.tap('Library');
    await phone.id('library-search').fill(label);
    await expect(phone.id('library-card')).toHaveText([label]);
    await phone.id('library-search').fill(`${label}%`);
    await expect(phone.text(`Nothing matches '${label}%'`)).toBeVisible();
    await phone.tap('Back', 'Scenes', /^Home/, `Options for ${label}`, 'Remove from scene');
    await expect(phone.text(`Removed '${label}' from 'Home'`)).toBeVisible();
    await phone.tap('Undo', 'Back', 'Back');
    before = label;
  }
});

test('a transparent symbol reaches the child on white', async ({ page, phone, sam }) => {
  await phone.tap('Scenes', /^Home/);
  for (const format of ['png', 'webp']) {
    await phone.tap('New card');
    await phone.chooseFile(await symbolFile(page, format));
    await phone.tap('Choose', 'Skip');
    await phone.role('textbox', 'Label').fill(format);
    await phone.tap('Save');
    const picture = page.getByRole('button', { name: format }).locator('img');
    expect(await pixelAt(picture, 20, 20)).toEqual([255, 255, 255]);
    expect(await pixelAt(picture, 256, 256)).toEqual([0, 0, 0]);
  }
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'png', 'webp'] });
});
