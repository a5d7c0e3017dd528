import type { Budget } from '../budget';
import { countOf, type Packing, type Problem, type Spot, totalArea } from '../problem';

const PATTERN_PIECES = 160;
/** In widths of the strip. A shorter pattern loses too much at its square ends. */
const SHORTEST_PATTERN = 4;
const LEAST_SHARE_REPEATED = 0.6;

/** A large order is packed better as one well-searched pattern, laid end to end, and then what is left over. */
export function repeatPattern(
  problem: Problem,
  counts: readonly number[],
  budget: Budget,
  nest: (counts: readonly number[], budget: Budget) => Packing,
): Packing {
  const pieces = countOf(counts);
  const widths = totalArea(problem, counts) / problem.width ** 2;
  for (
    let repeats = Math.floor(Math.min(pieces / PATTERN_PIECES, widths / SHORTEST_PATTERN));
    repeats > 1;
    repeats--
  ) {
    const each = counts.map((count) => Math.floor(count / repeats));
    if (countOf(each) * repeats < LEAST_SHARE_REPEATED * pieces) continue;
    const left = counts.map((count) => count % repeats);
    const hasRest = countOf(left) > 0;
    const pattern = nest(each, budget.share(hasRest ? 0.7 : 1));
    const rest = hasRest ? repeatPattern(problem, left, budget, nest) : { spots: [], length: 0 };
    const after = (copies: number, spots: Spot[]): Spot[] =>
      spots.map((spot) => ({ ...spot, y: spot.y + copies * pattern.length }));
    const repeated = Array.from({ length: repeats }, (_, i) => after(i, pattern.spots));
    return {
      spots: [...repeated.flat(), ...after(repeats, rest.spots)],
      length: repeats * pattern.length + rest.length,
    };
  }
  return nest(counts, budget);
}
