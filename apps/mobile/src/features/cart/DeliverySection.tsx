import { formatAddress, type Quote } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { useQuery } from '../../data/api';
import { countOf, formatClock } from '../../data/format';
import { Box, ChoiceRow, Section, Segmented, Text } from '../../ui';
import { promiseWords } from '../../widgets/promise-words';
import { AddressChoice } from './AddressChoice';
import type { Delivery } from './use-delivery';

const WAYS = [
  { value: 'ship', label: 'Ship' },
  { value: 'pickup', label: 'Free pickup' },
] as const;

interface Props {
  delivery: Delivery;
  quote: Quote | undefined;
  hasBlanks: boolean;
}

export function DeliverySection({ delivery, quote, hasBlanks }: Props): ReactElement {
  const shop = useQuery('getShop').data;
  const { request, change } = delivery;
  const { fulfillment } = request;
  const flatCents = shop && Math.min(...shop.flatRates.map((rate) => rate.priceCents));
  return (
    <Section title="Delivery">
      <Segmented
        label="Delivery"
        options={WAYS}
        value={fulfillment}
        onChange={(way) => change({ fulfillment: way })}
      />
      {quote && (
        <Text variant="strong" tone={quote.sameDay ? 'success' : 'text'}>
          {promiseWords({ ...quote, fulfillment })}
        </Text>
      )}
      {fulfillment === 'pickup' && shop && (
        <Text variant="caption" tone="secondary">
          {formatAddress(shop.address)}. Open {formatClock(shop.pickupHours.opens)} to{' '}
          {formatClock(shop.pickupHours.closes)}.
        </Text>
      )}
      {fulfillment === 'ship' && (
        <>
          {!request.addressId && flatCents !== undefined && (
            <Text variant="caption" tone="secondary">
              {hasBlanks
                ? 'Blanks ship at live carrier rates. Add an address to see them.'
                : `Transfers ship anywhere in the US at a flat rate of ${formatCents(flatCents)}.`}
            </Text>
          )}
          <AddressChoice {...delivery} />
          {quote && quote.shippingRates.length > 0 && (
            <Box role="radiogroup" aria-label="Shipping rate" gap={8}>
              <Text variant="label" tone="secondary">
                {hasBlanks ? 'Live carrier rates' : 'Flat rates for transfers'}
              </Text>
              {quote.shippingRates.map(({ id, name, priceCents, deliveryDays }) => (
                <ChoiceRow
                  key={id}
                  label={name}
                  detail={
                    deliveryDays ? `About ${countOf(deliveryDays, 'business day')} in transit` : undefined
                  }
                  price={formatCents(priceCents)}
                  selected={id === quote.shippingRateId}
                  onPress={() => change({ shippingRateId: id })}
                />
              ))}
            </Box>
          )}
        </>
      )}
    </Section>
  );
}
