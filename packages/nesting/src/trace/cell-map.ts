/** A picture as square cells, each 1 where it is covered. Its border is always clear. */
export interface CellMap {
  cells: Uint8Array;
  columns: number;
  rows: number;
}

/** 1 for each cell within `radius` of a cell that holds `value`. */
function within({ cells, columns, rows }: CellMap, value: number, radius: number): Uint8Array {
  const vertical = new Int32Array(cells.length).fill(radius + 1);
  for (let i = 0; i < cells.length; i++)
    if (cells[i] === value) vertical[i] = 0;
    else if (i >= columns) vertical[i] = vertical[i - columns]! + 1;
  for (let i = cells.length - columns - 1; i >= 0; i--)
    vertical[i] = Math.min(vertical[i]!, vertical[i + columns]! + 1);
  const near = new Uint8Array(cells.length);
  for (let row = 0; row < rows; row++)
    for (let column = 0; column < columns; column++) {
      const away = vertical[row * columns + column]!;
      if (away > radius) continue;
      const reach = Math.floor(Math.sqrt(radius * radius - away * away));
      const start = row * columns;
      near.fill(1, start + Math.max(0, column - reach), start + Math.min(columns, column + reach + 1));
    }
  return near;
}

/** Covers whatever a disc of this radius cannot reach. The clear border must be wider than the radius. */
export function closeGaps(map: CellMap, radius: number): CellMap {
  const grown = { ...map, cells: within(map, 1, radius) };
  return { ...map, cells: within(grown, 0, radius).map((isReached) => 1 - isReached) };
}

/** The cells of each separate part. */
export function partsOf(map: CellMap): number[][] {
  const { cells, columns } = map;
  const isSeen = new Uint8Array(cells.length);
  const parts: number[][] = [];
  for (let start = 0; start < cells.length; start++) {
    if (!cells[start] || isSeen[start]) continue;
    const part = [start];
    isSeen[start] = 1;
    for (const cell of part)
      for (const next of [cell - 1, cell + 1, cell - columns, cell + columns])
        if (cells[next] && !isSeen[next]) {
          isSeen[next] = 1;
          part.push(next);
        }
    parts.push(part);
  }
  return parts;
}

/** Covers every stretch of a row or column that runs from one part to another. */
export function coverBetween({ cells, columns, rows }: CellMap, parts: number[][]): void {
  const owners = new Int32Array(cells.length);
  for (const [index, part] of parts.entries()) for (const cell of part) owners[cell] = index + 1;
  const coverLine = (start: number, step: number, count: number): void => {
    let last = -1;
    for (let cell = start; cell < start + step * count; cell += step) {
      if (!owners[cell]) continue;
      if (last >= 0 && owners[last] !== owners[cell]) for (let i = last; i < cell; i += step) cells[i] = 1;
      last = cell;
    }
  };
  for (let row = 0; row < rows; row++) coverLine(row * columns, 1, columns);
  for (let column = 0; column < columns; column++) coverLine(column, columns, rows);
}

/** Covers a cell beside each pair that touches only at a corner, so that the boundary never meets itself. */
export function coverPinches({ cells, columns }: CellMap): void {
  for (let isChanged = true; isChanged; ) {
    isChanged = false;
    for (let i = 0; i + columns + 1 < cells.length; i++) {
      const isPinch =
        cells[i] !== cells[i + 1] &&
        cells[i] === cells[i + columns + 1] &&
        cells[i + 1] === cells[i + columns];
      if (!isPinch) continue;
      cells[i] = 1;
      cells[i + 1] = 1;
      isChanged = true;
    }
  }
}

/** The corners of the outer boundary of the first part, as a ring of positive area. */
export function boundaryOf({ cells, columns }: CellMap): [number, number][] {
  const first = cells.indexOf(1);
  const start = [first % columns, Math.floor(first / columns)] as const;
  const corners: [number, number][] = [];
  let [x, y] = start;
  let [dx, dy] = [1, 0];
  do {
    x += dx;
    y += dy;
    const isAhead = (side: number): boolean =>
      cells[Math.floor(y + (dy + side * dx) / 2) * columns + Math.floor(x + (dx - side * dy) / 2)] === 1;
    const turn = isAhead(-1) ? -1 : isAhead(1) ? 0 : 1;
    if (turn === 0) continue;
    corners.push([x, y]);
    [dx, dy] = [-turn * dy, turn * dx];
  } while (x !== start[0] || y !== start[1]);
  return corners;
}
