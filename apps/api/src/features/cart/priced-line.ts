import type { LineChoice, LineProblem } from '@printshop/contract';
import type { SaleLine } from '../../db/sale';

export interface StoredLine {
  id: string;
  choice: LineChoice;
}

export interface PricedLine extends SaleLine {
  problems: LineProblem[];
}

type Description = Pick<SaleLine['shown'], 'title' | 'detail' | 'unitPriceCents'> &
  Partial<Pick<SaleLine['shown'], 'widthIn' | 'heightIn' | 'gangSize' | 'productId'>>;

export function pricedLine(
  { id, choice }: StoredLine,
  description: Description,
  more: Partial<Omit<PricedLine, 'shown'>>,
): PricedLine {
  return {
    shown: {
      id,
      ...choice,
      heightIn: null,
      ...description,
      totalCents: description.unitPriceCents * choice.quantity,
    },
    thumb: null,
    finishId: null,
    print: null,
    artworkIds: [],
    leadDays: 0,
    weightOz: 0,
    isClothing: false,
    problems: [],
    ...more,
  };
}

/** A line that cannot be priced stays visible, costs nothing, and blocks checkout. */
export const flaggedLine = (
  line: StoredLine,
  title: string,
  problem: LineProblem,
  thumb: string | null = null,
): PricedLine => pricedLine(line, { title, detail: '', unitPriceCents: 0 }, { problems: [problem], thumb });
