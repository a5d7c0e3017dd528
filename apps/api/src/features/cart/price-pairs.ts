import type { LineProblem, SavedJob } from '@printshop/contract';
import { formatSize } from '@printshop/core';
import { PLACEMENT_NAMES, printAreaOf } from '@printshop/core/pairing';
import type { JobLine } from '../pairing';
import type { Settings } from '../settings';
import type { TransferContext } from './price-transfer';
import type { PricedLine } from './priced-line';

function fitProblems(
  { placement, garments }: NonNullable<JobLine['on']>,
  { print }: PricedLine,
): LineProblem[] {
  const place = PLACEMENT_NAMES[placement];
  for (const { fit, size } of garments) {
    if (!fit || !print) continue;
    const area = printAreaOf(fit, placement);
    if (!area) return [{ code: 'bad_size', message: `${place} is not a place to print on this product.` }];
    if (print.widthIn > area.widthIn || print.heightIn > area.heightIn) {
      const message = `${place}: ${formatSize(print)} does not fit size ${size}, which takes ${formatSize(area)}.`;
      return [{ code: 'bad_size', message }];
    }
  }
  return [];
}

function withPressing(line: PricedLine, placementCount: number, { pressing }: Settings): PricedLine {
  const pressingCents = pressing.firstCents + (placementCount - 1) * pressing.furtherCents;
  const unitPriceCents = line.shown.unitPriceCents + pressingCents;
  return {
    ...line,
    shown: {
      ...line.shown,
      detail: `${line.shown.detail} · pressed`,
      pressingCents,
      unitPriceCents,
      totalCents: unitPriceCents * line.shown.quantity,
    },
    leadDays: line.leadDays + pressing.leadDays,
  };
}

/** Adds to a plain line what it owes to its job: a place or a pressing fee, and on the first, the job itself. */
export function asJobLine(
  priced: PricedLine,
  { on, placementCount }: JobLine,
  jobIndex: number,
  job: SavedJob,
  { settings, artworks }: TransferContext,
): PricedLine {
  const line = job.pressed && placementCount ? withPressing(priced, placementCount, settings) : priced;
  const shown = { ...line.shown, jobIndex };
  if (on) {
    const sizes = on.garments.map(({ size }) => size).join(', ');
    const detail = [`${PLACEMENT_NAMES[on.placement]} of ${sizes}`, shown.detail].filter(Boolean).join(' · ');
    return {
      ...line,
      shown: { ...shown, detail, placement: on.placement },
      problems: [...line.problems, ...fitProblems(on, line)],
    };
  }
  if (jobIndex > 0) return { ...line, shown };
  const mockUp = artworks.get(job.mockUpId ?? '');
  return {
    ...line,
    shown: { ...shown, job },
    thumb: mockUp?.thumbKey ?? line.thumb,
    artworkIds: mockUp ? [mockUp.id] : [],
  };
}

/** Flags a line whose transfer does not stick to its blank, and unpairs one whose partner has left the cart. */
export function checkPairs(lines: PricedLine[], { transferProducts }: Settings): PricedLine[] {
  if (!lines.some(({ shown }) => shown.pairedLineId)) return lines;
  const byId = new Map(lines.map((line) => [line.shown.id, line]));
  return lines.map((line) => {
    if (!line.shown.pairedLineId) return line;
    const partner = byId.get(line.shown.pairedLineId);
    if (!partner) return { ...line, shown: { ...line.shown, pairedLineId: null } };
    const [blank, transfer] = line.shown.kind === 'blank' ? [line, partner] : [partner, line];
    const product = transferProducts.find(({ id }) => id === transfer.shown.transferProductId);
    if (!product || !blank.shown.productId || (product.goesOn === 'fabric') === blank.isClothing) return line;
    const surface = product.goesOn === 'fabric' ? 'fabric' : 'hard goods';
    const message = `${product.name} goes on ${surface}, and does not stick to ${blank.shown.title}. Choose another finish.`;
    return { ...line, problems: [...line.problems, { code: 'wrong_finish', message }] };
  });
}
