import { expect, openCard, renameCard, SAM, test, typeCode } from './support/fixtures';
import { photoFile } from './support/photos';

// The checks' time limits are measured by the benchmark, so that a busy computer fails no test.

test('check 1: a fresh install shows the empty home', async ({ phone }) => {
  await expect(phone.role('button', "Pair a child's device")).toBeVisible();
});

test('check 2: pairing by code brings the child and every card', async ({ bench, phone }) => {
  await bench.addChild(SAM);
  await phone.tap("Pair a child's device");
  await typeCode(phone, await bench.showCode('Sam'));
  await phone.role('textbox', 'Your name').fill('Mum');
  await phone.tap('Continue', 'Library');
  await expect(phone.id('library-card').locator('img')).toHaveCount(SAM.cards.length);
  await phone.tap('Back', 'Sam, switch child');
  await expect(phone.role('button', 'Sam Connected')).toBeVisible();
});

test('check 3: a code older than five minutes adds no child', async ({ page, bench, phone }) => {
  await page.clock.install();
  await page.reload();
  await bench.addChild(SAM);
  const code = await bench.showCode('Sam');
  await page.clock.fastForward('05:01');
  await phone.tap("Pair a child's device");
  await typeCode(phone, code);
  await expect(phone.text("Code expired — ask for a new one on the child's device")).toBeVisible();
  await phone.tap('Back');
  await expect(phone.role('button', "Pair a child's device")).toBeVisible();
});

test.describe(() => {
  test.use({ query: 'empty&radio=typical' });

  test("check 4: a card from the wizard appears on the child's device", async ({
    page,
    bench,
    phone,
    sam,
  }) => {
    await phone.tap('New card');
    await phone.chooseFile(await photoFile(page, { bytes: 40_681 }));
    await phone.tap('Choose');
    await phone.holdToRecord(3200);
    await phone.tap('Next');
    await phone.role('textbox', 'Label').fill('Juice');
    await phone.role('checkbox', 'Home').click();
    await phone.tap('Save');
    await sam.shows({ scene: 'Home', labels: ['Water', 'Milk', 'Bed', 'Juice'] });

    const sent = (await bench.packets())
      .filter(({ from }) => from === 'Phone 1')
      .map(({ base64 }) => atob(base64).length);
    expect(sent.reduce((sum, bytes) => sum + bytes)).toBeGreaterThan(57_237);
    expect(Math.max(...sent)).toBe(180);
    await page.getByRole('button', { name: 'Juice' }).click();
    await expect(phone.id('recent-tap')).toContainText('Juice');
  });
});

test('check 5: an offline rename waits, and syncs in range', async ({ phone, sam }) => {
  await sam.leave();
  await renameCard(phone, 'Milk', 'Oat milk');
  await expect(phone.text('1 change waiting')).toBeVisible();
  await sam.comeBack();
  await expect(phone.text('0 changes waiting')).toBeVisible();
  await sam.shows({ labels: ['Water', 'Oat milk', 'Bed'] });
});

test('check 6: a swipe shows Transport, and its tile gets the badge', async ({ phone, sam }) => {
  await phone.swipe(-220);
  await sam.shows({ scene: 'Transport', labels: ['Water', 'Bus'] });
  await expect(phone.role('button', /Active$/)).toContainText('Transport');
});

test('check 7: the strip shows the last five taps, newest first', async ({ bench, phone, sam }) => {
  await sam.shows({ scene: 'Home' });
  for (const { label } of SAM.cards) {
    await bench.tap('Sam', label);
    await expect(phone.id('recent-tap').first()).toContainText(label);
  }
  await expect(phone.id('recent-tap')).toHaveText([/^Kite/, /^Book/, /^Bus/, /^Bed/, /^Milk/]);
});

test('check 8: search narrows 300 cards with each keystroke', async ({ bench, phone }) => {
  const labels = [
    'Jam',
    'Jumper',
    'Juice',
    'Orange JUÍCE',
    ...Array.from({ length: 296 }, (_, i) => `Card ${i}`),
  ];
  await bench.addChild({ name: 'Sam', cards: labels.map((label) => ({ label })) });
  await bench.pair(1, 'Sam');
  await phone.tap('Library');
  await expect(phone.text('300 cards')).toBeVisible();
  await phone.id('library-card').nth(4).hover();
  await phone.page.mouse.wheel(0, 3000);
  for (const [key, found] of [
    ['j', ['Jam', 'Juice', 'Jumper', 'Orange JUÍCE']],
    ['u', ['Juice', 'Jumper', 'Orange JUÍCE']],
    ['i', ['Juice', 'Orange JUÍCE']],
  ]) {
    await phone.id('library-search').press(key);
    await expect(phone.id('library-card')).toHaveText(found);
  }
});

test('check 9: a card outlives one of its three scenes', async ({ phone, sam }) => {
  await phone.tap('Scenes', 'Options for Transport', 'Delete', 'Delete', 'Close', 'Back');
  await openCard(phone, 'Water');
  await expect(phone.screen.getByRole('checkbox', { checked: true })).toHaveText([
    'Home',
    'School',
  ]);
  await phone.tap('Back', 'Back');
  await sam.shows({ scene: 'Home', labels: ['Water', 'Milk', 'Bed'] });
  await phone.swipe(-220);
  await sam.shows({ scene: 'School', labels: ['Water', 'Book'] });
});

test("check 10: the picker finds the second child, and home shows that child's", async ({
  bench,
  phone,
  sam,
}) => {
  await bench.addChild({
    name: 'Zoë',
    scenes: ['Park'],
    cards: [{ label: 'Duck', scenes: ['Park'] }],
  });
  await bench.pair(1, 'Zoë');
  await bench.tap('Zoë', 'Duck');
  await bench.tap('Sam', 'Milk');
  await phone.tap('Zoë, switch child', /^Sam/);
  await expect(phone.id('recent-tap')).toHaveText([/^Milk/]);

  await phone.tap('Sam, switch child');
  await phone.role('textbox', 'Search children').fill('zoe');
  await expect(phone.role('button', 'Options for Sam')).toBeHidden();
  await phone.tap(/^Zoë/);
  await expect(phone.id('recent-tap')).toHaveText([/^Duck/]);
  await expect(phone.id('scene-carousel').getByRole('button')).toHaveText([/^Park/]);
  await sam.shows({ scene: 'Home' });
});

for (const order of [
  [1, 2],
  [2, 1],
]) {
  test(`check 11: the later rename wins when Phone ${order[0]} syncs first`, async ({
    bench,
    phone,
    phone2,
    sam,
  }) => {
    await bench.pair(2, 'Sam');
    await Promise.all([sam.leave(1), sam.leave(2)]);
    await renameCard(phone, 'Milk', 'Oat milk');
    await renameCard(phone2, 'Milk', 'Warm milk');
    for (const number of order) {
      await sam.comeBack(number);
      await expect([phone, phone2][number - 1].text('0 changes waiting')).toBeVisible();
    }
    await expect(phone.text("Another caregiver changed 'Warm milk'")).toBeVisible();
    await expect(phone2.text(/Another caregiver/)).toBeHidden();
    await sam.shows({ labels: ['Water', 'Warm milk', 'Bed'] });
  });
}

test("check 12: Extra large redraws the child's grid", async ({ page, phone, sam }) => {
  const width = async () => (await page.getByRole('button', { name: 'Milk' }).boundingBox()).width;
  const before = await width();
  await phone.tap('Child settings');
  await phone.role('radio', 'Extra large').click();
  await sam.shows({ cardSize: 'XL', labels: ['Water', 'Milk', 'Bed'] });
  await expect.poll(width).toBeGreaterThan(before * 1.9);
});
