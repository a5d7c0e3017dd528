import { contrastOf } from './backdrop';
import { findPlainInk, samplePixels } from './find-plain-inks';
import { colorOf, medianColor, quantile, type Rgb, shareOf, subtract } from './raster';
import {
  DEPTH_UNIT,
  fillRegions,
  findRegions,
  findShore,
  highestNeighbor,
  measureDepth,
  type Region,
} from './regions';
import type { Scene } from './separate-ink';

const MAX_SHORE_SAMPLES = 120;
const FAINT_WALL = 12;

/** An area of the backdrop's color that ink surrounds. */
export interface Hole extends Region {
  label: number;
  /** The backdrop's color here. */
  behind: Rgb;
  /** How far its own color is from that. */
  tint: number;
  /** Half its typical width. */
  radiusPx: number;
  /** Half the typical thickness of the ink around it. */
  wallPx: number;
  /** Its distance from the outside of the shape, at the nearest. */
  insetPx: number;
  /** How much of its edge is about that near to the outside, from 0 to 1: much of a handle's, little of an eye's. */
  loopShare: number;
  /** The typical contrast of the ink around it. */
  wallContrast: number;
  /** How much of that ink is barely different from the backdrop, from 0 to 1. */
  faintWallShare: number;
  /** The area of the ink that floats inside it, as a pupil does. */
  islandArea: number;
}

/** A connected piece of ink that has holes. */
export interface Shape extends Region {
  /** Printed in one flat color. */
  isPlain: boolean;
  /** The radius of the largest circle that fits in its ink. */
  corePx: number;
  /** The same with its holes filled. */
  bulkPx: number;
  holes: Hole[];
}

/** Lists the shapes that have holes, each after the shape around it. */
export function measureShapes(scene: Scene, ink: Uint8Array) {
  const { data, plate, contrast, width } = scene;
  const regions = findRegions(ink, scene);
  const { list } = regions;
  const isHole = list.map(({ value, parent }) => value === 0 && parent >= 0);
  const shapes = new Map<number, Shape>();
  if (!isHole.includes(true)) return { regions, shapes: [] };

  const depth = measureDepth(ink, scene);
  const filled = ink.slice();
  fillRegions(filled, regions, 1, (label) => isHole[label]);
  const inset = measureDepth(filled, scene);
  const samples = samplePixels(regions, ({ value, parent }) => value === 1 || parent >= 0);
  const shores = list.map((): number[] => []);
  for (const pixel of findShore(ink, scene)) if (filled[pixel]) shores[regions.labelAt(pixel)]!.push(pixel);
  const islandAreas = new Float64Array(list.length);
  for (const { parent, area } of list) if (parent >= 0) islandAreas[parent]! += area;

  const walkInward = (pixel: number, maxSteps: number, depths = depth) => {
    let at = pixel;
    for (let step = 0, last = -1; step < maxSteps && at !== last; step++)
      [last, at] = [at, highestNeighbor(depths, width, at)];
    return at;
  };
  const ridgePx = (pixel: number, depths = depth) => depths[walkInward(pixel, width, depths)]! / DEPTH_UNIT;
  const measureShape = (label: number): Shape => {
    const deepestPx = (depths: Uint16Array) =>
      ridgePx(
        samples[label]!.reduce((best, pixel) => (depths[pixel]! > depths[best]! ? pixel : best)),
        depths,
      );
    const isPlain = findPlainInk(scene, depth, samples[label]!) !== undefined;
    return { ...list[label]!, isPlain, corePx: deepestPx(depth), bulkPx: deepestPx(inset), holes: [] };
  };

  list.forEach((region, label) => {
    if (!isHole[label]) return;
    if (!shapes.has(region.parent)) shapes.set(region.parent, measureShape(region.parent));
    const [pixels, shore] = [samples[label]!, shores[label]!];
    const stride = Math.max(4, Math.ceil(shore.length / MAX_SHORE_SAMPLES));
    const few = shore.filter((_, n) => n % stride === 0);
    const insets = few.map((pixel) => inset[pixel]! / DEPTH_UNIT);
    const insetPx = Math.min(...insets);
    const walls = few.map((pixel) => contrast[walkInward(pixel, 3)]!);
    const change = medianColor(pixels.map((pixel) => subtract(colorOf(data, pixel), colorOf(plate, pixel))));
    shapes.get(region.parent)!.holes.push({
      ...region,
      label,
      behind: colorOf(plate, pixels[0]!),
      tint: contrastOf(...change, scene.grain),
      radiusPx: (2 * region.area) / (shore.length + 4),
      wallPx: quantile(
        few.map((pixel) => ridgePx(pixel)),
        0.55,
      ),
      insetPx,
      loopShare: shareOf(insets, (px) => px <= 1.3 * insetPx + 2),
      wallContrast: quantile(walls, 0.5),
      faintWallShare: shareOf(walls, (wall) => wall < FAINT_WALL),
      islandArea: islandAreas[label]!,
    });
  });
  return { regions, shapes: [...shapes].sort(([a], [b]) => a - b).map(([, shape]) => shape) };
}
