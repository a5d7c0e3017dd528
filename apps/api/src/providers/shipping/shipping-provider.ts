import type { PostalAddress, ShippingRate } from '@printshop/contract';

export interface Shipment {
  from: PostalAddress;
  to: PostalAddress;
  weightOz: number;
}

export interface ShippingProvider {
  /** A rate's id names its service, so it stays the same from one quote to the next. */
  rates(shipment: Shipment): Promise<ShippingRate[]>;
}
