import type { CardToken } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api, client, useQuery } from '../../data/api';
import { useNavigate, useParams } from '../../data/navigation';
import { Box, Notice, Text } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { TestCardForm } from './TestCardForm';

export default function PaymentScreen(): ReactElement {
  const { orderId } = useParams('Payment');
  const navigation = useNavigate();
  const dispatch = useDispatch();
  const [isProcessing, setProcessing] = useState(false);
  const checkout = useQuery(
    'getCheckout',
    { orderId },
    { refetchOnMountOrArgChange: true, pollingInterval: isProcessing ? 1500 : 0 },
  );
  const { status, message, totalCents = 0 } = checkout.data ?? {};

  useEffect(() => {
    if (status !== 'paid') return;
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Confirmation', params: { orderId } }] });
    dispatch(api.util.invalidateTags(['cart', 'orders', 'me']));
  }, [status, orderId, navigation, dispatch]);

  async function pay(cardToken: CardToken): Promise<void> {
    await client.call('createPayment', { orderId });
    setProcessing((await client.call('confirmPayment', { orderId, cardToken })).status === 'pending');
    checkout.refetch();
  }

  const toCart = { label: 'Back to cart', onPress: () => navigation.popTo('Cart') };
  return (
    <Screen title="Payment" narrow actions={null}>
      {(!status || status === 'paid') && <Pending of={[checkout]} heights={[64, 320]} />}
      {status === 'closed' && (
        <Notice
          tone="warning"
          message="This checkout has ended, and you were not charged. Your cart is as you left it."
          action={toCart}
        />
      )}
      {(status === 'pending' || status === 'declined') && (
        <>
          <Box>
            <Text tone="secondary">Total to pay</Text>
            <Text variant="display" figures>
              {formatCents(totalCents)}
            </Text>
          </Box>
          {message !== undefined && <Notice tone="error" title="Payment declined" message={message} />}
          {isProcessing ? (
            <Notice tone="measure" message="Waiting for your bank…" />
          ) : (
            <TestCardForm amountCents={totalCents} onPay={pay} />
          )}
        </>
      )}
    </Screen>
  );
}
