import type {
  CartLine,
  CatalogProduct,
  JobChoice,
  LetteringStyle,
  PairedDesign,
  RosterRow,
  TransferProduct,
} from '@printshop/contract';
import { roundIn, type SizeIn } from '@printshop/core';
import { ONE_SIZE, tidySize } from '@printshop/core/blanks';
import { measureBlank, type Placement } from '@printshop/core/illustrations';
import { type Fit, printAreaOf, toRgb, vanishesOn } from '@printshop/core/pairing';
import { PIGMENT } from '../../ui';

/** Blanks by size, so that they survive a change of color. */
export type SizeCounts = Record<string, number>;

export interface JobDraft extends Pick<JobChoice, 'roster' | 'followSizes' | 'pressed'> {
  color: string | undefined;
  counts: SizeCounts;
  /** `lineId` is the plain cart line that a design was taken from. */
  designs: (PairedDesign & { lineId?: string })[];
  /** Only what the customer has set. The rest suits the blank. */
  lettering: Partial<NonNullable<JobChoice['lettering']>>;
}

export const finishesFor = (kind: CatalogProduct['kind'], all: TransferProduct[]): TransferProduct[] =>
  all.filter(
    ({ pricingMode, goesOn }) => pricingMode === 'bySize' && (goesOn === 'fabric') === (kind === 'apparel'),
  );

export const placementsOf = ({ shape }: Pick<CatalogProduct, 'shape'>): Placement[] =>
  measureBlank(shape).printAreas.map(({ placement }) => placement);

export const designFrom = (line: CartLine, placement: Placement): JobDraft['designs'][number] => ({
  placement,
  artworkId: line.artworkId ?? '',
  transferProductId: line.transferProductId ?? '',
  widthIn: line.widthIn ?? 0,
  lineId: line.id,
});

/** The draft of a job that is in the cart, or that is being made of plain lines. */
export function draftFrom(product: CatalogProduct, lines: CartLine[], pressed: boolean): JobDraft {
  const job = lines.find((line) => line.job)?.job;
  const counts: SizeCounts = {};
  let color = job?.color;
  for (const { sku, quantity } of job?.garments ?? lines) {
    const variant = product.variants.find((each) => each.sku === sku);
    if (!variant) continue;
    counts[variant.size] = (counts[variant.size] ?? 0) + quantity;
    color = variant.color;
  }
  if (job) {
    const { designs, roster, followSizes, lettering } = job;
    return { color, counts, designs, roster, followSizes, pressed: job.pressed, lettering: lettering ?? {} };
  }
  const transfers = lines.filter(({ kind }) => kind === 'transfer');
  const designs = placementsOf(product).flatMap((placement, at) => {
    const line = transfers[at];
    return line ? designFrom(line, placement) : [];
  });
  return { color, counts, designs, roster: [], followSizes: true, pressed, lettering: {} };
}

const JERSEY_HEIGHTS = { nameHeightIn: 2, numberHeightIn: 8 };

/** Lettering that shows on this color and fits this place. */
export function startingStyle(hex: string, area: SizeIn | undefined): LetteringStyle {
  const within = (tallestIn: number, share: number): number =>
    Math.max(0.25, Math.min(tallestIn, roundIn((area?.heightIn ?? Infinity) * share)));
  const isPale = vanishesOn(toRgb(PIGMENT.white), toRgb(hex)) || toRgb(hex)[1] > 170;
  return {
    font: 'athletic',
    color: isPale ? PIGMENT.black : PIGMENT.white,
    nameHeightIn: within(JERSEY_HEIGHTS.nameHeightIn, 0.18),
    numberHeightIn: within(JERSEY_HEIGHTS.numberHeightIn, 0.55),
  };
}

export function letteringOf(
  { lettering, designs }: JobDraft,
  fit: Fit,
  hex: string,
  finish: TransferProduct,
): NonNullable<JobChoice['lettering']> {
  const free = placementsOf(fit).filter((place) => !designs.some(({ placement }) => placement === place));
  const placement =
    lettering.placement ??
    free.find((place) => place === 'back') ??
    free[0] ??
    placementsOf(fit)[0] ??
    'back';
  return {
    ...startingStyle(hex, printAreaOf(fit, placement)),
    transferProductId: finish.id,
    ...lettering,
    placement,
  };
}

/** The product's own name for a roster row's size. */
export const sizeIn = (sizes: string[], typed: string): string | undefined =>
  sizes.find((size) => tidySize(size).toUpperCase() === tidySize(typed).toUpperCase()) ??
  (sizes.length === 1 && tidySize(typed) === ONE_SIZE ? sizes[0] : undefined);

export function countRoster(roster: RosterRow[], sizes: string[]): SizeCounts {
  const counts: SizeCounts = {};
  for (const row of roster) {
    const size = sizeIn(sizes, row.size);
    if (size !== undefined) counts[size] = (counts[size] ?? 0) + row.quantity;
  }
  return counts;
}

/** The grid moves with the roster. A new row takes a spare blank before it adds one. */
export function withRoster(draft: JobDraft, rows: RosterRow[], sizes: string[]): Partial<JobDraft> {
  const roster = rows.map((row) => ({ ...row, size: sizeIn(sizes, row.size) ?? row.size }));
  const [before, after] = [countRoster(draft.roster, sizes), countRoster(roster, sizes)];
  const counts = sizes.map((size) => {
    const named = after[size] ?? 0;
    const removed = Math.max(0, (before[size] ?? 0) - named);
    return [size, Math.max(named, (draft.counts[size] ?? 0) - removed)];
  });
  return { roster, counts: Object.fromEntries(counts) };
}

/** The grid within this color's stock. What the roster needs is left in, so that its rows are flagged. */
export function countsInStock(
  { counts, roster }: JobDraft,
  variants: CatalogProduct['variants'],
): SizeCounts {
  const named = countRoster(
    roster,
    variants.map(({ size }) => size),
  );
  return Object.fromEntries(
    variants.map(({ size, stock }) => [
      size,
      Math.min(counts[size] ?? 0, Math.max(stock ?? Infinity, named[size] ?? 0)),
    ]),
  );
}
