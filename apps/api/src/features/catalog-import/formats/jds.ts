import { photoUrl, textOfHtml } from '../clean-text';
import type { Column } from '../row';
import type { Format } from './format';

const COLUMNS = {
  item: ['ITEM', 'item'],
  name: ['SHORT DESCRIPTION', 'shortdescription'],
  description: ['LONG DESCRIPTION', 'longdescription'],
  style: ['CLASS', 'class'],
  color: ['COLOR', 'color'],
  cost: ['LESS THAN CASE PRICE', 'lessthancaseprice'],
  largeImage: ['LARGE IMAGE', 'largeimage'],
  smallImage: ['SMALL IMAGE', 'smallimage'],
} satisfies Record<string, Column>;

export const jdsFormat: Format = {
  name: "JDS Industries'",
  source: 'jds',
  needsMarkup: true,
  signature: [COLUMNS.item, COLUMNS.name, COLUMNS.cost],
  sku: COLUMNS.item,
  read(row, listing) {
    const sku = row.code(COLUMNS.item);
    const priceCents = listing.retailCents(row.cents(COLUMNS.cost));
    const product = listing.product('jds', sku, () => ({
      kind: 'hardGood',
      brand: 'JDS',
      styleNumber: sku,
      style: row.text(COLUMNS.style),
      name: textOfHtml(row.required(COLUMNS.name)),
      description: textOfHtml(row.text(COLUMNS.description)),
    }));
    listing.addVariant(
      product,
      { sku, color: row.text(COLUMNS.color), size: '', priceCents, atSupplier: true, weightOz: undefined },
      () => ({
        photoUrl: photoUrl(row.text(COLUMNS.largeImage)) ?? photoUrl(row.text(COLUMNS.smallImage)),
      }),
    );
  },
};
