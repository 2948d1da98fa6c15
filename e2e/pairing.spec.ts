import { toDataURL } from 'qrcode';
import { expect, renameCard, SAM, test, typeCode } from './support/fixtures';

test.describe('on the page that a newcomer opens', () => {
  test.use({ query: '' });

  test('a QR code pairs, the first sync waits for space, and a reload keeps it all', async ({
    page,
    phone,
  }) => {
    await phone.set('Storage', 'low');
    await phone.tap("Pair a child's device");
    await phone.role('textbox', 'Your name').fill('Mum');
    await phone.tap('Continue');
    await expect(phone.text('Free up space to finish syncing')).toBeVisible();
    await expect(phone.text('45 / 86 items received')).toBeVisible();
    await phone.set('Storage', 'plenty');
    await expect(phone.text(/^Time left/)).toBeVisible();
    await phone.tap('Continue', 'Library');
    await expect(phone.id('library-card').first().locator('img')).toBeVisible();

    await page.reload();
    await expect(phone.text('Connected')).toBeVisible();
    await page.getByRole('button', { name: 'Add a child' }).click();
    await phone.tap('Sam, switch child', 'Pair another');
    await expect(phone.role('textbox', 'Your name')).toHaveValue('Mum');
    await page.getByRole('button', { name: 'Reset' }).click();
    await expect(phone.role('button', "Pair a child's device")).toBeVisible();
  });
});

test('a QR code that is not ours says so', async ({ page, bench, phone }) => {
  await bench.addChild(SAM);
  await bench.showCode('Sam');
  await page.getByRole('img', { name: 'QR code' }).evaluate(
    async (canvas, src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    },
    await toDataURL('WIFI:S:Cafe;;', { width: 222 })
  );
  await phone.tap("Pair a child's device");
  await expect(phone.text("That QR code is not from a child's Cardlark device.")).toBeVisible();
});

test('with no device near, it says so', async ({ phone }) => {
  await phone.tap("Pair a child's device");
  await phone.role('tab', 'Enter code').click();
  await phone.role('textbox').first().fill('12');
  await phone.role('textbox').last().press('Backspace');
  await typeCode(phone, '4a8b21');
  await expect(phone.text('No device found nearby')).toBeVisible();
  expect(
    await phone.role('textbox').evaluateAll((boxes) => boxes.map(({ value }) => value))
  ).toEqual([...'4821']);
});

test('with the camera denied, a wrong code can be put right by pasting Arabic digits', async ({
  page,
  bench,
  phone,
}) => {
  await bench.addChild(SAM);
  const code = await bench.showCode('Sam');
  await phone.set('Allow camera', false);
  await phone.tap("Pair a child's device");
  await expect(phone.role('tab', 'Enter code')).toHaveAttribute('aria-selected', 'true');
  await typeCode(phone, code === '0000' ? '1111' : '0000');
  await expect(phone.text(/^Code expired/)).toBeVisible();
  await phone.role('textbox').first().click();
  await page.keyboard.insertText(` ${code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])} `);
  await phone.tap('Pair');
  await phone.role('textbox', 'Your name').fill('Mum');

  await bench.setInRange(1, 'Sam', false);
  await phone.tap('Continue');
  await expect(phone.text(/^The connection was lost/)).toBeVisible();
  await bench.setInRange(1, 'Sam', true);
  await expect(phone.role('textbox').last()).toHaveValue(code[3]);
  await phone.tap('Pair');
  await expect(phone.role('textbox', 'Your name')).toHaveValue('Mum');
});

test('pairing with a known child opens that child', async ({ bench, phone, sam }) => {
  await phone.tap('Sam, switch child', 'Pair another');
  await typeCode(phone, await bench.showCode('Sam'));
  await expect(phone.text('Already paired')).toBeVisible();
  await phone.swipe(-220);
  await sam.shows({ scene: 'Transport' });
});

test('Bluetooth off and denied have their own banners, and editing goes on', async ({
  page,
  phone,
  phone2,
  sam,
}) => {
  await phone2.set('Bluetooth on', false);
  await expect(phone2.text(/^Bluetooth is off/)).toBeVisible();
  await phone.set('Allow bluetooth', false);
  await phone.restart();
  await expect(phone.text(/^Cardlark needs Bluetooth permission/)).toBeVisible();
  await renameCard(phone, 'Milk', 'Oat milk');
  await expect(phone.text('1 change waiting')).toBeVisible();
  await phone.tap('Open settings');
  await page.getByLabel('Allow bluetooth').check();
  await sam.shows({ labels: ['Water', 'Oat milk', 'Bed'] });
});
