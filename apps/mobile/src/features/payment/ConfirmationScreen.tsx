import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { useQuery } from '../../data/api';
import { useNavigate, useOpenTab, useParams } from '../../data/navigation';
import { localNotifications } from '../../platform/local-notifications';
import { Box, Button, Icon, Text, Thumb } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { promiseWords } from '../../widgets/promise-words';
import { Screen } from '../../widgets/Screen';
import { TotalsCard } from '../../widgets/TotalsCard';

export default function ConfirmationScreen(): ReactElement {
  const navigation = useNavigate();
  const openTab = useOpenTab();
  const { orderId: id } = useParams('Confirmation');
  const query = useQuery('getOrder', { id });
  const order = query.data;
  // The system asks only once, so this is after the first order.
  useEffect(() => void localNotifications.askPermission().catch(() => undefined), []);
  return (
    <Screen title="Order placed" narrow actions={null}>
      {order ? (
        <>
          <Box align="center" gap={12} padY={16}>
            <Box fill="success" radius="round" pad={12}>
              <Icon icon={Check} tone="surface" size={32} />
            </Box>
            <Text variant="display" align="center">
              Order {order.number}
            </Text>
            <Text align="center" tone="secondary">
              {promiseWords(order)}
            </Text>
            <Text variant="caption" align="center" tone="secondary">
              {order.poNumber === null ? '' : `PO ${order.poNumber}. `}A receipt is on its way to your email.
            </Text>
            <Box row wrap gap={8} justify="center">
              {order.items.slice(0, 8).map((item) => (
                <Thumb key={item.id} url={item.thumbUrl} size={64} />
              ))}
            </Box>
          </Box>
          <TotalsCard totals={order} />
          <Box gap={8}>
            <Button
              kind="primary"
              label="Track this order"
              onPress={() => navigation.replace('Order', { id })}
            />
            <Button label="Start another" onPress={() => openTab('Home')} />
          </Box>
        </>
      ) : (
        <Pending of={[query]} heights={[220, 200]} />
      )}
    </Screen>
  );
}
