import { expect, openCard, test } from './support/fixtures';

const row = (phone, name) =>
  phone.id('sortable-row').filter({ has: phone.screen.getByText(name, { exact: true }) });

async function drag(phone, name, rows) {
  const { height } = await row(phone, name).boundingBox();
  await phone.pressAndMove(
    row(phone, name).getByTestId('drag-handle'),
    0,
    (height + 12) * rows + Math.sign(rows) * 12
  );
  await phone.page.waitForTimeout(200);
  await phone.page.mouse.up();
}

test('scenes and their cards are reordered by dragging, or from a menu', async ({
  bench,
  phone,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await phone.tap('Scenes');
  await drag(phone, 'Transport', -1);
  await phone.tap('Undo');
  await expect(phone.id('sortable-row')).toHaveText([/^Home/, /^Transport/, /^School/]);
  await drag(phone, 'School', -1);
  await expect(phone2.id('scene-carousel').getByRole('button')).toHaveText([
    /^Home/,
    /^School/,
    /^Transport/,
  ]);

  await phone.tap(/^Home/);
  await drag(phone, 'Bed', -1);
  await sam.shows({ labels: ['Water', 'Bed', 'Milk'] });
  await phone.tap('Undo');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
  await drag(phone, 'Water', 2);
  await sam.shows({ labels: ['Milk', 'Bed', 'Water'] });
  await phone.tap('Options for Bed', 'Move up');
  await expect(phone.role('button', 'Move up')).toBeDisabled();
  await sam.shows({ scene: 'Home', labels: ['Bed', 'Milk', 'Water'] });
  await phone.tap('Close');
  await phone.set('Language', 'ar');
  await expect(phone.text('Preview')).toBeHidden();
  await drag(phone, 'Bed', 1);
  await sam.shows({ labels: ['Milk', 'Bed', 'Water'] });
});

test('names are checked as they are typed, and a copy gets a number', async ({ phone, sam }) => {
  await phone.tap('Scenes', 'Options for Home', 'Rename');
  const name = phone.role('textbox', 'Scene name');
  await name.fill(' school ');
  await expect(phone.text('There is already a scene with this name.')).toBeVisible();
  await name.fill('x'.repeat(31));
  await phone.tap('Save');
  await expect(phone.text('Use 30 characters or fewer.')).toBeVisible();
  await name.fill('HOME');
  await phone.tap('Save', 'Options for HOME', 'Duplicate');
  await expect(phone.id('sortable-row').last()).toHaveText('HOME 23 cards');
  await sam.shows({ scene: 'HOME' });
});

test('deleting the active scene says what follows, and Undo brings it back whole', async ({
  phone,
  sam,
}) => {
  await phone.tap('Scenes', 'Options for Home', 'Delete');
  await expect(phone.text("Sam will see 'Transport' instead.")).toBeVisible();
  await phone.tap('Delete');
  await sam.shows({ scene: 'Transport' });
  await phone.tap('Undo');
  await sam.shows({ scene: 'Home', labels: ['Water', 'Milk', 'Bed'] });
  await expect(phone.id('sortable-row').first()).toContainText('Home');
});

test('a removed card returns to its place, by Undo or by ticking the scene again', async ({
  phone,
  sam,
}) => {
  await phone.tap('Scenes', /^Home/, 'Options for Milk', 'Remove from scene');
  await sam.shows({ labels: ['Water', 'Bed'] });
  await phone.tap('Undo', 'Water');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
  await expect(phone.text(/^This card is in 3 scenes/)).toBeVisible();
  await phone.role('checkbox', 'Home').click();
  await sam.shows({ labels: ['Milk', 'Bed'] });
  await phone.role('checkbox', 'Home').click();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
});

test('Add cards keeps its ticks across searches, and adds in that order as one change', async ({
  phone,
  sam,
}) => {
  await sam.leave();
  await phone.tap('Scenes', /^Home/, 'Add cards');
  await expect(phone.role('checkbox', 'Milk Already in this scene')).toBeDisabled();
  for (const label of ['Kite', 'Book', 'Bus']) {
    await phone.role('textbox', 'Search cards').fill(label);
    await expect(phone.role('checkbox')).toHaveText([label]);
    await phone.role('checkbox').click();
  }
  await phone.tap('Add 3 cards', 'Back', 'Back');
  await expect(phone.text('1 change waiting')).toBeVisible();
  await sam.comeBack();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'Kite', 'Book', 'Bus'] });
});

test("the checklist makes a scene on the spot, and the Library's filter follows", async ({
  phone,
  sam,
}) => {
  await phone.tap('Library', 'Show: All cards');
  await phone.role('radio', 'Not in any scene').click();
  await expect(phone.id('library-card')).toHaveText(['Kite']);
  await phone.tap('Kite', 'New scene');
  await phone.role('textbox', 'Scene name').fill('Park');
  await phone.tap('Create', 'Back');
  await expect(phone.text('No cards here')).toBeVisible();
  await phone.tap('Show: Not in any scene');
  await phone.role('radio', 'Park').click();
  await expect(phone.id('library-card')).toHaveText(['Kite']);
  await phone.tap('Back', 'Scenes', /^Park/, "Show on the child's device");
  await sam.shows({ scene: 'Park', labels: ['Kite'] });
});

test('with 2,000 cards in 50 scenes, lists mount only what is near, and a drag scrolls', async ({
  page,
  bench,
  phone,
}) => {
  const scenes = Array.from({ length: 50 }, (_, i) => `Scene ${i + 1}`);
  const cards = Array.from({ length: 2000 }, (_, i) => ({
    label: `Card ${i}`,
    scenes: i === 0 ? scenes : scenes.slice(0, Number(i < 500)),
  }));
  await bench.addChild({ name: 'Sam', scenes, cards });
  await bench.pair(1, 'Sam');
  const placeOf = async (label) => (await bench.shown('Sam')).labels.indexOf(label);
  await expect(phone.id('scene-carousel').getByRole('button')).toHaveCount(3);

  await phone.tap('New card');
  await expect(phone.text(/up to 2,000 cards/)).toBeVisible();
  await phone.tap('Close');
  await openCard(phone, /^Card 0$/);
  await expect(phone.text(/^This card is in 50 scenes/)).toBeVisible();
  expect(await phone.screen.getByTestId('library-card').count()).toBeLessThan(60);

  await phone.tap('Back', 'Back', 'Scenes', 'New scene');
  await expect(phone.text(/up to 50 scenes/)).toBeVisible();
  await phone.tap('Close', /^Scene 1 /);
  await phone.pressAndMove(row(phone, 'Card 1').getByTestId('drag-handle'), 0, 480);
  await expect
    .poll(async () => (await row(phone, 'Card 40').boundingBox()).y, { timeout: 90_000 })
    .toBeLessThan(0);
  await expect(row(phone, 'Card 1')).toBeInViewport();
  await page.mouse.up();
  await expect.poll(() => placeOf('Card 1')).toBeGreaterThan(40);

  // Far down the list, a touch moves nothing and a drag lands where it is put.
  const place = (await placeOf('Card 1')) + 3;
  await expect(async () => {
    await row(phone, `Card ${place}`).evaluate((element) =>
      element.scrollIntoView({ block: 'center' })
    );
    await expect(row(phone, `Card ${place + 4}`)).toBeInViewport({ ratio: 0.3, timeout: 300 });
  }).toPass();
  await row(phone, `Card ${place - 1}`)
    .getByTestId('drag-handle')
    .click({ delay: 600 });
  await drag(phone, `Card ${place}`, 2);
  await expect.poll(() => placeOf(`Card ${place}`)).toBe(place + 2);
  expect(await placeOf(`Card ${place - 1}`)).toBe(place - 1);
  await expect.poll(() => phone.id('sortable-row').count()).toBeLessThan(100);

  await phone.tap('Back', 'Back', 'Show list');
  await phone
    .role('button', /^Scene 3 /)
    .last()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(phone.role('button', /^Scene 50 /)).toBeVisible({ timeout: 300 });
  }).toPass();
  await phone.tap(/^Scene 50 /);
  await expect.poll(() => bench.shown('Sam')).toMatchObject({ scene: 'Scene 50' });
});
