import { createBudget } from './budget';
import { chooseSheets } from './choose-sheets';
import { NestingError } from './nesting-error';
import { createStraightPacker } from './pack-straight';
import { boundsOf } from './polygon';
import { toPlacements, toProblem } from './problem';
import { createTightPacker } from './tight/pack-tight';
import type { Arrangement, ArrangeOptions, Item, Job } from './types';

function doesNotFit({ id, name = id, outline }: Item, job: Job, maxLengthIn: number): NestingError {
  const { left, top, right, bottom } = boundsOf(outline);
  const size = (...sides: number[]): string => sides.map((side) => Number(side.toFixed(2))).join(' × ');
  const widthIn = Math.max(0, job.sheetWidthIn - 2 * job.marginIn);
  const limit = Number.isFinite(maxLengthIn)
    ? `the largest sheet holds ${size(widthIn, Math.max(0, maxLengthIn - 2 * job.marginIn))} in`
    : `the film holds ${size(widthIn)} in across`;
  const message = `${name} is ${size(right - left, bottom - top)} in, and ${limit}. Make it smaller.`;
  return new NestingError('does_not_fit', message);
}

/** Lays out every copy of every item. Throws a `NestingError` that names a piece that cannot fit. */
export function arrange(job: Job, options: ArrangeOptions = {}): Arrangement {
  const budget = createBudget(options.timeLimitMs, options.nowMs);
  const items = job.items.filter((item) => item.quantity > 0);
  if (items.length === 0) return { sheets: [] };
  const sizes = (job.sheetLengthsIn ?? []).map((lengthIn, i) => ({
    lengthIn,
    price: job.sheetPricesCents?.[i] ?? lengthIn,
  }));
  const maxLengthIn = sizes.length > 0 ? Math.max(...sizes.map((size) => size.lengthIn)) : Infinity;
  const problem = toProblem(job, items, maxLengthIn, options.rotationsDeg);
  const misfit = items.find((_, i) => problem.parts[i]!.squareTurns.length === 0);
  if (misfit) throw doesNotFit(misfit, job, maxLengthIn);

  const counts = items.map((item) => item.quantity);
  const pack =
    job.cut === 'tight' ? createTightPacker(problem, counts, budget.leftMs()) : createStraightPacker(problem);
  if (sizes.length > 0) {
    const sheets = chooseSheets(problem, counts, sizes, pack, budget);
    return {
      sheets: sheets.map(({ size, spots }) => ({
        lengthIn: size.lengthIn,
        placements: toPlacements(problem, spots),
      })),
    };
  }
  const { length, spots } = pack(counts, Infinity, budget);
  const lengthIn = Math.ceil((length + 2 * problem.inset) * 1e4 - 0.25) / 1e4;
  return { sheets: [{ lengthIn, placements: toPlacements(problem, spots) }] };
}
