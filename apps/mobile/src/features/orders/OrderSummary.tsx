import { formatAddress, type Order } from '@printshop/contract';
import { trackingPage } from '@printshop/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useQuery } from '../../data/api';
import { countOf, formatClock, formatDate, formatShopDay } from '../../data/format';
import { Box, Button, Card, Divider, Text } from '../../ui';
import { OrderStatusBadge } from '../../widgets/OrderCard';

function headline({ status, fulfillment, shipDate }: Order): string {
  if (status === 'cancelled') return 'This order was canceled';
  if (status === 'readyForPickup') return 'Waiting at the counter';
  if (status === 'shipped') return 'On its way';
  if (status === 'completed') return fulfillment === 'pickup' ? 'Picked up' : 'All done';
  return `${fulfillment === 'pickup' ? 'Ready' : 'Ships'} ${formatShopDay(shipDate)}`;
}

function PickupCode({ code }: { code: string }): ReactElement {
  return (
    <Box
      accessible
      role="group"
      aria-label={`Pickup code ${[...code].join(' ')}`}
      fill="ink"
      radius="control"
      pad={16}
      gap={4}
      align="center"
    >
      <Text variant="caption" tone="onInkSecondary">
        Give this pickup code at the counter
      </Text>
      <Text variant="display" tone="onInk" figures selectable style={{ letterSpacing: 6 }}>
        {code}
      </Text>
    </Box>
  );
}

function Parcels({ items }: Pick<Order, 'items'>): ReactElement {
  const numbers = [...new Set(items.flatMap((item) => item.trackingNumber ?? []))];
  return (
    <>
      {numbers.map((number, index) => {
        const { carrier, url } = trackingPage(number);
        const inside = items.filter((item) => item.trackingNumber === number).length;
        const name = numbers.length > 1 ? `Parcel ${index + 1} of ${numbers.length}` : 'Tracking number';
        return (
          <Fragment key={number}>
            <Divider />
            <Box row gap={8}>
              <Box grow>
                <Text variant="caption" tone="secondary">
                  {[name, carrier, countOf(inside, 'item')].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="label" figures selectable>
                  {number}
                </Text>
              </Box>
              <Button
                label="Track"
                spokenAs={`Track ${number}`}
                icon={ExternalLink}
                onPress={() => Linking.openURL(url)}
              />
            </Box>
          </Fragment>
        );
      })}
    </>
  );
}

/** Where the order stands, where it is going, and how to get hold of it. */
export function OrderSummary({ order }: { order: Order }): ReactElement {
  const shop = useQuery('getShop').data;
  const { address, pickupCode, status } = order;
  const where = address
    ? `${order.shippingMethod} to ${address.name}\n${formatAddress(address)}`
    : shop &&
      `Pickup at ${formatAddress(shop.address)}\nWeekdays, ${formatClock(shop.pickupHours.opens)} to ${formatClock(shop.pickupHours.closes)}`;
  const facts = [
    `Placed ${formatDate(order.createdAt)}`,
    order.poNumber && `PO ${order.poNumber}`,
    order.blind && 'Ships blind',
  ];
  return (
    <Card>
      <Box row wrap gap={8} justify="space-between">
        <OrderStatusBadge order={order} />
        <Text variant="caption" tone="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      <Box gap={4}>
        <Text variant="title">{headline(order)}</Text>
        <Text variant="caption" tone="secondary">
          {where}
        </Text>
      </Box>
      {pickupCode !== null && status !== 'completed' && status !== 'cancelled' && (
        <PickupCode code={pickupCode} />
      )}
      <Parcels items={order.items} />
    </Card>
  );
}
