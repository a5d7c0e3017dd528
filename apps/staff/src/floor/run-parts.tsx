import { Progress } from '@mantine/core';
import type { PrintRun } from '@printshop/contract';
import type { ReactElement } from 'react';
import { KeyButton } from '../parts/KeyButton';
import { Tag } from '../parts/Tag';
import { useMoves } from './use-moves';

export const formatFilm = (lengthIn: number): string =>
  lengthIn < 120 ? `${lengthIn.toFixed(1)} in` : `${(lengthIn / 12).toFixed(1)} ft`;

export function RunStatus({ run }: { run: PrintRun }): ReactElement {
  if (run.status === 'running')
    return (
      <Progress
        w={120}
        color="var(--measure)"
        animated
        value={5 + run.progress * 95}
        aria-label="Making the run"
      />
    );
  if (run.status === 'failed') return <Tag tone="error">Not made</Tag>;
  if (run.printingItemIds.length === 0) return <Tag>Printed</Tag>;
  return run.fetchedAt ? <Tag tone="measure">At the printer</Tag> : <Tag tone="success">Ready to print</Tag>;
}

export function MarkPrinted({ run, shortcut }: { run: PrintRun; shortcut?: string }): ReactElement | null {
  const { move } = useMoves();
  if (run.status !== 'done' || run.printingItemIds.length === 0) return null;
  return (
    <KeyButton shortcut={shortcut} onPress={() => move(run.printingItemIds, 'printed')}>
      Mark printed
    </KeyButton>
  );
}
