import type { Artwork, CartLine, GangSize, LineChoice, ShopInfo, TransferProduct } from '@printshop/contract';
import {
  formatSize,
  isSheetSized,
  nextBreak,
  type Position,
  type QuantityBreak,
  repeatOnSheet,
  type SizeIn,
  sizeAtWidth,
  sizeProblem,
  sum,
  unitPriceBySize,
} from '@printshop/core';

export interface BuilderDraft {
  artworkId: string | null;
  finishId: string | null;
  mode: TransferProduct['pricingMode'];
  widthIn: number;
  /** Used only to price a size before there is artwork. */
  heightIn: number | null;
  gangSize: string | null;
  quantity: number;
}

export interface BuilderData {
  shop: ShopInfo;
  /** Those of the Builder's type. There is at least one. */
  products: TransferProduct[];
  artwork: Artwork | undefined;
  /** The cart, less the line being edited. */
  otherLines: CartLine[];
}

export interface TransferPlan {
  product: TransferProduct;
  piece: SizeIn;
  sheet?: GangSize & { positions: Position[]; isFinished: boolean };
  problem: string | null;
  unitPriceCents: number;
  totalCents: number;
  nextBreak?: QuantityBreak & { quantity: number; totalCents: number };
  choice: LineChoice;
}

/** What the draft would print and cost, by the same rules that the server prices it with. */
export function planTransfer(
  draft: BuilderDraft,
  { shop, products, artwork, otherLines }: BuilderData,
): TransferPlan {
  const { widthIn, quantity } = draft;
  const finishId =
    products.find((product) => product.finishId === draft.finishId)?.finishId ?? products[0]?.finishId;
  const ofFinish = products.filter((product) => product.finishId === finishId);
  const product = (ofFinish.find(({ pricingMode }) => pricingMode === draft.mode) ??
    ofFinish[0]) as TransferProduct;
  const size = product.gangSizes.find(({ label }) => label === draft.gangSize) ?? product.gangSizes[0];
  const isFinished = Boolean(size && artwork && isSheetSized(artwork, size));

  const asked = artwork ? sizeAtWidth(artwork, widthIn) : { widthIn, heightIn: draft.heightIn ?? widthIn };
  const piece = size && isFinished ? { widthIn: size.widthIn, heightIn: size.heightIn } : asked;
  const problem = sizeProblem(piece, product.maxWidthIn);
  const choice: LineChoice = {
    kind: 'transfer',
    transferProductId: product.id,
    artworkId: artwork?.id,
    widthIn: piece.widthIn,
    gangSize: size?.label ?? null,
    quantity,
  };

  if (size) {
    const positions = isFinished
      ? [{ xIn: 0, yIn: 0, rotationDeg: 0 }]
      : problem
        ? []
        : repeatOnSheet(piece, size);
    const misfit = `${formatSize(piece)} does not fit on this sheet. Choose a smaller width or a longer sheet.`;
    return {
      product,
      piece,
      choice,
      sheet: { ...size, positions, isFinished },
      problem: problem ?? (positions.length === 0 ? misfit : null),
      unitPriceCents: size.priceCents,
      totalCents: size.priceCents * quantity,
    };
  }

  const inCart = sum(
    otherLines.filter((line) => line.transferProductId === product.id).map((line) => line.quantity),
  );
  const unitAt = (count: number): number => unitPriceBySize(product, piece, shop.breaks, inCart + count);
  const step = nextBreak(shop.breaks, inCart + quantity);
  const toStep = (step?.minQuantity ?? 0) - inCart;
  return {
    product,
    piece,
    choice,
    problem,
    unitPriceCents: unitAt(quantity),
    totalCents: unitAt(quantity) * quantity,
    // A piece at the minimum charge gains nothing from a break, so none is promised.
    nextBreak:
      step && unitAt(toStep) < unitAt(quantity)
        ? { ...step, quantity: toStep, totalCents: unitAt(toStep) * toStep }
        : undefined,
  };
}
