import { roundIn, SHEET_GAP_IN, sum } from '@printshop/core';
import type { PlacedPiece } from './print-plan';

export const LABEL_HEIGHT_IN = 0.4;
/** 30,000 px, which RIPs open quickly. A file passes it only to keep one order in one piece. */
const FILE_TARGET_IN = 100;
/** The longest sheet on sale, with its margins. A longer order is split. */
export const MAX_BLOCK_IN = 240 + 2 * SHEET_GAP_IN;

/** A stretch of film that is never split: nested transfers, or one customer's sheet. It includes its margins. */
export interface Block {
  lengthIn: number;
  pieces: number;
  designs: PlacedPiece[];
}

export interface OrderFilm<Order> {
  order: Order;
  blocks: Block[];
}

/** What is cut off under one label: a whole order, or one part of a very long one. */
export interface Strip<Order> {
  order: Order;
  part: number;
  parts: number;
  pieces: number;
  labelTopIn: number;
}

export interface FilmFile<Order> {
  lengthIn: number;
  strips: Strip<Order>[];
  designs: PlacedPiece[];
}

export const moveDesigns = (designs: PlacedPiece[], acrossIn: number, alongIn: number): PlacedPiece[] =>
  designs.map((design) => ({
    ...design,
    positions: design.positions.map((at) => ({ ...at, xIn: at.xIn + acrossIn, yIn: at.yIn + alongIn })),
  }));

const lengthOf = (blocks: Block[]): number => sum(blocks.map((block) => block.lengthIn));

function splitIntoParts(blocks: Block[]): Block[][] {
  const parts: Block[][] = [];
  for (const block of blocks) {
    const last = parts.at(-1);
    if (last && lengthOf(last) + block.lengthIn <= MAX_BLOCK_IN) last.push(block);
    else parts.push([block]);
  }
  return parts;
}

/** Puts the orders on film one after another, each under its label, and starts a new file between orders. */
export function layOutFilm<Order>(orders: OrderFilm<Order>[]): FilmFile<Order>[] {
  const files: FilmFile<Order>[] = [];
  for (const { order, blocks: all } of orders) {
    const parts = splitIntoParts(all);
    for (const [index, blocks] of parts.entries()) {
      let file = files.at(-1);
      if (!file || file.lengthIn + LABEL_HEIGHT_IN + lengthOf(blocks) > FILE_TARGET_IN) {
        file = { lengthIn: SHEET_GAP_IN, strips: [], designs: [] };
        files.push(file);
      }
      const pieces = sum(blocks.map((block) => block.pieces));
      file.strips.push({ order, part: index + 1, parts: parts.length, pieces, labelTopIn: file.lengthIn });
      file.lengthIn = roundIn(file.lengthIn + LABEL_HEIGHT_IN);
      for (const block of blocks) {
        file.designs.push(...moveDesigns(block.designs, 0, file.lengthIn));
        file.lengthIn = roundIn(file.lengthIn + block.lengthIn);
      }
    }
  }
  return files;
}
