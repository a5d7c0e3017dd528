import type { Backdrop } from './backdrop';
import { colorGap, colorOf, dot, luma, type Rgb } from './raster';
import { fillRegions, findRegions, findShore, flood, forNeighbors } from './regions';
import type { Scene } from './separate-ink';

/** Ink of less contrast than this can be lost among the ripples around a stronger ink. */
const PALE = 40;
const MAX_SEAM_PX = 4;
const MIN_MISPLACED_PX = 6;
const PATCH_PX = 4;
const RIPPLE_REACH_PX = 24;

/** The mean difference from the backdrop in a square, leaving out strong ink. */
function paleTint(
  { data, plate, contrast, width, height }: Scene,
  left: number,
  top: number,
  side: number,
): Rgb {
  let [r, g, b, count] = [0, 0, 0, 0];
  for (let y = Math.max(0, top); y < Math.min(height, top + side); y++) {
    for (let x = Math.max(0, left); x < Math.min(width, left + side); x++) {
      const i = y * width + x;
      if (contrast[i]! > PALE) continue;
      r += data[i * 4]! - plate[i * 4]!;
      g += data[i * 4 + 1]! - plate[i * 4 + 1]!;
      b += data[i * 4 + 2]! - plate[i * 4 + 2]!;
      count++;
    }
  }
  return count ? [r / count, g / count, b / count] : [0, 0, 0];
}

/** Extends patches of pale ink up to the strong ink beside them. Ripples average out there, and a tint does not. */
export function recoverPaleInk(scene: Scene, ink: Uint8Array): void {
  const { contrast, width, height } = scene;
  const isPalePatch = (corner: number) => {
    for (let row = corner; row < corner + PATCH_PX * width; row += width)
      for (let i = row; i < row + PATCH_PX; i++) if (!ink[i] || contrast[i]! > PALE) return false;
    return true;
  };
  const tints = new Map<number, Rgb>();
  const reach = PATCH_PX + 1;
  for (let y = reach; y < height - 2 * reach; y += 2) {
    for (let x = reach; x < width - 2 * reach; x += 2) {
      const corner = y * width + x;
      if (!ink[corner] || contrast[corner]! > PALE) continue;
      const middle = corner + (PATCH_PX >> 1) * (width + 1);
      const isNearGap = !(
        ink[middle - reach] &&
        ink[middle + reach] &&
        ink[middle - reach * width] &&
        ink[middle + reach * width]
      );
      if (isNearGap && isPalePatch(corner)) tints.set(middle, paleTint(scene, x, y, PATCH_PX));
    }
  }
  const takeTinted = (pixel: number, from: number) => {
    if (tints.has(pixel) || (ink[pixel] && contrast[pixel]! > PALE)) return false;
    const tint = tints.get(from)!;
    if (!ink[pixel]) {
      const here = paleTint(scene, (pixel % width) - 1, Math.floor(pixel / width) - 1, 3);
      if (contrast[pixel]! <= PALE && dot(here, tint) < 0.55 * dot(tint, tint)) return false;
      ink[pixel] = 1;
    } else {
      let isOnEdge = false;
      forNeighbors(
        pixel,
        scene,
        (other) => (isOnEdge ||= !ink[other] || !ink[2 * other - pixel] || !ink[4 * other - 3 * pixel]),
      );
      if (!isOnEdge) return false;
    }
    tints.set(pixel, tint);
    return true;
  };
  flood([...tints.keys()], scene, takeTinted, RIPPLE_REACH_PX);
}

/** On a texture, ink as dark as the texture itself still shows by being flat. */
export function recoverFlatInk(scene: Scene, ink: Uint8Array): void {
  const { data, width, height } = scene;
  const isNear = (a: number, b: number, within: number) =>
    Math.abs(data[a * 4]! - data[b * 4]!) +
      Math.abs(data[a * 4 + 1]! - data[b * 4 + 1]!) +
      Math.abs(data[a * 4 + 2]! - data[b * 4 + 2]!) <=
    within;
  const reach = Math.ceil(Math.max(6, Math.max(width, height) / 100));
  const around = [-1, -0.5, 0, 0.5, 1].map((share) => Math.round(share * reach));
  const steps = around.flatMap((down) => around.map((across) => down * width + across));
  const seen = new Uint8Array(ink.length);
  for (let y = reach; y < height - reach; y += reach) {
    for (let x = reach; x < width - reach; x += reach) {
      const seed = y * width + x;
      if (
        seen[seed] ||
        scene.contrast[seed]! > 2 * scene.grain.tolerance ||
        !steps.every((step) => isNear(seed, seed + step, 6))
      )
        continue;
      const area: number[] = [];
      flood([seed], scene, (pixel, from) => {
        if (seen[pixel] || !isNear(pixel, seed, 24) || !isNear(pixel, from, 10)) return false;
        seen[pixel] = 1;
        area.push(pixel);
        return true;
      });
      // A smooth stretch of the texture itself is as bright as the backdrop's estimate.
      if (scene.contrast[seed]! > 0.2 * scene.grain.tolerance) for (const pixel of area) ink[pixel] = 1;
    }
  }
}

/** Where a light ink meets a dark one, JPEG overshoots and draws a line of the backdrop's color. Fills it. */
export function closeSeams(scene: Scene, ink: Uint8Array): void {
  const { contrast, width } = scene;
  const seams: number[] = [];
  const isFlatInk = (pixel: number, step: number) =>
    [0, 1, 2, 3, 4].every((n) => ink[pixel + n * step]) &&
    contrast[pixel + 4 * step]! < 2 * contrast[pixel + step]!;
  for (const pixel of findShore(ink, scene)) {
    for (const step of [1, -1, width, -width]) {
      if (!ink[pixel - step] || contrast[pixel - 3 * step]! > 2.5 * PALE) continue;
      let gap = 1;
      while (gap <= MAX_SEAM_PX && !ink[pixel + gap * step]) gap++;
      const strong = Math.max(contrast[pixel + gap * step]!, contrast[pixel + (gap + 1) * step]!);
      if (gap > MAX_SEAM_PX || strong < 2 * contrast[pixel - 3 * step]! || !isFlatInk(pixel - step, -step))
        continue;
      for (let n = 0; n < gap; n++) seams.push(pixel + n * step);
    }
  }
  for (const pixel of seams) ink[pixel] = 1;
}

/** An enclosed area is ink if it keeps one of a checkerboard's colors where the squares turn to the other. */
export function recoverUncheckered(scene: Scene, ink: Uint8Array, { color }: Backdrop, gap: number): void {
  const { data, plate } = scene;
  const regions = findRegions(ink, scene);
  const lumaRange = gap / Math.sqrt(3);
  const middle = luma(...color) - lumaRange / 2;
  // For each region: its pixels on dark squares, how many of those are light, and the same for light squares.
  const counts = new Uint32Array(regions.list.length * 4);
  regions.forEachRun((label, start, end) => {
    if (ink[start] || regions.list[label]!.parent < 0) return;
    for (let i = start; i < end; i++) {
      const expected = luma(...colorOf(plate, i)) - middle;
      const at = label * 4 + (expected > 0 ? 2 : 0);
      counts[at]!++;
      if (expected * (luma(...colorOf(data, i)) - middle) < 0) counts[at + 1]!++;
    }
  });
  const isMisplaced = (at: number) => counts[at + 1]! > Math.max(MIN_MISPLACED_PX, 0.5 * counts[at]!);
  fillRegions(ink, regions, 1, (label) => isMisplaced(label * 4) || isMisplaced(label * 4 + 2));
}

/**
 * Ink in one of a checkerboard's colors shows only on the other color's squares.
 * Fills each gap of up to a square whose color carries on into the ink at one of its ends.
 */
export function recoverHiddenSquares(
  { data, width, height }: Scene,
  ink: Uint8Array,
  { sizePx, gap: colorRange }: NonNullable<Backdrop['squares']>,
): void {
  const within = Math.max(16, Math.min(30, colorRange / 2));
  const fillLine = (start: number, step: number, length: number) => {
    const colorAlong = (n: number) => colorOf(data, start + step * n);
    for (let n = 0, lastInk = -1; n < length; n++) {
      if (!ink[start + step * n]) continue;
      const gap = n - lastInk - 1;
      if (lastInk >= 0 && gap > 0 && gap <= sizePx * 1.15 + 4) {
        const color = colorAlong((n + lastInk) >> 1);
        const matches = (at: number) => colorGap(colorAlong(at), color) < within;
        const carriesOn = (end: number, way: number) =>
          [0, 1, 2].every((deep) => ink[start + step * (end + way * deep)] && matches(end + way * deep));
        if (
          (carriesOn(lastInk, -1) || carriesOn(n, 1)) &&
          matches(lastInk + 1 + (gap >> 2)) &&
          matches(n - 1 - (gap >> 2))
        )
          for (let at = lastInk + 1; at < n; at++) ink[start + step * at] = 1;
      }
      lastInk = n;
    }
  };
  for (let round = 0; round < 2; round++) {
    for (let y = 0; y < height; y++) fillLine(y * width, 1, width);
    for (let x = 0; x < width; x++) fillLine(x, width, height);
  }
}
