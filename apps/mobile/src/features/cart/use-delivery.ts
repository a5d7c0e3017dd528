import type { Query } from '@printshop/client';
import type { Address, QuoteRequest } from '@printshop/contract';
import { useQuery } from '../../data/api';
import { useDraft } from '../../data/drafts';

export interface Delivery {
  request: QuoteRequest;
  addresses: Address[];
  change: (changes: Partial<QuoteRequest>) => void;
}

/** The customer's choices for this order. Whatever they have not touched is as on their last one. */
export function useDelivery(): Delivery & { loading: Query<unknown>[] } {
  const saved = useQuery('listAddresses');
  const start = useQuery('getCheckoutStart');
  const [draft, change] = useDraft<Partial<QuoteRequest>>('delivery', {});
  const addresses = saved.data?.items ?? [];
  const last = start.data;
  const addressId = draft.addressId ?? last?.addressId;
  return {
    request: {
      fulfillment: draft.fulfillment ?? last?.fulfillment ?? 'ship',
      addressId: (addresses.find(({ id }) => id === addressId) ?? addresses[0])?.id,
      shippingRateId: draft.shippingRateId ?? last?.shippingRateId,
      orCheapest: true,
      useCredit: draft.useCredit ?? true,
      poNumber: draft.poNumber,
      blind: draft.blind ?? last?.blind ?? false,
      senderName: draft.senderName ?? last?.senderName,
    },
    addresses,
    change,
    loading: [saved, start].filter((query) => !query.data),
  };
}
