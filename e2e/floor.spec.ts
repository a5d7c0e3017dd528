import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { customer, OHIO, samplePng } from '../apps/api/test/callers';
import { button, expect, field, test, text, upload } from './fixtures';

const SLOW = { timeout: 90_000 };

/** Signs a new operator in. What the page prints collects in the array that this returns. */
async function startShift(page, owner) {
  const { email, password } = await owner.call('addStaff', {
    email: `${crypto.randomUUID()}@example.test`,
    name: 'Operator',
    role: 'operator',
  });
  const printed = [];
  await page.exposeFunction('keepPrinted', (html) => printed.push(html));
  await page.addInitScript(() => {
    window.print = () => window.keepPrinted(document.querySelector('.papers').innerHTML);
  });
  await page.goto('/staff/');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
  return printed;
}

/** A scanner types its code and Enter, wherever the focus is. */
const scan = (page, code) => page.keyboard.type(`${code}\n`);

async function goTo(page, key, heading) {
  await page.keyboard.type(`g${key}`);
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
}

async function press(page, label, key) {
  await expect(button(page, label).first()).toBeEnabled(SLOW);
  await page.keyboard.press(key);
}

async function placeOrder(pat, request) {
  await pat.addTransfer({ widthIn: 2, quantity: 3 });
  return pat.pay(request);
}

const statusOf = (pat, { id }) => expect.poll(async () => (await pat.call('getOrder', { id })).status, SLOW);

test('Staff sign in, download a print file, move an item on and enter tracking', async ({
  page,
  shop,
  owner,
}) => {
  const pat = await customer(shop.url);
  const order = await placeOrder(pat, await pat.shipTo(OHIO));
  await startShift(page, owner);
  await page.getByRole('link', { name: order.number }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Print file').click();
  expect(await sharp(readFileSync(await (await download).path())).metadata()).toMatchObject({
    width: 600,
    density: 300,
  });
  await button(page, 'Printing by hand').click();
  await statusOf(pat, order).toBe('inProduction');
  await button(page, 'Enter tracking').click();
  await button(page, 'Mark shipped').click();
  await expect(text(page, 'Enter the tracking number.')).toBeVisible();
  await field(page, 'Tracking number').fill('1Z999AA10123456784');
  await button(page, 'Mark shipped').click();
  await statusOf(pat, order).toBe('shipped');
  expect((await pat.call('listNotifications', {})).items[0].body).toContain('1Z999AA10123456784');
});

test('An operator runs a day from paid to shipped and picked up, by keyboard and scanner', async ({
  page,
  shop,
  owner,
}) => {
  test.slow();
  const pat = await customer(shop.url);
  const address = await pat.shipTo(OHIO);
  const blind = await placeOrder(pat, { ...address, blind: true, senderName: 'Corner Tees' });
  const [tracked, pickup] = [await placeOrder(pat, address), await placeOrder(pat)];
  const orders = [blind, tracked, pickup];
  const printed = await startShift(page, owner);
  await expect(page.getByRole('link', { name: 'Staff', exact: true })).toHaveCount(0);

  await expect(field(page, 'Filter')).toBeVisible();
  await page.keyboard.type('f');
  await scan(page, pat.email.split('-')[0]);
  await expect(page.getByRole('row')).toHaveCount(4);
  await page.keyboard.press('a');
  await expect(text(page, '3 selected')).toBeVisible();
  await press(page, 'Make run', 'r');
  await statusOf(pat, pickup).toBe('inProduction');
  await goTo(page, 'r', 'Print runs');
  await expect(text(page, 'Ready to print')).toBeVisible(SLOW);
  await page.keyboard.press('Enter');
  await expect(text(page, '9 pieces in 3 orders')).toBeVisible();
  await expect(page.getByAltText('Preview of file 1')).toBeVisible();

  await goTo(page, 's', 'Scan');
  for (const { number } of orders) await scan(page, number);
  await expect(page.getByText('3 pieces printed.')).toHaveCount(3);
  await scan(page, blind.number);
  await expect(text(page, /Nothing to mark printed/)).toBeVisible();
  await page.keyboard.press(']');
  await expect(page.getByRole('radio', { name: 'Packed' })).toBeChecked();
  await scan(page, pickup.number);
  await statusOf(pat, pickup).toBe('readyForPickup');
  await expect(text(page, '3 pieces packed.')).toBeVisible();
  await page.keyboard.press('z');
  await statusOf(pat, pickup).toBe('inProduction');
  await scan(page, pickup.number);
  await statusOf(pat, pickup).toBe('readyForPickup');

  await page.keyboard.press(']');
  await expect(page.getByRole('radio', { name: 'Buy label' })).toBeChecked();
  await scan(page, blind.number);
  await expect.poll(() => printed[0], SLOW).toContain('Label TEST');
  await page.keyboard.press(']');
  await expect(page.getByRole('radio', { name: 'Scan tracking' })).toBeChecked();
  await scan(page, tracked.number);
  await scan(page, '9400111899223197428490');
  for (const order of [blind, tracked]) await statusOf(pat, order).toBe('shipped');

  await goTo(page, 'p', 'Pickup counter');
  await scan(page, pickup.pickupCode);
  await expect(text(page, '3 × logo')).toBeVisible();
  await page.keyboard.press('Enter');
  await statusOf(pat, pickup).toBe('completed');

  await goTo(page, 'q', 'Queue');
  for (const { number } of [blind, tracked]) {
    const before = printed.length;
    await scan(page, number);
    await expect(page.getByRole('heading', { name: `Order ${number}` })).toBeVisible();
    await press(page, 'Slips', 's');
    await expect.poll(() => printed.length).toBe(before + 1);
  }
  const { name } = await pat.call('getShop');
  expect(printed[1]).toContain('Corner Tees');
  for (const words of ['$', name.replace('&', '&amp;')])
    expect([printed[1].includes(words), printed[2].includes(words)]).toEqual([false, true]);
});

test('A customer answers a hold with new artwork, and staff release and refund it', async ({
  page,
  context,
  owner,
  pat,
}) => {
  const order = await placeOrder(pat);
  const desk = await context.newPage();
  await startShift(desk, owner);
  await scan(desk, order.number);
  await expect(desk.getByRole('heading', { name: `Order ${order.number}` })).toBeVisible();
  await press(desk, 'Hold', 'h');
  await expect(desk.getByRole('dialog').locator('input').first()).toBeFocused();
  await desk.keyboard.type('Too blurry at this size.\n');
  await expect(button(desk, 'Release')).toBeVisible();

  await page.goto(`/orders/${order.id}`);
  await expect(text(page, 'Too blurry at this size.')).toBeVisible();
  await upload(page, button(page, 'Send new artwork'), [
    { name: 'sharper.png', buffer: await samplePng(900) },
  ]);
  await expect(text(page, 'New artwork sent')).toBeVisible(SLOW);

  await expect(text(desk, '3 × sharper')).toBeVisible(SLOW);
  await press(desk, 'Release', 'e');
  await expect(text(desk, 'To print')).toBeVisible();
  await press(desk, 'Cancel or refund', 'm');
  await expect(field(desk, 'Reason')).toBeFocused();
  await desk.keyboard.type('No longer needed\n');
  await statusOf(pat, order).toBe('cancelled');
});
