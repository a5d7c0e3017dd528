import { overhangs, type PlacedShape, placeShape, shapesClash } from './placed-shape';
import type { Film, Outline, Pose } from './types';

export interface Conflicts<Key> {
  isOverhanging: boolean;
  /** The pieces that it overlaps, or is closer to than the gap. */
  overlapping: Key[];
}

/** Keeps a sheet's faults current as pieces move one at a time. It agrees with `checkLayout`. */
export interface CollisionChecker<Key> {
  /** Adds a piece, or moves, turns or resizes the one with this key. */
  set(key: Key, outline: Outline, pose: Pose): Conflicts<Key>;
  remove(key: Key): void;
  /** What `set` would find, without changing anything. The piece with the key `ignored` is left out. */
  probe(outline: Outline, pose: Pose, ignored?: Key): Conflicts<Key>;
  setLength(lengthIn: number): void;
  /** Every piece that overhangs or overlaps now. */
  faults(): Map<Key, Conflicts<Key>>;
}

export function createCollisionChecker<Key = string>(
  sheet: Film & { lengthIn: number },
): CollisionChecker<Key> {
  const pieces = new Map<Key, { shape: PlacedShape; overlapping: Set<Key> }>();
  let { lengthIn } = sheet;

  function conflictsOf(shape: PlacedShape, ignored?: Key): Conflicts<Key> {
    const overlapping: Key[] = [];
    pieces.forEach((piece, key) => {
      if (key !== ignored && shapesClash(shape, piece.shape, sheet.gapIn)) overlapping.push(key);
    });
    return { isOverhanging: overhangs(shape, sheet, lengthIn), overlapping };
  }

  function remove(key: Key): void {
    for (const other of pieces.get(key)?.overlapping ?? []) pieces.get(other)?.overlapping.delete(key);
    pieces.delete(key);
  }

  return {
    set(key, outline, pose) {
      remove(key);
      const shape = placeShape(outline, pose);
      const conflicts = conflictsOf(shape);
      for (const other of conflicts.overlapping) pieces.get(other)?.overlapping.add(key);
      pieces.set(key, { shape, overlapping: new Set(conflicts.overlapping) });
      return conflicts;
    },
    remove,
    probe: (outline, pose, ignored) => conflictsOf(placeShape(outline, pose), ignored),
    setLength(newLengthIn) {
      lengthIn = newLengthIn;
    },
    faults() {
      const faults = new Map<Key, Conflicts<Key>>();
      pieces.forEach(({ shape, overlapping }, key) => {
        const isOverhanging = overhangs(shape, sheet, lengthIn);
        if (isOverhanging || overlapping.size > 0)
          faults.set(key, { isOverhanging, overlapping: [...overlapping] });
      });
      return faults;
    },
  };
}
