import { PRINT_DPI, type SizeIn } from '@printshop/core';
import sharp, { type Sharp } from 'sharp';
import { composeSheet, type SheetPiece } from './compose-sheet';

const THUMB_PX = 360;
const PROOF = {
  maxDpi: 100,
  maxPixels: 12_000_000,
  rulerPx: 36,
  film: '#D3D2CD',
  paper: '#FFFFFF',
  tick: 40,
};

/** The print file's own composer, on a sheet scaled down so that an inch takes `dpi` pixels. */
async function composeAt(dpi: number, sheet: SizeIn, pieces: SheetPiece[], outPath: string): Promise<Sharp> {
  const scale = dpi / PRINT_DPI;
  const scaled = ({ widthIn, heightIn }: SizeIn): SizeIn => ({
    widthIn: Math.max(1 / PRINT_DPI, widthIn * scale),
    heightIn: Math.max(1 / PRINT_DPI, heightIn * scale),
  });
  const small = pieces.map((piece) => ({
    ...piece,
    ...scaled(piece),
    positions: piece.positions.map((at) => ({ ...at, xIn: at.xIn * scale, yIn: at.yIn * scale })),
  }));
  const path = `${outPath}.sheet.png`;
  await composeSheet(scaled(sheet), small, path);
  return sharp(path);
}

/** Shows the start of the sheet, since all of a long one would be a sliver. */
export async function drawSheetThumb(sheet: SizeIn, pieces: SheetPiece[], outPath: string): Promise<void> {
  const picture = await composeAt(THUMB_PX / sheet.widthIn, sheet, pieces, outPath);
  const { width, height } = await picture.metadata();
  await picture
    .extract({ left: 0, top: 0, width, height: Math.min(height, Math.round(width * 1.1)) })
    .png()
    .toFile(outPath);
}

/** The whole sheet on gray, so that white ink shows, with a tick for each inch and a long one for each foot. */
export async function drawSheetProof(sheet: SizeIn, pieces: SheetPiece[], outPath: string): Promise<void> {
  const { maxDpi, maxPixels, rulerPx, film, paper, tick } = PROOF;
  const dpi = Math.min(maxDpi, Math.floor(Math.sqrt(maxPixels / (sheet.widthIn * sheet.heightIn))));
  const { data, info } = await (await composeAt(dpi, sheet, pieces, outPath))
    .flatten({ background: film })
    .extend({ top: rulerPx, left: rulerPx, bottom: rulerPx, right: rulerPx, background: paper })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  function mark(left: number, top: number, across: number, down: number): void {
    for (let y = top; y < top + down; y++)
      data.fill(tick, (y * width + left) * channels, (y * width + left + across) * channels);
  }
  for (let inch = 0; inch <= Math.max(sheet.widthIn, sheet.heightIn); inch++) {
    const [at, length] = [rulerPx + inch * dpi - 1, inch % 12 === 0 ? 28 : inch % 6 === 0 ? 18 : 10];
    if (inch <= sheet.widthIn) mark(at, rulerPx - length, 2, length);
    if (inch <= sheet.heightIn) mark(rulerPx - length, at, length, 2);
  }
  await sharp(data, { raw: { width, height, channels } }).withDensity(dpi).png().toFile(outPath);
}
