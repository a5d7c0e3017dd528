import type { Query } from '@printshop/client';
import type { CheckoutDetails } from '@printshop/contract';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, useQuery } from './api';
import { drafts, useDraft } from './drafts';
import { useIsSignedIn } from './session';

const POLL_MS = 5000;

export interface SentPayment {
  orderId: string | null;
  /** On this device's clock. */
  sentAt: number;
}

/** The payment that has been sent and has no answer yet. It is kept across a restart. */
export const useSentPayment = (): ReturnType<typeof useDraft<SentPayment>> =>
  useDraft<SentPayment>('payment', { orderId: null, sentAt: 0 });

/** Brings everything up to date after a checkout has become an order. */
export function useOnPaid(): () => void {
  const dispatch = useDispatch();
  return useCallback(() => {
    dispatch(drafts.actions.dropped('delivery'));
    dispatch(api.util.invalidateTags(['cart', 'orders', 'me', 'cards']));
  }, [dispatch]);
}

export const useCheckout = (orderId: string | null, pollingInterval: number): Query<CheckoutDetails> =>
  useQuery(
    'getCheckout',
    { orderId: orderId ?? '' },
    { skip: !useIsSignedIn() || !orderId, pollingInterval, refetchOnMountOrArgChange: true },
  );

/** Follows a sent payment wherever the customer goes, until it has an answer. */
export function usePendingPayment(onAnswer: (checkout: CheckoutDetails) => void): void {
  const [{ orderId, sentAt }, , forget] = useSentPayment();
  const { currentData: checkout, receivedAt = 0, error } = useCheckout(orderId, POLL_MS);
  const onPaid = useOnPaid();
  const isAnswered = orderId !== null && checkout && checkout.status !== 'pending' && receivedAt > sentAt;
  const isUnknown = error?.code === 'not_found';
  useEffect(() => {
    if (isAnswered || isUnknown) forget();
    if (!isAnswered) return;
    if (checkout.status === 'paid') onPaid();
    onAnswer(checkout);
  }, [isAnswered, isUnknown, checkout, forget, onPaid, onAnswer]);
}
