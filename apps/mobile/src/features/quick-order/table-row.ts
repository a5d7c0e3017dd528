import { MAX_QUANTITY, type SheetDesign, type TransferProduct } from '@printshop/contract';
import { type SizeIn, sizeAtWidth, sizeProblem } from '@printshop/core';
import type { QuickRow } from '../../data/quick-order';
import { type Designs, startingWidthIn } from '../../data/sheet-jobs';

export interface TableRow extends QuickRow, SizeIn {
  widthIn: number;
  /** Undefined while it loads, and when it has left the library. */
  design: SheetDesign | undefined;
  problem: string | null;
}

export function toTableRow(row: QuickRow, designs: Designs, product: TransferProduct): TableRow {
  const design = designs.byId.get(row.artworkId);
  if (!design) {
    const problem = designs.missingIds.includes(row.artworkId)
      ? 'This artwork is no longer in your library.'
      : null;
    return { ...row, widthIn: row.widthIn ?? 0, heightIn: 0, design, problem };
  }
  const size = sizeAtWidth(design, row.widthIn ?? startingWidthIn(design, product));
  const isCounted = row.quantity >= 1 && row.quantity <= MAX_QUANTITY;
  return {
    ...row,
    ...size,
    design,
    problem: sizeProblem(size, product.maxWidthIn) ?? (isCounted ? null : 'Order at least one.'),
  };
}
