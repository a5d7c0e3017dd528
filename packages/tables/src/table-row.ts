export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

/** A file that cannot be read as a table. Its message says what to do. */
export class TableError extends Error {
  readonly code = 'unreadable_file';
}

export const MAX_ROW_CHARACTERS = 1_000_000;

/** Called with the share of the file read so far. */
export type OnProgress = (share: number) => void;
