import { checkLayout, rectangleOutline } from '@printshop/nesting';
import { describe, expect, test } from 'vitest';
import { sampleJob } from '../../../packages/nesting/src/sample-jobs';
import { refusal } from './callers';
import { testShop } from './test-shop';

describe('arranging', () => {
  const shop = testShop();
  const logo = { id: 'logo', quantity: 1, outline: rectangleOutline(3, 3) };
  const job = sampleJob(1, 5, 30);

  test('2,000 pieces come back on one valid sheet, and other requests are answered meanwhile', async () => {
    const pat = await shop.customer();
    const large = sampleJob(1, 25, 2000);
    const arranging = pat.call('arrangeSheets', large);
    const other = new Promise((resolve) => setTimeout(resolve, 200)).then(() => pat.call('getMe'));
    expect(await Promise.race([arranging, other])).toHaveProperty('email');
    const { sheets } = await arranging;
    expect(sheets).toHaveLength(1);
    expect(checkLayout(large, sheets[0])).toBeUndefined();
  });

  test('one logo gets the smallest sheet', async () => {
    const pat = await shop.customer();
    const { sheets } = await pat.call('arrangeSheets', { ...job, sheetLengthsIn: [60, 12], items: [logo] });
    expect(sheets).toMatchObject([{ lengthIn: 12, placements: [{ id: 'logo' }] }]);
  });

  test.each([
    ['does_not_fit', 'logo is 30 × 25 in', [{ ...logo, outline: rectangleOutline(30, 25) }]],
    ['invalid_input', 'at most 5,000 pieces', [{ ...logo, quantity: 5001 }]],
    ['invalid_input', 'that of logo has 1,001', [{ ...logo, outline: Array(1001).fill([1, 1]) }]],
    ['invalid_input', 'The outline of logo encloses nothing', [{ ...logo, outline: rectangleOutline(3, 0) }]],
    ['invalid_input', 'Two items have the id logo', [logo, logo]],
  ])('a bad job is refused as %s: %s', async (code, words, items) => {
    const pat = await shop.customer();
    const failure = await refusal(pat.call('arrangeSheets', { ...job, items }));
    expect(failure).toMatchObject({ code, message: expect.stringContaining(words) });
  });

  test('a guest is asked to sign in', async () => {
    expect((await refusal(shop.guest().call('arrangeSheets', job))).code).toBe('unauthenticated');
  });
});
