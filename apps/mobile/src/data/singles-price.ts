import type { Artwork, LineChoice, SheetItem } from '@printshop/contract';
import { sizeAtWidth, sizeProblem, sum, unitPriceBySize } from '@printshop/core';
import { useQuery } from './api';

export interface SinglesPrice {
  lines: LineChoice[];
  totalCents: number;
}

/** What the items cost as single transfers, at the break that they and the cart earn. Undefined if any cannot be one. */
export function useSinglesPrice(
  finishId: string | undefined,
  items: SheetItem[],
  artworks: Map<string, Artwork>,
): SinglesPrice | undefined {
  const breaks = useQuery('getShop').data?.breaks;
  const product = useQuery('listTransferProducts').data?.items.find(
    (sold) => sold.finishId === finishId && sold.pricingMode === 'bySize',
  );
  const inCart =
    useQuery('getCart').data?.lines.filter((line) => line.transferProductId === product?.id) ?? [];
  if (!breaks || !product || items.length === 0) return undefined;

  const pieces = sum([...inCart, ...items].map(({ quantity }) => quantity));
  let totalCents = 0;
  for (const { artworkId, widthIn, quantity } of items) {
    const artwork = artworks.get(artworkId);
    const size = artwork && sizeAtWidth(artwork, widthIn);
    if (!size || sizeProblem(size, product.maxWidthIn)) return undefined;
    totalCents += unitPriceBySize(product, size, breaks, pieces) * quantity;
  }
  return {
    lines: items.map((item) => ({ kind: 'transfer', transferProductId: product.id, ...item })),
    totalCents,
  };
}
