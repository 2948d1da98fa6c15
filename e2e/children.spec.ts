import { expect, renameCard, SAM, test, typeCode } from './support/fixtures';

test('a long press renames a child on this phone, and unpairing says what is lost', async ({
  phone,
  sam,
}) => {
  await sam.leave();
  await renameCard(phone, 'Milk', 'Oat milk');
  await phone.tap('Sam, switch child');
  await phone.role('button', /^Sam .* 1 change waiting$/).click({ delay: 900 });
  await phone.tap('Rename');
  await phone.role('textbox', "Child's name").fill('Sammy');
  await phone.tap('Save', 'Options for Sammy', 'Unpair');
  await expect(phone.text('1 unsent change will be lost.')).toBeVisible();
  await phone.tap('Unpair');
  await expect(phone.role('button', "Pair a child's device")).toBeVisible();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
});

test("a lost device's library is restored to a new one, only when asked", async ({
  bench,
  phone,
  sam,
}) => {
  await sam.leave();
  await phone.tap('Child settings', 'Unpair');
  await expect(phone.text(/this may be the only copy/)).toBeVisible();
  await phone.tap('Cancel', 'Back');
  await bench.addChild({ name: 'New tablet', scenes: ['Park'] });
  await bench.pair(1, 'New tablet');
  await phone.tap('Library');
  await expect(phone.text('No cards yet — create the first one')).toBeVisible();
  await phone.tap('Back', 'Restore cards');
  await expect(phone.text(/first delete this device's empty scenes/)).toBeVisible();
  await phone.tap('Back', 'Scenes', 'Options for Park', 'Delete', 'Delete');
  await phone.tap('Back', 'Restore cards', /^Restore from Sam/);
  await expect(phone.text("Copy the library of 'Sam' to 'New tablet'?")).toBeVisible();
  expect((await bench.shown('New tablet')).labels).toEqual([]);
  await phone.tap('Restore');
  await expect.poll(() => bench.shown('New tablet')).toEqual(await bench.shown('Sam'));
  await expect(phone.text('Restore cards')).toBeHidden();
  await phone.tap('Unpair', 'Unpair');
  await expect(phone.role('button', 'Sam, switch child')).toBeVisible();
});

test('a conflict names the child when that is not the current one', async ({
  bench,
  phone,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await sam.leave();
  await renameCard(phone, 'Milk', 'Oat milk');
  await renameCard(phone2, 'Milk', '{{child}} $t(x) <b>&');
  await bench.addChild({ name: 'Noor' });
  await bench.pair(1, 'Noor');
  await sam.comeBack();
  await expect(phone.text("Sam: Another caregiver changed '{{child}} $t(x) <b>&'")).toBeVisible();
});

test("Arabic mirrors one phone, but not the child's order, which no card size changes", async ({
  bench,
  phone,
  phone2,
  sam,
}) => {
  const leftToRight = (cards) =>
    cards.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
        .map((card) => card.textContent)
    );
  await bench.pair(2, 'Sam');
  await phone.tap('Child settings');
  await expect(phone.text('Phone 2')).toBeVisible();
  for (const [title, cardSize] of [
    ['Extra large', 'XL'],
    ['Medium', 'M'],
  ]) {
    await phone.role('radio', title).click();
    await sam.shows({ cardSize, labels: ['Water', 'Milk', 'Bed'] });
  }
  await phone.set('Language', 'ar');
  await expect(phone.text('Card size')).toBeHidden();
  await phone2.restart();
  await phone2.tap('Child settings');
  expect(await leftToRight(phone.role('radio'))).toEqual(
    (await phone.role('radio').allTextContents()).reverse()
  );
  for (const each of [phone, phone2])
    expect(await leftToRight(each.id('preview-card'))).toEqual(['Water', 'Milk', 'Bed']);
});

test("the system's Back closes a child's menu first, and then the picker", async ({
  page,
  phone,
  sam,
}) => {
  await phone.tap('Sam, switch child', 'Options for Sam');
  await page.keyboard.press('Escape');
  await expect(phone.role('button', 'Unpair')).toBeHidden();
  await phone.role('button', 'Options for Sam').press('Escape');
  await phone.tap(/^Transport/);
  await sam.shows({ scene: 'Transport' });
});

test('a restore says beforehand how many cards this phone cannot bring back', async ({
  bench,
  phone,
}) => {
  await phone.set('Storage', 'low');
  await bench.addChild(SAM);
  await phone.tap("Pair a child's device");
  await typeCode(phone, await bench.showCode('Sam'));
  await phone.role('textbox', 'Your name').fill('Mum');
  await phone.tap('Continue');
  await expect(phone.text('Free up space to finish syncing')).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.text("Not all of Sam's cards have arrived yet.")).toBeVisible();

  await bench.setInRange(1, 'Sam', false);
  await bench.addChild({ name: 'New tablet' });
  await bench.pair(1, 'New tablet');
  await phone.tap('Restore cards', 'Restore from Sam 0 cards');
  await expect(phone.text(/will be left out: 6 of 6\./)).toBeVisible();
});
