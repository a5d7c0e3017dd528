import type { Failure } from '@printshop/client';
import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { Box, Button, Notice, Text } from '../ui';

interface Props {
  /** Undefined while there is nothing that can be ordered. */
  totalCents: number | undefined;
  detail: string;
  label?: string;
  disabled?: boolean;
  state: { isRunning: boolean; error: Failure | undefined };
  /** A failure is shown through `state`. */
  onOrder: () => Promise<void>;
}

/** A screen's footer: the price, and the button that puts it in the cart. */
export function OrderBar({
  totalCents,
  detail,
  label = 'Add to cart',
  disabled,
  state,
  onOrder,
}: Props): ReactElement {
  return (
    <>
      {state.error && <Notice tone="error" message={state.error.message} />}
      <Box row wrap gap={12}>
        <Box grow aria-live="polite" style={{ minWidth: 150 }}>
          <Text variant="title" figures testID="order-total">
            {totalCents === undefined ? '—' : formatCents(totalCents)}
          </Text>
          <Text variant="caption" tone="secondary" figures numberOfLines={2}>
            {detail}
          </Text>
        </Box>
        <Button
          kind="primary"
          label={label}
          disabled={disabled || totalCents === undefined}
          busy={state.isRunning}
          onPress={() => onOrder().catch(() => undefined)}
        />
      </Box>
    </>
  );
}
