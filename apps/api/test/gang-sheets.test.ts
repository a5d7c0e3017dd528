import { formatCents } from '@printshop/core';
import { placeOutline } from '@printshop/nesting';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { purgeSheets } from '../src/features/gang-sheets/purge-sheets';
import { refusal, samplePng } from './callers';
import { testShop } from './test-shop';

const api = testShop();
const DTF = { transferProductId: 'dtf-sheet', gangSize: '22 × 12 in' };

/** `blocks` are `[x, y, width, height, color]`, on a clear background. */
function blocksPng(width, height, blocks) {
  const rects = blocks.map(
    ([x, y, w, h, fill]) => `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rects.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
const square = () => blocksPng(600, 600, [[0, 0, 600, 600, '#000']]);
const at = ({ id }, widthIn, xIn, yIn, rotationDeg = 0) => ({
  artworkId: id,
  widthIn,
  xIn,
  yIn,
  rotationDeg,
});
const save = (pat, placements, more) => pat.call('saveGangSheet', { ...DTF, placements, ...more });
const addSheet = (pat, { id }, quantity = 1) =>
  pat.call('addCartLine', { kind: 'transfer', gangSheetId: id, quantity });
const plan = (pat, cut, items, transferProductId = 'dtf-sheet') =>
  pat.call('planGangSheets', { transferProductId, cut, items });
const fetchFile = (url) => fetch(api.url + url);

describe('the layout check', () => {
  test('goes by the ink, and names the pieces at fault', async () => {
    const pat = await api.customer();
    const disc = await pat.upload(await samplePng(), 'Disc.png');
    // The discs' boxes overlap at a corner, and their ink does not.
    await save(pat, [at(disc, 4, 1, 1), at(disc, 4, 4.3, 4.3)]);
    for (const [placements, words] of [
      [[at(disc, 4, 1, 1), at(disc, 4, 3, 1)], /1 \(Disc\) and 2 \(Disc\) overlap/],
      [[at(disc, 4, 1, 1), at(disc, 4, 5.1, 1)], /too close/],
      [[at(disc, 4, 0.1, 1)], /1 \(Disc\) must be on the sheet/],
      [[at(disc, 4, 1, 8)], /must be on the sheet/],
      [[at(disc, 0.2, 1, 1)], /Disc is 0.2 × 0.2 in/],
      [Array(3001).fill(at(disc, 1, 1, 1)), /3,000 pieces/],
    ])
      expect(JSON.stringify(await refusal(save(pat, placements)))).toMatch(words);
    expect((await refusal(save(pat, [at(disc, 4, 1, 1)], { gangSize: '9 × 9 in' }))).code).toBe(
      'invalid_input',
    );
    expect((await pat.call('listGangSheets', {})).total).toBe(1);
  });

  test('keeps pieces from between the parts of a design, and off a single stray pixel', async () => {
    const pat = await api.customer();
    const dot = await pat.upload(await square());
    const letters = await pat.upload(
      await blocksPng(900, 300, [
        [0, 0, 200, 300, '#000'],
        [700, 0, 200, 300, '#000'],
      ]),
    );
    expect((await refusal(save(pat, [at(letters, 9, 1, 1), at(dot, 1, 5, 2)]))).message).toContain('overlap');
    const specked = await pat.upload(
      await blocksPng(3000, 3000, [
        [0, 0, 900, 900, '#000'],
        [2700, 2700, 1, 1, '#000'],
      ]),
    );
    expect((await refusal(save(pat, [at(specked, 10, 1, 1), at(dot, 1, 9.9, 9.9)]))).code).toBe(
      'does_not_fit',
    );
  });

  test("reaches no other customer's artwork or sheets", async () => {
    const [pat, sam] = await Promise.all([api.customer(), api.customer()]);
    const logo = await pat.upload();
    const { id } = await save(pat, [at(logo, 4, 1, 1)]);
    for (const attempt of [
      () => save(sam, [at(logo, 4, 1, 1)]),
      () => plan(sam, 'straight', [{ artworkId: logo.id, widthIn: 4, quantity: 1 }]),
      () => addSheet(sam, { id }),
      ...['getGangSheet', 'deleteGangSheet', 'makeSheetProof'].map((route) => () => sam.call(route, { id })),
    ])
      expect((await refusal(attempt())).code).toBe('not_found');
    expect((await sam.call('listSheetDesigns', { artworkIds: [logo.id] })).items).toEqual([]);
    await save(sam, [at(await sam.upload(), 4, 1, 1)], { replacesId: id });
    expect((await pat.call('listGangSheets', {})).total).toBe(1);
  });
});

describe('planning', () => {
  test.each(['tight', 'straight'])('five 10 in squares are never stacked on 22 × 24 (%s)', async (cut) => {
    const pat = await api.customer();
    const tile = await pat.upload(await square());
    const four = [0.25, 10.5].flatMap((x) => [0.25, 10.5].map((y) => at(tile, 10, x, y)));
    await save(pat, four, { gangSize: '22 × 24 in' });
    const offered = await plan(pat, cut, [{ artworkId: tile.id, widthIn: 10, quantity: 5 }]);
    expect(offered.sheets.map((sheet) => [sheet.gangSize, sheet.placements.length])).toEqual([
      ['22 × 36 in', 5],
    ]);
    await save(pat, offered.sheets[0].placements, { gangSize: '22 × 36 in' });
    expect((await refusal(save(pat, offered.sheets[0].placements, { gangSize: '22 × 24 in' }))).code).toBe(
      'does_not_fit',
    );
  });

  test('takes two short sheets where they cost less than one long one', async () => {
    const pat = await api.customer();
    const items = [{ artworkId: (await pat.upload(await square())).id, widthIn: 10, quantity: 3 }];
    const { sheets, totalCents } = await plan(pat, 'straight', items, 'uvdtf-sheet');
    expect(sheets.map((sheet) => sheet.gangSize)).toEqual(['11 × 24 in', '11 × 12 in']);
    expect(formatCents(totalCents)).toBe('$25.00');
  });

  test('names a piece that is wider than the film', async () => {
    const pat = await api.customer();
    const { id } = await pat.upload(await square(), 'Banner.png');
    expect(
      (await refusal(plan(pat, 'tight', [{ artworkId: id, widthIn: 22, quantity: 1 }]))).message,
    ).toMatch(/^Banner is 22 × 22 in/);
  });

  test.each(['tight', 'straight'])('fills what is left with copies that pass the check (%s)', async (cut) => {
    const pat = await api.customer();
    const placements = [at(await pat.upload(), 5, 0.3, 0.3)];
    const added = await pat.call('fillGangSheet', { ...DTF, cut, placements });
    expect(added.placements.length).toBeGreaterThanOrEqual(6);
    await save(pat, [...placements, ...added.placements]);
  });
});

describe('a built sheet in the cart', () => {
  test('stays as it was through edits, deletion and a reorder, until its artwork goes', async () => {
    const pat = await api.customer();
    const [logo, other] = [await pat.upload(), await pat.upload()];
    const first = await save(pat, [at(logo, 4, 1, 1), at(other, 4, 6, 1)], { name: 'Team' });
    const line = { title: 'Team', gangSheetId: first.id, ...DTF, quantity: 2, totalCents: 1400 };
    expect((await addSheet(pat, first, 2)).lines).toMatchObject([line]);

    const edit = await save(pat, [at(logo, 9, 1, 9)], { gangSize: '22 × 24 in', replacesId: first.id });
    expect((await pat.call('listGangSheets', {})).items).toEqual([edit]);
    await pat.call('deleteGangSheet', { id: edit.id });
    const order = await pat.pay();
    expect(order.items).toMatchObject([line]);

    const clock = { now: () => new Date(Date.now() + 30 * 24 * 3600 * 1000) };
    await purgeSheets({ ...api.shop, clock });
    expect((await refusal(pat.call('getGangSheet', { id: edit.id }))).code).toBe('not_found');
    expect((await pat.call('reorder', { id: order.id })).lines).toMatchObject([{ ...line, problems: [] }]);
    await pat.call('deleteArtwork', { id: other.id });
    expect((await pat.call('getCart')).lines[0].problems).toMatchObject([{ code: 'artwork_missing' }]);
  });

  test('loses its pictures with any of its artwork, and is purged with the last', async () => {
    const pat = await api.customer();
    const [logo, other] = [await pat.upload(), await pat.upload()];
    const { id, thumbUrl } = await save(pat, [at(logo, 4, 1, 1), at(other, 4, 6, 1)]);
    const urls = [thumbUrl, (await pat.call('makeSheetProof', { id })).url];
    const statuses = () => Promise.all(urls.map(async (url) => (await fetchFile(url)).status));
    await purgeSheets(api.shop);
    expect(await statuses()).toEqual([200, 200]);
    await pat.call('deleteArtwork', { id: logo.id });
    await purgeSheets(api.shop);
    expect(await statuses()).toEqual([404, 404]);
    expect((await pat.call('getGangSheet', { id })).thumbUrl).toBeNull();
    await pat.call('deleteArtwork', { id: other.id });
    await purgeSheets(api.shop);
    expect((await pat.call('listGangSheets', {})).total).toBe(0);
  });

  test('a batch of lines goes in whole or not at all', async () => {
    const pat = await api.customer();
    const line = {
      kind: 'transfer',
      transferProductId: 'dtf',
      artworkId: (await pat.upload()).id,
      widthIn: 4,
      quantity: 1,
    };
    await refusal(pat.call('addCartLines', { lines: [line, { ...line, widthIn: 30 }] }));
    expect((await pat.call('addCartLines', { lines: [line, line] })).lines).toHaveLength(2);
  });
});

describe('printing', () => {
  /** The middle of the pixels of one primary color, within 1 in of `near`. */
  function middleOf({ data, info }, channel, near, dpi) {
    const total = { x: 0, y: 0, weight: 0 };
    for (let y = Math.max(0, Math.round(near[1] - dpi)); y < Math.min(info.height, near[1] + dpi); y++)
      for (let x = Math.max(0, Math.round(near[0] - dpi)); x < Math.min(info.width, near[0] + dpi); x++) {
        const pixel = (y * info.width + x) * 4;
        const weight = data[pixel + channel] - data[pixel + 1] > 128 ? data[pixel + 3] : 0;
        Object.assign(
          total,
          weight && {
            x: total.x + (x + 0.5) * weight,
            y: total.y + (y + 0.5) * weight,
            weight: total.weight + weight,
          },
        );
      }
    return [total.x / total.weight, total.y / total.weight];
  }
  const pixelsOf = (png) => sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  async function print(pat, sheet) {
    await addSheet(pat, sheet);
    return pixelsOf(await (await api.staff()).printFile((await pat.pay()).items[0].id));
  }

  test("the print file and the proof put the ink where the preview's geometry does", async () => {
    const pat = await api.customer();
    const marks = await pat.upload(
      await blocksPng(1200, 800, [
        [200, 200, 120, 120, '#F00'],
        [900, 500, 120, 120, '#00F'],
      ]),
    );
    // The first hangs its clear margin off the sheet.
    const placements = [
      at(marks, 4.5, -0.4, -0.3),
      at(marks, 4.5, 10.123, 0.777, 90),
      at(marks, 4.5, 14.31, 2.07, 37),
      at(marks, 4.5, 7, 11, 180),
      at(marks, 3, 15, 11, 291.5),
    ];
    const sheet = await save(pat, placements);
    const file = await print(pat, sheet);
    expect([file.info.width, file.info.height]).toEqual([6600, 3600]);
    const { url } = await pat.call('makeSheetProof', { id: sheet.id });
    const proof = await pixelsOf(Buffer.from(await (await fetchFile(url)).arrayBuffer()));

    for (const [picture, dpi, borderPx, withinPx] of [
      [file, 300, 0, 1],
      [proof, 100, 36, 1.5],
    ])
      for (const placement of placements)
        for (const [channel, xPx, yPx] of [
          [0, 260, 260],
          [2, 960, 560],
        ]) {
          const inPiece = [xPx, yPx].map((px) => (px * placement.widthIn) / 1200);
          const expected = placeOutline([inPiece], placement)[0].map((inches) => borderPx + inches * dpi);
          const [x, y] = middleOf(picture, channel, expected, dpi);
          expect(Math.hypot(x - expected[0], y - expected[1])).toBeLessThan(withinPx);
        }
  });

  test('a finished sheet prints to the edge at its own size, and is never cropped', async () => {
    const pat = await api.customer();
    const file = await pat.upload(await blocksPng(1100, 500, [[0, 0, 1100, 500, '#F00']]), 'Mine.png');
    expect((await refusal(save(pat, [at(file, 23, 0, 0)], { isFinished: true }))).message).toMatch(
      /^Mine is 23 × 10.45 in/,
    );
    const { data, info } = await print(pat, await save(pat, [at(file, 22, 0, 0)], { isFinished: true }));
    const alphaAt = (x, y) => data[(y * info.width + x) * 4 + 3];
    expect([alphaAt(0, 0), alphaAt(6599, 2999), alphaAt(0, 3000), info.height]).toEqual([255, 255, 0, 3600]);
  });
});
