import Clock from 'lucide-react-native/icons/clock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useQuery } from '../../data/api';
import { useNavigate, useOpenTab, useParams } from '../../data/navigation';
import { useCheckout, useOnPaid, useSentPayment } from '../../data/pending-payment';
import { Box, Button, EmptyState, Text, useColors } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { PaymentForm } from './PaymentForm';
import { onScreen } from './PaymentWatch';

const WAIT_MS = 30_000;
const POLL_MS = { waiting: 1000, idle: 20_000 };

function Waiting({ since, onTryAgain }: { since: number; onTryAgain?: () => void }): ReactElement {
  const openTab = useOpenTab();
  const colors = useColors();
  const [isLate, setLate] = useState(() => Date.now() - since >= WAIT_MS);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), since + WAIT_MS - Date.now());
    return () => clearTimeout(timer);
  }, [since]);
  if (!isLate)
    return (
      <Box role="status" align="center" gap={16} padY={48}>
        <ActivityIndicator aria-hidden size="large" color={colors.text} />
        <Text variant="heading">Waiting for your bank…</Text>
      </Box>
    );
  return (
    <Box role="status">
      <EmptyState icon={Clock} message="Payment pending">
        <Text tone="secondary" align="center">
          There is no answer yet. You can leave: if it goes through, the order appears by itself and a receipt
          is mailed to you. You will never be charged twice.
        </Text>
        <Button kind="primary" label="Back to Home" onPress={() => openTab('Home')} />
        {onTryAgain && <Button kind="quiet" label="Try paying again" onPress={onTryAgain} />}
      </EmptyState>
    </Box>
  );
}

export default function PaymentScreen(): ReactElement {
  const { orderId } = useParams('Payment');
  const navigation = useNavigate();
  const onPaid = useOnPaid();
  const [sent, setSent, forgetSent] = useSentPayment();
  const [openedAt] = useState(Date.now);
  const [hasTried, setTried] = useState(false);
  const isSent = sent.orderId === orderId;
  const query = useCheckout(orderId, isSent ? POLL_MS.waiting : POLL_MS.idle);
  const cards = useQuery('listCards');
  const checkout = query.data;
  const status = checkout?.status;
  const isAtBank = checkout?.waitingFor === 'bank';

  useEffect(() => {
    onScreen.add(orderId);
    // The watcher can hear of the answer just after this screen has acted on it.
    return () => void setTimeout(() => onScreen.delete(orderId));
  }, [orderId]);
  useEffect(() => {
    if (isAtBank && !isSent) setSent({ orderId, sentAt: openedAt });
  }, [isAtBank, isSent, orderId, openedAt, setSent]);
  useEffect(() => {
    if (status !== 'paid') return;
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Confirmation', params: { orderId } }] });
    onPaid();
  }, [status, orderId, navigation, onPaid]);

  let content: ReactElement;
  if (status === 'closed')
    content = (
      <EmptyState
        icon={TimerOff}
        message="This checkout has ended. You were not charged, and your cart is saved."
      >
        <Button kind="primary" label="Back to cart" onPress={() => navigation.popTo('Cart')} />
      </EmptyState>
    );
  else if (isSent && status !== 'paid')
    content = <Waiting since={sent.sentAt} onTryAgain={checkout && !isAtBank ? forgetSent : undefined} />;
  // Without the list of saved cards, a new card still works.
  else if (!checkout || status === 'paid' || isAtBank || !(cards.data ?? cards.error))
    content = <Pending of={[query]} heights={[96, 72, 200]} />;
  else
    return (
      <PaymentForm
        checkout={checkout}
        cards={cards.data?.items ?? []}
        isFirstTry={!hasTried}
        refetch={query.refetch}
        onSent={() => {
          setTried(true);
          setSent({ orderId, sentAt: Date.now() });
        }}
      />
    );
  return (
    <Screen title="Payment" narrow actions={null}>
      {content}
    </Screen>
  );
}
