import { convexHull } from './polygon';
import type { Point } from './types';

export interface TraceOptions {
  /** The size that the whole mask prints at. Without it the outline is in pixels. */
  widthIn?: number;
  heightIn?: number;
}

/**
 * One simple polygon round all the ink of `alpha`, which has a byte for each pixel, row by row.
 * Any value above zero is ink. A mask with no ink gives its own rectangle.
 */
export function traceOutline(
  alpha: ArrayLike<number>,
  width: number,
  height: number,
  { widthIn = width, heightIn = (height * widthIn) / width }: TraceOptions = {},
): Point[] {
  const corners: Point[] = [];
  for (let y = 0; y < height; y++) {
    let left = 0;
    let right = width;
    while (left < width && !alpha[y * width + left]) left++;
    while (right > left && !alpha[y * width + right - 1]) right--;
    if (left < right) corners.push([left, y], [left, y + 1], [right, y], [right, y + 1]);
  }
  if (corners.length === 0) corners.push([0, 0], [width, 0], [width, height], [0, height]);
  return convexHull(corners).map(([x, y]) => [(x * widthIn) / width, (y * heightIn) / height]);
}
