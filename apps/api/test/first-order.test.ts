import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { NEW_YORK, OHIO, refusal, samplePng } from './callers';
import { onPostgres, testShop } from './test-shop';

function journey(postgres) {
  const shop = testShop({ postgres });

  test('an order goes from a picture to a shipped parcel', async () => {
    const [pat, owner] = [await shop.customer(), await shop.staff()];
    await pat.addTransfer({ quantity: 2 });
    await pat.addTransfer({ widthIn: 4 });
    const order = await pat.pay(await pat.shipTo(OHIO));
    expect(order).toMatchObject({
      status: 'paid',
      subtotalCents: 700,
      handlingCents: 250,
      shippingCents: 799,
      taxCents: 140,
      totalCents: 1889,
    });
    expect((await pat.call('getCart')).lines).toEqual([]);

    const file = await owner.printFile(order.items[0].id);
    expect(await sharp(file).metadata()).toMatchObject({
      width: 3000,
      height: 3000,
      channels: 4,
      depth: 'uchar',
    });
    expect(file.readUInt32BE(file.indexOf('pHYs') + 4)).toBe(11811);
    const pixels = await sharp(file).raw().toBuffer();
    const middle = 4 * (1500 * 3000 + 1500);
    expect([pixels[3], ...pixels.subarray(middle, middle + 4)]).toEqual([0, 0xc8, 0x10, 0x5e, 255]);

    const itemIds = order.items.map((item) => item.id);
    await owner.call('transitionItems', { itemIds, state: 'printing' });
    expect(
      (await refusal(owner.call('transitionItems', { itemIds, state: 'shipped' }))).fields,
    ).toHaveProperty('trackingNumber');
    for (const id of itemIds)
      await owner.call('transitionItems', { itemIds: [id], state: 'shipped', trackingNumber: '1Z999' });
    expect((await refusal(owner.call('transitionItems', { itemIds, state: 'printed' }))).code).toBe(
      'wrong_state',
    );

    const shipped = await pat.call('getOrder', { id: order.id });
    expect(shipped.status).toBe('shipped');
    expect(shipped.items[0].timeline.map((step) => step.state)).toEqual(['placed', 'printing', 'shipped']);
    expect((await pat.call('listNotifications', {})).items.map((note) => note.type)).toEqual([
      'shipped',
      'production',
    ]);
  });

  test('a decline keeps the cart, and another card then pays the same checkout', async () => {
    const pat = await shop.customer();
    const cart = await pat.addTransfer();
    const orderId = await pat.beginCheckout();
    expect(await pat.call('confirmPayment', { orderId, cardToken: 'tok_declined' })).toMatchObject({
      status: 'declined',
    });
    expect(await pat.call('getCart')).toEqual(cart);
    expect((await pat.call('listOrders', {})).total).toBe(0);
    expect((await pat.pay()).id).toBe(orderId);
  });

  test('credit pays after tax, and is spent once', async () => {
    const [pat, owner] = [await shop.customer(), await shop.staff()];
    await owner.call('grantCredit', { id: pat.id, amountCents: 2000, reason: 'Welcome' });
    await pat.addTransfer();
    expect(await pat.pay()).toMatchObject({ taxCents: 44, creditAppliedCents: 594, totalCents: 0 });
    expect((await pat.call('getMe')).storeCreditCents).toBe(1406);
  });
}

describe('on the embedded database', () => journey(false));
onPostgres('the same', () => journey(true));

describe('the cart', () => {
  const shop = testShop();

  test('breaks count every by-size piece of one product', async () => {
    const pat = await shop.customer();
    await pat.addTransfer({ quantity: 8 });
    await pat.addTransfer({ transferProductId: 'uvdtf', quantity: 7 });
    const { lines } = await pat.addTransfer({ quantity: 7 });
    expect(lines.map((line) => line.unitPriceCents)).toEqual([270, 800, 270]);
  });

  test.each([0.49, 22.01])('a width of %f in is refused, and nothing is added', async (widthIn) => {
    const pat = await shop.customer();
    expect((await refusal(pat.addTransfer({ widthIn }))).message).toBe('Choose a width from 0.5 to 22 in.');
    expect((await pat.call('getCart')).lines).toEqual([]);
  });

  test('one picture repeats on a fixed sheet, unstretched', async () => {
    const pat = await shop.customer();
    const artwork = await pat.upload(await samplePng(600, 300));
    const { lines } = await pat.addTransfer({
      artworkId: artwork.id,
      transferProductId: 'dtf-sheet',
      gangSize: '22 × 12 in',
      quantity: 2,
    });
    expect(lines[0]).toMatchObject({ totalCents: 1400, detail: 'DTF · 22 × 12 in sheet, 4 at 10 × 5 in' });
    const file = sharp(await (await shop.staff()).printFile((await pat.pay()).items[0].id));
    expect(await file.metadata()).toMatchObject({ width: 6600, height: 3600, density: 300 });
    const inked = (await file.stats()).channels[3].mean / 255;
    expect(inked * 22 * 12).toBeCloseTo(4 * Math.PI * 5 * 2.5, 0);
  });

  test('a changed cart voids the quote, and a VIP pays less', async () => {
    const vip = await shop.customer('vip@demo.test');
    const { lines } = await vip.addTransfer();
    const { quoteId } = await vip.call('quoteCart', await vip.shipTo(NEW_YORK));
    await vip.call('updateCartLine', { id: lines[0].id, quantity: 10 });
    expect(await refusal(vip.call('beginCheckout', { quoteId }))).toMatchObject({
      code: 'quote_changed',
      quote: { subtotalCents: 3000, discountCents: 300, handlingCents: 0, taxCents: 0, totalCents: 3499 },
    });
  });

  test('addresses are understood as people type them', async () => {
    const pat = await shop.customer();
    const typed = { ...NEW_YORK, state: 'new york', zip: ' 10001-1234 ' };
    expect(await pat.call('addAddress', typed)).toMatchObject({ state: 'NY', zip: '100011234' });
    expect((await refusal(pat.call('addAddress', { ...typed, state: 'oh' }))).fields.zip).toBe(
      'That ZIP code is in New York, not Ohio.',
    );
  });
});
