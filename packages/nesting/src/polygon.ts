import type { Outline, Point, Pose } from './types';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function placeOutline(outline: Outline, { xIn, yIn, rotationDeg }: Pose): Point[] {
  const radians = ((rotationDeg % 360) * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return outline.map((p) => [p[0] * cos - p[1] * sin + xIn, p[0] * sin + p[1] * cos + yIn]);
}

export const turnOutline = (outline: Outline, rotationDeg: number): Point[] =>
  placeOutline(outline, { xIn: 0, yIn: 0, rotationDeg });

export function boundsOf(outline: Outline): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of outline) {
    if (point[0] < box.left) box.left = point[0];
    if (point[0] > box.right) box.right = point[0];
    if (point[1] < box.top) box.top = point[1];
    if (point[1] > box.bottom) box.bottom = point[1];
  }
  return box;
}

export const rectangleOutline = (width: number, height: number): Point[] => [
  [0, 0],
  [width, 0],
  [width, height],
  [0, height],
];

/** Twice the signed area of the triangle. It is positive at a convex corner of a ring of positive area. */
export const turnAt = (a: Point, b: Point, c: Point): number =>
  (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

export function signedArea(outline: Outline): number {
  let twice = 0;
  for (let i = 2; i < outline.length; i++) twice += turnAt(outline[0]!, outline[i - 1]!, outline[i]!);
  return twice / 2;
}

/** A ring of positive area, without points along its edges. */
export function convexHull(points: Outline): Point[] {
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const half = (): Point[] => {
    const chain: Point[] = [];
    for (const point of sorted) {
      while (chain.length > 1 && turnAt(chain[chain.length - 2]!, chain[chain.length - 1]!, point) <= 0)
        chain.pop();
      chain.push(point);
    }
    sorted.reverse();
    return chain.slice(0, -1);
  };
  return [...half(), ...half()];
}

export function containsPoint(outline: Outline, point: Point): boolean {
  const x = point[0];
  const y = point[1];
  let isInside = false;
  let a = outline[outline.length - 1]!;
  for (const b of outline) {
    if (a[1] > y !== b[1] > y && x < ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]) + a[0])
      isInside = !isInside;
    a = b;
  }
  return isInside;
}

export function squaredDistanceToSegment(point: Point, a: Point, b: Point): number {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  const px = point[0] - a[0];
  const py = point[1] - a[1];
  const along = (px * dx + py * dy) / (dx * dx + dy * dy || 1);
  const t = along < 0 ? 0 : along > 1 ? 1 : along;
  return (px - t * dx) * (px - t * dx) + (py - t * dy) * (py - t * dy);
}

/** Rounding must not make two segments of one straight line look crossed. */
const straddles = (u: number, v: number): boolean => (u > 1e-12 && v < -1e-12) || (u < -1e-12 && v > 1e-12);

export function squaredDistanceBetweenSegments(a: Point, b: Point, c: Point, d: Point): number {
  if (straddles(turnAt(a, b, c), turnAt(a, b, d)) && straddles(turnAt(c, d, a), turnAt(c, d, b))) return 0;
  return Math.min(
    squaredDistanceToSegment(a, c, d),
    squaredDistanceToSegment(b, c, d),
    squaredDistanceToSegment(c, a, b),
    squaredDistanceToSegment(d, a, b),
  );
}
