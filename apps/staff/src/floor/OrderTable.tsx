import { Anchor, Checkbox, Group, Paper, Table, Text } from '@mantine/core';
import type { FloorOrder } from '@printshop/contract';
import { sum } from '@printshop/core';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { useQuery } from '../api';
import { countOf, formatShopDay } from '../parts/format';
import { Tag } from '../parts/Tag';
import { Thumb } from '../parts/Thumb';
import { OrderActions } from './OrderActions';
import { describeDelivery, liveItems, OrderTag } from './status';
import { useRows } from './use-rows';

const THUMBS_SHOWN = 3;

function Contents({
  order,
  nameOf,
}: {
  order: FloorOrder;
  nameOf: (finishId: string) => string;
}): ReactElement {
  const items = order.status === 'cancelled' ? order.items : liveItems(order);
  const counts = [...new Set(items.map((item) => item.finishId))].map((finishId) => {
    const quantity = sum(items.map((item) => (item.finishId === finishId ? item.quantity : 0)));
    return finishId ? `${quantity} ${nameOf(finishId)}` : countOf(quantity, 'blank');
  });
  return (
    <Group gap={4} wrap="nowrap">
      <Group gap={4} wrap="nowrap" w={104} flex="none">
        {items.slice(0, THUMBS_SHOWN).map((item) => (
          <Thumb key={item.id} url={item.thumbUrl} size={32} />
        ))}
      </Group>
      <Text size="sm" ml={4} truncate>
        {counts.join(' · ')}
        {items.length > THUMBS_SHOWN && (
          <Text span inherit c="dimmed">
            {` in ${items.length} lines`}
          </Text>
        )}
      </Text>
    </Group>
  );
}

interface Props {
  orders: FloorOrder[];
  today?: string;
  /** The rows are of an earlier filter, so nothing may act on them. */
  isStale: boolean;
}

/** Orders with a keyboard cursor. The actions apply to the selection, or else to the row under the cursor. */
export function OrderTable({ orders, today, isStale }: Props): ReactElement {
  const navigate = useNavigate();
  const open = (order: FloorOrder) => navigate(`/orders/${order.number}`);
  const rows = useRows(orders, open);
  const products = useQuery('listTransferProducts').data?.items;
  const nameOf = (finishId: string): string => products?.find(({ id }) => id === finishId)?.name ?? finishId;
  const { selected, cursor } = rows;
  const chosen = selected.length > 0 || !cursor ? selected : [cursor];
  return (
    <Paper withBorder aria-busy={isStale}>
      <OrderActions
        orders={isStale ? [] : chosen}
        subject={selected.length > 0 || !cursor ? `${selected.length} selected` : `Order ${cursor.number}`}
      />
      <Table.ScrollContainer minWidth={900} type="native">
        <Table verticalSpacing={4} layout="fixed" aria-label="Orders">
          <Table.Thead fz="xs" c="dimmed">
            <Table.Tr>
              <Table.Th w={40}>
                <Checkbox
                  size="xs"
                  aria-label="Select all"
                  checked={rows.isAllSelected}
                  onChange={rows.toggleAll}
                />
              </Table.Th>
              <Table.Th w={112}>Order</Table.Th>
              <Table.Th w="20%">Customer</Table.Th>
              <Table.Th>Contents</Table.Th>
              <Table.Th w={130}>Delivery</Table.Th>
              <Table.Th w={150}>Promised</Table.Th>
              <Table.Th w={124}>Status</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {orders.map((order) => (
              <Table.Tr key={order.id} {...rows.rowProps(order)} onDoubleClick={() => open(order)}>
                <Table.Td>
                  <Checkbox
                    size="xs"
                    aria-label={`Select order ${order.number}`}
                    checked={rows.isSelected(order)}
                    onChange={() => rows.toggle(order)}
                  />
                </Table.Td>
                <Table.Td>
                  <Anchor
                    component={Link}
                    to={`/orders/${order.number}`}
                    size="sm"
                    fw={700}
                    c="inherit"
                    mr={6}
                  >
                    {order.number}
                  </Anchor>
                  {order.priority && <Tag tone="vip">VIP</Tag>}
                </Table.Td>
                <Table.Td>
                  <Text size="sm" truncate>
                    {order.customerName}
                  </Text>
                </Table.Td>
                <Table.Td>
                  <Contents order={order} nameOf={nameOf} />
                </Table.Td>
                <Table.Td>
                  <Text size="sm" truncate>
                    {order.blind && <Tag>Blind</Tag>} {describeDelivery(order)}
                  </Text>
                </Table.Td>
                <Table.Td>
                  {order.shipDate === today ? 'Today' : formatShopDay(order.shipDate)}{' '}
                  {order.isLate && <Tag tone="error">Late</Tag>}
                </Table.Td>
                <Table.Td>
                  <OrderTag order={order} />
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Paper>
  );
}
