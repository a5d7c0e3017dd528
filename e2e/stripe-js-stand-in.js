// Stands in for Stripe.js, as far as its React library and the app use it.
window.Stripe = () => ({
  createToken() {},
  createPaymentMethod() {},
  confirmCardPayment() {},
  elements({ clientSecret }) {
    const input = Object.assign(document.createElement('input'), { ariaLabel: 'Stand-in card' });
    const element = {
      mount: (node) => node.append(input),
      on: (event, listener) => event === 'ready' && setTimeout(listener),
      off() {},
      update() {},
      destroy: () => input.remove(),
    };
    return { clientSecret, input, create: () => element, update() {} };
  },
  async confirmPayment({ elements }) {
    const status = await window.payAtStripe(elements.clientSecret, elements.input.value);
    return status === 'succeeded'
      ? {}
      : { error: { type: 'card_error', message: 'Your card was declined.' } };
  },
});
