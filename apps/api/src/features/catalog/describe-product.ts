import { API_PREFIX, type ProductCard, type Swatch } from '@printshop/contract';
import { describeColor, type Shape, shapeOf } from '@printshop/core/blanks';
import type { products } from '../../db/schema/catalog';

type Product = typeof products.$inferSelect;
type Basics = Pick<ProductCard, 'id' | 'kind' | 'brand' | 'styleNumber' | 'style' | 'name' | 'shape'>;

export function describeProduct({
  id,
  kind,
  brand,
  styleNumber,
  style,
  name,
}: Omit<Basics, 'shape'>): Basics {
  return { id, kind, brand, styleNumber, style, name, shape: shapeOf({ kind, style, name }) };
}

const MAX_REMEMBERED = 20_000;
const looks = new Map<string, ReturnType<typeof describeColor>>();

export function swatchOf({ colors, images }: Pick<Product, 'colors' | 'images'>, name: string): Swatch {
  const listed = colors.find((color) => color.name === name);
  const key = `${listed?.hex} ${name}`;
  if (looks.size > MAX_REMEMBERED) looks.clear();
  const look = looks.get(key) ?? describeColor(name, listed?.hex);
  looks.set(key, look);
  return { name, ...look, photoUrl: listed?.photoUrl ?? images[0], backPhotoUrl: listed?.backPhotoUrl };
}

/** Swatches for these color names, in the order that the product's file gave them. */
export function swatchesOf(product: Pick<Product, 'colors' | 'images'>, names: Set<string>): Swatch[] {
  const ordered = new Set([
    ...product.colors.map(({ name }) => name).filter((name) => names.has(name)),
    ...names,
  ]);
  return [...ordered].map((name) => swatchOf(product, name));
}

/** The address of the shop's own drawing, which never fails to load as a supplier's photo may. */
export const pictureOf = (shape: Shape, { hex }: Swatch, side: 'front' | 'back' = 'front'): string =>
  `${API_PREFIX}/illustrations/${shape}/${hex.slice(1)}/${side}`;
