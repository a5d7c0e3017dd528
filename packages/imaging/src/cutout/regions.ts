import type { Size } from './raster';

export interface Region {
  /** The mask's value here, 0 or 1. */
  value: number;
  area: number;
  left: number;
  top: number;
  /** Inclusive, like `bottom`. */
  right: number;
  bottom: number;
  /** The region around this one, or -1 when it reaches the picture's border. */
  parent: number;
}

export interface Regions {
  /** Each pixel's index in `list`. A region comes after the one around it. */
  labels: Int32Array;
  list: Region[];
}

/** Splits a mask into connected areas. Ones join at corners and zeros do not, so areas nest as a tree. */
export function findRegions(mask: Uint8Array, { width, height }: Size): Regions {
  const starts: number[] = [];
  const links: number[] = [];
  const rootOf = (run: number): number => {
    let at = run;
    while (links[at] !== at) at = links[at] = links[links[at]!]!;
    return at;
  };
  let above = 0;
  for (let y = 0; y < height; y++) {
    const [rowStart, rowEnd, firstRun] = [y * width, (y + 1) * width, starts.length];
    for (let start = rowStart, end = start; start < rowEnd; start = end) {
      const value = mask[start]!;
      while (end < rowEnd && mask[end] === value) end++;
      const run = starts.length;
      starts.push(start);
      links.push(run);
      while (above < firstRun && starts[above + 1]! + width + 1 <= start) above++;
      for (let other = above; other < firstRun && starts[other]! + width < end + value; other++) {
        if (mask[starts[other]!] !== value || starts[other + 1]! + width + value <= start) continue;
        const [a, b] = [rootOf(other), rootOf(run)];
        links[Math.max(a, b)] = Math.min(a, b);
      }
    }
    above = firstRun;
  }

  const labels = new Int32Array(mask.length);
  const list: Region[] = [];
  for (let run = 0; run < starts.length; run++) {
    const [start, end, root] = [starts[run]!, starts[run + 1] ?? mask.length, rootOf(run)];
    const [left, y] = [start % width, Math.floor(start / width)];
    const right = left + end - start - 1;
    if (root === run) {
      const parent = labels[start - width] ?? -1;
      list.push({ value: mask[start]!, area: 0, left, top: y, right, bottom: y, parent });
    }
    const label = root === run ? list.length - 1 : labels[starts[root]!]!;
    labels.fill(label, start, end);
    const region = list[label]!;
    region.area += end - start;
    region.left = Math.min(region.left, left);
    region.right = Math.max(region.right, right);
    region.bottom = y;
    if (left === 0 || y === 0 || right === width - 1 || y === height - 1) region.parent = -1;
  }
  return { labels, list };
}

export const longSide = (region: Region): number =>
  Math.max(region.right - region.left, region.bottom - region.top) + 1;

/** Depths are counted in thirds of a pixel, so that a diagonal step is a whole 4. */
export const DEPTH_UNIT = 3;

/** Each pixel's distance from the nearest zero of the mask. The picture's border is not an edge. */
export function measureDepth(mask: Uint8Array, { width, height }: Size): Uint16Array {
  const FAR = 60_000;
  const depth = new Uint16Array(mask.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (!mask[i]) continue;
      let best = x > 0 ? Math.min(FAR, depth[i - 1]! + 3) : FAR;
      if (y > 0) {
        best = Math.min(best, depth[i - width]! + 3);
        if (x > 0) best = Math.min(best, depth[i - width - 1]! + 4);
        if (x < width - 1) best = Math.min(best, depth[i - width + 1]! + 4);
      }
      depth[i] = best;
    }
  }
  for (let y = height - 1, i = mask.length - 1; y >= 0; y--) {
    for (let x = width - 1; x >= 0; x--, i--) {
      let best = depth[i]!;
      if (best <= 3) continue;
      if (x < width - 1) best = Math.min(best, depth[i + 1]! + 3);
      if (y < height - 1) {
        best = Math.min(best, depth[i + width]! + 3);
        if (x > 0) best = Math.min(best, depth[i + width - 1]! + 4);
        if (x < width - 1) best = Math.min(best, depth[i + width + 1]! + 4);
      }
      depth[i] = best;
    }
  }
  return depth;
}

/** The pixel with the highest value among a pixel and its eight neighbors. */
export function highestNeighbor(values: Uint8Array | Uint16Array, width: number, pixel: number): number {
  const x = pixel % width;
  const [from, to] = [x > 0 ? -1 : 0, x < width - 1 ? 1 : 0];
  let best = pixel;
  for (let row = pixel < width ? pixel : pixel - width; row <= pixel + width; row += width) {
    if (row >= values.length) break;
    for (let at = row + from; at <= row + to; at++) if (values[at]! > values[best]!) best = at;
  }
  return best;
}

/** Visits the pixels beside, above and below a pixel. */
export function forNeighbors(pixel: number, { width, height }: Size, visit: (pixel: number) => void): void {
  const x = pixel % width;
  if (x > 0) visit(pixel - 1);
  if (x < width - 1) visit(pixel + 1);
  if (pixel >= width) visit(pixel - width);
  if (pixel < width * (height - 1)) visit(pixel + width);
}

/** Spreads from `seeds` for at most `maxSteps`. `enter` must take each pixel once at most. */
export function flood(
  seeds: number[],
  size: Size,
  enter: (pixel: number, from: number) => boolean,
  maxSteps = Number.POSITIVE_INFINITY,
): void {
  let front = seeds;
  for (let step = 0; step < maxSteps && front.length > 0; step++) {
    const next: number[] = [];
    let from = 0;
    const visit = (pixel: number) => void (enter(pixel, from) && next.push(pixel));
    for (from of front) forNeighbors(from, size, visit);
    front = next;
  }
}

/** The zeros of a mask that lie beside, above or below a one. */
export function findShore(mask: Uint8Array, { width, height }: Size): number[] {
  const shore: number[] = [];
  for (let y = 0, i = 0; y < height; y++) {
    const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    for (let x = 0; x < width; x++, i++) {
      if (mask[i]) continue;
      if (mask[i - up] || mask[i + down] || (x > 0 && mask[i - 1]) || (x < width - 1 && mask[i + 1]))
        shore.push(i);
    }
  }
  return shore;
}
