import { type Query, skipToken } from '@printshop/client';
import type { CartLine, TransferProduct } from '@printshop/contract';
import { useEffect } from 'react';
import { useQuery } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { useNavigate, useParams } from '../../data/navigation';
import { useIsSignedIn } from '../../data/session';
import type { BuilderData, BuilderDraft } from './plan-transfer';

export interface BuilderState {
  draft: BuilderDraft;
  change: (changes: Partial<BuilderDraft>) => void;
  drop: () => void;
  /** Undefined until the shop's prices have loaded. */
  data: BuilderData | undefined;
  queries: Query<unknown>[];
}

function startingDraft(products: TransferProduct[], line: CartLine | undefined): BuilderDraft {
  const product = products.find(({ id }) => id === line?.transferProductId);
  return {
    artworkId: line?.artworkId ?? null,
    finishId: product?.finishId ?? null,
    mode: product?.pricingMode ?? 'bySize',
    widthIn: line?.widthIn ?? (products[0]?.type === 'dtf' ? 11 : 3),
    heightIn: null,
    gangSize: line?.gangSize ?? null,
    quantity: line?.quantity ?? 1,
  };
}

export function useBuilderDraft(): BuilderState {
  const navigation = useNavigate();
  const { type, artworkId, finishId, lineId } = useParams('Builder');
  const skip = !useIsSignedIn();
  const shop = useQuery('getShop');
  const catalog = useQuery('listTransferProducts');
  const cart = useQuery('getCart', undefined, { skip });
  const lines = cart.data?.lines ?? [];
  const products = catalog.data?.items.filter((product) => product.type === type) ?? [];

  const starting = startingDraft(
    products,
    lines.find(({ id }) => id === lineId),
  );
  const [draft, change, drop] = useDraft(lineId ? `line ${lineId}` : `builder ${type}`, starting);
  useEffect(() => {
    if (!artworkId && !finishId) return;
    change({ ...(artworkId && { artworkId }), ...(finishId && { finishId }) });
    navigation.setParams({ artworkId: undefined, finishId: undefined });
  }, [artworkId, finishId, change, navigation]);

  const picture = useQuery('getArtwork', draft.artworkId ? { id: draft.artworkId } : skipToken, { skip });
  const artwork = picture.error?.code === 'not_found' ? undefined : picture.data;
  const isReady = products.length > 0 && (!lineId || cart.data);
  const data =
    shop.data && isReady
      ? { shop: shop.data, products, artwork, otherLines: lines.filter(({ id }) => id !== lineId) }
      : undefined;
  return { draft, change, drop, data, queries: [shop, catalog, cart] };
}
