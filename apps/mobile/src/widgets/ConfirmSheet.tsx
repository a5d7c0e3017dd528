import { toFailure } from '@printshop/client';
import { type ReactElement, useState } from 'react';
import { Button, Notice, Sheet, Text } from '../ui';

interface Props {
  title: string;
  message: string;
  action: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that cannot be undone, and stays open if it fails. */
export function ConfirmSheet({ title, message, action, onConfirm, onClose }: Props): ReactElement {
  const [state, setState] = useState<{ isRunning?: boolean; error?: string }>({});
  function confirm(): void {
    setState({ isRunning: true });
    onConfirm().then(onClose, (error) => setState({ error: toFailure(error).message }));
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" label={action} busy={state.isRunning} onPress={confirm} />
          <Button label="Keep it" onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {state.error !== undefined && <Notice tone="error" message={state.error} />}
    </Sheet>
  );
}
