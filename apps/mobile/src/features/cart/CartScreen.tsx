import type { Cart, QuoteRequest } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useAction, useQuery } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { useNavigate, useOpenTab } from '../../data/navigation';
import { Button, Card, EmptyState, Notice, Text } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { AmountRow, TotalsCard } from '../../widgets/TotalsCard';
import { CartLines } from './CartLines';
import { DeliverySection } from './DeliverySection';

function FullCart({ cart }: { cart: Cart }): ReactElement {
  const navigation = useNavigate();
  const openTab = useOpenTab();
  const addresses = useQuery('listAddresses').data?.items ?? [];
  const [draft, change] = useDraft<QuoteRequest>('delivery', {
    fulfillment: 'ship',
    useCredit: true,
    blind: false,
  });
  const request = {
    ...draft,
    addressId: (addresses.find(({ id }) => id === draft.addressId) ?? addresses[0])?.id,
  };
  const hasProblem = cart.lines.some((line) => line.problems.length > 0);
  const lacksAddress = request.fulfillment === 'ship' && !request.addressId;
  const blocker = hasProblem
    ? 'Fix or remove the flagged lines to check out.'
    : lacksAddress
      ? 'Add an address, or choose pickup.'
      : null;

  const quoting = useQuery('quoteCart', request, { skip: blocker !== null, refetchOnMountOrArgChange: true });
  const quote = quoting.error ? undefined : quoting.data;
  const [begin, beginning] = useAction('beginCheckout');
  async function checkOut(quoteId: string): Promise<void> {
    const { orderId } = await begin({ quoteId });
    navigation.navigate('Payment', { orderId });
  }

  return (
    <Screen
      title="Cart"
      actions={null}
      aside={
        <>
          <DeliverySection request={request} addresses={addresses} quote={quote} onChange={change} />
          {quote && <TotalsCard totals={quote} />}
          {!quote && blocker === null && <Pending of={[quoting]} heights={[200]} />}
          {blocker !== null && (
            <Card>
              <AmountRow label="Subtotal" amount={formatCents(cart.subtotalCents)} />
            </Card>
          )}
        </>
      }
      footer={
        <>
          {beginning.error && <Notice tone="warning" message={beginning.error.message} />}
          {blocker !== null && (
            <Text variant="caption" tone="secondary" align="center">
              {blocker}
            </Text>
          )}
          <Button
            kind="primary"
            icon={Lock}
            label={quote ? `Checkout · ${formatCents(quote.totalCents)}` : 'Checkout'}
            disabled={!quote || quoting.isFetching}
            busy={beginning.isRunning}
            onPress={() => quote && checkOut(quote.quoteId).catch(quoting.refetch)}
          />
        </>
      }
    >
      <CartLines lines={cart.lines} />
      <Button kind="quiet" label="Add something else" onPress={() => openTab('Home')} />
    </Screen>
  );
}

export default function CartScreen(): ReactElement {
  const cart = useQuery('getCart');
  const openTab = useOpenTab();
  if (cart.data?.lines.length) return <FullCart cart={cart.data} />;
  return (
    <Screen title="Cart" actions={null}>
      {cart.data && !cart.isFetching ? (
        <EmptyState icon={ShoppingBag} message="Your cart is empty.">
          <Button kind="primary" label="Start an order" onPress={() => openTab('Home')} />
        </EmptyState>
      ) : (
        <Pending of={[cart]} heights={[156, 156]} />
      )}
    </Screen>
  );
}
