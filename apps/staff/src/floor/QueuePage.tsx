import {
  Alert,
  Badge,
  Button,
  Group,
  Pagination,
  Paper,
  Skeleton,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { formatAddress, type OrderItem, PAGE_SIZE, type QueuedOrder } from '@printshop/contract';
import { ITEM_PATH, ITEM_STATE_LABELS, type ItemState } from '@printshop/core';
import { Download } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { client, reportFailure, useAction, useQuery } from '../api';
import { saveFile } from '../parts/save-file';
import { Thumb } from '../parts/Thumb';

function PrintFileButton({ item, name }: { item: OrderItem; name: string }): ReactElement {
  const [isWaiting, setWaiting] = useState(false);
  async function download(): Promise<void> {
    setWaiting(true);
    const file = await client.call('getPrintFile', { id: item.id });
    if (file.size > 0) return saveFile(file, name);
    await new Promise((resolve) => setTimeout(resolve, 700));
    return download();
  }
  return (
    <Button
      size="xs"
      variant="default"
      leftSection={<Download size={14} />}
      loading={isWaiting}
      onClick={() =>
        download()
          .catch(reportFailure)
          .finally(() => setWaiting(false))
      }
    >
      Print file
    </Button>
  );
}

function QueuedOrderCard({ order }: { order: QueuedOrder }): ReactElement {
  const [move] = useAction('transitionItems');
  const [tracking, setTracking] = useState('');
  const path = ITEM_PATH[order.fulfillment];
  const advance = (item: OrderItem, state: ItemState) =>
    move({ itemIds: [item.id], state, trackingNumber: tracking || undefined }).catch(reportFailure);
  return (
    <Paper component="section" aria-label={`Order ${order.number}`} withBorder p="sm">
      <Stack gap="xs">
        <Group>
          <Text fw={700}>{order.number}</Text>
          <Text size="sm" flex={1}>
            {order.customerName} · {order.address ? formatAddress(order.address) : 'Pickup'} · due{' '}
            {order.shipDate}
          </Text>
          {order.priority && <Badge color="#FFD83D">VIP</Badge>}
          {order.address && (
            <TextInput
              size="xs"
              aria-label="Tracking number"
              placeholder="Tracking number"
              value={tracking}
              onChange={(event) => setTracking(event.target.value)}
            />
          )}
        </Group>
        {order.items.map((item, index) => (
          <Group key={item.id} gap="xs">
            <Thumb url={item.thumbUrl} />
            <Text size="sm" flex={1}>
              {item.quantity} × {item.title} · {item.detail}
            </Text>
            <Badge variant="default">{ITEM_STATE_LABELS[item.state]}</Badge>
            {item.kind === 'transfer' && (
              <PrintFileButton item={item} name={`${order.number}-${index + 1}.png`} />
            )}
            {path.slice(path.indexOf(item.state) + 1).map((state) => (
              <Button key={state} size="xs" variant="default" onClick={() => advance(item, state)}>
                {ITEM_STATE_LABELS[state]}
              </Button>
            ))}
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

export default function QueuePage(): ReactElement {
  const [page, setPage] = useState(1);
  const { data, error } = useQuery('listQueue', { page }, { pollingInterval: 5000 });
  return (
    <Stack>
      <Title order={1} size="h2">
        Queue
      </Title>
      {error && <Alert color="red">{error.message}</Alert>}
      {!data && <Skeleton height={120} />}
      {data?.total === 0 && <Text c="dimmed">Nothing is waiting.</Text>}
      {data?.items.map((order) => (
        <QueuedOrderCard key={order.id} order={order} />
      ))}
      <Pagination
        total={Math.ceil((data?.total ?? 0) / PAGE_SIZE)}
        value={page}
        onChange={setPage}
        hideWithOnePage
      />
    </Stack>
  );
}
