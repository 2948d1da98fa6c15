import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium';
import { PhoneDriver, workbenchOf } from './phoneDriver';
import { serveWorkbench } from './serveWorkbench';

/** Makes the README's pictures. */
async function main(): Promise<void> {
  const served = await serveWorkbench('production');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage({
    viewport: { width: 1200, height: 1000 },
    deviceScaleFactor: 1.5,
  });
  const phone = new PhoneDriver(page, 1);
  const bench = workbenchOf(page);

  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(600);
    await phone.frame.screenshot({
      path: `docs/images/${name}.png`,
      omitBackground: true,
      style: 'body { background: none }',
    });
  }

  await page.goto(`${served.url}?radio=instant`);
  await bench.pair(1, 'Sam');
  for (const label of ['Teddy', 'Cat', 'Socks', 'Milk', 'Banana']) await bench.tap('Sam', label);
  await phone.swipe(-220);
  await shoot('home');
  await phone.tap('Library');
  await shoot('library');
  await phone.tap('Back', 'Scenes');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('scenes');
  await page.emulateMedia({ colorScheme: 'light' });
  await phone.tap('Back', 'New card');
  await phone.takePhoto();
  await phone.tap('Record without holding');
  await shoot('record');

  await browser.close();
  await served.close();
}

void main();
