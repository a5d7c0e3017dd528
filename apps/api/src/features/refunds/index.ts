export { cancelAndRefund, type RefundRequest, refundItems } from './refund-items';
