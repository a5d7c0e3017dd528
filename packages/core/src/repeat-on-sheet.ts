import { MIN_WIDTH_IN, PRINT_DPI, type SizeIn, type SizePx, toHundredths } from './inches';

export const SHEET_GAP_IN = 0.25;

/** A piece is turned about its own top left corner, then moved to (xIn, yIn). */
export interface Position {
  xIn: number;
  yIn: number;
  rotationDeg: number;
}

/** True for a finished sheet: a file with the sheet's shape to 0.01 in and at least half print resolution. */
export function isSheetSized(picture: SizePx, sheet: SizeIn): boolean {
  const dpi = picture.widthPx / sheet.widthIn;
  return dpi >= PRINT_DPI / 2 && Math.abs(picture.heightPx / dpi - sheet.heightIn) <= 0.01;
}

/** Repeats one piece in rows, upright or turned, whichever fits more. Empty when none fits. */
export function repeatOnSheet(piece: SizeIn, sheet: SizeIn): Position[] {
  const gap = toHundredths(SHEET_GAP_IN);
  const grid = (acrossIn: number, alongIn: number, rotationDeg: number): Position[] => {
    const [stepX, stepY] = [toHundredths(acrossIn) + gap, toHundredths(alongIn) + gap];
    const columns = Math.floor((toHundredths(sheet.widthIn) - gap) / stepX);
    const rows = Math.floor((toHundredths(sheet.heightIn) - gap) / stepY);
    // A quarter turn swings the piece to the left of its origin.
    const left = gap + (rotationDeg === 0 ? 0 : stepX - gap);
    return Array.from({ length: columns * rows }, (_, index) => ({
      xIn: (left + (index % columns) * stepX) / 100,
      yIn: (gap + Math.floor(index / columns) * stepY) / 100,
      rotationDeg,
    }));
  };
  const upright = grid(piece.widthIn, piece.heightIn, 0);
  const turned = grid(piece.heightIn, piece.widthIn, 90);
  return turned.length > upright.length ? turned : upright;
}

/** The picture's own width at print resolution, or the widest that fits inside the sheet's margins. */
export function naturalWidthIn(picture: SizePx, sheet: SizeIn): number {
  const margins = 2 * SHEET_GAP_IN;
  const byLength = ((sheet.heightIn - margins) * picture.widthPx) / picture.heightPx;
  const widthIn = Math.min(picture.widthPx / PRINT_DPI, sheet.widthIn - margins, byLength);
  return Math.max(MIN_WIDTH_IN, Math.floor(widthIn * 100) / 100);
}
