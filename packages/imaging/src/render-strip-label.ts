import { PRINT_DPI, type SizeIn, toPrintPx } from '@printshop/core';
import sharp from 'sharp';

export interface StripLabel {
  /** Goes in the barcode. */
  code: string;
  /** ASCII. It is drawn in the OCR-B font that comes with the barcode library, never in one of the machine's. */
  words: string;
  heightIn: number;
}

/** The narrowest bar is 0.02 in, which survives ink spread on film. */
const BAR_PX = 6;

/** Writes the label that heads an order's strip of film: black on opaque white, so it scans on clear film. */
export async function renderStripLabel(
  { code, words, heightIn }: StripLabel,
  outPath: string,
): Promise<SizeIn> {
  const { code128 } = await import('bwip-js/node');
  const drawn = await code128({
    bcid: 'code128',
    text: code,
    scale: BAR_PX,
    height: 6,
    alttext: words,
    textsize: 11,
    textxalign: 'offright',
    textyalign: 'center',
    textxoffset: 12,
    paddingwidth: 12,
    backgroundcolor: 'FFFFFF',
  });
  const { width } = await sharp(drawn).metadata();
  const widthIn = Math.ceil((width / PRINT_DPI) * 100) / 100;
  await sharp(drawn)
    .resize(toPrintPx(widthIn), toPrintPx(heightIn), {
      fit: 'contain',
      withoutEnlargement: true,
      background: 'white',
    })
    .toFile(outPath);
  return { widthIn, heightIn };
}
