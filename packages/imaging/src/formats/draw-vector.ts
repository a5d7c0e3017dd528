import type { Region } from '@printshop/contract';
import sharp, { type Sharp } from 'sharp';
import { openRaster, type Size, toRaster } from '../raster';
import type { Drawing } from './drawing';
import { openPdf } from './open-pdf';
import { openSvg } from './open-svg';

const MAX_WHOLE_PIXELS = 40_000_000;
const BAND_PIXELS = 12_000_000;
/** The SVG renderer's limit is 32,767. */
const MAX_BAND_SIDE_PX = 30_000;

/** Which part of which page of a PDF or SVG. */
export interface VectorView {
  format: 'pdf' | 'svg';
  page: number;
  region: Region;
}

export const openDrawing = async (path: string, { format, page }: VectorView): Promise<Drawing> =>
  format === 'svg' ? openSvg(path) : (await openPdf(path)).openPage(page);

/** Large sizes are drawn in bands that wait compressed, so that a whole sheet is never in memory. */
export async function drawVector(drawing: Drawing, region: Region, size: Size): Promise<Sharp> {
  const { width, height } = size;
  if (width * height <= MAX_WHOLE_PIXELS && height <= MAX_BAND_SIDE_PX)
    return openRaster(await toRaster(drawing.draw(region, size)));
  const rows = Math.min(MAX_BAND_SIDE_PX, Math.ceil(BAND_PIXELS / width));
  const bands: Buffer[] = [];
  for (let top = 0; top < height; top += rows) {
    const band = {
      ...region,
      y: region.y + (region.height * top) / height,
      height: (region.height * rows) / height,
    };
    bands.push(await drawing.draw(band, { width, height: rows }).png({ compressionLevel: 1 }).toBuffer());
  }
  return sharp(bands, { join: { across: 1 }, limitInputPixels: false }).extract({
    left: 0,
    top: 0,
    width,
    height,
  });
}
