import { Elements, PaymentElement, useElements, useStripe } from '@stripe/react-stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { type ReactElement, useState } from 'react';
import type { CardFieldsProps, CardOutcome, StripeOnDevice } from './stripe-types';

function Payment({ onReady, onLoadError }: CardFieldsProps): ReactElement {
  const sdk = useStripe();
  const elements = useElements();
  async function submit(): Promise<CardOutcome> {
    if (!sdk || !elements) return { is: 'dismissed' };
    const confirmParams = { return_url: location.href };
    const { error } = await sdk.confirmPayment({ elements, confirmParams, redirect: 'if_required' });
    if (!error || error.type === 'api_connection_error' || error.type === 'api_error') return { is: 'sent' };
    return { is: 'refused', message: error.message ?? 'That card did not work. Try another.' };
  }
  return <PaymentElement onReady={() => onReady({ submit })} onLoadError={onLoadError} />;
}

function Fields(props: CardFieldsProps): ReactElement {
  const { keys, look, onLoadError } = props;
  const [sdk] = useState(() =>
    loadStripe(keys.publishableKey).catch(() => {
      onLoadError();
      return null;
    }),
  );
  const { action, surface, text, secondary, error } = look.colors;
  const variables = {
    colorPrimary: action,
    colorBackground: surface,
    colorText: text,
    colorTextSecondary: secondary,
    colorDanger: error,
    borderRadius: '12px',
  };
  const options = {
    clientSecret: keys.clientSecret,
    customerSessionClientSecret: keys.customerSessionSecret,
    appearance: { theme: look.isDark ? 'night' : 'stripe', variables },
  } as const;
  return (
    <Elements stripe={sdk} options={options}>
      <Payment {...props} />
    </Elements>
  );
}

export const stripe: StripeOnDevice = {
  async authenticate({ publishableKey, clientSecret }) {
    await (await loadStripe(publishableKey))?.handleNextAction({ clientSecret });
  },
  Fields,
};
