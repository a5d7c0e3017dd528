import type { Backdrop } from './backdrop';
import { findCheckerboard } from './find-checkerboard';
import { findSmoothBackdrop } from './find-smooth-backdrop';
import { colorAt, colorGap, type Raster, shareOf, spread } from './raster';

/**
 * How much of the subject is gently shaded, from 0 to 1. Drawn art is flat between sharp edges,
 * while nearly every part of a photograph differs a little from the part beside it.
 */
function measureShading(image: Raster, backdrop: Backdrop): number {
  const reach = Math.max(2, Math.round(Math.max(image.width, image.height) / 250));
  if (Math.min(image.width, image.height) <= 2 * reach) return 0;
  const changes: number[] = [];
  for (const y of spread(image.height - reach, 90)) {
    for (const x of spread(image.width - reach, 90)) {
      const color = colorAt(image, x, y);
      if (colorGap(color, backdrop.color) < 70) continue;
      const [beside, below] = [colorAt(image, x + reach, y), colorAt(image, x, y + reach)];
      changes.push(Math.max(colorGap(color, beside), colorGap(color, below)));
    }
  }
  return 1 - shareOf(changes, (change) => change <= 3) - shareOf(changes, (change) => change > 70);
}

/** The backdrop of a piece of artwork, or nothing when the picture is a photograph. */
export function findBackdrop(image: Raster): Backdrop | undefined {
  const backdrop = findCheckerboard(image) ?? findSmoothBackdrop(image);
  if (!backdrop || backdrop.kind === 'checkerboard') return backdrop;
  // Whatever stands on a perfectly even color was put there by software, and color cuts it out best.
  if (backdrop.kind === 'solid' && backdrop.borderShare > 0.85) return backdrop;
  return measureShading(image, backdrop) < 0.6 ? backdrop : undefined;
}
