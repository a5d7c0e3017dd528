import { Anchor, Badge, Button, Group, Paper, SegmentedControl, Table, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search, Shirt } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useQuery } from '../api';
import { Empty } from '../parts/Empty';
import { Loaded } from '../parts/Loaded';
import { PageHeader } from '../parts/PageHeader';
import { Pager } from '../parts/Pager';
import { Thumb } from '../parts/Thumb';
import { SOURCE_NAMES, STATUS_LOOKS } from './product-labels';

const STATUSES = ['listed', 'hidden', 'discontinued'] as const;

export default function ProductsPage(): ReactElement {
  const [params, setParams] = useSearchParams();
  const [typed, setTyped] = useState(params.get('q') ?? '');
  const [q] = useDebouncedValue(typed, 200);
  const status = STATUSES.find((known) => known === params.get('status'));
  const page = Number(params.get('page')) || 1;
  const query = useQuery('listOwnedProducts', { q, status, page });
  const change = (changes: Record<string, string>): void =>
    setParams({ ...Object.fromEntries(params), page: '1', ...changes }, { replace: true });

  return (
    <>
      <PageHeader title="Products" note={query.data && `${query.data.total.toLocaleString('en-US')} found`}>
        <Button component={Link} to="/catalog/imports" variant="default">
          Import files
        </Button>
      </PageHeader>
      <Group mb="sm" gap="xs">
        <TextInput
          flex="1 1 240px"
          maw={420}
          type="search"
          aria-label="Find a product"
          placeholder="Name, brand, style number or SKU"
          leftSection={<Search size={16} />}
          value={typed}
          onChange={({ currentTarget: { value } }) => {
            setTyped(value);
            change({ q: value });
          }}
        />
        <SegmentedControl
          aria-label="Status"
          value={status ?? 'all'}
          onChange={(value) => change({ status: value })}
          data={[
            { value: 'all', label: 'All' },
            ...STATUSES.map((value) => ({ value, label: STATUS_LOOKS[value].label })),
          ]}
        />
      </Group>
      <Loaded query={query}>
        {({ items, total }) =>
          total === 0 ? (
            <Empty
              icon={Shirt}
              message={
                q || status
                  ? 'No product matches. Try fewer words, or All.'
                  : 'There are no products yet. Import a catalog file.'
              }
            />
          ) : (
            <>
              <Paper withBorder>
                <Table.ScrollContainer minWidth={640}>
                  <Table
                    highlightOnHover
                    data={{
                      head: ['Product', 'Brand and number', 'Style', 'Source', 'Status'],
                      body: items.map((product) => [
                        <Group key="name" gap="sm" wrap="nowrap">
                          <Thumb url={product.thumbUrl} />
                          <Anchor component={Link} to={`/catalog/products/${product.id}`} size="sm">
                            {product.name}
                          </Anchor>
                        </Group>,
                        `${product.brand} ${product.styleNumber}`,
                        product.style,
                        SOURCE_NAMES[product.source],
                        <Badge key="status" variant="light" color={STATUS_LOOKS[product.status].color}>
                          {STATUS_LOOKS[product.status].label}
                        </Badge>,
                      ]),
                    }}
                  />
                </Table.ScrollContainer>
              </Paper>
              <Pager total={total} page={page} onChange={(next) => change({ page: String(next) })} />
            </>
          )
        }
      </Loaded>
    </>
  );
}
