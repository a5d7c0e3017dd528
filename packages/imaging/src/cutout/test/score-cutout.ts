import { colorGap, colorOf, type Raster, shareOf } from '../raster';
import { findShore } from '../regions';

export interface Score {
  /** Kept pixels in both, over kept pixels in either. */
  overlap: number;
  /** The F-score of the two outlines, matched within 2 px. */
  outline: number;
  /** The mean RGB distance from kept pixels along the cut to the nearest true ink. */
  halo: number;
  isGood: boolean;
}

const clearMask = ({ data }: Raster) =>
  new Uint8Array(data.length / 4).map((_, i) => Number(data[i * 4 + 3]! < 128));

/** Steps to the pixels within a radius, nearest first. */
function stepsWithin(radius: number, width: number): number[] {
  const side = 2 * radius + 1;
  return Array.from(
    { length: side * side },
    (_, n) => [(n % side) - radius, Math.floor(n / side) - radius] as const,
  )
    .filter((step) => Math.hypot(...step) <= radius)
    .sort((a, b) => Math.hypot(...a) - Math.hypot(...b))
    .map(([x, y]) => y * width + x);
}

/** Compares a cut-out with the true one. A pixel counts as kept from an alpha of 128. */
export function scoreCutout(cutout: Raster, truth: Raster): Score {
  const [clear, trulyClear] = [clearMask(cutout), clearMask(truth)];
  let [both, either] = [0, 0];
  for (let i = 0; i < clear.length; i++) {
    both += 1 - (clear[i]! | trulyClear[i]!);
    either += 1 - (clear[i]! & trulyClear[i]!);
  }
  const [near, around] = [stepsWithin(2, truth.width), stepsWithin(8, truth.width)];
  const [edge, trueEdge] = [findShore(clear, truth), findShore(trulyClear, truth)];
  const matched = (pixels: number[], others: Set<number>) =>
    shareOf(pixels, (pixel) => near.some((step) => others.has(pixel + step)));
  const [precision, recall] = [matched(edge, new Set(trueEdge)), matched(trueEdge, new Set(edge))];

  const gaps = [...new Set(edge.flatMap((pixel) => near.map((step) => pixel + step)))].flatMap((pixel) => {
    const toInk = clear[pixel] === 0 ? around.find((step) => trulyClear[pixel + step] === 0) : undefined;
    return toInk === undefined
      ? []
      : colorGap(colorOf(cutout.data, pixel), colorOf(truth.data, pixel + toInk));
  });
  const [overlap, outline] = [both / either, (2 * precision * recall) / (precision + recall || 1)];
  const halo = gaps.reduce((sum, gap) => sum + gap, 0) / Math.max(1, gaps.length);
  return { overlap, outline, halo, isGood: overlap >= 0.95 && outline >= 0.9 };
}
