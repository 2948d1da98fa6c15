import { expect, renameCard, test } from './support/fixtures';

const tile = (phone, name) => phone.id('scene-carousel').getByRole('button', { name });

async function expectCentred(phone, name) {
  const middle = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
  await expect
    .poll(async () =>
      Math.abs((await middle(tile(phone, name))) - (await middle(phone.id('scene-carousel'))))
    )
    .toBeLessThan(2);
}

// Out of range every op stays in the queue, so the strip counts exactly what was sent.
test.describe('nothing is sent for', () => {
  const cases = {
    'a small drag': [0, (phone) => phone.swipe(-40)],
    'a vertical scroll': [0, (phone) => phone.swipe(-6, 70)],
    'a pull past the first tile': [0, (phone) => phone.swipe(250)],
    'a slide that starts on a neighbour': [
      0,
      async ({ page }, _, box) => {
        await page.mouse.move(box.x + box.width - 15, box.y + 60);
        await page.mouse.down();
        await page.mouse.move(box.x + box.width - 15, box.y + 150, { steps: 5 });
        await page.mouse.up();
      },
    ],
    'a cancelled gesture': [
      0,
      async (phone, _, box) => {
        const browser = await phone.page.context().newCDPSession(phone.page);
        const touch = (type, ...xs) =>
          browser.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: xs.map((x) => ({ x: box.x + x, y: box.y + 90 })),
          });
        await touch('touchStart', 330);
        for (let x = 320; x > 60; x -= 20) await touch('touchMove', x);
        await expect
          .poll(async () => (await tile(phone, 'Transport').boundingBox()).x - box.x)
          .toBeLessThan(160);
        await touch('touchCancel');
      },
    ],
    'a re-render': [
      1,
      async (phone) => {
        await renameCard(phone, 'Milk', 'Oat milk');
        await phone.page.emulateMedia({ colorScheme: 'dark' });
        await phone.set('Width', '320');
      },
    ],
    'a reorder': [
      1,
      (phone) => phone.tap('Scenes', 'Options for Home', 'Move down', 'Close', 'Back'),
    ],
    'a change of child': [
      0,
      async (phone, bench) => {
        await bench.addChild({ name: 'Noor', scenes: ['Park', 'Beach'] });
        await bench.pair(1, 'Noor');
        await phone.tap('Show list', /^Beach/, 'Noor, switch child', /^Sam/);
      },
    ],
  };
  for (const [name, [ownChanges, act]] of Object.entries(cases)) {
    test(name, async ({ bench, phone, sam }) => {
      await sam.leave();
      await act(phone, bench, await phone.id('scene-carousel').boundingBox());
      await expectCentred(phone, 'Home');
      await expect(phone.text(/changes? waiting/)).toHaveText(new RegExp(`^${ownChanges} `));
      await sam.comeBack();
      await expect(phone.text('Connected')).toBeVisible();
      await expect(phone.text('0 changes waiting')).toBeVisible();
      await sam.shows({ scene: 'Home' });
    });
  }
});

test('a switch is queued at the release, waits while away, and can be swiped back', async ({
  page,
  phone,
  sam,
}) => {
  await sam.leave();
  await phone.pressAndMove(phone.id('scene-carousel'), -260);
  await expect(phone.text('0 changes waiting')).toBeVisible();
  await page.mouse.up();
  await expect(phone.text('1 change waiting')).toBeVisible();
  await expect(tile(phone, 'Transport')).toContainText('will apply when connected');
  await expect(tile(phone, 'Home')).toContainText('Active');

  await phone.restart();
  await expectCentred(phone, 'Transport');
  await phone.swipe(220);
  await expect(phone.text('0 changes waiting')).toBeVisible();
});

test('the tiles that a fling passes are never shown', async ({ page, phone, sam }) => {
  const titles = await page.locator('.tablet h3').evaluateHandle((heading) => {
    const seen = [];
    new MutationObserver(() => seen.push(heading.textContent)).observe(heading, {
      subtree: true,
      characterData: true,
      childList: true,
    });
    return seen;
  });
  const box = await phone.id('scene-carousel').boundingBox();
  await page.mouse.move(box.x + box.width - 4, box.y + 90);
  await page.mouse.down();
  await page.mouse.move(box.x - 110, box.y + 90, { steps: 30 });
  await page.mouse.up();
  await sam.shows({ scene: 'School' });
  await expect.poll(() => titles.jsonValue()).toEqual(['School']);
});

test('a tap or a key activates a tile, and Undo goes back', async ({ page, phone, sam }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.restart();
  await phone.id('scene-carousel').click({ position: { x: 375, y: 90 } });
  await sam.shows({ scene: 'Transport' });
  await phone.tap('Undo');
  await sam.shows({ scene: 'Home' });
  await tile(phone, 'School').press('Enter');
  await sam.shows({ scene: 'School' });
  await expectCentred(phone, 'School');
});

test("it follows another caregiver's switch, but not under a finger, and sends nothing back", async ({
  page,
  bench,
  phone,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await sam.leave(2);
  await phone2.tap('Show list', /^School/);
  await phone.pressAndMove(phone.id('scene-carousel'), -36);
  await page.waitForTimeout(300);
  const held = (await tile(phone, 'Home').boundingBox()).x;
  await sam.comeBack(2);
  await expect(phone.text("Sam sees 'School'")).toBeVisible();
  await sam.leave(1);
  expect((await tile(phone, 'Home').boundingBox()).x).toBe(held);
  await page.mouse.up();
  await expectCentred(phone, 'School');
  await expect(phone.text('0 changes waiting')).toBeVisible();
});

test('in Arabic the next scene lies to the left', async ({ phone, sam }) => {
  await phone.set('Language', 'ar');
  await expect(phone.text('Library')).toBeHidden();
  await expectCentred(phone, 'Home');
  await phone.swipe(220);
  await sam.shows({ scene: 'Transport' });
  await expectCentred(phone, 'Transport');
});

test('with no scenes it offers one, and an empty scene says that the child sees nothing', async ({
  bench,
  phone,
}) => {
  await bench.addChild({ name: 'Sam', cards: [{ label: 'Duck' }] });
  await bench.pair(1, 'Sam');
  await phone.tap('Create a scene');
  await phone.role('textbox', 'Scene name').fill('Park');
  await phone.tap('Create', 'Back', /^Park/);
  await expect(phone.text('This scene has no cards, so Sam now sees nothing.')).toBeVisible();
  await phone.tap('Add cards');
  await phone.role('checkbox', 'Duck').click();
  await phone.tap('Add 1 card');
  await expect.poll(() => bench.shown('Sam')).toMatchObject({ scene: 'Park', labels: ['Duck'] });
});

test("the warning of a blank screen follows the child's device, not what waits to be sent", async ({
  phone,
  sam,
}) => {
  await phone.tap(/^Transport/);
  await expect(phone.text("Sam sees 'Transport'")).toBeVisible();
  await sam.leave();
  await phone.tap('Scenes', /^Transport/);
  for (const label of ['Water', 'Bus'])
    await phone.tap(`Options for ${label}`, 'Remove from scene');
  await expect(phone.text(/so Sam will see nothing/)).toBeVisible();
  await phone.tap('Back', 'Back');
  await expect(tile(phone, 'Transport')).toContainText('Shows a blank screen');
  await sam.comeBack();
  await expect(phone.text(/so Sam now sees nothing/)).toBeVisible();

  await sam.leave();
  await phone.tap('Add cards');
  await phone.role('checkbox', 'Bus').click();
  await phone.tap('Add 1 card');
  await expect(phone.text('Sam sees nothing until your changes arrive.')).toBeVisible();
  await sam.comeBack();
  await expect(phone.text(/sees nothing/)).toBeHidden();
});

test('a swipe counts though its last moves come unevenly, and a flick back cancels one', async ({
  page,
  phone,
  sam,
}) => {
  await sam.leave();
  const browser = await page.context().newCDPSession(page);
  const box = await phone.id('scene-carousel').boundingBox();
  async function drag(moves) {
    let [x, timestamp] = [box.x + 305, Date.now() / 1000];
    const send = (type) =>
      browser.send('Input.dispatchMouseEvent', {
        type,
        x,
        y: box.y + 90,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
    await send('mousePressed');
    for (const [points, ms] of moves) {
      x += points;
      timestamp += ms / 1000;
      await send('mouseMoved');
    }
    await send('mouseReleased');
  }

  await drag([...Array(20).fill([-11, 16]), [10, 60], [10, 8], [10, 8], [10, 8]]);
  await expectCentred(phone, 'Home');
  await expect(phone.text('0 changes waiting')).toBeVisible();
  await drag([...Array(17).fill([-11, 16]), [-11, 60], [-11, 5], [-11, 30]]);
  await expect(tile(phone, 'Transport')).toContainText('will apply when connected');
});
