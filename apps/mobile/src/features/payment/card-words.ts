import type { SavedCard } from '@printshop/contract';

export const cardName = ({ brand, last4 }: SavedCard): string =>
  `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ending in ${last4}`;

export const cardExpiry = ({ expiryMonth, expiryYear }: SavedCard): string =>
  `Expires ${String(expiryMonth).padStart(2, '0')}/${expiryYear % 100}`;
