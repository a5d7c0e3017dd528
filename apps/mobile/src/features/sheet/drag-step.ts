import { MAX_LENGTH_IN, MIN_WIDTH_IN, roundIn, SHEET_GAP_IN, type SizeIn } from '@printshop/core';
import type { Box, Conflicts, Point } from '@printshop/nesting/check';
import { centerOf, movedBy, type Piece, resizedTo, turnedTo } from './pieces';
import type { Faults } from './track-faults';

/** Only pieces this close are lined up with. */
const NEIGHBOR_IN = 2;
const SNAP = { stepDeg: 15, withinDeg: 4, stepIn: 0.25 };

export interface Grab {
  kind: 'move' | 'resize' | 'turn';
  piece: Piece;
  /** Where on the sheet the finger came down. */
  from: Point;
}

export interface DragScene {
  sheet: SizeIn;
  pieces: Piece[];
  faults: Faults;
  /** How far a snap reaches. Zero turns snapping off. */
  snapIn: number;
}

export interface Drag {
  original: Piece;
  piece: Piece;
  /** The lines that it has snapped to. */
  guideXIn?: number;
  guideYIn?: number;
  conflicts: Conflicts<Piece>;
}

/** The least shift along one axis that lines a box up with the sheet or a neighbor. */
function snapAlong(
  box: Box,
  [start, end]: readonly [keyof Box, keyof Box],
  lengthIn: number,
  neighbors: Box[],
  reachIn: number,
): { shiftIn: number; lineIn?: number } {
  let best: { shiftIn: number; lineIn?: number } = { shiftIn: 0 };
  let nearest = reachIn;
  function consider(edge: number, lineIn: number): void {
    if (Math.abs(lineIn - edge) >= nearest) return;
    nearest = Math.abs(lineIn - edge);
    best = { shiftIn: lineIn - edge, lineIn };
  }
  consider(box[start], SHEET_GAP_IN);
  consider(box[end], lengthIn - SHEET_GAP_IN);
  consider((box[start] + box[end]) / 2, lengthIn / 2);
  for (const other of neighbors) {
    consider(box[start], other[end] + SHEET_GAP_IN);
    consider(box[end], other[start] - SHEET_GAP_IN);
    consider(box[start], other[start]);
    consider(box[end], other[end]);
  }
  return best;
}

function move(
  { piece, from }: Grab,
  to: Point,
  { sheet, pieces, snapIn }: DragScene,
): Omit<Drag, 'original' | 'conflicts'> {
  const free = movedBy(piece, to[0] - from[0], to[1] - from[1]);
  const { box } = free;
  const neighbors: Box[] = [];
  for (const other of pieces) {
    const isNear =
      other.box.top < box.bottom + NEIGHBOR_IN &&
      other.box.bottom > box.top - NEIGHBOR_IN &&
      other.box.left < box.right + NEIGHBOR_IN &&
      other.box.right > box.left - NEIGHBOR_IN;
    if (isNear && other !== piece) neighbors.push(other.box);
  }
  const across = snapAlong(box, ['left', 'right'], sheet.widthIn, neighbors, snapIn);
  const along = snapAlong(box, ['top', 'bottom'], sheet.heightIn, neighbors, snapIn);
  return {
    piece: movedBy(free, across.shiftIn, along.shiftIn),
    guideXIn: across.lineIn,
    guideYIn: along.lineIn,
  };
}

const snapped = (value: number, step: number, within: number): number => {
  const nearest = Math.round(value / step) * step;
  return Math.abs(nearest - value) < within ? nearest : value;
};

function resize({ piece, from }: Grab, to: Point, { snapIn }: DragScene): Piece {
  const [across, along] = [piece.box.right - piece.box.left, piece.box.bottom - piece.box.top];
  // The corner follows the finger along the diagonal.
  const growth = ((to[0] - from[0]) * across + (to[1] - from[1]) * along) / (across ** 2 + along ** 2);
  const widthIn = snapped(piece.size.widthIn * (1 + growth), SNAP.stepIn, snapIn);
  return resizedTo(piece, roundIn(Math.min(MAX_LENGTH_IN, Math.max(MIN_WIDTH_IN, widthIn))));
}

function turn({ piece, from }: Grab, to: Point, { snapIn }: DragScene): Piece {
  const [x, y] = centerOf(piece.box);
  const bearing = (point: Point): number => (Math.atan2(point[1] - y, point[0] - x) * 180) / Math.PI;
  const degrees = Math.round(piece.placement.rotationDeg + bearing(to) - bearing(from));
  return turnedTo(piece, snapped(degrees, SNAP.stepDeg, snapIn > 0 ? SNAP.withinDeg : 0));
}

/** Where the grabbed piece is with the finger at `to`, and what it runs into there. */
export function dragStep(grab: Grab, to: Point, scene: DragScene): Drag {
  const step =
    grab.kind === 'move'
      ? move(grab, to, scene)
      : { piece: (grab.kind === 'resize' ? resize : turn)(grab, to, scene) };
  return { ...step, original: grab.piece, conflicts: scene.faults.probe(step.piece, grab.piece) };
}
