import { boundsOf, convexHull, rectangleOutline, signedArea } from '../polygon';
import type { Point } from '../types';
import { boundaryOf, type CellMap, closeGaps, coverBetween, coverPinches, partsOf } from './cell-map';
import { simplifyOutward } from './simplify-outward';

export interface TraceOptions {
  /** The size that the whole mask prints at. Without it the outline is in pixels. */
  widthIn?: number;
  heightIn?: number;
}

const MOST_CELLS = 384;
const MOST_POINTS = 96;
/** As shares of the ink's longer side. A notch that no disc of the first fits into is closed. */
const NOTCH_RADIUS = 0.025;
const JOINING_RADII = [0.05, 0.1];
const CHEAP_SIDE = 0.008;

/** The outer corners of the first and last inked pixel of each row. */
function rowEnds(alpha: ArrayLike<number>, width: number, height: number): Point[] {
  const corners: Point[] = [];
  for (let y = 0; y < height; y++) {
    let left = 0;
    let right = width;
    while (left < width && !alpha[y * width + left]) left++;
    while (right > left && !alpha[y * width + right - 1]) right--;
    if (left < right) corners.push([left, y], [left, y + 1], [right, y], [right, y + 1]);
  }
  return corners;
}

/** Makes one part of many, with as little extra film as keeps other pieces from between them. */
function joinParts(ink: CellMap, side: number): CellMap | undefined {
  const map = closeGaps(ink, Math.ceil(side * NOTCH_RADIUS));
  coverPinches(map);
  if (partsOf(map).length === 1) return map;
  for (const radius of JOINING_RADII) {
    const closed = closeGaps(ink, Math.ceil(side * radius));
    coverPinches(closed);
    if (partsOf(closed).length === 1) return closed;
  }
  coverBetween(map, partsOf(map));
  coverPinches(map);
  return partsOf(map).length === 1 ? map : undefined;
}

/**
 * One simple polygon round all the ink of `alpha`, which has a byte for each pixel, row by row.
 * Any value above zero is ink. The polygon stays inside the ink's box; with no ink, it is the mask's rectangle.
 */
export function traceOutline(
  alpha: ArrayLike<number>,
  width: number,
  height: number,
  { widthIn = width, heightIn = (height * widthIn) / width }: TraceOptions = {},
): Point[] {
  const hull = convexHull(rowEnds(alpha, width, height));
  if (hull.length === 0) return rectangleOutline(widthIn, heightIn);
  const bounds = boundsOf(hull);
  const { left, top, right, bottom } = bounds;
  const sidePx = Math.max(right - left, bottom - top);
  const cellPx = Math.ceil(sidePx / MOST_CELLS);
  const side = Math.ceil(sidePx / cellPx);

  const border = Math.ceil(side * Math.max(...JOINING_RADII)) + 2;
  const columns = Math.ceil((right - left) / cellPx) + 2 * border;
  const rows = Math.ceil((bottom - top) / cellPx) + 2 * border;
  const cells = new Uint8Array(columns * rows);
  for (let y = top; y < bottom; y++) {
    const rowStart = (Math.floor((y - top) / cellPx) + border) * columns + border;
    for (let x = left; x < right; x++)
      if (alpha[y * width + x]) cells[rowStart + Math.floor((x - left) / cellPx)] = 1;
  }

  const simplify = (ring: Point[]): Point[] =>
    simplifyOutward(ring, bounds, (sidePx * CHEAP_SIDE) ** 2, MOST_POINTS);
  const joined = joinParts({ cells, columns, rows }, side);
  const rings = [simplify(hull)];
  if (joined) {
    const toPixels = ([x, y]: Point): Point => [
      Math.min(right, left + (x - border) * cellPx),
      Math.min(bottom, top + (y - border) * cellPx),
    ];
    rings.push(simplify(boundaryOf(joined).map(toPixels)));
  }
  const smallest = rings.reduce((best, ring) => (signedArea(ring) < signedArea(best) ? ring : best));
  return smallest.map(([x, y]) => [(x * widthIn) / width, (y * heightIn) / height]);
}
