import { toFailure } from '@printshop/client';
import type { Quote } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { api, useAction } from '../../data/api';
import { useNavigate } from '../../data/navigation';
import { useSentPayment } from '../../data/pending-payment';
import { Button, Notice, Text } from '../../ui';
import { differences } from './use-quote';

interface Props {
  quote: Quote | undefined;
  isQuoting: boolean;
  /** Why there can be no checkout yet. */
  blocker: string | undefined;
  /** What has changed since the customer first saw the quote. */
  change: string | undefined;
}

export function CheckoutBar({ quote, isQuoting, blocker, change }: Props): ReactElement {
  const { navigate } = useNavigate();
  const dispatch = useDispatch();
  const [begin, { isRunning, error }] = useAction('beginCheckout');
  const [{ orderId: pendingId }] = useSentPayment();

  async function checkOut(seen: Quote): Promise<void> {
    const { orderId } = await begin({ quoteId: seen.quoteId }).catch((refusal: unknown) => {
      // A quote that only ran out, and comes back the same, needs no second tap.
      const { code, quote: fresh } = toFailure(refusal) as { code: string; quote?: Quote };
      if (code !== 'quote_expired' || !fresh || differences(seen, fresh)) throw refusal;
      return begin({ quoteId: fresh.quoteId });
    });
    navigate('Payment', { orderId });
  }

  const warning = change ?? error?.message;
  const verb = quote?.totalCents === 0 ? 'Place order' : 'Checkout';
  return (
    <>
      {pendingId !== null && (
        <Notice
          tone="measure"
          title="Payment pending"
          message="Your last payment has no answer yet."
          action={{ label: 'See payment', onPress: () => navigate('Payment', { orderId: pendingId }) }}
        />
      )}
      {warning !== undefined && (
        <Notice tone="warning" title={change && 'Check before you pay'} message={warning} />
      )}
      {blocker !== undefined && (
        <Text variant="caption" tone="secondary" align="center">
          {blocker}
        </Text>
      )}
      <Button
        kind="primary"
        icon={Lock}
        label={quote ? `${verb} · ${formatCents(quote.totalCents)}` : 'Checkout'}
        disabled={!quote || isQuoting || blocker !== undefined}
        busy={isRunning}
        onPress={() =>
          quote && checkOut(quote).catch(() => dispatch(api.util.invalidateTags(['cart', 'me'])))
        }
      />
    </>
  );
}
