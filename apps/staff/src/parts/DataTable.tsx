import { Paper, Table } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

/** A plain table on a card, which scrolls sideways in a narrow window. */
export function DataTable({
  head,
  body,
  minWidth = 640,
}: {
  head: string[];
  body: ReactNode[][];
  minWidth?: number;
}): ReactElement {
  return (
    <Paper withBorder>
      <Table.ScrollContainer minWidth={minWidth} type="native" tabIndex={0}>
        <Table data={{ head, body }} tabularNums />
      </Table.ScrollContainer>
    </Paper>
  );
}
