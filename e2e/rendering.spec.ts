import { expect, renameCard, SAM, test } from './support/fixtures';

/** Notes each list item that React draws again, by the hook that its developer tools use. */
function watchRenders() {
  const ITEMS = ['SceneTile', 'SceneRow', 'CardRow', 'LibraryCard'];
  const visit = (fiber) => {
    if (ITEMS.includes(fiber.type?.name) && fiber.flags & 1) window.drawn.push(fiber.type.name);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  };
  window.drawn = [];
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

test('a rename draws only its own card again', async ({ page, bench, phone, phone2 }) => {
  await page.addInitScript(watchRenders);
  await page.reload();
  await bench.addChild(SAM);
  await bench.pair(1, 'Sam');
  await bench.pair(2, 'Sam');

  for (const [way, from, to, item] of [
    [['Library'], 'Milk', 'Milkshake', 'LibraryCard'],
    [['Back', 'Scenes', /^Home/], 'Milkshake', 'Milk', 'CardRow'],
  ]) {
    await phone.tap(...way);
    await expect(phone.text(from)).toBeVisible();
    const frame = page.frame('Phone 1');
    await frame.evaluate(() => (window.drawn = []));
    await renameCard(phone2, from, to);
    await expect(phone.text(to)).toBeVisible();
    expect(await frame.evaluate(() => window.drawn)).toEqual([item]);
  }
});

test("a tap's age keeps counting on a clock that never reads the same twice", async ({
  page,
  bench,
  phone,
  sam,
}) => {
  await bench.tap('Sam', 'Milk');
  await expect(phone.id('recent-tap')).toContainText('Milk');
  await sam.leave();
  await page.frame('Phone 1').evaluate(() => {
    let now = Date.now();
    Date.now = () => (now += 366 * 24 * 3600_000);
  });
  await expect(phone.id('recent-tap')).toContainText(/years? ago/);
  const first = await phone.id('recent-tap').textContent();
  await expect(phone.id('recent-tap')).not.toHaveText(first);
});
