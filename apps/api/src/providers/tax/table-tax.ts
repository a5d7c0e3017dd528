import { percentOfCents, spreadCents, sum } from '@printshop/core';
import type { TaxProvider } from './tax-provider';

/** The owner's table of states. Tax is rounded once on the whole, then spread over the lines. */
export const tableTax: TaxProvider = {
  async calculate({ address, lines, feesCents, isExempt, table }) {
    const rule = isExempt ? undefined : table.find(({ state }) => state === address.state);
    const taxable = [
      rule?.taxesShipping ? feesCents : 0,
      ...lines.map((line) => (line.isClothing && !rule?.taxesClothing ? 0 : line.amountCents)),
    ];
    const [feesTaxCents = 0, ...lineTaxCents] = spreadCents(
      percentOfCents(sum(taxable), rule?.ratePercent ?? 0),
      taxable,
    );
    return { lineTaxCents, feesTaxCents, calculationId: null };
  },
};
