import {
  Alert,
  Button,
  Group,
  NumberInput,
  Paper,
  Stack,
  Switch,
  Table,
  Text,
  TextInput,
} from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { OwnedProduct } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import { type FormEvent, type ReactElement, useState } from 'react';
import { useParams } from 'react-router';
import { useAction, useQuery } from '../api';
import { Loaded } from '../parts/Loaded';
import { PageHeader } from '../parts/PageHeader';
import { Thumb } from '../parts/Thumb';
import { SOURCE_NAMES, STATUS_LOOKS } from './product-labels';

/** As typed: a field that is empty or half written holds text. */
interface VariantEdit {
  price?: number | string;
  stock?: number | string;
}

interface Edits {
  name?: string;
  hidden?: boolean;
  bySku: Record<string, VariantEdit>;
}

const toCents = (dollars: number | string): number => Math.round(Number(dollars) * 100);

interface RowProps {
  variant: OwnedProduct['variants'][number];
  edit: VariantEdit | undefined;
  onChange: (edit: VariantEdit) => void;
}

function VariantRow({ variant, edit, onChange }: RowProps): ReactElement {
  const { sku, color, size, filePriceCents, held } = variant;
  const price = edit?.price ?? variant.priceCents / 100;
  const notes = [
    variant.discontinued && 'Discontinued',
    variant.atSupplier && 'At the supplier',
    held > 0 && `${held} held by checkouts`,
  ];
  const field = { size: 'xs', w: 104, hideControls: true, allowNegative: false };
  return (
    <Table.Tr>
      <Table.Td>{[color, size].filter(Boolean).join(' · ')}</Table.Td>
      <Table.Td>{sku}</Table.Td>
      <Table.Td>
        <Group gap={4} wrap="nowrap">
          <NumberInput
            {...field}
            aria-label={`Price of ${sku}`}
            prefix="$"
            decimalScale={2}
            fixedDecimalScale
            value={price}
            error={toCents(price) < 1 && 'Enter a price.'}
            onValueChange={({ value }, { source }) => source === 'event' && onChange({ price: value })}
          />
          {filePriceCents !== null && filePriceCents !== toCents(price) && (
            <Button
              size="compact-xs"
              variant="subtle"
              onClick={() => onChange({ price: filePriceCents / 100 })}
            >
              Use the file's {formatCents(filePriceCents)}
            </Button>
          )}
        </Group>
      </Table.Td>
      <Table.Td>
        <NumberInput
          {...field}
          aria-label={`Stock of ${sku}`}
          placeholder="Not counted"
          allowDecimal={false}
          value={edit?.stock ?? variant.stock ?? ''}
          onValueChange={({ value }, { source }) => source === 'event' && onChange({ stock: value })}
        />
      </Table.Td>
      <Table.Td c="dimmed">{notes.filter(Boolean).join(' · ')}</Table.Td>
    </Table.Tr>
  );
}

/** Sends only what was typed, so a sale made meanwhile is not undone. */
function ProductForm({ product }: { product: OwnedProduct }): ReactElement {
  const [edits, setEdits] = useState<Edits>();
  const [edit, { isRunning, error }] = useAction('editProduct');
  const change = (changes: Partial<Edits>): void => setEdits({ bySku: {}, ...edits, ...changes });

  function save(event: FormEvent): void {
    event.preventDefault();
    if (!edits) return;
    const variants = Object.entries(edits.bySku).map(([sku, { price, stock }]) => ({
      sku,
      ...(price !== undefined && { priceCents: toCents(price) }),
      ...(stock !== undefined && { stock: stock === '' ? null : Number(stock) }),
    }));
    edit({ id: product.id, name: edits.name, hidden: edits.hidden, variants }).then(
      () => {
        setEdits(undefined);
        notifications.show({ message: 'Saved. Imports keep these edits.' });
      },
      () => undefined,
    );
  }

  const name = edits?.name ?? product.name;
  return (
    <form onSubmit={save}>
      <PageHeader
        title={`${product.brand} ${product.styleNumber}`}
        note={`${SOURCE_NAMES[product.source]} · ${STATUS_LOOKS[product.status].label}`}
      >
        <Button type="submit" disabled={!edits} loading={isRunning}>
          Save changes
        </Button>
      </PageHeader>
      <Stack>
        {error && !error.fields?.name && <Alert color="red">{error.message}</Alert>}
        <Paper withBorder p="md">
          <Group align="flex-start">
            <Thumb url={product.thumbUrl} size={96} />
            <Stack gap="sm" flex="1 1 200px" maw={560}>
              <TextInput
                label="Name"
                description={
                  product.fileName && product.fileName !== name
                    ? `The file calls it “${product.fileName}”.`
                    : undefined
                }
                value={name}
                error={error?.fields?.name}
                onChange={(event) => change({ name: event.currentTarget.value })}
              />
              <Switch
                label="Show in the shop"
                checked={!(edits?.hidden ?? product.hidden)}
                onChange={(event) => change({ hidden: !event.currentTarget.checked })}
              />
            </Stack>
          </Group>
        </Paper>
        <Paper withBorder>
          <Table.ScrollContainer minWidth={680}>
            <Table>
              <Table.Thead>
                <Table.Tr>
                  {['Color and size', 'SKU', 'Price', 'Stock', 'Notes'].map((heading) => (
                    <Table.Th key={heading}>{heading}</Table.Th>
                  ))}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {product.variants.map((variant) => (
                  <VariantRow
                    key={variant.sku}
                    variant={variant}
                    edit={edits?.bySku[variant.sku]}
                    onChange={(typed) =>
                      change({
                        bySku: { ...edits?.bySku, [variant.sku]: { ...edits?.bySku[variant.sku], ...typed } },
                      })
                    }
                  />
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
        </Paper>
        <Text size="sm" c="dimmed">
          Your name and prices stay through every import. Your stock count stays until a file gives a new one.
        </Text>
      </Stack>
    </form>
  );
}

export default function ProductPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useQuery('getOwnedProduct', { id });
  return (
    <Loaded query={{ ...query, data: query.currentData }}>
      {(product) => <ProductForm key={product.id} product={product} />}
    </Loaded>
  );
}
