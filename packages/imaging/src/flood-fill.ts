import type { Bounds } from './raster';

/** Changes the value at `start`, and all of that value joined to it, to `to`. Returns the bounds of what changed. */
export function floodFill(
  mask: Uint8Array,
  width: number,
  start: number,
  to: number,
  joinsCorners: boolean,
): Bounds {
  const from = mask[start];
  const reach = joinsCorners ? 1 : 0;
  const bounds = { left: width, top: Number.POSITIVE_INFINITY, right: 0, bottom: 0 };
  const waiting = [start];
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    if (mask[at] !== from) continue;
    const y = Math.floor(at / width);
    const row = y * width;
    let left = at - row;
    let right = left + 1;
    while (left > 0 && mask[row + left - 1] === from) left--;
    while (right < width && mask[row + right] === from) right++;
    mask.fill(to, row + left, row + right);
    bounds.left = Math.min(bounds.left, left);
    bounds.right = Math.max(bounds.right, right);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
    const first = Math.max(0, left - reach);
    const end = Math.min(width, right + reach);
    for (let next = row - width; next <= row + width; next += 2 * width) {
      if (next < 0 || next >= mask.length) continue;
      for (let x = first; x < end; x++)
        if (mask[next + x] === from && (x === first || mask[next + x - 1] !== from)) waiting.push(next + x);
    }
  }
  return bounds;
}
