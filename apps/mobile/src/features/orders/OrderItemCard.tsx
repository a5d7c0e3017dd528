import type { OrderItem } from '@printshop/contract';
import { type Fulfillment, formatCents, ITEM_PATH, ITEM_STATE_LABELS } from '@printshop/core';
import type { ReactElement } from 'react';
import { formatMoment } from '../../data/format';
import { Box, Card, Divider, Text, Thumb } from '../../ui';

export function OrderItemCard({
  item,
  fulfillment,
}: {
  item: OrderItem;
  fulfillment: Fulfillment;
}): ReactElement {
  const path = ITEM_PATH[fulfillment];
  const ahead = path.includes(item.state) ? path.slice(path.indexOf(item.state) + 1) : [];
  const steps = [...item.timeline, ...ahead.map((state) => ({ state, at: undefined }))];
  return (
    <Card pad={12}>
      <Box row align="flex-start" gap={12}>
        <Thumb url={item.thumbUrl} size={72} />
        <Box grow>
          <Text variant="strong">{item.title}</Text>
          <Text variant="caption" tone="secondary">
            {`${item.detail}\n${item.quantity} × ${formatCents(item.unitPriceCents)}`}
          </Text>
        </Box>
        <Text variant="strong" figures>
          {formatCents(item.totalCents)}
        </Text>
      </Box>
      <Divider />
      <Box gap={8}>
        {steps.map(({ state, at }, index) => (
          <Box key={index} row gap={12}>
            <Box
              radius="round"
              fill={at ? 'success' : undefined}
              border={at ? 'success' : 'inputBorder'}
              style={{ width: 10, height: 10 }}
            />
            <Text variant={at ? 'label' : 'caption'} tone={at ? 'text' : 'secondary'} grow>
              {state === 'placed' ? 'Placed' : ITEM_STATE_LABELS[state]}
            </Text>
            <Text variant="caption" tone="secondary">
              {at && formatMoment(at)}
            </Text>
          </Box>
        ))}
      </Box>
      {item.trackingNumber !== null && (
        <Text variant="label" selectable>
          Tracking number {item.trackingNumber}
        </Text>
      )}
    </Card>
  );
}
