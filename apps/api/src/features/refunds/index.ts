export { forgetRefundReasons } from './forget-reasons';
export { cancelAndRefund, type RefundRequest, refundItems } from './refund-items';
