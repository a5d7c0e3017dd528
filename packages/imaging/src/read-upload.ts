import { join } from 'node:path';
import sharp from 'sharp';
import { MAX_PIXELS, openPicture } from './open-picture';
import { PictureError } from './picture-error';

const PREVIEW_PX = 1200;
const THUMB_PX = 360;

export interface UploadedPicture {
  format: string;
  widthPx: number;
  heightPx: number;
  dpi: number | null;
  /** Null when the original is already an upright, 8-bit sRGB raster. */
  currentPath: string | null;
  previewPath: string;
  thumbPath: string;
}

/** Reads a customer's file by its content, and writes its derived pictures into `folder`. */
export async function readUpload(path: string, folder: string): Promise<UploadedPicture> {
  const meta = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (meta?.format !== 'png' && meta?.format !== 'jpeg')
    throw new PictureError(
      'unsupported_file',
      'That file is not an image we can print. Upload a PNG or JPG.',
    );
  const { width, height } = meta.autoOrient;
  if (width * height > MAX_PIXELS)
    throw new PictureError(
      'over_limit',
      `That picture is ${width} × ${height} px. The limit is 500 megapixels.`,
    );

  const isReady =
    (meta.orientation ?? 1) === 1 && !meta.icc && meta.space === 'srgb' && meta.depth === 'uchar';
  const currentPath = isReady ? null : join(folder, 'current.png');
  const [previewPath, thumbPath] = [join(folder, 'preview.webp'), join(folder, 'thumb.png')];
  const within = (px: number) =>
    ({ width: px, height: px, fit: 'inside', withoutEnlargement: true }) as const;
  try {
    if (currentPath) await openPicture(path).png({ compressionLevel: 1 }).toFile(currentPath);
    await openPicture(path).resize(within(PREVIEW_PX)).webp({ quality: 90, effort: 1 }).toFile(previewPath);
  } catch {
    throw new PictureError('unreadable_file', 'That file is damaged or cut short. Export it again.');
  }
  await sharp(previewPath).resize(within(THUMB_PX)).png().toFile(thumbPath);
  // libvips reports 72 for a file that states no density.
  const dpi = meta.density && meta.density > 72 ? Math.round(meta.density) : null;
  const format = meta.format === 'jpeg' ? 'jpg' : meta.format;
  return { format, widthPx: width, heightPx: height, dpi, currentPath, previewPath, thumbPath };
}
