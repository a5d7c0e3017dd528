import type { SheetDesign, SheetItem, SheetPlacement } from '@printshop/contract';
import { outlineAt, SHEET_GAP_IN, type SizeIn, sizeAtWidth } from '@printshop/core';
import {
  type Box,
  boundsOf,
  containsPoint,
  type Outline,
  type Point,
  placeOutline,
} from '@printshop/nesting/check';

/** Lengths that differ by less than this are the same, as they are to the layout check. */
export const SAME_IN = 1e-4;

/** A placement with its geometry worked out, in inches. */
export interface Piece {
  placement: SheetPlacement;
  design: SheetDesign;
  size: SizeIn;
  /** From the picture's own top left corner. */
  outline: Outline;
  /** The outline on the sheet, and its bounds. */
  points: Outline;
  box: Box;
}

const known = new WeakMap<SheetPlacement, Piece>();

/** One placement always gives the same object, so what an edit left alone is not worked out again. */
export function toPiece(placement: SheetPlacement, design: SheetDesign): Piece {
  const earlier = known.get(placement);
  if (earlier) return earlier;
  const size = sizeAtWidth(design, placement.widthIn);
  const outline = outlineAt(design.outline, size);
  const points = placeOutline(outline, placement);
  const piece = { placement, design, size, outline, points, box: boundsOf(points) };
  known.set(placement, piece);
  return piece;
}

export const centerOf = ({ left, top, right, bottom }: Box): Point => [
  (left + right) / 2,
  (top + bottom) / 2,
];

export const movedBy = ({ placement, design }: Piece, acrossIn: number, alongIn: number): Piece =>
  toPiece({ ...placement, xIn: placement.xIn + acrossIn, yIn: placement.yIn + alongIn }, design);

/** Keeps the top left corner of the ink where it is. */
export function resizedTo(piece: Piece, widthIn: number): Piece {
  const resized = toPiece({ ...piece.placement, widthIn }, piece.design);
  return movedBy(resized, piece.box.left - resized.box.left, piece.box.top - resized.box.top);
}

/** Turns about the middle of the ink. */
export function turnedTo(piece: Piece, degrees: number): Piece {
  const placement = { ...piece.placement, rotationDeg: ((degrees % 360) + 360) % 360 };
  const middle = [centerOf(boundsOf(piece.outline))];
  const [from, to] = [
    boundsOf(placeOutline(middle, piece.placement)),
    boundsOf(placeOutline(middle, placement)),
  ];
  return movedBy(toPiece(placement, piece.design), from.left - to.left, from.top - to.top);
}

/** The topmost piece under a point, or else one whose bounds come within `reachIn` of it. */
export function pieceAt(pieces: Piece[], point: Point, reachIn: number): Piece | undefined {
  const [x, y] = point;
  const near = pieces
    .filter(
      ({ box }) =>
        x >= box.left - reachIn &&
        x <= box.right + reachIn &&
        y >= box.top - reachIn &&
        y <= box.bottom + reachIn,
    )
    .reverse();
  return near.find(({ points }) => containsPoint(points, point)) ?? near[0];
}

/** How long a sheet has to be for these pieces. */
export const usedLengthIn = (pieces: Piece[]): number =>
  pieces.reduce((length, { box }) => Math.max(length, box.bottom + SHEET_GAP_IN), 0);

export const isCopyOf = (placement: SheetPlacement, item: Omit<SheetItem, 'quantity'>): boolean =>
  placement.artworkId === item.artworkId && placement.widthIn === item.widthIn;

/** Counts the copies of each picture at each width, in an order that moving them does not change. */
export function itemsOf(placements: SheetPlacement[]): SheetItem[] {
  const items = new Map<string, SheetItem>();
  for (const { artworkId, widthIn } of placements) {
    const key = `${artworkId} ${widthIn}`;
    items.set(key, { artworkId, widthIn, quantity: (items.get(key)?.quantity ?? 0) + 1 });
  }
  return [...items.values()].sort((a, b) => a.artworkId.localeCompare(b.artworkId) || a.widthIn - b.widthIn);
}

/** Puts copies of a piece in the first free places. What has no room goes past the sheet's end, never on top of another. */
export function placeCopies(pieces: Piece[], original: Piece, count: number, filmWidthIn: number): Piece[] {
  const gap = SHEET_GAP_IN;
  const sides = ({ box }: Piece): Point => [box.right - box.left, box.bottom - box.top];
  const isTooWide = (piece: Piece): boolean => sides(piece)[0] > filmWidthIn - 2 * gap + SAME_IN;
  const sideways = turnedTo(original, original.placement.rotationDeg + 90);
  const model = isTooWide(original) && !isTooWide(sideways) ? sideways : original;
  const [width, height] = sides(model);

  const taken = pieces.map((piece) => piece.box);
  const copies: Piece[] = [];
  for (let top = gap; copies.length < count; ) {
    const inRow = taken
      .filter((box) => box.bottom + gap > top + SAME_IN && box.top - gap < top + height - SAME_IN)
      .sort((a, b) => a.left - b.left);
    let left = gap;
    for (const box of inRow) {
      if (box.left - gap >= left + width - SAME_IN) break;
      left = Math.max(left, box.right + gap);
    }
    if (inRow.length > 0 && left + width > filmWidthIn - gap + SAME_IN) {
      top = inRow.reduce((nearest, box) => Math.min(nearest, box.bottom), Number.POSITIVE_INFINITY) + gap;
    } else {
      const copy = movedBy(model, left - model.box.left, top - model.box.top);
      copies.push(copy);
      taken.push(copy.box);
    }
  }
  return copies;
}
