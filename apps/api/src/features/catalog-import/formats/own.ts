import type { ProductKind } from '@printshop/core/blanks';
import { headerKey } from '@printshop/tables';
import { photoUrl } from '../clean-text';
import type { Column, Row } from '../row';
import type { Format } from './format';

const COLUMNS = {
  kind: ['kind', 'kind'],
  brand: ['brand', 'brand'],
  styleNumber: ['style_number', 'stylenumber', 'styleno'],
  style: ['style', 'style'],
  name: ['name', 'name'],
  description: ['description', 'description'],
  color: ['color', 'color', 'colour'],
  size: ['size', 'size'],
  sku: ['SKU', 'sku'],
  price: ['price', 'price', 'priceusd'],
  stock: ['stock', 'stock', 'qty', 'quantity', 'onhand', 'onhandcurrent', 'available'],
  weight: ['weight', 'weightoz'],
  image: ['image', 'image', 'imageurl'],
  warehouse: ['warehouse', 'warehouse', 'location'],
} satisfies Record<string, Column>;

function kindOf(row: Row): ProductKind | undefined {
  const kind = headerKey(row.text(COLUMNS.kind).normalize('NFKC'));
  if (kind === '') return undefined;
  if (kind === 'apparel') return 'apparel';
  if (/^hardgoods?$/.test(kind)) return 'hardGood';
  throw row.refuse(COLUMNS.kind, 'is neither apparel nor hardGood');
}

export const ownFormat: Format = {
  name: "the shop's own catalog",
  source: 'own',
  signature: [COLUMNS.brand, COLUMNS.styleNumber, COLUMNS.name, COLUMNS.sku, COLUMNS.price],
  sku: COLUMNS.sku,
  read(row, listing) {
    const variant = {
      sku: row.code(COLUMNS.sku),
      color: row.text(COLUMNS.color),
      size: row.text(COLUMNS.size),
      priceCents: row.cents(COLUMNS.price),
      stock: row.stock(COLUMNS.stock),
      atSupplier: false,
      weightOz: row.ounces(COLUMNS.weight),
    };
    const kind = kindOf(row);
    const brand = row.code(COLUMNS.brand);
    const styleNumber = row.code(COLUMNS.styleNumber);
    const product = listing.product('own', JSON.stringify([brand, styleNumber]).toLowerCase(), () => ({
      kind,
      brand,
      styleNumber,
      style: row.text(COLUMNS.style),
      name: row.required(COLUMNS.name),
      description: row.text(COLUMNS.description),
    }));
    listing.addVariant(product, variant, () => ({ photoUrl: photoUrl(row.text(COLUMNS.image)) }));
  },
};

export const stockFormat: Format = {
  name: 'a stock count',
  signature: [COLUMNS.sku, COLUMNS.stock],
  read(row, listing) {
    const sku = row.code(COLUMNS.sku);
    row.required(COLUMNS.stock);
    listing.addCount(sku, row.stock(COLUMNS.stock) ?? null, { addsUp: row.has(COLUMNS.warehouse) });
  },
};
