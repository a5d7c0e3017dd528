import type { Backdrop } from './backdrop';
import { type Hole, measureShapes, type Shape } from './measure-shapes';
import { fillRegions, longSide, type Region } from './regions';
import type { Scene } from './separate-ink';

/** A shape whose core is this share of its length is a body. The fattest letters stay under it. */
const BODY_CORE = 0.2;
/** Walls under this share of the shape's length are spokes, handles or loops. */
const OPENWORK_WALL = 0.042;

const heightOf = ({ top, bottom }: Region): number => bottom - top + 1;
const widthOf = ({ left, right }: Region): number => right - left + 1;
const areaOf = (holes: Hole[]): number => holes.reduce((sum, { area }) => sum + area, 0);
const isBody = (shape: Shape): boolean => shape.corePx > BODY_CORE * longSide(shape);
const isWiry = (shape: Shape): boolean => shape.corePx < 0.09 * longSide(shape);
const hasPupil = (hole: Hole): boolean => hole.islandArea > Math.max(6, 0.01 * hole.area);

/** A letter among others of its height, or a whole word run together. */
function isLettering(shape: Shape, pieces: Region[]): boolean {
  if (isBody(shape)) return false;
  const height = heightOf(shape);
  if (widthOf(shape) > 2.2 * height && shape.corePx < 0.25 * height) return true;
  const inLine = pieces.filter((other) => {
    const overlap = Math.min(shape.bottom, other.bottom) - Math.max(shape.top, other.top);
    const isBeside =
      other.left > shape.left + widthOf(shape) / 2 || other.right < shape.right - widthOf(shape) / 2;
    return isBeside && other.parent === shape.parent && overlap > 0.5 * Math.max(height, heightOf(other));
  });
  return (
    inLine.length >= 2 || (inLine.length === 1 && (shape.holes.length <= 2 || widthOf(shape) > 1.5 * height))
  );
}

/** A white part of a cartoon, inside the thin dark line that it was drawn with. */
const isOutlined = (hole: Hole, shape: Shape): boolean =>
  hole.wallContrast > 200 && hole.insetPx < 0.025 * longSide(shape) && hole.behind[1] > 128;

const isBetweenSpokes = (hole: Hole, shape: Shape): boolean =>
  !hasPupil(hole) && hole.wallPx < OPENWORK_WALL * longSide(shape) && hole.wallPx < 0.8 * hole.radiusPx;

/** The inside of a handle or a ring, whose wall is evenly thick for much of the way around. */
const isLoop = (hole: Hole, shape: Shape): boolean =>
  !hasPupil(hole) &&
  shape.bulkPx < 0.4 * longSide(shape) &&
  hole.loopShare > 0.42 &&
  hole.insetPx < 0.15 * longSide(shape) &&
  hole.area > 0.008 * shape.area &&
  !isOutlined(hole, shape);

/** The one opening of a ring or a key. Eyes come in pairs, and teeth are wide and off center. */
function isLoneOpening(hole: Hole, shape: Shape): boolean {
  if (hasPupil(hole) || hole.area < 0.012 * shape.area) return false;
  if (shape.holes.some((other) => other !== hole && other.area > hole.area / 12)) return false;
  const offCenter = Math.hypot(
    hole.left + hole.right - shape.left - shape.right,
    hole.top + hole.bottom - shape.top - shape.bottom,
  );
  const isRound = hole.radiusPx > 0.42 * longSide(hole);
  return isRound || (offCenter < 0.22 * longSide(shape) && hole.radiusPx > 0.17 * longSide(hole));
}

/** A solid figure with a few features. The holes of a B or an 8 are one above the other, and eyes side by side. */
function isOneColorFace(shape: Shape): boolean {
  const { holes } = shape;
  if (holes.length > 12 || longSide(shape) <= 24) return false;
  const arePaired = (a: Hole, b: Hole) =>
    a.right < b.left && Math.abs(a.top - b.top) < heightOf(a) / 2 && Math.abs(a.area - b.area) < a.area / 2;
  const hasEyes = holes.some((hole) => hasPupil(hole) || holes.some((other) => arePaired(hole, other)));
  return (
    isBody(shape) || (hasEyes && shape.bulkPx > 0.25 * longSide(shape) && areaOf(holes) < 0.6 * shape.area)
  );
}

/** Artists fill with white and black. Any other color that matches the backdrop is the backdrop. */
function couldBeInk(hole: Hole, backdrop: Backdrop): boolean {
  if (backdrop.squares) return longSide(hole) < 1.2 * backdrop.squares.sizePx;
  const slack = 14 + backdrop.grain.tolerance;
  return Math.min(...hole.behind) > 255 - slack || Math.max(...hole.behind) < slack;
}

function chooseKept(shape: Shape, pieces: Region[], backdrop: Backdrop): Hole[] {
  const { holes } = shape;
  if (isLettering(shape, pieces))
    return holes.filter(
      (hole) => !shape.isPlain && hasPupil(hole) && hole.area < shape.area / 2 && couldBeInk(hole, backdrop),
    );
  if (shape.isPlain) {
    const isFace = isOneColorFace(shape);
    return holes.filter((hole) => {
      if (hole.radiusPx > 5 && hole.tint > backdrop.grain.tolerance + 6) return true;
      const isEye = hasPupil(hole) && holes.length <= 2 && hole.wallPx > 0.08 * longSide(shape);
      return couldBeInk(hole, backdrop) && (isEye || (isFace && !isLoneOpening(hole, shape)));
    });
  }

  const isPaleInk = (hole: Hole) =>
    (hole.faintWallShare > 0.3 && (backdrop.kind !== 'solid' || couldBeInk(hole, backdrop))) ||
    hole.tint > backdrop.grain.tolerance * 0.7 + 40 / hole.radiusPx;

  const open = holes.filter(
    (hole) => !isPaleInk(hole) && isBetweenSpokes(hole, shape) && !isOutlined(hole, shape),
  );
  // Between many spokes, even the smallest gaps are gaps.
  const isLattice = open.length >= (isWiry(shape) ? 5 : 14) && areaOf(open) > 0.6 * areaOf(holes);
  // A solid shape has two or three handles at most. More openings than that are spots.
  const mayHaveLoops = isWiry(shape) || holes.filter(({ area }) => area > 0.008 * shape.area).length <= 4;
  return holes.filter((hole) => {
    if (isPaleInk(hole)) return true;
    if (!couldBeInk(hole, backdrop)) return hole.radiusPx < 2;
    return !isLattice && !(mayHaveLoops && isLoop(hole, shape)) && !isLoneOpening(hole, shape);
  });
}

/** Adds to the ink the enclosed areas that belong to the design, such as eyes, and not the holes of letters. */
export function keepInnerWhites(scene: Scene, backdrop: Backdrop, ink: Uint8Array): void {
  const { regions, shapes } = measureShapes(scene, ink);
  const pieces = regions.list
    .filter(({ value }) => value === 1)
    .sort((a, b) => b.area - a.area)
    .slice(0, 2000);
  const isKept = new Uint8Array(regions.list.length);
  for (const shape of shapes) {
    // Whatever is drawn on a kept white has that white in its own holes.
    const kept = isKept[shape.parent] ? shape.holes : chooseKept(shape, pieces, backdrop);
    for (const { label } of kept) isKept[label] = 1;
  }
  fillRegions(ink, regions, 1, (label) => isKept[label]);
}
