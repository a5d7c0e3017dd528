import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { Box, type Children, Text } from '../../ui';

/** A heading over a row of amounts. */
export function InkCard({
  amounts,
  children,
}: {
  amounts: Record<string, number>;
  children: Children;
}): ReactElement {
  const entries = Object.entries(amounts);
  return (
    <Box fill="ink" radius="card" pad={24} gap={24}>
      <Box gap={8}>{children}</Box>
      {entries.length > 0 && (
        <Box row wrap gap={32}>
          {entries.map(([label, cents]) => (
            <Box key={label} accessible role="group" aria-label={`${label} ${formatCents(cents)}`}>
              <Text variant="title" tone="onInk" figures>
                {formatCents(cents)}
              </Text>
              <Text variant="caption" tone="onInkSecondary">
                {label}
              </Text>
            </Box>
          ))}
        </Box>
      )}
    </Box>
  );
}
