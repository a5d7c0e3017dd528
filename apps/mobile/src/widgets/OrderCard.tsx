import type { Order } from '@printshop/contract';
import { formatCents, ORDER_STATUS_LABELS, type OrderStatus, sum } from '@printshop/core';
import type { ReactElement } from 'react';
import { countOf, formatDate } from '../data/format';
import { useNavigate } from '../data/navigation';
import { Badge, Box, Tap, Text, Thumb, type Tone } from '../ui';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'secondary',
  paid: 'secondary',
  inProduction: 'measure',
  shipped: 'success',
  readyForPickup: 'success',
  completed: 'secondary',
  cancelled: 'error',
};

export const OrderStatusBadge = ({ status }: { status: OrderStatus }): ReactElement => (
  <Badge label={ORDER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
);

export function OrderCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigate();
  const pieces = sum(order.items.map((item) => item.quantity));
  return (
    <Tap
      card
      label={`Order ${order.number}, ${ORDER_STATUS_LABELS[order.status]}`}
      onPress={() => navigation.navigate('Order', { id: order.id })}
      pad={12}
      gap={12}
    >
      <Box row gap={8}>
        <Text variant="heading" grow>
          Order {order.number}
        </Text>
        <OrderStatusBadge status={order.status} />
      </Box>
      <Box row gap={8}>
        {order.items.slice(0, 4).map((item) => (
          <Thumb key={item.id} url={item.thumbUrl} size={52} />
        ))}
      </Box>
      <Box row gap={8}>
        <Text variant="caption" tone="secondary" grow>
          {formatDate(order.createdAt)} · {countOf(pieces, 'piece')}
        </Text>
        <Text variant="strong" figures>
          {formatCents(order.totalCents + order.creditAppliedCents)}
        </Text>
      </Box>
    </Tap>
  );
}
