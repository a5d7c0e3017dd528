import type { SizeIn } from '@printshop/core';
import type { Box, Point } from '@printshop/nesting/check';

export const RULER_PT = 20;
const PADDING_PT = 10;
const MAX_PT_PER_IN = 240;
/** How much of the sheet always stays in view. */
const KEPT_PT = 80;
const HANDLE_OFFSET_PT = 12;
const HANDLE_INSET_PT = 16;

export interface Viewport {
  width: number;
  height: number;
}

/** The sheet's top left corner is drawn at (x, y), in points. */
export interface Camera {
  x: number;
  y: number;
  ptPerIn: number;
}

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Shows the film's whole width, and at least `lengthIn` of it. */
export function fitCamera(
  view: Viewport,
  sheet: SizeIn,
  lengthIn = Math.min(sheet.heightIn, sheet.widthIn * 0.8),
): Camera {
  const chrome = RULER_PT + 2 * PADDING_PT;
  const ptPerIn = Math.max(
    0.1,
    Math.min((view.width - chrome) / sheet.widthIn, (view.height - chrome) / lengthIn),
  );
  return { x: (RULER_PT + view.width - sheet.widthIn * ptPerIn) / 2, y: RULER_PT + PADDING_PT, ptPerIn };
}

export const keptInView = ({ x, y, ptPerIn }: Camera, view: Viewport, sheet: SizeIn): Camera => ({
  x: clamp(x, KEPT_PT - sheet.widthIn * ptPerIn, view.width - KEPT_PT),
  y: clamp(y, KEPT_PT - sheet.heightIn * ptPerIn, view.height - KEPT_PT),
  ptPerIn,
});

/** What is under (x, y) stays there. */
export function zoomed(camera: Camera, factor: number, [x, y]: Point, leastPtPerIn: number): Camera {
  const ptPerIn = clamp(camera.ptPerIn * factor, leastPtPerIn, MAX_PT_PER_IN);
  const change = ptPerIn / camera.ptPerIn;
  return { x: x - (x - camera.x) * change, y: y - (y - camera.y) * change, ptPerIn };
}

export const toSheet = (camera: Camera, x: number, y: number): Point => [
  (x - camera.x) / camera.ptPerIn,
  (y - camera.y) / camera.ptPerIn,
];

/** Just outside the right-hand corners, and pulled in where that is out of view. None once the piece is. */
export function handlesOf(
  camera: Camera,
  view: Viewport,
  box: Box,
): { kind: 'turn' | 'resize'; at: Point }[] {
  const [top, bottom] = [camera.y + box.top * camera.ptPerIn, camera.y + box.bottom * camera.ptPerIn];
  if (bottom < RULER_PT || top > view.height) return [];
  const x = Math.min(camera.x + box.right * camera.ptPerIn + HANDLE_OFFSET_PT, view.width - HANDLE_INSET_PT);
  const inView = (y: number): number => clamp(y, HANDLE_INSET_PT, view.height - HANDLE_INSET_PT);
  return [
    { kind: 'turn', at: [x, inView(top - HANDLE_OFFSET_PT)] },
    { kind: 'resize', at: [x, inView(bottom + HANDLE_OFFSET_PT)] },
  ];
}
