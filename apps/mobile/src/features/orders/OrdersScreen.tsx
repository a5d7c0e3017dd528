import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { usePages } from '../../data/api';
import { useOpenTab } from '../../data/navigation';
import { Button, EmptyState } from '../../ui';
import { List } from '../../ui/List';
import { OrderCard } from '../../widgets/OrderCard';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';

export default function OrdersScreen(): ReactElement {
  const orders = usePages('listOrders', {});
  const openTab = useOpenTab();
  return (
    <Screen title="Orders" scroll={false}>
      <List
        items={orders.data?.items ?? []}
        minColumnWidth={340}
        onEndReached={orders.loadMore}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          orders.data ? (
            <EmptyState icon={Package} message="No orders yet.">
              <Button kind="primary" label="Start an order" onPress={() => openTab('Home')} />
            </EmptyState>
          ) : (
            <Pending of={[orders]} heights={[148, 148, 148]} />
          )
        }
      />
    </Screen>
  );
}
