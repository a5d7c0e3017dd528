import { luma, quantile, type Raster, type Rgb } from './raster';

/** What lies behind artwork, known well enough to say what each pixel would be without the ink. */
export interface Backdrop {
  kind: 'solid' | 'gradient' | 'texture' | 'checkerboard';
  /** Its typical color. */
  color: Rgb;
  /** How much of the picture's border it shows along, from 0 to 1. */
  borderShare: number;
  grain: Grain;
  /** The bare backdrop at the picture's size, laid out like its pixels. */
  paint(): Uint8Array;
}

export interface Grain {
  /** Below 1 where the backdrop varies more in brightness than in hue, as paper, cloth and wood do. */
  lumaWeight: number;
  /** The contrast that bare backdrop stays under. */
  tolerance: number;
}

/** JPEG smears color further than brightness, so color counts for less. */
const CHROMA_WEIGHT = 0.4;
const MIN_TOLERANCE = 4;

/** How far a pixel stands out, from its difference to the backdrop in each channel. */
export function contrastOf(r: number, g: number, b: number, lumaWeight: number): number {
  const y = luma(r, g, b);
  return Math.sqrt((y * lumaWeight) ** 2 + ((r - y) ** 2 + (b - y) ** 2) * CHROMA_WEIGHT ** 2);
}

/** `residuals` are the differences between bare pixels and the backdrop's estimate of them. */
export function measureGrain(residuals: Rgb[]): Grain {
  const reach = (measure: (residual: Rgb) => number) => quantile(residuals.map(measure), 0.97);
  const inLuma = reach((residual) => Math.abs(luma(...residual)));
  const inChroma = reach((residual) => contrastOf(...residual, 0));
  const lumaWeight = Math.max(0.35, Math.min(1, (inChroma + 6) / Math.max(1, inLuma)));
  return { lumaWeight, tolerance: MIN_TOLERANCE + 1.3 * reach((r) => contrastOf(...r, lumaWeight)) };
}

export function paintSolid({ width, height }: Raster, color: Rgb): Uint8Array {
  const pixel = new Uint32Array(Uint8Array.of(...color, 255).buffer)[0]!;
  return new Uint8Array(new Uint32Array(width * height).fill(pixel).buffer);
}
