import type { Backdrop } from './backdrop';
import { findCheckerboard } from './find-checkerboard';
import { findSmoothBackdrop } from './find-smooth-backdrop';
import { colorAt, colorGap, luma, type Raster, spread } from './raster';

const EDGE = 70;
const FLAT = 3;
const CLEAN_TOLERANCE = 25;
/** In reaches: ink with bare backdrop this near on both sides is a stroke, as of a letter. */
const STROKE = 4;
const MAX_PHOTO_STROKE_SHARE = 0.15;

/**
 * Drawn art is a few flat tones between sharp edges, while nearly every part of a photograph's subject
 * differs a little from the part beside it.
 */
function looksPhotographed(image: Raster, backdrop: Backdrop): boolean {
  const reach = Math.max(2, Math.round(Math.max(image.width, image.height) / 250));
  if (Math.min(image.width, image.height) <= 2 * STROKE * reach) return false;
  const tones = new Uint16Array(64);
  let [subject, inner, shaded, strokes] = [0, 0, 0, 0];
  for (const y of spread(image.height - 2 * STROKE * reach, 90)) {
    for (const x of spread(image.width - 2 * STROKE * reach, 90)) {
      const at = (across: number, down: number) =>
        colorAt(image, x + (STROKE + across) * reach, y + (STROKE + down) * reach);
      const around = (far: number) => [at(far, 0), at(-far, 0), at(0, far), at(0, -far)];
      const color = at(0, 0);
      if (colorGap(color, backdrop.color) < EDGE) continue;
      subject++;
      const isBare = (across: number, down: number) => colorGap(at(across, down), backdrop.color) < EDGE;
      if ((isBare(STROKE, 0) && isBare(-STROKE, 0)) || (isBare(0, STROKE) && isBare(0, -STROKE))) strokes++;
      if (around(2).some((other) => colorGap(color, other) >= EDGE)) continue;
      inner++;
      tones[luma(...color) >> 2]!++;
      if (around(1).some((other) => Math.abs(luma(...color) - luma(...other)) > FLAT)) shaded++;
    }
  }
  // Lettering on a clean backdrop marks a design, however finely its picture is shaded.
  if (backdrop.grain.tolerance < CLEAN_TOLERANCE && strokes > MAX_PHOTO_STROKE_SHARE * subject) return false;
  const inMainTones = tones
    .sort()
    .slice(-6)
    .reduce((sum, count) => sum + count);
  return (
    shaded > 0.17 * subject && (inMainTones < 0.8 * inner || (inner > 0.55 * subject && shaded > 0.3 * inner))
  );
}

/** The backdrop of a piece of artwork, or nothing when the picture is a photograph. */
export function findBackdrop(image: Raster): Backdrop | undefined {
  const backdrop = findCheckerboard(image) ?? findSmoothBackdrop(image);
  if (!backdrop || backdrop.kind === 'checkerboard') return backdrop;
  // Whatever stands on a perfectly even color was put there by software, and color cuts it out best.
  if (backdrop.kind === 'solid' && backdrop.borderShare > 0.85) return backdrop;
  return looksPhotographed(image, backdrop) ? undefined : backdrop;
}
