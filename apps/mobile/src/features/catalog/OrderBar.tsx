import { formatCents, sum } from '@printshop/core';
import type { ReactElement } from 'react';
import { countOf } from '../../data/format';
import { useNavigate } from '../../data/navigation';
import { useIsSignedIn } from '../../data/session';
import { Box, Button, Notice, Text } from '../../ui';
import type { BlankOrder } from './use-blank-order';

export function OrderBar({
  order: { picks, addToCart, isAdding, error },
}: {
  order: BlankOrder;
}): ReactElement {
  const navigation = useNavigate();
  const isSignedIn = useIsSignedIn();
  const pieces = sum(picks.map(({ quantity }) => quantity));
  const colorCount = new Set(picks.map(({ variant }) => variant.color)).size;

  async function add(): Promise<void> {
    if (!isSignedIn) return navigation.navigate('SignIn');
    await addToCart();
    navigation.navigate('Cart', undefined, { pop: true });
  }

  return (
    <>
      {error && <Notice tone="error" message={error.message} />}
      <Box row wrap gap={12}>
        <Box grow aria-live="polite" style={{ minWidth: 140 }}>
          <Text variant="title" figures testID="blanks-total">
            {formatCents(sum(picks.map(({ variant, quantity }) => variant.priceCents * quantity)))}
          </Text>
          <Text variant="caption" tone="secondary" figures>
            {pieces === 0 ? 'Enter a quantity to order' : countOf(pieces, 'piece')}
            {colorCount > 1 ? ` in ${colorCount} colors` : ''}
          </Text>
        </Box>
        <Button
          kind="primary"
          label="Add to cart"
          disabled={pieces === 0 && !isAdding}
          busy={isAdding}
          onPress={() => add().catch(() => undefined)}
        />
      </Box>
    </>
  );
}
