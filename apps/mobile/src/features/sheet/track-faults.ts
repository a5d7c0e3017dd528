import { SHEET_GAP_IN, type SizeIn } from '@printshop/core';
import { type Conflicts, createCollisionChecker } from '@printshop/nesting/check';
import type { Piece } from './pieces';

export interface Faults {
  /** Every piece that overlaps another or leaves the sheet's margins. */
  byPiece: Map<Piece, Conflicts<Piece>>;
  /** What would be wrong with `moved` in the place of `original`. */
  probe(moved: Piece, original: Piece): Conflicts<Piece>;
}

/** The returned function checks only the pieces that have changed since it was last called. */
export function trackFaults(sheetWidthIn: number): (pieces: Piece[], sheet: SizeIn) => Faults {
  const checker = createCollisionChecker<Piece>({
    sheetWidthIn,
    lengthIn: 0,
    gapIn: SHEET_GAP_IN,
    marginIn: SHEET_GAP_IN,
  });
  let before = new Set<Piece>();
  return (pieces, sheet) => {
    const now = new Set(pieces);
    checker.setLength(sheet.heightIn);
    for (const piece of before) if (!now.has(piece)) checker.remove(piece);
    for (const piece of now) if (!before.has(piece)) checker.set(piece, piece.outline, piece.placement);
    before = now;
    return {
      byPiece: checker.faults(),
      probe: (moved, original) => checker.probe(moved.outline, moved.placement, original),
    };
  };
}

export function describeFault({ isOverhanging, overlapping: [other] }: Conflicts<Piece>): string {
  return isOverhanging || !other
    ? `is off the sheet or within ${SHEET_GAP_IN} in of its edge`
    : `overlaps ${other.design.name} or is within ${SHEET_GAP_IN} in of it`;
}
