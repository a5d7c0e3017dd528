import { oneLine, photoUrl, textOfHtml } from '../clean-text';
import type { Column, Row } from '../row';
import { type Format, OUNCES_PER_POUND } from './format';

const COLUMNS = {
  sku: ['UNIQUE_KEY', 'uniquekey'],
  styleNumber: ['STYLE#', 'style'],
  brand: ['MILL', 'mill'],
  title: ['PRODUCT_TITLE', 'producttitle'],
  description: ['PRODUCT_DESCRIPTION', 'productdescription'],
  category: ['CATEGORY_NAME', 'categoryname'],
  color: ['COLOR_NAME', 'colorname'],
  size: ['SIZE', 'size'],
  stock: ['QTY', 'qty'],
  cost: ['PIECE_PRICE', 'pieceprice'],
  map: ['MAP_PRICING', 'mappricing'],
  weight: ['PIECE_WEIGHT', 'pieceweight'],
  status: ['PRODUCT_STATUS', 'productstatus'],
  front: ['FRONT_MODEL_IMAGE_URL', 'frontmodelimageurl'],
  back: ['BACK_MODEL_IMAGE_URL', 'backmodelimageurl', 'backmodelimage'],
  warehouse: ['whse_no', 'whseno'],
  quantity: ['quantity', 'quantity'],
} satisfies Record<string, Column>;

/** The key is a whole number, which a spreadsheet may have written as 62822.0. */
const skuOf = (row: Row): string => row.code(COLUMNS.sku).replace(/\.0+$/, '');

/** "Brand ® Core Tee. PC54" is "Core Tee": the brand and style number are shown beside the name. */
function nameOf(title: string, brand: string, styleNumber: string): string {
  const whole = oneLine(textOfHtml(title), 300)
    .replace(/ (?=[®™])/g, '')
    .replace(/^DISCONTINUED /, '');
  let name = whole.endsWith(` ${styleNumber}`) ? whole.slice(0, -styleNumber.length) : whole;
  if (name.startsWith(brand) && /^\W/.test(name.slice(brand.length))) name = name.slice(brand.length);
  return name.replace(/^[®™ -]+|[. ]+$/g, '') || whole;
}

export const sanmarFormat: Format = {
  name: "SanMar's",
  source: 'sanmar',
  needsMarkup: true,
  signature: [COLUMNS.sku, COLUMNS.styleNumber, COLUMNS.title, COLUMNS.color, COLUMNS.size, COLUMNS.cost],
  sku: COLUMNS.sku,
  read(row, listing) {
    const stock = row.stock(COLUMNS.stock);
    const variant = {
      sku: skuOf(row),
      color: row.text(COLUMNS.color),
      size: row.text(COLUMNS.size),
      priceCents: listing.retailCents(row.cents(COLUMNS.cost), row.optionalCents(COLUMNS.map)),
      // What SanMar has discontinued sells only while it is known to be in stock.
      stock: /^discontinued/i.test(row.text(COLUMNS.status)) ? (stock ?? 0) : stock,
      atSupplier: true,
      weightOz: row.ounces(COLUMNS.weight, OUNCES_PER_POUND),
    };
    const styleNumber = row.code(COLUMNS.styleNumber);
    const product = listing.product('sanmar', styleNumber.toLowerCase(), () => {
      const brand = oneLine(textOfHtml(row.text(COLUMNS.brand)), 100) || 'SanMar';
      return {
        kind: 'apparel',
        brand,
        styleNumber,
        style: textOfHtml(row.text(COLUMNS.category)).split(';')[0] ?? '',
        name: nameOf(row.required(COLUMNS.title), brand, styleNumber),
        // Pipes and runs of spaces are what is left of a list.
        description: textOfHtml(row.text(COLUMNS.description)).replace(/\|| {3,}/g, '\n'),
      };
    });
    listing.addVariant(product, variant, () => ({
      photoUrl: photoUrl(row.text(COLUMNS.front)),
      backPhotoUrl: photoUrl(row.text(COLUMNS.back)),
    }));
  },
};

export const sanmarStockFormat: Format = {
  name: "SanMar's hourly stock",
  signature: [COLUMNS.sku, COLUMNS.warehouse, COLUMNS.quantity],
  read: (row, listing) =>
    listing.addCount(skuOf(row), row.stock(COLUMNS.quantity) ?? 0, {
      addsUp: true,
      source: 'sanmar',
    }),
};
