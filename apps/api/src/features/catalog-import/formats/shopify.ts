import { oneLine, photoUrl, textOfHtml } from '../clean-text';
import type { ProductDetails } from '../listing';
import { type Column, type Row, RowProblem } from '../row';
import type { Format } from './format';

const OUNCES_PER_GRAM = 1 / 28.3495;

const COLUMNS = {
  handle: ['handle', 'handle', 'urlhandle'],
  title: ['title', 'title'],
  description: ['description', 'bodyhtml', 'description'],
  brand: ['vendor', 'vendor'],
  type: ['type', 'type'],
  published: ['published', 'published', 'publishedononlinestore'],
  status: ['status', 'status'],
  giftCard: ['gift card', 'giftcard'],
  sku: ['SKU', 'variantsku', 'sku'],
  price: ['price', 'variantprice', 'price'],
  stock: ['inventory quantity', 'variantinventoryqty', 'inventoryquantity'],
  grams: ['weight', 'variantgrams', 'weightvaluegrams'],
  image: ['image', 'imagesrc', 'productimageurl'],
  variantImage: ['variant image', 'variantimage', 'variantimageurl'],
} satisfies Record<string, Column>;

const OPTIONS = [1, 2, 3].map(
  (number): Record<'name' | 'value', Column> => ({
    name: ['option name', `option${number}name`],
    value: ['option value', `option${number}value`],
  }),
);

/** What only a product's first row says. */
interface Opening {
  details: ProductDetails;
  colorOption: number;
  isOnSale: boolean;
}

function readOpening(row: Row, handle: string): Opening {
  if (!row.text(COLUMNS.title)) throw new RowProblem(`No row above this one gives the title of ${handle}.`);
  return {
    details: {
      brand: row.text(COLUMNS.brand),
      styleNumber: handle,
      style: row.text(COLUMNS.type),
      name: row.text(COLUMNS.title),
      description: textOfHtml(row.text(COLUMNS.description)),
    },
    colorOption: OPTIONS.findIndex(({ name }) => /colou?r/i.test(row.text(name))),
    isOnSale:
      !/^(false|no|0)$/i.test(row.text(COLUMNS.published)) &&
      !/^(draft|archived)$/i.test(row.text(COLUMNS.status)) &&
      !/^(true|yes|1)$/i.test(row.text(COLUMNS.giftCard)),
  };
}

export function shopifyFormat(): Format {
  const openings = new Map<string, Opening>();
  return {
    name: "Shopify's",
    source: 'shopify',
    signature: [COLUMNS.handle, COLUMNS.title, COLUMNS.price],
    read(row, listing) {
      const handle = oneLine(row.required(COLUMNS.handle), 255).toLowerCase();
      const opening = openings.get(handle) ?? readOpening(row, handle);
      openings.set(handle, opening);
      if (!opening.isOnSale) return;
      const product = listing.product('shopify', handle, () => opening.details);
      listing.addImage(product, photoUrl(row.text(COLUMNS.image)));
      const typed = OPTIONS.map(({ value }) => row.text(value));
      if (![...typed, row.text(COLUMNS.price), row.text(COLUMNS.sku)].some(Boolean)) return;

      const values = typed.map((value) => (/^default title$/i.test(value) ? '' : value));
      const options = values.filter(Boolean).join('-').toLowerCase().replace(/\s+/g, '-').slice(0, 60);
      // Shopify puts an apostrophe before a SKU that a spreadsheet would take for a number.
      const sku = row.text(COLUMNS.sku)
        ? row.code(COLUMNS.sku).replace(/^'/, '')
        : oneLine([handle.slice(options.length - 99), options].filter(Boolean).join('-'), 100);
      listing.mentionedSkus.add(sku);
      const variant = {
        sku,
        color: values[opening.colorOption] ?? '',
        size: values.filter((value, at) => value && at !== opening.colorOption).join(' / '),
        priceCents: row.cents(COLUMNS.price),
        stock: row.stock(COLUMNS.stock, { mayBeOversold: true }),
        atSupplier: false,
        weightOz: row.ounces(COLUMNS.grams, OUNCES_PER_GRAM),
      };
      listing.addVariant(product, variant, () => ({ photoUrl: photoUrl(row.text(COLUMNS.variantImage)) }));
    },
  };
}
