import type { LineProblem } from '@printshop/contract';
import { describeProduct, pictureOf, type SoldVariant, swatchOf } from '../catalog';
import type { Settings } from '../settings';
import { flaggedLine, type PricedLine, pricedLine, type StoredLine } from './priced-line';

export interface BlankContext {
  settings: Settings;
  variants: Map<string, SoldVariant>;
  /** The cart's units of each SKU, over all its lines. */
  units: Map<string, number>;
}

function problemsOf({ variant, product }: SoldVariant, units: number): LineProblem[] {
  if (variant.discontinued || product.hidden)
    return [{ code: 'discontinued', message: 'This item is discontinued. Choose another.' }];
  if (variant.stock === null || units <= variant.stock) return [];
  const left = variant.stock === 0 ? 'out of stock' : `down to ${variant.stock} in stock`;
  return [
    {
      code: 'short_stock',
      message: `${[variant.color, variant.size].filter(Boolean).join(', ')} is ${left}.`,
    },
  ];
}

export function priceBlank(line: StoredLine, { settings, variants, units }: BlankContext): PricedLine {
  const sold = variants.get(line.choice.sku ?? '');
  if (!sold)
    return flaggedLine(line, 'Unknown item', {
      code: 'discontinued',
      message: 'The shop does not sell this SKU.',
    });
  const { variant, product } = sold;
  return pricedLine(
    line,
    {
      title: `${product.brand} ${product.name}`,
      detail: [variant.color, variant.size].filter(Boolean).join(' · '),
      productId: product.id,
      unitPriceCents: variant.priceCents,
    },
    {
      thumb: pictureOf(describeProduct(product).shape, swatchOf(product, variant.color)),
      leadDays: variant.atSupplier ? settings.supplierLeadDays : 0,
      weightOz: variant.weightOz * line.choice.quantity,
      isClothing: product.kind === 'apparel',
      problems: problemsOf(sold, units.get(variant.sku) ?? 0),
    },
  );
}
