export * from './finished-sheet';
export * from './inches';
export * from './money';
export * from './order-state';
export * from './refund-shares';
export * from './repeat-on-sheet';
export * from './totals';
export * from './transfer-price';
