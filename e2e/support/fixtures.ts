import { test as base, expect } from '@playwright/test';
import { PhoneDriver, workbenchOf } from '../../dev/browser/phoneDriver';

export { expect };

export const SAM = {
  name: 'Sam',
  scenes: ['Home', 'Transport', 'School'],
  cards: [
    { label: 'Water', scenes: ['Home', 'Transport', 'School'] },
    { label: 'Milk', scenes: ['Home'] },
    { label: 'Bed', scenes: ['Home'] },
    { label: 'Bus', scenes: ['Transport'] },
    { label: 'Book', scenes: ['School'] },
    { label: 'Kite' },
  ],
};

export const test = base.extend({
  query: ['empty&radio=instant', { option: true }],

  // Every test also checks that the console stays clean, and that nothing leaves this computer.
  page: async ({ page, query }, use) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack || error.message));
    page.on('console', (message) => {
      const expected = message.text().startsWith('[Reanimated] Reduced motion setting is enabled');
      if (['error', 'warning'].includes(message.type()) && !expected)
        complaints.push(message.text());
    });
    page.on(
      'request',
      (request) =>
        /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && complaints.push(request.url())
    );
    await page.goto(`${process.env.WORKBENCH_URL}?${query}`);
    await use(page);
    expect(complaints).toEqual([]);
  },

  bench: ({ page }, use) => use(workbenchOf(page)),
  phone: ({ page }, use) => use(new PhoneDriver(page, 1)),
  phone2: ({ page }, use) => use(new PhoneDriver(page, 2)),

  /** Sam's device, paired with Phone 1. */
  sam: async ({ bench, phone, phone2 }, use) => {
    await bench.addChild(SAM);
    await bench.pair(1, 'Sam');
    await use({
      shows: (expected) => expect.poll(() => bench.shown('Sam')).toMatchObject(expected),
      async leave(number = 1) {
        await bench.setInRange(number, 'Sam', false);
        await expect([phone, phone2][number - 1].text(/^Last seen \d\d:\d\d$/)).toBeVisible();
      },
      comeBack: (number = 1) => bench.setInRange(number, 'Sam', true),
    });
  },
});

export async function openCard(phone, label) {
  await phone.tap('Library');
  await phone.id('library-card').filter({ hasText: label }).click();
}

/** From Child Home, and back to it. */
export async function renameCard(phone, from, to) {
  await openCard(phone, from);
  await phone.tap('Rename');
  await phone.role('textbox', 'Label').fill(to);
  await phone.tap('Save', 'Back', 'Back');
}

export async function typeCode(phone, code) {
  await phone.role('tab', 'Enter code').click();
  await phone.role('textbox').first().click();
  await phone.page.keyboard.type(code, { delay: 30 });
}
