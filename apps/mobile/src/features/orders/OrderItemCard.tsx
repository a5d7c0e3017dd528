import type { Order, OrderItem } from '@printshop/contract';
import { formatCents, ITEM_PATH, ITEM_STATE_LABELS } from '@printshop/core';
import type { ReactElement } from 'react';
import { formatMoment } from '../../data/format';
import { Box, Card, Divider, Text, Thumb, type Tone } from '../../ui';
import { HeldItemNotice } from '../../widgets/HeldItemNotice';
import { ReorderButton } from '../../widgets/ReorderButton';

const OFF_PATH_TONES: Record<string, Tone> = { held: 'warning', cancelled: 'error' };

function Timeline({ item, order }: { item: OrderItem; order: Order }): ReactElement {
  const path = ITEM_PATH[order.fulfillment];
  const ahead = path.includes(item.state) ? path.slice(path.indexOf(item.state) + 1) : [];
  const steps = [...item.timeline, ...ahead.map((state) => ({ state, at: undefined }))];
  return (
    <Box role="list" aria-label={`Progress of ${item.title}`}>
      {steps.map(({ state, at }, index) => {
        const tone = OFF_PATH_TONES[state] ?? 'success';
        const next = steps[index + 1];
        return (
          <Box key={index} role="listitem" accessible row align="stretch" gap={12}>
            <Box align="center">
              <Box
                radius="round"
                fill={at ? tone : undefined}
                border={at ? tone : 'inputBorder'}
                style={{ width: 10, height: 10, marginTop: 4 }}
              />
              {next && (
                <Box grow fill={next.at ? 'success' : 'line'} style={{ width: 2, marginBottom: -4 }} />
              )}
            </Box>
            <Text
              variant={at ? 'label' : 'caption'}
              tone={at ? 'text' : 'secondary'}
              grow
              style={{ paddingBottom: next ? 8 : 0 }}
            >
              {state === 'placed' ? 'Placed' : ITEM_STATE_LABELS[state]}
            </Text>
            <Text variant="caption" tone="secondary">
              {at && formatMoment(at)}
            </Text>
          </Box>
        );
      })}
    </Box>
  );
}

export function OrderItemCard({ item, order }: { item: OrderItem; order: Order }): ReactElement {
  const hasSiblings = order.items.length > 1;
  return (
    <Card pad={12}>
      <Box row align="flex-start" gap={12}>
        <Thumb url={item.thumbUrl} size={72} />
        <Box grow>
          <Text variant="strong">{item.title}</Text>
          <Text variant="caption" tone="secondary">
            {item.detail}
          </Text>
          <Box row wrap justify="space-between" style={{ columnGap: 8 }}>
            <Text variant="caption" tone="secondary" figures>
              {`${item.quantity} × ${formatCents(item.unitPriceCents)}`}
            </Text>
            <Text variant="strong" figures>
              {formatCents(item.totalCents)}
            </Text>
          </Box>
        </Box>
      </Box>
      <HeldItemNotice item={item} />
      <Divider />
      <Timeline item={item} order={order} />
      {hasSiblings && (
        <Box row wrap gap={8} justify="space-between">
          <Text variant="caption" tone="secondary">
            {item.trackingNumber && `In the parcel ending ${item.trackingNumber.slice(-4)}`}
          </Text>
          <ReorderButton kind="quiet" order={order} item={item} />
        </Box>
      )}
    </Card>
  );
}
