import { type Position, PRINT_DPI, type SizeIn, toPrintPx } from '@printshop/core';
import sharp from 'sharp';
import { openAtPrintSize, type PrintSource } from './render-piece';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

/** One design at one size, and everywhere it goes on the sheet. */
export interface SheetPiece extends SizeIn {
  source: PrintSource;
  positions: Position[];
}

/** Writes the print file of a sheet. */
export async function composeSheet(sheet: SizeIn, pieces: SheetPiece[], outPath: string): Promise<void> {
  const layers = [];
  for (const piece of pieces) {
    const upright = await (await openAtPrintSize(piece.source, piece))
      .png({ compressionLevel: 0 })
      .toBuffer();
    for (const [degrees, positions] of byRotation(piece.positions)) {
      const input = await sharp(upright).rotate(degrees, { background: CLEAR }).toBuffer();
      const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
      const leftIn = Math.min(0, piece.widthIn * cos) + Math.min(0, -piece.heightIn * sin);
      const topIn = Math.min(0, piece.widthIn * sin) + Math.min(0, piece.heightIn * cos);
      for (const { xIn, yIn } of positions)
        layers.push({ input, left: toPrintPx(xIn + leftIn), top: toPrintPx(yIn + topIn) });
    }
  }
  const [width, height] = [toPrintPx(sheet.widthIn), toPrintPx(sheet.heightIn)];
  await sharp({ create: { width, height, channels: 4, background: CLEAR }, limitInputPixels: false })
    .composite(layers)
    .withDensity(PRINT_DPI)
    .png()
    .toFile(outPath);
}

const byRotation = (positions: Position[]): [number, Position[]][] =>
  [...new Set(positions.map((position) => position.rotationDeg))].map((degrees) => [
    degrees,
    positions.filter((position) => position.rotationDeg === degrees),
  ]);
