import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { reportFailure } from '../api';

let last: { toastId: string; undo: () => Promise<unknown> } | undefined;

export function undoLastMove(): void {
  if (!last) return;
  const { toastId, undo } = last;
  last = undefined;
  notifications.hide(toastId);
  undo().then(
    () => notifications.show({ color: 'gray', message: 'Undone.', autoClose: 2000 }),
    reportFailure,
  );
}

/** Says what was done. Until the next move, Z takes it back. */
export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  if (last) notifications.hide(last.toastId);
  const toastId = notifications.show({
    color: 'teal',
    autoClose: 8000,
    message: (
      <Group justify="space-between" wrap="nowrap" c="var(--mantine-color-text)">
        {message}
        <Button size="compact-xs" variant="default" flex="none" onClick={undoLastMove}>
          Undo
        </Button>
      </Group>
    ),
  });
  last = { toastId, undo };
}
