import { formatAddress } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useQuery } from '../../data/api';
import { formatShopDay } from '../../data/format';
import { useParams } from '../../data/navigation';
import { Box, Card, Text } from '../../ui';
import { OrderStatusBadge } from '../../widgets/OrderCard';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { TotalsCard } from '../../widgets/TotalsCard';
import { OrderItemCard } from './OrderItemCard';

export default function OrderScreen(): ReactElement {
  const query = useQuery('getOrder', useParams('Order'), { refetchOnMountOrArgChange: true });
  const shop = useQuery('getShop').data;
  const order = query.currentData;
  if (!order)
    return (
      <Screen title="Order">
        <Pending of={[query]} heights={[110, 240, 200]} />
      </Screen>
    );
  const place = order.address ?? shop?.address;
  return (
    <Screen title={`Order ${order.number}`} aside={<TotalsCard totals={order} />}>
      <Box gap={12}>
        <Card gap={4}>
          <OrderStatusBadge status={order.status} />
          <Text variant="heading">
            {order.fulfillment === 'pickup' ? 'Pickup' : order.shippingMethod} · promised{' '}
            {formatShopDay(order.shipDate)}
          </Text>
          <Text variant="caption" tone="secondary">
            {place && `${place.name}, ${formatAddress(place)}`}
          </Text>
        </Card>
        {order.items.map((item) => (
          <OrderItemCard key={item.id} item={item} fulfillment={order.fulfillment} />
        ))}
      </Box>
    </Screen>
  );
}
