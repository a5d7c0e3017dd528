export { dismissPaymentAlert, listPaymentAlerts, type PaymentAlert, raiseAlert } from './alerts';
export { cardRefundJob, refundCard, retryPaymentAlert } from './refund-card';
