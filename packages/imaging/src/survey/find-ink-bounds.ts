import { type Bounds, INK_ALPHA, type Raster } from '../raster';

/** How far a channel may stray from a plain border's color, as JPG noise does. */
const BORDER_NOISE = 12;

/** What is left without the empty edges: clear ones, or in an opaque corner's color. Undefined for an empty picture. */
export function findInkBounds({ data, width, height }: Raster): Bounds | undefined {
  const corners = [0, width - 1, (height - 1) * width, height * width - 1];
  const differs = (at: number): boolean =>
    Math.abs(data[at]! - data[0]!) > BORDER_NOISE ||
    Math.abs(data[at + 1]! - data[1]!) > BORDER_NOISE ||
    Math.abs(data[at + 2]! - data[2]!) > BORDER_NOISE ||
    data[at + 3] !== 255;
  const hasPlainBorder = corners.every((corner) => !differs(4 * corner));
  const isInk = hasPlainBorder ? differs : (at: number): boolean => data[at + 3]! >= INK_ALPHA;
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    let left = 0;
    while (left < width && !isInk(4 * (y * width + left))) left++;
    if (left === width) continue;
    let right = width;
    while (right > bounds.right && !isInk(4 * (y * width + right - 1))) right--;
    bounds.left = Math.min(bounds.left, left);
    bounds.right = right;
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = y + 1;
  }
  return bounds.bottom > 0 ? bounds : undefined;
}
