import type { Listing } from '../listing';
import type { Column, Row } from '../row';

/** A kind of file, known by its header. */
export interface Format {
  name: string;
  /** Whose products it lists in full. Stock-only files have none. */
  source?: string;
  /** Its prices are the shop's cost. */
  needsMarkup?: true;
  /** Other files refer to its rows, so it is read before them. */
  isLookup?: true;
  /** A header that has all of these is this format's. */
  signature: Column[];
  sku?: Column;
  /** Throws a RowProblem to leave the row out. */
  read(row: Row, listing: Listing): void;
}

export const OUNCES_PER_POUND = 16;
