import sharp, { type Sharp } from 'sharp';

/** Admits a 22 × 240 in sheet at 300 DPI, which is 475 megapixels. */
export const MAX_PIXELS = 500_000_000;

/** Opens a raster upright. Its output is converted to sRGB. */
export const openPicture = (path: string): Sharp =>
  sharp(path, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' });
