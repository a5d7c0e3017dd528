import { type InkOutline, WHOLE_PICTURE } from '@printshop/core';
import { traceOutline } from '@printshop/nesting';
import { openPicture } from './open-picture';

/** Larger pictures are scaled down first. At this size a single inked pixel of any of them still shows. */
const MAX_READ_PIXELS = 24_000_000;
const MASK_CELLS = 400_000;

/** One polygon round all of a picture's ink, so a design in several parts is cut out as one piece. */
export async function traceInk(path: string): Promise<InkOutline> {
  const { hasAlpha, autoOrient } = await openPicture(path).metadata();
  if (!hasAlpha) return WHOLE_PICTURE;
  const within = (pixels: number): [number, number] => {
    const scale = Math.min(1, Math.sqrt(pixels / (autoOrient.width * autoOrient.height)));
    return [Math.ceil(autoOrient.width * scale), Math.ceil(autoOrient.height * scale)];
  };
  const [width, height] = within(MAX_READ_PIXELS);
  const alpha = await openPicture(path)
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .extractChannel('alpha')
    .raw()
    .toBuffer();

  // A cell is ink if any of its pixels is. Averaging would lose hairlines and specks, which do print.
  const [columns, rows] = within(MASK_CELLS);
  const mask = new Uint8Array(columns * rows);
  const columnOf = Uint32Array.from({ length: width }, (_, x) => ((x + 0.5) * columns) / width);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(((y + 0.5) * rows) / height) * columns;
    for (let x = 0; x < width; x++) if (alpha[y * width + x]) mask[row + (columnOf[x] as number)] = 255;
  }
  const share = (cells: number, of: number): number => Math.round((cells / of) * 1e6) / 1e6;
  return traceOutline(mask, columns, rows).map(([x, y]) => [share(x, columns), share(y, rows)]);
}
