import { toFailure } from '@printshop/client';
import type { CartLine } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { Button, Notice, Sheet, Text } from '../../ui';

interface Props {
  /** `keep` is the side that stays, if one does. */
  onRemove: (keep?: CartLine['kind']) => Promise<unknown>;
  onClose: () => void;
}

export function RemovePairSheet({ onRemove, onClose }: Props): ReactElement {
  const [state, setState] = useState<{ isRunning?: boolean; error?: string }>({});
  function remove(keep?: CartLine['kind']): void {
    setState({ isRunning: true });
    onRemove(keep).then(onClose, (error) => setState({ error: toFailure(error).message }));
  }
  const disabled = state.isRunning;
  return (
    <Sheet
      title="Remove both sides?"
      onClose={onClose}
      footer={
        <>
          <Button
            kind="danger"
            label="Remove blanks and transfers"
            disabled={disabled}
            onPress={() => remove()}
          />
          <Button label="Keep only the blanks" disabled={disabled} onPress={() => remove('blank')} />
          <Button label="Keep only the transfers" disabled={disabled} onPress={() => remove('transfer')} />
        </>
      }
    >
      <Text>These blanks and transfers are paired. What you keep stays in the cart by itself.</Text>
      {state.error !== undefined && <Notice tone="error" message={state.error} />}
    </Sheet>
  );
}
