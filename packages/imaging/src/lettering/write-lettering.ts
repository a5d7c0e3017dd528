import { writeFile } from 'node:fs/promises';
import { openSvg } from '../formats/open-svg';
import { scaleSize, WHOLE } from '../raster';
import { type Lettering, outlineLettering } from './set-lettering';

const LOOK_PX = 480;

/** Writes the outlines that print, and one small PNG for screens and for tracing. */
export async function writeLettering(
  fontFolder: string,
  lettering: Lettering,
  svgPath: string,
  pngPath: string,
): Promise<void> {
  await writeFile(svgPath, await outlineLettering(fontFolder, lettering));
  const drawing = await openSvg(svgPath);
  const { widthIn: width, heightIn: height } = drawing;
  const size = scaleSize({ width, height }, LOOK_PX / Math.max(width, height));
  await drawing.draw(WHOLE, size).png({ compressionLevel: 2 }).toFile(pngPath);
}
