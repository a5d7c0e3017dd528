import { join } from 'node:path';
import { PRINT_DPI, toPrintPx } from '@printshop/core';
import sharp, { type Metadata } from 'sharp';
import { decodeHeic } from './formats/decode-heic';
import { detectFormat, type Format } from './formats/detect-format';
import { openDrawing, type VectorView } from './formats/draw-vector';
import type { DrawingFacts } from './formats/drawing';
import { openPdf } from './formats/open-pdf';
import { MAX_PIXELS, openPicture } from './open-picture';
import { blameFile, PictureError } from './picture-error';
import { type Size, scaleSize, WHOLE } from './raster';
import {
  type PictureVersion,
  readForSurvey,
  writeCurrent,
  writeLooks,
  writeVectorVersion,
} from './write-version';

/** For files whose decoder holds every pixel at once. */
const MAX_UNSTREAMED_PIXELS = 64_000_000;
const MAX_WIDTH_PX = 30_000;
const MAX_HEIGHT_PX = 150_000;
/** A drawing past the pixel limit is reported at this size, since it can be printed at any. */
const WIDEST_FILM_IN = 24;
const PAGE_THUMB_PX = 240;

export interface UploadedPicture extends PictureVersion, DrawingFacts {
  format: Format;
  dpi: number | null;
  pageCount: number;
  /** Whether prints come from the original and not from `currentPath`. */
  printsOriginal: boolean;
}

function checkSize({ width, height }: Size, maxPixels: number, kind: string): void {
  const refuse = (limit: string): never => {
    throw new PictureError('over_limit', `That picture is ${width} × ${height} px. The limit is ${limit}.`);
  };
  if (width * height > maxPixels) refuse(`${maxPixels / 1e6} megapixels${kind}`);
  if (width > MAX_WIDTH_PX || height > MAX_HEIGHT_PX)
    refuse(`${MAX_WIDTH_PX} px across and ${MAX_HEIGHT_PX} px down`);
}

const isSrgb = ({ icc, space, depth }: Metadata): boolean =>
  space === 'srgb' &&
  depth === 'uchar' &&
  (!icc || /sRGB (IEC|built-in)/.test(icc.toString('latin1').replaceAll('\0', '')));

/** Returns the path of an upright 8-bit sRGB copy, or null when the original is one. */
async function convert(path: string, format: Format, meta: Metadata, folder: string): Promise<string | null> {
  if ((format === 'png' || format === 'jpg') && (meta.orientation ?? 1) === 1 && isSrgb(meta)) return null;
  if (format === 'heic') return writeCurrent(await decodeHeic(path), folder);
  const picture = openPicture(path);
  // sharp takes a 16-bit picture's profile to P3, and leaves it there unless asked for sRGB.
  if (meta.icc && meta.space === 'rgb16') picture.withIccProfile('srgb', { attach: false });
  if (format !== 'jpg') return writeCurrent(picture, folder);
  // This copy is only for viewing, since a JPG prints from its original.
  const currentPath = join(folder, 'current.jpg');
  await picture.jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimizeCoding: false }).toFile(currentPath);
  return currentPath;
}

async function readRaster(path: string, format: Format, folder: string): Promise<UploadedPicture> {
  const meta = await sharp(path, { limitInputPixels: false }).metadata();
  const isStreamed = ['png', 'jpg'].includes(format) && !meta.isProgressive && (meta.orientation ?? 1) === 1;
  checkSize(meta.autoOrient, MAX_PIXELS, '');
  if (!isStreamed && format !== 'tiff')
    checkSize(
      meta.autoOrient,
      MAX_UNSTREAMED_PIXELS,
      ' for this kind of file. Export it as a PNG, not interlaced',
    );

  const converting = convert(path, format, meta, folder);
  // A JPG decodes quickly at a small size, so its preview need not wait for the conversion.
  const surveyed = format === 'jpg' ? path : ((await converting) ?? path);
  const size = format === 'heic' ? await sharp(surveyed).metadata() : meta.autoOrient;
  const [currentPath, looks] = await Promise.all([
    converting,
    readForSurvey(surveyed, size, meta.hasAlpha).then((picture) => writeLooks(picture, folder)),
  ]);
  return {
    ...looks,
    format,
    currentPath,
    widthPx: size.width,
    heightPx: size.height,
    detailPx: size.width,
    // libvips reports 72 for a file that states no density.
    dpi: meta.density && meta.density > 72 && meta.density < 100_000 ? Math.round(meta.density) : null,
    pageCount: 1,
    missingFonts: [],
    hasLinkedPictures: false,
    vector: null,
    printsOriginal: format === 'jpg',
  };
}

async function readVector(path: string, vector: VectorView, folder: string): Promise<UploadedPicture> {
  const drawing = await openDrawing(path, vector);
  const { widthIn, heightIn, pageCount } = drawing;
  const fits = toPrintPx(widthIn) <= MAX_WIDTH_PX && toPrintPx(widthIn) * toPrintPx(heightIn) <= MAX_PIXELS;
  const scale = fits ? 1 : Math.min(1, WIDEST_FILM_IN / Math.min(widthIn, heightIn));
  const size = scaleSize({ width: toPrintPx(widthIn * scale), height: toPrintPx(heightIn * scale) }, 1);
  checkSize(size, MAX_PIXELS, '');
  const facts = await drawing.inspect();
  return {
    ...(await writeVectorVersion(drawing, vector, size, folder)),
    ...facts,
    format: vector.format,
    dpi: Math.max(1, Math.round(PRINT_DPI * scale)),
    pageCount,
    printsOriginal: true,
  };
}

/** Reads a customer's file by its content, and writes its derived pictures into `folder`. */
export async function readUpload(path: string, folder: string, page = 1): Promise<UploadedPicture> {
  const format = await detectFormat(path);
  const reading =
    format === 'pdf' || format === 'svg'
      ? readVector(path, { format, page, region: WHOLE }, folder)
      : readRaster(path, format, folder);
  return reading.catch(blameFile);
}

/** Small pictures of a PDF's pages, as data URLs. */
export async function drawPageThumbs(
  path: string,
  numbers: number[],
): Promise<{ number: number; thumbUrl: string }[]> {
  const pdf = await openPdf(path);
  const thumbs = [];
  for (const number of numbers) {
    const page = pdf.openPage(number);
    const { widthIn: width, heightIn: height } = page;
    const size = scaleSize({ width, height }, PAGE_THUMB_PX / Math.max(width, height));
    const bytes = await page.draw(WHOLE, size).webp({ effort: 1 }).toBuffer();
    thumbs.push({ number, thumbUrl: `data:image/webp;base64,${bytes.toString('base64')}` });
  }
  return thumbs;
}
