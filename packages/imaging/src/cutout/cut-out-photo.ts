import { stretchField } from './field';
import { findSubject } from './find-subject';
import { clamp, type Raster } from './raster';

export async function cutOutPhoto(image: Raster): Promise<Raster> {
  const read = stretchField(await findSubject(image), image);
  const data = Uint8Array.from(image.data);
  for (let y = 0, at = 3; y < image.height; y++)
    for (let x = 0; x < image.width; x++, at += 4) data[at] = 255 * clamp(read(x, y)[0]! * 3 - 1, 0, 1);
  return { ...image, data };
}
