import { colorGap, colorOf, dot, luma, medianColor, quantile, type Rgb, shareOf, subtract } from './raster';
import { DEPTH_UNIT, type Region, type Regions } from './regions';
import type { Scene } from './separate-ink';

const MAX_SAMPLES = 600;

/** An even spread of the pixels of each wanted region. */
export function samplePixels({ labels, list }: Regions, isWanted: (region: Region) => boolean): number[][] {
  const samples = list.map((): number[] => []);
  const strides = Int32Array.from(list, ({ area }) => Math.ceil(area / MAX_SAMPLES) | 1);
  const waits = Int32Array.from(list, (region) => (isWanted(region) ? 0 : labels.length));
  for (let i = 0; i < labels.length; i++) {
    const label = labels[i]!;
    if (waits[label]!-- > 0) continue;
    waits[label] = strides[label]! - 1;
    samples[label]!.push(i);
  }
  return samples;
}

/**
 * The true color of a stroke too thin to show it. JPEG smears color sideways but keeps its sum,
 * so the sum around the stroke gives the hue, and the sharp brightness at its middle gives the strength.
 */
export function unmixThinInk({ data, plate, width, height }: Scene, middles: number[]): Rgb {
  const sum: Rgb = [0, 0, 0];
  for (const pixel of middles) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    for (let row = Math.max(0, y - 3); row <= Math.min(height - 1, y + 3); row++) {
      for (let column = Math.max(0, x - 3); column <= Math.min(width - 1, x + 3); column++) {
        const at = (row * width + column) * 4;
        sum[0] += data[at]! - plate[at]!;
        sum[1] += data[at + 1]! - plate[at + 1]!;
        sum[2] += data[at + 2]! - plate[at + 2]!;
      }
    }
  }
  const behind = colorOf(plate, middles[0]!);
  const changes = middles.map((pixel) => subtract(colorOf(data, pixel), colorOf(plate, pixel)));
  const hasLumaContrast = Math.abs(luma(...sum)) > 0.2 * Math.hypot(...sum);
  const strengths = changes.map((change) =>
    hasLumaContrast ? luma(...change) / luma(...sum) : dot(change, sum) / Math.max(1, dot(sum, sum)),
  );
  const strength = quantile(strengths, 0.6);
  return behind.map((value, c) => Math.min(255, Math.max(0, value + sum[c]! * strength))) as Rgb;
}

/** The color of a region that is printed in a single flat ink, as most lettering is. */
export function findPlainInk(scene: Scene, depth: Uint16Array, pixels: number[]): Rgb | undefined {
  if (pixels.length === 0) return undefined;
  const { data, plate, contrast, blurPx } = scene;
  const clean = pixels.filter((pixel) => depth[pixel]! >= (blurPx + 2) * DEPTH_UNIT);
  let color: Rgb;
  if (clean.length >= Math.max(6, pixels.length / 25)) {
    const colors = clean.map((pixel) => colorOf(data, pixel));
    color = medianColor(colors);
    const usual = color;
    if (shareOf(colors, (other) => colorGap(other, usual) > 36) > 0.03) return undefined;
  } else {
    const rank = (pixel: number) => depth[pixel]! * 16 + contrast[pixel]!;
    const middles = pixels.toSorted((a, b) => rank(b) - rank(a)).slice(0, Math.ceil(pixels.length / 6));
    color = unmixThinInk(scene, middles);
  }
  const isOtherInk = (pixel: number) => {
    const behind = colorOf(plate, pixel);
    const [full, seen] = [subtract(color, behind), subtract(colorOf(data, pixel), behind)];
    const cover = Math.min(1, Math.max(0, dot(seen, full) / Math.max(1, dot(full, full))));
    const miss = seen.map((value, c) => value - cover * full[c]!) as Rgb;
    const isInside = depth[pixel]! > (blurPx + 1) * DEPTH_UNIT;
    return Math.hypot(...miss) > 30 + 0.22 * Math.hypot(...full) || (isInside && cover < 0.7);
  };
  return shareOf(pixels, isOtherInk) < 0.04 ? color : undefined;
}
