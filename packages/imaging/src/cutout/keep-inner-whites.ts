import type { Backdrop } from './backdrop';
import { findPlainInk, samplePixels } from './find-plain-inks';
import { findRegions, measureDepth } from './regions';
import type { Scene } from './separate-ink';

/** Adds to the ink those enclosed areas of the backdrop's color that belong to the design. */
export function keepInnerWhites(scene: Scene, backdrop: Backdrop, ink: Uint8Array): void {
  if (backdrop.kind !== 'solid' || Math.min(...backdrop.color) < 235) return;
  const regions = findRegions(ink, scene);
  const depth = measureDepth(ink, scene);
  const plain = samplePixels(regions, ink).map((pixels) => findPlainInk(scene, depth, pixels));
  const isKept = regions.list.map(({ parent }) => parent >= 0 && !plain[parent]);
  for (let i = 0; i < ink.length; i++) if (isKept[regions.labels[i]!]) ink[i] = 1;
}
