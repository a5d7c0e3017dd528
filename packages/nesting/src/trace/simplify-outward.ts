import { type Box, squaredDistanceBetweenSegments, turnAt } from '../polygon';
import type { Point } from '../types';

interface Corner {
  point: Point;
  before: Corner;
  after: Corner;
  /** The area that dropping it adds. Infinity where it cannot go. */
  cost: number;
  /** Where the next corner moves to when it goes, if it moves. */
  meeting?: Point;
}

/** A hollow corner is bridged. An edge between two convex corners goes by running its neighbors on until they meet. */
function price(corner: Corner, bounds: Box): void {
  const [a, b, c, d] = [corner.before.point, corner.point, corner.after.point, corner.after.after.point];
  const turn = turnAt(a, b, c);
  corner.meeting = undefined;
  corner.cost = turn <= 0 ? -turn / 2 : Infinity;
  const closing = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (turn <= 0 || closing <= 0 || turnAt(b, c, d) <= 0) return;
  const along = turnAt(b, c, d) / closing;
  const [x, y] = [b[0] + (b[0] - a[0]) * along, b[1] + (b[1] - a[1]) * along];
  if (x < bounds.left || x > bounds.right || y < bounds.top || y > bounds.bottom) return;
  corner.meeting = [x, y];
  corner.cost = Math.abs(turnAt(b, corner.meeting, c)) / 2;
}

/** Whether the triangle that dropping a corner adds is clear of the rest of the ring. */
function isClear(corner: Corner): boolean {
  const { meeting, before, point, after } = corner;
  const [a, b, c] = meeting ? [point, meeting, after.point] : [before.point, after.point, point];
  if (corner.cost === 0) return true;
  for (let other = after.after; other !== before; other = other.after) {
    const p = other.point;
    if (turnAt(a, b, p) >= 0 && turnAt(b, c, p) >= 0 && turnAt(c, a, p) >= 0) return false;
    if (meeting && squaredDistanceBetweenSegments(a, b, p, other.after.point) === 0) return false;
  }
  return true;
}

/**
 * Drops the corners of a simple ring that add least area, and never cuts into it or leaves `bounds`. It stops
 * once it has at most `mostPoints` and the next would add more than `cheapArea`.
 */
export function simplifyOutward(ring: Point[], bounds: Box, cheapArea: number, mostPoints: number): Point[] {
  const corners = ring.map((point) => ({ point, cost: 0 }) as Corner);
  for (const [i, corner] of corners.entries()) {
    corner.after = corners[(i + 1) % corners.length]!;
    corner.after.before = corner;
  }
  for (const corner of corners) price(corner, bounds);
  while (corners.length > 4) {
    const corner = corners.reduce((best, each) => (each.cost < best.cost ? each : best));
    if (corner.cost === Infinity || (corner.cost > cheapArea && corners.length <= mostPoints)) break;
    if (!isClear(corner)) {
      corner.cost = Infinity;
      continue;
    }
    const { before, after, meeting } = corner;
    before.after = after;
    after.before = before;
    after.point = meeting ?? after.point;
    corners.splice(corners.indexOf(corner), 1);
    for (const near of [before.before, before, after, after.after]) price(near, bounds);
  }
  return corners.map((corner) => corner.point);
}
