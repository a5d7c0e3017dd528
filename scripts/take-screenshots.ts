// Takes the README's picture from a fresh demo. Run it after `npm run build`.
import { chromium, type Page } from '@playwright/test';
import { createClient } from '@printshop/client';
import sharp from 'sharp';
import { findChromium } from './find-chromium';
import { DEMO_PASSWORD, spawnShop } from './spawn-shop';

const [WIDTH, HEIGHT, GAP] = [390, 800, 20];
const login = { email: 'customer@demo.test', password: DEMO_PASSWORD };

async function shoot(page: Page, path: string): Promise<Buffer> {
  await page.goto(path);
  await page.waitForTimeout(4000);
  return page.screenshot();
}

const shop = await spawnShop({}, ['demo']);
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const client = createClient({ origin: () => shop.url, role: 'customer' });
  await client.startSession(await client.call('signIn', login));
  const ids = (await client.call('listArtwork', {})).items.map(({ id }) => id);

  const page = await browser.newPage({ baseURL: shop.url, viewport: { width: WIDTH, height: HEIGHT } });
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.keyboard.press('Enter');
  await page.waitForURL('/');
  const shots: Buffer[] = [];
  for (const path of [
    '/',
    `/build/dtf?artworkId=${ids[0]}`,
    `/quick-order?artworkIds=${ids}`,
    '/catalog/apparel',
  ])
    shots.push(await shoot(page, path));

  await sharp({
    create: {
      width: shots.length * (WIDTH + GAP) + GAP,
      height: HEIGHT + 2 * GAP,
      channels: 3,
      background: '#E2E0DA',
    },
  })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
    .png({ palette: true })
    .toFile('docs/app.png');
} finally {
  await browser.close();
  await shop.stop();
}
