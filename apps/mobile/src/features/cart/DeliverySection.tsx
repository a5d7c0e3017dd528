import { type Address, formatAddress, type Quote, type QuoteRequest } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useQuery } from '../../data/api';
import { countOf, formatClock, formatShopDay } from '../../data/format';
import { Box, Button, ChoiceRow, Section, Segmented, Text } from '../../ui';
import { AddressSheet } from '../../widgets/AddressSheet';

const WAYS = [
  { value: 'ship', label: 'Ship' },
  { value: 'pickup', label: 'Free pickup' },
] as const;

interface Props {
  request: QuoteRequest;
  addresses: Address[];
  quote: Quote | undefined;
  onChange: (changes: Partial<QuoteRequest>) => void;
}

export function DeliverySection({ request, addresses, quote, onChange }: Props): ReactElement {
  const shop = useQuery('getShop').data;
  const [isAdding, setAdding] = useState(false);
  const isPickup = request.fulfillment === 'pickup';
  function choose({ id }: Address): void {
    setAdding(false);
    onChange({ addressId: id, shippingRateId: null });
  }
  return (
    <Section title="Delivery">
      <Segmented
        label="Delivery"
        options={WAYS}
        value={request.fulfillment}
        onChange={(fulfillment) => onChange({ fulfillment })}
      />
      {quote && (
        <Text variant="strong" tone={quote.sameDay ? 'success' : 'text'}>
          {isPickup ? 'Ready' : 'Ships'} {quote.sameDay ? 'today, ' : ''}
          {formatShopDay(quote.shipDate)}
        </Text>
      )}
      {isPickup && shop && (
        <Text variant="caption" tone="secondary">
          {formatAddress(shop.address)}. Open {formatClock(shop.pickupHours.opens)} to{' '}
          {formatClock(shop.pickupHours.closes)}.
        </Text>
      )}
      {!isPickup && (
        <>
          <Box role="radiogroup" aria-label="Address" gap={8}>
            {addresses.map((address) => (
              <ChoiceRow
                key={address.id}
                label={address.name}
                detail={formatAddress(address)}
                selected={address.id === request.addressId}
                onPress={() => choose(address)}
              />
            ))}
          </Box>
          <Button
            kind={addresses.length > 0 ? 'quiet' : 'secondary'}
            icon={Plus}
            label="Add an address"
            onPress={() => setAdding(true)}
          />
          <Box role="radiogroup" aria-label="Shipping rate" gap={8}>
            {quote?.shippingRates.map(({ id, name, priceCents, deliveryDays }) => (
              <ChoiceRow
                key={id}
                label={name}
                detail={
                  deliveryDays ? `About ${countOf(deliveryDays, 'business day')} in transit` : undefined
                }
                price={formatCents(priceCents)}
                selected={id === quote.shippingRateId}
                onPress={() => onChange({ shippingRateId: id })}
              />
            ))}
          </Box>
        </>
      )}
      {isAdding && <AddressSheet onSaved={choose} onClose={() => setAdding(false)} />}
    </Section>
  );
}
