import type { PostalAddress, ShopSettings } from '@printshop/contract';

export interface TaxRequest {
  address: PostalAddress;
  /** Line totals after the discount. */
  lines: { amountCents: number; isClothing: boolean }[];
  /** Shipping and handling. */
  feesCents: number;
  table: ShopSettings['taxTable'];
}

export interface Tax {
  lineTaxCents: number[];
  feesTaxCents: number;
}

export interface TaxProvider {
  calculate(request: TaxRequest): Promise<Tax>;
}
