import type { Region } from '@printshop/contract';
import type { SizeIn } from '@printshop/core';
import type { Sharp } from 'sharp';
import type { Size } from '../raster';

export interface DrawingFacts {
  /** How many pixels the coarsest placed picture would have across the whole page. Null without one. */
  detailPx: number | null;
  missingFonts: string[];
  /** Pictures named by a path or address, which are never opened and so are left out. */
  hasLinkedPictures: boolean;
}

/** An open SVG, or page of a PDF. */
export interface Drawing extends SizeIn {
  pageCount: number;
  /** Draws `region` of the page so that it fills `size`. */
  draw(region: Region, size: Size): Sharp;
  inspect(): Promise<DrawingFacts>;
}

/** Smaller placed pictures are fills and ornaments, whose resolution does not show. */
export const MIN_PLACED_PX = 16;
export const MIN_PLACED_SHARE = 0.01;
