import { type Box, boundsOf, containsPoint, placeOutline, squaredDistanceBetweenSegments } from './polygon';
import type { Film, Outline, Point, Pose } from './types';

/** Gaps and margins may fall short by this much, so that rounding cannot spoil an exact fit. */
export const TOLERANCE_IN = 1e-4;
const EDGES_PER_RUN = 8;

/** A stretch of the boundary, so that most edges are ruled out a box at a time. */
interface Run extends Box {
  points: Point[];
}

export interface PlacedShape extends Box {
  points: Point[];
  runs: Run[];
}

export function placeShape(outline: Outline, pose: Pose): PlacedShape {
  const points = placeOutline(outline, pose);
  const ring = points.concat(points.slice(0, 1));
  const runs: Run[] = [];
  for (let i = 0; i < points.length; i += EDGES_PER_RUN) {
    const stretch = ring.slice(i, i + EDGES_PER_RUN + 1);
    const { left, top, right, bottom } = boundsOf(stretch);
    runs.push({ left, top, right, bottom, points: stretch });
  }
  const { left, top, right, bottom } = boundsOf(points);
  return { left, top, right, bottom, points, runs };
}

const areNear = (a: Box, b: Box, reach: number): boolean =>
  a.top - b.bottom <= reach &&
  b.top - a.bottom <= reach &&
  a.left - b.right <= reach &&
  b.left - a.right <= reach;

function runsClash(first: Run, second: Run, reach: number): boolean {
  for (let i = 1; i < first.points.length; i++) {
    const a = first.points[i - 1]!;
    const b = first.points[i]!;
    const left = Math.min(a[0], b[0]) - reach;
    const right = Math.max(a[0], b[0]) + reach;
    const top = Math.min(a[1], b[1]) - reach;
    const bottom = Math.max(a[1], b[1]) + reach;
    if (left > second.right || right < second.left || top > second.bottom || bottom < second.top) continue;
    for (let j = 1; j < second.points.length; j++) {
      const c = second.points[j - 1]!;
      const d = second.points[j]!;
      if ((c[0] < left && d[0] < left) || (c[0] > right && d[0] > right)) continue;
      if ((c[1] < top && d[1] < top) || (c[1] > bottom && d[1] > bottom)) continue;
      if (squaredDistanceBetweenSegments(a, b, c, d) <= reach * reach) return true;
    }
  }
  return false;
}

/** Whether two pieces touch, overlap or are closer than the gap. */
export function shapesClash(a: PlacedShape, b: PlacedShape, gapIn: number): boolean {
  const reach = Math.max(0, gapIn - TOLERANCE_IN);
  if (!areNear(a, b, reach)) return false;
  const facing = b.runs.filter((run) => areNear(run, a, reach));
  for (const run of a.runs) {
    if (!areNear(run, b, reach)) continue;
    for (const other of facing) if (areNear(run, other, reach) && runsClash(run, other, reach)) return true;
  }
  const holds = (outer: PlacedShape, inner: PlacedShape): boolean =>
    outer.left <= inner.left && outer.right >= inner.right && containsPoint(outer.points, inner.points[0]!);
  return holds(a, b) || holds(b, a);
}

/** A pose that is not a number leaves an empty box, which counts as off the sheet. */
export function overhangs(box: Box, film: Film, lengthIn: number): boolean {
  const clearance = Math.min(box.left, box.top, film.sheetWidthIn - box.right, lengthIn - box.bottom);
  return !(
    clearance >= film.marginIn - TOLERANCE_IN &&
    Number.isFinite(clearance) &&
    box.left <= box.right &&
    box.top <= box.bottom
  );
}
