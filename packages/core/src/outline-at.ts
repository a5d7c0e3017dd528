import type { SizeIn } from './inches';

/** A polygon round a picture's ink. Each point is a share of the picture's width and height. */
export type InkOutline = [x: number, y: number][];

export const WHOLE_PICTURE: InkOutline = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** The outline in inches, for a piece of this size. */
export const outlineAt = (outline: InkOutline, { widthIn, heightIn }: SizeIn): [number, number][] =>
  outline.map(([x, y]) => [x * widthIn, y * heightIn]);
