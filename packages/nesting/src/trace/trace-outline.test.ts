import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceToEdge, edgesCross, edgesOf, isInside } from '../../test/plain-geometry';
import { boundsOf, containsPoint, signedArea } from '../polygon';
import { traceOutline } from './trace-outline';

function draw(width, height, isInk) {
  const alpha = new Uint8Array(width * height).map((_, i) =>
    isInk(i % width, Math.floor(i / width)) ? 1 : 0,
  );
  return [alpha, width, height];
}

test('the outline of any ink is simple, short and holds all of it', () => {
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const blot = fc.record({ x: share, y: share, radius: share, isRing: fc.boolean() });
  const side = fc.constantFrom(1, 7, 40, 131, 500);
  const property = fc.property(
    side,
    side,
    fc.array(blot, { minLength: 1, maxLength: 9 }),
    (width, height, blots) => {
      const isInk = (x, y) =>
        x >= 0 &&
        y >= 0 &&
        x < width &&
        y < height &&
        blots.some((each) => {
          const beyond =
            Math.hypot(x - each.x * (width - 1), y - each.y * (height - 1)) - each.radius ** 2 * 0.3 * width;
          return beyond < 0.8 && (!each.isRing || beyond > -0.8);
        });
      const outline = traceOutline(...draw(width, height, isInk));
      const edges = edgesOf(outline);
      expect(outline.length).toBeLessThanOrEqual(96);
      expect(new Set(outline.map(String)).size).toBe(outline.length);
      expect(edges.some((edge) => edges.some((other) => edgesCross(edge, other)))).toBe(false);
      const holds = (point) =>
        containsPoint(outline, point) || edges.some((edge) => distanceToEdge(point, edge) < 1e-6);
      const missed = [];
      for (let y = 0; y <= height; y++)
        for (let x = 0; x <= width; x++) {
          const inked = [isInk(x, y), isInk(x - 1, y - 1), isInk(x - 1, y), isInk(x, y - 1)];
          if (inked.includes(true) && inked.includes(false) && !holds([x, y])) missed.push([x, y]);
        }
      expect(missed).toEqual([]);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 40 });
});

test('the hollow of an L stays free for other pieces', () => {
  const outline = traceOutline(...draw(300, 300, (x, y) => x < 80 || y > 220));
  expect(isInside([130, 170], outline)).toBe(false);
  expect(signedArea(outline)).toBeLessThan(1.05 * (300 * 300 - 220 * 221));
});

test.each([
  ['spaced letters', (x) => x % 200 < 60, [130, 50]],
  ['two far corners', (x, y) => (x < 20 && y < 20) || (x > 440 && y > 80), [230, 50]],
])('nothing can go between %s', (_, isInk, between) => {
  expect(isInside(between, traceOutline(...draw(460, 100, isInk)))).toBe(true);
});

test('the outline is scaled to the printed size, and keeps the artwork’s origin', () => {
  const outline = traceOutline(...draw(200, 100, (x, y) => x >= 50 && y < 50), { widthIn: 4 });
  expect(outline).toHaveLength(4);
  expect(boundsOf(outline)).toEqual({ left: 1, top: 0, right: 4, bottom: 1 });
});

test('a mask with no ink gives its own rectangle', () => {
  expect(signedArea(traceOutline(...draw(20, 10, () => false)))).toBe(200);
});
