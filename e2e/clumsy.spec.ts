import { expect, renameCard, test } from './support/fixtures';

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
