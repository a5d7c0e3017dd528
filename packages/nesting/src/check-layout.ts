import { overhangs, placeShape, shapesClash } from './placed-shape';
import type { Design, Film, Placement } from './types';

export interface Violation {
  kind: 'unknown' | 'overhang' | 'overlap' | 'too_close' | 'count';
  /** The pieces at fault, as indexes into the placements. */
  pieces: number[];
  message: string;
}

/**
 * The first thing wrong with a sheet, from exact polygon distances, or undefined when nothing is.
 * An item that has a `quantity` must be placed that many times.
 */
export function checkLayout(
  job: Film & { items: readonly (Design & { quantity?: number })[] },
  layout: { lengthIn: number; placements: readonly Placement[] },
): Violation | undefined {
  const designs = new Map(job.items.map((item) => [item.id, item]));
  const label = (index: number): string => {
    const { id } = layout.placements[index]!;
    return `${index + 1} (${designs.get(id)?.name ?? id})`;
  };

  const placed = [];
  const counts = new Map<string, number>();
  for (const [index, placement] of layout.placements.entries()) {
    const design = designs.get(placement.id);
    if (!design)
      return { kind: 'unknown', pieces: [index], message: `Piece ${label(index)} is not part of this job.` };
    const shape = placeShape(design.outline, placement);
    if (overhangs(shape, job, layout.lengthIn)) {
      const message = `Piece ${label(index)} must be on the sheet, at least ${job.marginIn} in from its edges.`;
      return { kind: 'overhang', pieces: [index], message };
    }
    placed.push({ index, shape });
    counts.set(design.id, (counts.get(design.id) ?? 0) + 1);
  }

  placed.sort((a, b) => a.shape.top - b.shape.top);
  for (const [i, a] of placed.entries())
    for (let j = i + 1; j < placed.length; j++) {
      const b = placed[j]!;
      if (b.shape.top > a.shape.bottom + job.gapIn) break;
      if (!shapesClash(a.shape, b.shape, job.gapIn)) continue;
      const pieces = [Math.min(a.index, b.index), Math.max(a.index, b.index)];
      const both = `Pieces ${pieces.map(label).join(' and ')}`;
      return shapesClash(a.shape, b.shape, 0)
        ? { kind: 'overlap', pieces, message: `${both} overlap. Move them ${job.gapIn} in apart.` }
        : { kind: 'too_close', pieces, message: `${both} are too close. Move them ${job.gapIn} in apart.` };
    }

  for (const { id, name = id, quantity } of job.items) {
    const count = counts.get(id) ?? 0;
    if (quantity !== undefined && count !== quantity)
      return { kind: 'count', pieces: [], message: `The sheet has ${count} of ${name}, not ${quantity}.` };
  }
  return undefined;
}
