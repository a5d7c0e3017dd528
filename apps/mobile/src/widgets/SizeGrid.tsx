import { type CatalogVariant, MAX_QUANTITY } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { Box, Card, Divider, Stepper, Text } from '../ui';

const LOW_STOCK = 12;

/** Units by SKU. */
export type Quantities = Record<string, number>;

/** The most of a variant that can still be added, given what the cart holds. */
export const roomFor = ({ sku, stock }: CatalogVariant, inCart: Quantities): number =>
  Math.max(0, Math.min(stock ?? MAX_QUANTITY, MAX_QUANTITY) - (inCart[sku] ?? 0));

function describeStock({ stock }: CatalogVariant): string {
  if (stock === null) return 'Available';
  if (stock === 0) return 'Out of stock';
  return stock <= LOW_STOCK ? `Only ${stock} left` : `${stock.toLocaleString('en-US')} in stock`;
}

interface Props {
  /** Of one color, in the order to show them. */
  variants: CatalogVariant[];
  quantities: Quantities;
  /** Counts against the stock. */
  inCart?: Quantities;
  onChange: (sku: string, quantity: number) => void;
}

/** A row for each size, with its price, stock and quantity. No quantity can pass the stock. */
export function SizeGrid({ variants, quantities, inCart = {}, onChange }: Props): ReactElement {
  return (
    <Card pad={0} gap={0}>
      {variants.map((variant, position) => {
        const { sku, size, priceCents, stock } = variant;
        const room = roomFor(variant, inCart);
        const isLow = stock !== null && stock > 0 && stock <= LOW_STOCK;
        return (
          <Box key={sku}>
            {position > 0 && <Divider />}
            <Box row wrap gap={8} padY={8} style={{ paddingLeft: 16, paddingRight: 8 }}>
              <Box grow style={{ minWidth: 110 }}>
                <Box row wrap style={{ columnGap: 12 }}>
                  <Text variant="heading" tone={stock === 0 ? 'secondary' : 'text'} style={{ minWidth: 36 }}>
                    {size}
                  </Text>
                  <Text figures tone={stock === 0 ? 'secondary' : 'text'}>
                    {formatCents(priceCents)}
                  </Text>
                </Box>
                <Text variant="caption" tone={isLow ? 'warning' : 'secondary'} figures>
                  {describeStock(variant)}
                  {inCart[sku] ? ` · ${inCart[sku]} in cart` : ''}
                </Text>
              </Box>
              <Stepper
                label={`Quantity, ${size}`}
                min={0}
                max={room}
                disabled={room === 0}
                value={Math.min(quantities[sku] ?? 0, room)}
                onChange={(quantity) => onChange(sku, quantity)}
              />
            </Box>
          </Box>
        );
      })}
    </Card>
  );
}
