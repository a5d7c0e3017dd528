import type { Budget } from './budget';
import { NestingError } from './nesting-error';
import { type Box, boundsOf, convexHull, signedArea, turnOutline } from './polygon';
import type { Design, Film, Outline, Placement } from './types';

/** Added to the strip so that exact fits survive rounding. It is well inside the checker's tolerance. */
const SLACK_IN = 4e-5;
/** Pieces that touch count as overlapping, so even a gap of zero is kept this wide. */
const LEAST_GAP_IN = 2e-6;

/** A piece at one angle. Its box is grown by half the gap on each side. */
export interface Turn {
  part: number;
  rotationDeg: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Part {
  id: string;
  /** A ring of positive area, with no point repeated. */
  outline: Outline;
  hull: Outline;
  /** With half the gap all round. */
  area: number;
  /** Undefined when it may take any angle. */
  rotationsDeg?: readonly number[];
  /** The plainest turns that fit the strip. There is at least one. */
  squareTurns: Turn[];
}

/** A job in strip space, where pieces are grown by half the gap and may touch each other and the edges. */
export interface Problem {
  parts: Part[];
  gap: number;
  width: number;
  /** The most strip that one sheet holds. */
  maxLength: number;
  /** Where the strip starts on the sheet, both across and along. */
  inset: number;
}

/** A part's origin and angle in strip space. */
export interface Spot {
  part: number;
  x: number;
  y: number;
  rotationDeg: number;
}

export interface Packing {
  spots: Spot[];
  length: number;
}

export function grownBox(outline: Outline, rotationDeg: number, gap: number): Box {
  const { left, top, right, bottom } = boundsOf(turnOutline(outline, rotationDeg));
  return { left: left - gap / 2, top: top - gap / 2, right: right + gap / 2, bottom: bottom + gap / 2 };
}

export function turnOf(hull: Outline, part: number, rotationDeg: number, gap: number): Turn {
  const { left, top, right, bottom } = grownBox(hull, rotationDeg, gap);
  return { part, rotationDeg, left, top, width: right - left, height: bottom - top };
}

export const fitsStrip = (turn: Turn, strip: Pick<Problem, 'width' | 'maxLength'>): boolean =>
  turn.width <= strip.width && turn.height <= strip.maxLength;

/** The angles that lay each edge of the hull across the film, longest edge first. */
export function restingAnglesDeg(hull: Outline): number[] {
  return hull
    .map((a, i) => {
      const b = hull[(i + 1) % hull.length]!;
      return [b[0] - a[0], b[1] - a[1]] as const;
    })
    .sort((a, b) => Math.hypot(...b) - Math.hypot(...a))
    .map(([dx, dy]) => (360 - (Math.atan2(dy, dx) * 180) / Math.PI) % 360);
}

export const stripLength = (lengthIn: number, { inset }: Pick<Problem, 'inset'>): number =>
  lengthIn - 2 * inset + SLACK_IN;

function toRing({ id, name = id, outline }: Design): Outline {
  const ring = outline.filter((a, i) => {
    const b = outline[(i + 1) % outline.length]!;
    return a[0] !== b[0] || a[1] !== b[1];
  });
  if (!ring.every((point) => point.every(Number.isFinite)) || !(signedArea(convexHull(ring)) > 0))
    throw new NestingError('invalid_input', `The outline of ${name} encloses nothing.`);
  return signedArea(ring) < 0 ? ring.reverse() : ring;
}

/** A part that fits the strip at no allowed angle has no `squareTurns`. */
export function toProblem(
  film: Film,
  designs: readonly Design[],
  maxLengthIn: number,
  defaultRotationsDeg?: readonly number[],
): Problem {
  const gap = Math.max(film.gapIn, LEAST_GAP_IN);
  const inset = film.marginIn - gap / 2;
  const strip = {
    width: stripLength(film.sheetWidthIn, { inset }),
    maxLength: stripLength(maxLengthIn, { inset }),
  };
  const parts = designs.map((design, part): Part => {
    const outline = toRing(design);
    const hull = convexHull(outline);
    const rotationsDeg = design.rotationsDeg ?? defaultRotationsDeg;
    const fitting = (angles: readonly number[]): Turn[] =>
      angles.map((angle) => turnOf(hull, part, angle, gap)).filter((turn) => fitsStrip(turn, strip));
    let squareTurns = fitting(rotationsDeg ?? [0, 90]);
    if (squareTurns.length === 0 && !rotationsDeg) {
      const resting = restingAnglesDeg(hull).flatMap((angle) => [angle, (angle + 90) % 360]);
      squareTurns = fitting([...resting, ...Array.from({ length: 180 }, (_, degree) => degree)])
        .sort((a, b) => a.width * a.height - b.width * b.height)
        .slice(0, 2);
    }
    const perimeter = hull.reduce((sum, a, i) => {
      const b = hull[(i + 1) % hull.length]!;
      return sum + Math.hypot(b[0] - a[0], b[1] - a[1]);
    }, 0);
    const area = signedArea(outline) + (perimeter * gap) / 2 + (Math.PI * gap * gap) / 4;
    return { id: design.id, outline, hull, area, rotationsDeg, squareTurns };
  });
  return { parts, gap, inset, ...strip };
}

export const toPlacements = ({ parts, inset }: Problem, spots: readonly Spot[]): Placement[] =>
  spots.map(({ part, x, y, rotationDeg }) => ({
    id: parts[part]!.id,
    xIn: x + inset,
    yIn: y + inset,
    rotationDeg,
  }));

/** How far along the strip a piece reaches. */
export const endOf = ({ parts, gap }: Problem, { part, y, rotationDeg }: Spot): number =>
  y + grownBox(parts[part]!.hull, rotationDeg, gap).bottom;

export const countOf = (counts: readonly number[]): number => counts.reduce((sum, count) => sum + count, 0);

export const totalArea = ({ parts }: Problem, counts: readonly number[]): number =>
  parts.reduce((sum, part, i) => sum + part.area * counts[i]!, 0);

export const areaOf = ({ parts }: Problem, spots: readonly Spot[]): number =>
  spots.reduce((sum, { part }) => sum + parts[part]!.area, 0);

export function countsAfter(counts: readonly number[], spots: readonly Spot[]): number[] {
  const left = [...counts];
  for (const { part } of spots) left[part]!--;
  return left;
}

/** Packs `counts[i]` copies of each part. Under a finite `maxLength` it leaves out what does not fit. */
export type Packer = (counts: readonly number[], maxLength: number, budget: Budget) => Packing;
