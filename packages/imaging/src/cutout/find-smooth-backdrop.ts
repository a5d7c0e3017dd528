import { type Backdrop, contrastOf, measureGrain, paintSolid } from './backdrop';
import { blurField, type Field, stretchField } from './field';
import {
  colorAt,
  colorGap,
  medianColor,
  quantile,
  type Raster,
  type Rgb,
  type Size,
  shareOf,
  spread,
  subtract,
} from './raster';
import { flood, forNeighbors } from './regions';

const CELLS_ALONG = 72;
const MIN_CELL_PX = 5;
const SOLID_WITHIN = 5;
/** Artwork that is cropped tight hides much of the border, but a varied backdrop must be seen to be known. */
const MIN_SOLID_BORDER = 0.3;
const MIN_VARIED_BORDER = 0.6;
const TEXTURE_ROUGHNESS = 18;
const MAX_RULE_CONTRAST = 70;
const MIN_BARE_SAMPLES = 10;

interface Cell {
  samples: Rgb[];
  color: Rgb;
  /** How far its samples stray from its color. */
  roughness: number;
}

interface Grid extends Size {
  cells: Cell[];
  border: number[];
}

function readGrid(image: Raster): Grid {
  const cellPx = Math.max(MIN_CELL_PX, Math.max(image.width, image.height) / CELLS_ALONG);
  const countAlong = (length: number) => Math.max(Math.min(length, 8), Math.round(length / cellPx));
  const [width, height] = [countAlong(image.width), countAlong(image.height)];
  const [xs, ys] = [spread(image.width, width * 5), spread(image.height, height * 5)];
  const cells: Cell[] = [];
  const border: number[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const samples: Rgb[] = [];
      const color: Rgb = [0, 0, 0];
      for (let n = 0; n < 25; n++) {
        const sample = colorAt(image, xs[column * 5 + (n % 5)]!, ys[row * 5 + Math.floor(n / 5)]!);
        samples.push(sample);
        color[0] += sample[0] / 25;
        color[1] += sample[1] / 25;
        color[2] += sample[2] / 25;
      }
      if (row === 0 || column === 0 || row === height - 1 || column === width - 1) border.push(cells.length);
      const roughness = samples.reduce((most, sample) => Math.max(most, colorGap(sample, color)), 0);
      cells.push({ samples, color, roughness });
    }
  }
  return { cells, border, width, height };
}

/** Gives the unknown cells the smoothest colors that join up with the known ones. */
function fillField(grid: Grid, known: Set<number>): Field {
  const values = new Float32Array(grid.cells.length * 3);
  for (const cell of known) values.set(grid.cells[cell]!.color, cell * 3);
  const gaps = new Map<number, number[]>();
  flood([...known], grid, (cell, from) => {
    if (known.has(cell) || gaps.has(cell)) return false;
    values.copyWithin(cell * 3, from * 3, from * 3 + 3);
    const neighbors: number[] = [];
    forNeighbors(cell, grid, (other) => neighbors.push(other));
    gaps.set(cell, neighbors);
    return true;
  });
  for (let round = 0; round < 60; round++) {
    for (const [cell, neighbors] of gaps) {
      for (let c = 0; c < 3; c++) {
        let sum = 0;
        for (const other of neighbors) sum += values[other * 3 + c]!;
        // Overshooting settles in far fewer rounds.
        values[cell * 3 + c]! += 1.8 * (sum / neighbors.length - values[cell * 3 + c]!);
      }
    }
  }
  return { values, channels: 3, width: grid.width, height: grid.height };
}

const fieldColor = ({ values }: Field, cell: number): Rgb => [
  values[cell * 3]!,
  values[cell * 3 + 1]!,
  values[cell * 3 + 2]!,
];

function paintField(field: Field, size: Size): Uint8Array {
  const plate = new Uint8ClampedArray(size.width * size.height * 4);
  const pixels = new Uint32Array(plate.buffer);
  const read = stretchField(field, size);
  // The field changes too slowly for single pixels of a large picture to differ.
  const step = Math.ceil(size.width / field.width / 12);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x += step) {
      const [color, pixel] = [read(x + (step >> 1), y), y * size.width + x];
      for (let c = 0; c < 3; c++) plate[pixel * 4 + c] = color[c]!;
      for (let n = 1; n < step && x + n < size.width; n++) pixels[pixel + n] = pixels[pixel]!;
    }
  }
  return new Uint8Array(plate.buffer);
}

/** Finds a backdrop of one color, or one that changes slowly under an even grain, by spreading from the border. */
export function findSmoothBackdrop(image: Raster): Backdrop | undefined {
  const grid = readGrid(image);
  const { cells, border } = grid;
  const colorOfCell = (cell: number) => cells[cell]!.color;
  const usualRoughness = quantile(
    border.map((cell) => cells[cell]!.roughness),
    0.4,
  );
  const steps = border.flatMap((cell) => {
    const gaps: number[] = [];
    forNeighbors(cell, grid, (other) => gaps.push(colorGap(colorOfCell(cell), colorOfCell(other))));
    return Math.max(0, ...gaps);
  });
  const maxStep = Math.min(40, 4 + 2.5 * quantile(steps, 0.4));
  const isTexture = usualRoughness > TEXTURE_ROUGHNESS;
  // Flat ink on a coarse texture gives itself away by being too smooth.
  const minRoughness = isTexture ? usualRoughness / 4 : 0;
  const maxRoughness = Math.min(110, 7 + 2 * usualRoughness);
  const isCalm = (cell: number) =>
    cells[cell]!.roughness >= minRoughness && cells[cell]!.roughness <= maxRoughness;

  const taken = new Set<number>();
  const spreadFrom = (seed: number): number[] => {
    if (taken.has(seed) || !isCalm(seed)) return [];
    const area = [seed];
    taken.add(seed);
    flood([seed], grid, (cell, from) => {
      if (taken.has(cell) || !isCalm(cell) || colorGap(colorOfCell(cell), colorOfCell(from)) > maxStep)
        return false;
      taken.add(cell);
      area.push(cell);
      return true;
    });
    return area;
  };
  const onBorder = new Set(border);
  const areas = border
    .map(spreadFrom)
    .filter((area) => area.length > 0)
    .map((area) => ({ area, rim: area.filter((cell) => onBorder.has(cell)) }))
    .map((found) => ({ ...found, color: medianColor(found.rim.map(colorOfCell)) }));
  // Artwork that reaches the border cuts the backdrop into parts of one color.
  const families = areas.map(({ color }) =>
    areas.filter((other) => colorGap(color, other.color) <= 2 * maxStep),
  );
  const rimOf = (family: typeof areas) => family.flatMap(({ rim }) => rim);
  const [family] = families.sort((a, b) => rimOf(b).length - rimOf(a).length);
  if (!family) return undefined;
  const known = new Set(family.flatMap(({ area }) => area));
  const borderShare = rimOf(family).length / border.length;
  const color = medianColor(rimOf(family).map(colorOfCell));

  const grainAround = (bare: number[], estimate: (cell: number) => Rgb) =>
    measureGrain(
      bare
        .filter((_, n) => n % Math.ceil(bare.length / 400) === 0)
        .flatMap((cell) => cells[cell]!.samples.map((sample) => subtract(sample, estimate(cell)))),
    );
  const even = [...known].filter((cell) => colorGap(colorOfCell(cell), color) <= SOLID_WITHIN);
  const isRimEven =
    shareOf(rimOf(family), (cell) => colorGap(colorOfCell(cell), color) <= SOLID_WITHIN) > 0.9;
  if (isRimEven && even.length > 0.8 * known.size) {
    if (borderShare < MIN_SOLID_BORDER) return undefined;
    const grain = grainAround(even, () => color);
    const kind = isTexture ? 'texture' : 'solid';
    return { kind, color, borderShare, grain, paint: () => paintSolid(image, color) };
  }
  if (borderShare < MIN_VARIED_BORDER) return undefined;

  const bare = [...known];
  // Backdrop that shows only between strokes is read from the samples that match the cell beside it.
  if (!isTexture)
    flood(
      bare,
      grid,
      (cell, from) => {
        if (known.has(cell) || (isCalm(cell) && colorGap(colorOfCell(cell), colorOfCell(from)) > maxStep))
          return false;
        const matching = cells[cell]!.samples.filter(
          (sample) => colorGap(sample, colorOfCell(from)) <= maxStep + usualRoughness,
        );
        if (matching.length < MIN_BARE_SAMPLES) return false;
        cells[cell]!.color = medianColor(matching);
        known.add(cell);
        return true;
      },
      6,
    );
  const filled = fillField(grid, known);
  const field = isTexture ? blurField(filled, 2) : filled;
  const grain = grainAround(bare, (cell) => fieldColor(field, cell));
  // What lies under the artwork is only an estimate.
  grain.tolerance += 2;
  // Faint marks that run off the border in many places, like a notebook's rules, are part of the backdrop.
  const faintMarks = border
    .map((cell) =>
      Math.max(
        ...cells[cell]!.samples.map((sample) =>
          contrastOf(...subtract(sample, fieldColor(field, cell)), grain),
        ),
      ),
    )
    .filter((contrast) => contrast > grain.tolerance && contrast < MAX_RULE_CONTRAST);
  if (faintMarks.length > 0.12 * border.length) grain.tolerance = 1.15 * quantile(faintMarks, 0.95);
  return {
    kind: isTexture ? 'texture' : 'gradient',
    color,
    borderShare,
    grain,
    paint: () => paintField(field, image),
  };
}
