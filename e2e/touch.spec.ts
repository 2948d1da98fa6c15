import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

async function slide(page, target, dx, dy, end = 'touchEnd') {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => [{ x: x + (width - dx) / 2 + dx * share, y: y + height / 2 + dy * share }];
  await send('touchStart', at(0));
  await page.waitForTimeout(200);
  for (let step = 1; step <= 20; step++) await send('touchMove', at(step / 20));
  await page.waitForTimeout(200);
  await send(end, []);
}

test('a finger drags a card and swipes to a scene', async ({ page, phone, sam }) => {
  await phone.tap('Scenes', /^Home/);
  await slide(page, phone.id('drag-handle').first(), 0, 170);
  await sam.shows({ labels: ['Milk', 'Bed', 'Water'] });
  await phone.tap('Back', 'Back');
  await slide(page, phone.id('scene-carousel'), -220, 0);
  await sam.shows({ scene: 'Transport' });
});

for (const distance of [0, 170]) {
  test(`a drag that the system cancels after ${distance} points moves no card`, async ({
    page,
    phone,
    sam,
  }) => {
    await sam.leave();
    await phone.tap('Scenes', /^Home/);
    const row = phone.id('sortable-row').filter({ hasText: 'Water' });
    await row.hover();
    const look = async () => [await row.boundingBox(), await row.getAttribute('class')];
    const atRest = await look();
    await slide(page, row.getByTestId('drag-handle'), 0, distance, 'touchCancel');
    const { x, y } = await phone.id('sortable-row').last().boundingBox();
    await page.touchscreen.tap(x + 150, y + 200);
    await expect.poll(look).toEqual(atRest);
    await phone.tap('Back', 'Back');
    await expect(phone.text('0 changes waiting')).toBeVisible();
  });
}
