import { PRINT_DPI, type SizeIn, toPrintPx } from '@printshop/core';
import type { Sharp } from 'sharp';
import { openPicture } from './open-picture';

/** What an artwork version prints from. */
export interface PrintSource {
  path: string;
}

/** The artwork as 8-bit sRGB RGBA, at exactly the ordered size. */
export async function openAtPrintSize(source: PrintSource, size: SizeIn): Promise<Sharp> {
  return openPicture(source.path)
    .resize(toPrintPx(size.widthIn), toPrintPx(size.heightIn), { fit: 'fill' })
    .toColorspace('srgb')
    .ensureAlpha();
}

/** Writes the print file of one piece. */
export async function renderPiece(source: PrintSource, size: SizeIn, outPath: string): Promise<void> {
  await (await openAtPrintSize(source, size)).withDensity(PRINT_DPI).png().toFile(outPath);
}
