import type { EditOp } from '@printshop/contract';
import { floodFill } from '../flood-fill';
import { INK_ALPHA, type Raster, toRgb } from '../raster';

// The Editor's shader, replace-shader.ts, works the same way. A test holds the two together.

/** An edge pixel is a blend when it lies this near, in 8-bit steps, to the line from the old color to the ink. */
const BLEND_RESIDUE = 24;
const [KEPT, MATCHED, OUTSIDE] = [0, 1, 2];

/** Recolors pixels within the tolerance, and the smoothed edge around them, so that no fringe of the old color is left. */
export function replaceColor({ data, width, height }: Raster, op: Extract<EditOp, { op: 'replace' }>): void {
  const [red, green, blue] = toRgb(op.from);
  const to = op.to === 'transparent' ? undefined : toRgb(op.to);
  const source = new Uint8Array(data);
  const squared = (at: number): number =>
    (source[4 * at]! - red) ** 2 + (source[4 * at + 1]! - green) ** 2 + (source[4 * at + 2]! - blue) ** 2;
  // At 100 the tolerance reaches from black to white.
  const limit = 3 * (2.55 * op.tol) ** 2 + 0.5;
  const isClear = (at: number): boolean => source[4 * at + 3]! < INK_ALPHA;

  const mask = new Uint8Array(width * height);
  for (let at = 0; at < mask.length; at++) if (squared(at) <= limit || isClear(at)) mask[at] = MATCHED;
  if (op.outsideOnly)
    for (let y = 0; y < height; y++)
      for (let x = 0; x < width; x += y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1))
        if (mask[y * width + x] === MATCHED) floodFill(mask, width, y * width + x, OUTSIDE, false);
  const replaced = op.outsideOnly ? OUTSIDE : MATCHED;

  function unblend(x: number, y: number): void {
    const at = y * width + x;
    let [touches, ink] = [false, at];
    for (let step = 0; step < 8; step++) {
      const reach = (step & 1 ? 1 : -1) * (step & 2 ? 2 : 1);
      const near =
        step < 4
          ? y * width + Math.min(width - 1, Math.max(0, x + reach))
          : Math.min(height - 1, Math.max(0, y + reach)) * width + x;
      if (mask[near] === KEPT) ink = squared(near) > squared(ink) ? near : ink;
      else if (mask[near] === replaced && !isClear(near)) touches = true;
    }
    if (!touches || ink === at) return;
    const along =
      ((source[4 * at]! - red) * (source[4 * ink]! - red) +
        (source[4 * at + 1]! - green) * (source[4 * ink + 1]! - green) +
        (source[4 * at + 2]! - blue) * (source[4 * ink + 2]! - blue)) /
      squared(ink);
    if (along <= 0 || squared(at) - along ** 2 * squared(ink) > BLEND_RESIDUE ** 2) return;
    for (let channel = 0; channel < 3; channel++) {
      const inkValue = source[4 * ink + channel]!;
      data[4 * at + channel] = to ? Math.round(to[channel]! + along * (inkValue - to[channel]!)) : inkValue;
    }
    if (!to) data[4 * at + 3] = Math.round(along * source[4 * at + 3]!);
  }

  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++) {
      if (mask[at] === KEPT) {
        if (
          mask[at - 1] ||
          mask[at + 1] ||
          mask[at - 2] ||
          mask[at + 2] ||
          mask[at - width] ||
          mask[at + width] ||
          mask[at - 2 * width] ||
          mask[at + 2 * width]
        )
          unblend(x, y);
      } else if (mask[at] === replaced && squared(at) <= limit) {
        if (!to) data[4 * at + 3] = 0;
        else for (let channel = 0; channel < 3; channel++) data[4 * at + channel] = to[channel]!;
      }
    }
}
