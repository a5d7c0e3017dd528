import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { describeBackground, MAX_CUTOUT_PIXELS, removeBackground } from './index';
import { BACKDROPS, draw, flatten, LOGO, PHOTO, SPOTS, toRaster } from './test/samples';
import { scoreCutout } from './test/score-cutout';

const SIDE = 700;
const upload = async (drawing, backdrop, side = SIDE, quality = 82) =>
  toRaster(sharp(await flatten(drawing, backdrop, side, quality)));
const alphaAt = ({ data, width, height }, { x, y }) =>
  data[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + 3];
const isSame = (a, b) => Buffer.compare(a.data, b.data) === 0;

describe('artwork', () => {
  test.each([
    ['white', 'solid'],
    ['green', 'solid'],
    ['gradient', 'gradient'],
    ['texture', 'texture'],
    ['checkerboard', 'checkerboard'],
    ['frame', 'solid'],
    ['screenshot', 'solid'],
  ])('on %s, holes go, eyes stay and no halo is left', async (backdrop, kind) => {
    const image = await upload(LOGO, BACKDROPS[backdrop]);
    expect(describeBackground(image)).toBe(kind);
    const cutout = await removeBackground(image);
    const score = scoreCutout(cutout, await toRaster(draw(LOGO, SIDE)));
    expect(score).toMatchObject({ isGood: true });
    expect(score.halo).toBeLessThan(8);
    expect([SPOTS.letterHole, SPOTS.eyeWhite, SPOTS.teeth].map((spot) => alphaAt(cutout, spot))).toEqual([
      0, 255, 255,
    ]);
  });

  test('a small, heavily compressed file is still cut cleanly', async () => {
    const cutout = await removeBackground(await upload(LOGO, BACKDROPS.white, 300, 35));
    expect(scoreCutout(cutout, await toRaster(draw(LOGO, 300)))).toMatchObject({ isGood: true });
  });

  test.each([
    [
      'a lone black O loses its hole',
      '<circle cx="500" cy="500" r="300" fill="none" stroke="#000" stroke-width="160"/>',
      0,
    ],
    [
      'an outlined O loses its hole',
      '<g fill="none"><circle cx="500" cy="500" r="300" stroke="#000" stroke-width="160"/><circle cx="500" cy="500" r="300" stroke="#fc0" stroke-width="110"/></g>',
      0,
    ],
    [
      'a one-color mascot keeps its eyes',
      '<circle cx="600" cy="600" r="350" fill="#d22"/><g fill="#fff"><circle cx="500" cy="500" r="60"/><circle cx="700" cy="500" r="60"/></g>',
      255,
    ],
    ['art that runs off the edge stays', '<circle cx="500" cy="800" r="480" fill="#06c"/>', 255],
  ])('%s', async (_, drawing, alpha) => {
    const cutout = await removeBackground(await upload(drawing, BACKDROPS.white));
    expect([alphaAt(cutout, { x: 0.5, y: 0.5 }), alphaAt(cutout, { x: 0.02, y: 0.02 })]).toEqual([alpha, 0]);
  });

  test('on a faint checkerboard, a white stays and a hole goes', async () => {
    const ball =
      '<path fill-rule="evenodd" d="M100 100h800v800H100zM600 400h200v200H600z" fill="#111"/><rect x="200" y="480" width="300" height="30" fill="#fff"/>';
    const cutout = await removeBackground(
      await upload(ball, BACKDROPS.checkerboard.replace('#ccc', '#e8e8e8')),
    );
    const along = (...xs) => xs.map((x) => alphaAt(cutout, { x, y: 0.495 }));
    expect(along(0.3, 0.32, 0.34, 0.68, 0.7)).toEqual([255, 255, 255, 0, 0]);
  });

  test('a picture that is already transparent comes back as it was', async () => {
    const image = await toRaster(
      draw(`<circle cx="500" cy="500" r="480" fill="#fff" opacity=".4"/>${LOGO}`, 300),
    );
    expect(describeBackground(image)).toBe('none');
    expect(isSame(await removeBackground(image), image)).toBe(true);
  });
});

describe('marks', () => {
  test('each tap changes its own area only, and the later tap wins', async () => {
    const image = await upload(LOGO, BACKDROPS.white);
    const before = { data: Uint8Array.from(image.data) };
    const cutout = await removeBackground(image, {
      marks: [
        { ...SPOTS.letterHole, keep: true },
        { ...SPOTS.teeth, keep: false },
        { ...SPOTS.redLetter, keep: false },
        { ...SPOTS.eyeWhite, keep: false },
        { ...SPOTS.eyeWhite, keep: true },
      ],
    });
    const alphas = Object.fromEntries(
      Object.entries(SPOTS).map(([name, spot]) => [name, alphaAt(cutout, spot)]),
    );
    expect(alphas).toEqual({ letterHole: 255, teeth: 0, redLetter: 0, eyeWhite: 255, face: 255, outside: 0 });
    expect(isSame(image, before)).toBe(true);
  });

  test('a removed area leaves neither a rim nor a halo', async () => {
    const disc = '<circle cx="300" cy="500" r="200" fill="#c8102e"/>';
    const image = await upload(`${disc}<circle cx="750" cy="500" r="150" fill="#0033a0"/>`, BACKDROPS.white);
    const cutout = await removeBackground(image, { marks: [{ x: 0.75, y: 0.5, keep: false }] });
    const score = scoreCutout(cutout, await toRaster(draw(disc, SIDE)));
    expect(score.outline).toBeGreaterThan(0.99);
    expect(score.halo).toBeLessThan(8);
  });
});

test('a photograph is cut out by the model, along its real edge', async () => {
  const image = await upload(PHOTO.subject, PHOTO.backdrop, 1200);
  expect(describeBackground(image)).toBe('none');
  expect(scoreCutout(await removeBackground(image), await toRaster(draw(PHOTO.subject, 1200)))).toMatchObject(
    { isGood: true },
  );
});

test('a dot on a plain canvas of any size keeps the canvas', async () => {
  const side = fc.integer({ min: 1, max: 90 });
  await fc.assert(
    fc.asyncProperty(side, side, fc.boolean(), async (width, height, keep) => {
      const data = new Uint8Array(width * height * 4).fill(255);
      data.fill(0, 0, 3);
      const cutout = await removeBackground({ data, width, height }, { marks: [{ x: 1, y: 1, keep }] });
      expect([cutout.width, cutout.height, cutout.data.length]).toEqual([width, height, data.length]);
      expect(cutout.data.at(-1)).toBe(keep ? 255 : 0);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a picture past the limit is refused', async () => {
  const image = { data: new Uint8Array(0), width: MAX_CUTOUT_PIXELS / 1000 + 1, height: 1000 };
  await expect(removeBackground(image)).rejects.toMatchObject({ code: 'over_limit' });
});
