import { toFailure } from '@printshop/client';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentType, type ReactElement, useState } from 'react';
import type { CardFieldsProps, CardOutcome } from '../../platform/stripe-types';
import { Button, Notice, Sheet, Skeleton, Text } from '../../ui';

interface Props extends Pick<CardFieldsProps, 'keys' | 'look'> {
  Fields: ComponentType<CardFieldsProps>;
  note: string;
  action: string;
  /** A rejection is shown in the sheet, which stays open for another card. */
  onPay: (submit: () => Promise<CardOutcome>) => Promise<void>;
  onClose: () => void;
}

const NOT_LOADED = "The card form didn't load. Check your connection or ad blocker, then open it again.";

/** Stripe's fields in a browser. What is typed into them goes to Stripe alone. */
export function StripeCardSheet({ Fields, keys, look, note, action, onPay, onClose }: Props): ReactElement {
  const [fields, setFields] = useState<{ submit(): Promise<CardOutcome> }>();
  const [{ isPaying, error }, setState] = useState<{ isPaying?: boolean; error?: string }>({});
  function pay(): void {
    if (!fields) return;
    setState({ isPaying: true });
    onPay(fields.submit).catch((failure) => setState({ error: toFailure(failure).message }));
  }
  return (
    <Sheet
      title="Pay by card"
      onClose={onClose}
      holdsInput
      footer={
        <>
          {error !== undefined && <Notice tone="error" message={error} />}
          <Button
            kind="primary"
            icon={Lock}
            label={action}
            disabled={!fields}
            busy={isPaying}
            onPress={pay}
          />
        </>
      }
    >
      <Text tone="secondary">{note}</Text>
      {!fields && error === undefined && <Skeleton heights={[56, 56]} />}
      <Fields
        keys={keys}
        look={look}
        onReady={setFields}
        onLoadError={() => setState({ error: NOT_LOADED })}
      />
    </Sheet>
  );
}
