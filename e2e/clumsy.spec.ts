import { expect, openCard, renameCard, test } from './support/fixtures';

/** A spot that lies in both boxes. */
function overlap(a, b) {
  const [left, right] = [Math.max(a.x, b.x), Math.min(a.x + a.width, b.x + b.width)];
  const [top, bottom] = [Math.max(a.y, b.y), Math.min(a.y + a.height, b.y + b.height)];
  expect(Math.min(right - left, bottom - top)).toBeGreaterThan(4);
  return [(left + right) / 2, (top + bottom) / 2];
}

test('a double tap on Unpair does not answer the question that it opens', async ({
  page,
  phone,
  sam,
}) => {
  await phone.tap('Sam, switch child', 'Options for Sam', 'Unpair');
  const confirm = await phone.role('button', 'Unpair').boundingBox();
  await phone.tap('Cancel', 'Options for Sam');
  await page.mouse.dblclick(
    ...overlap(confirm, await phone.role('button', 'Unpair').boundingBox())
  );
  await phone.tap('Cancel', 'Close', /^Transport/);
  await sam.shows({ scene: 'Transport' });
});

test("a double tap on a scene opens it, and does not show it on the child's device", async ({
  page,
  phone,
  sam,
}) => {
  await phone.swipe(-220);
  await expect(phone.text("Sam sees 'Transport'")).toBeVisible();
  await sam.leave();
  await phone.tap('Scenes', /^Home/);
  const show = phone.role('button', "Show on the child's device");
  const box = await show.boundingBox();
  await phone.tap('Back');
  await page.mouse.dblclick(...overlap(box, await phone.role('button', /^Home/).boundingBox()));
  await expect(show).toBeVisible();
  await phone.tap('Back', 'Back');
  await expect(phone.text('0 changes waiting')).toBeVisible();
});

test('two quick taps on Move down, or on Back, both count', async ({ phone, sam }) => {
  await phone.tap('Scenes', /^Home/, 'Options for Water');
  await phone.role('button', 'Move down').dblclick();
  await sam.shows({ labels: ['Milk', 'Bed', 'Water'] });
  await phone.tap('Close');
  await phone.role('button', 'Back').dblclick();
  await expect(phone.id('scene-carousel')).toBeVisible();
});

test('Save without a label scrolls back to the field', async ({ bench, phone }) => {
  await bench.addChild({ name: 'Sam', scenes: [...'ABCDEFGHIJKL'] });
  await bench.pair(1, 'Sam');
  await phone.tap('New card');
  await phone.takePhoto();
  await phone.tap('Skip');
  await phone.role('checkbox', 'L').click();
  await expect(phone.role('textbox', 'Label')).not.toBeInViewport();
  await phone.tap('Save');
  await expect(phone.text('This cannot be empty.')).toBeInViewport();
});

test('a notice that comes while the camera is open waits to be seen', async ({
  page,
  phone,
  phone2,
  bench,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await sam.leave();
  await renameCard(phone, 'Milk', 'Oat milk');
  await renameCard(phone2, 'Milk', 'Soy milk');
  await phone.tap('New card', 'Take a photo');
  await sam.comeBack();
  const notice = phone.text(/^Another caregiver changed/);
  await expect(notice).toBeAttached();
  await page.waitForTimeout(9000);
  await phone.tap('Cancel');
  await expect(notice).toBeVisible();
});

test('a tap on Undo that comes just too late does not reach the button underneath', async ({
  phone,
  sam,
}) => {
  await phone.tap('Scenes', /^Transport/);
  const show = phone.role('button', "Show on the child's device");
  const lateTap = await show.evaluateHandle((button) => ({
    done: new Promise((resolve) => {
      const { right, y, height } = button.getBoundingClientRect();
      let undo;
      new MutationObserver((_, observer) => {
        undo ??= [...document.querySelectorAll('button')].find(
          ({ textContent }) => textContent === 'Undo'
        );
        if (!undo || (undo.isConnected && !undo.closest('[aria-hidden=true]'))) return;
        observer.disconnect();
        resolve(document.elementFromPoint(right - 10, y + height / 2).click());
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    }),
  }));
  await phone.tap('Options for Water', 'Remove from scene');
  await lateTap.evaluate(({ done }) => done);
  await expect(phone.role('button', 'Undo')).toBeHidden();
  await expect(show).toBeVisible();
  await expect(phone.id('sortable-row')).toHaveText(['Bus']);
  await sam.shows({ scene: 'Home' });
});

test("a stray tap on a card's scene is reported, and can be put right after leaving the card", async ({
  phone,
  sam,
}) => {
  await openCard(phone, 'Milk');
  await phone.role('checkbox', 'Home').click();
  await expect(phone.text("Removed 'Milk' from 'Home'")).toBeVisible();
  await sam.shows({ labels: ['Water', 'Bed'] });
  await phone.tap('Back', 'Milk');
  await phone.role('checkbox', 'Home').click();
  await sam.shows({ labels: ['Water', 'Milk', 'Bed'] });
});

test("saving an untouched name keeps another caregiver's rename", async ({
  bench,
  phone,
  phone2,
  sam,
}) => {
  await bench.pair(2, 'Sam');
  await openCard(phone, 'Milk');
  await phone.tap('Rename');
  await renameCard(phone2, 'Milk', 'Oat milk');
  await expect(phone.text('Oat milk')).toBeVisible();
  await phone.tap('Save', 'Back');
  await expect(phone.id('library-card').filter({ hasText: 'Oat milk' })).toBeVisible();
  await sam.shows({ labels: ['Water', 'Oat milk', 'Bed'] });
});

test('Back in Add cards asks before it drops the ticks', async ({ phone, sam }) => {
  await phone.tap('Scenes', /^Home/, 'Add cards');
  await phone.role('checkbox', 'Kite').click();
  await phone.tap('Back', 'Keep editing', 'Add 1 card');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'Kite'] });
});

test('a take survives Back in the middle of it, and a double tap on Stop', async ({
  phone,
  sam,
}) => {
  await sam.leave();
  await phone.tap('New card');
  await phone.takePhoto();
  await phone.tap('Record without holding');
  await expect(phone.text(/^\d seconds left$/)).toBeVisible();
  await phone.tap('Back', 'Next');
  await expect(phone.role('button', 'Play sound')).toBeVisible();

  await phone.tap('Record without holding');
  await expect(phone.text(/^\d seconds left$/)).toBeVisible();
  const title = await phone.role('button', 'Stop recording').evaluate(async (button) => {
    // Time stands still, so that a busy computer cannot make two taps of the double one.
    const now = performance.now();
    performance.now = () => now;
    for (let tap = 0; tap < 2; tap++) {
      button.click();
      await new Promise((resolve) => setTimeout(resolve, 500));
    }
    delete performance.now;
    return button.textContent;
  });
  expect(title).toBe('Record without holding');
});

test('a new card gets nothing from an unfinished one', async ({ phone, sam }) => {
  await phone.tap('New card');
  await phone.takePhoto();
  await phone.holdToRecord(900);
  await phone.tap('Next');
  await phone.role('textbox', 'Label').fill('Coffee');
  await phone.tap('Back');
  await phone.restart();
  await phone.tap('Scenes', /^Home/, 'New card', 'Discard it and start a new one');
  await phone.takePhoto();
  await phone.tap('Skip');
  await phone.role('textbox', 'Label').pressSequentially('Grass');
  await phone.tap('Save');
  await sam.shows({ labels: ['Water', 'Milk', 'Bed', 'Grass'] });
});
