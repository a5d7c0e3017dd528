import type {
  CartLine,
  CertificateDetails,
  Finding,
  PostalAddress,
  ShippingRate,
  TradeTerms,
} from '@printshop/contract';
import type { Fulfillment, Position, SizeIn, Totals } from '@printshop/core';

// The shapes that quotes, checkouts and orders store as JSON. Changing one takes a migration.

export interface PlannedPiece extends SizeIn {
  artworkId: string;
}

/** What one copy of a line prints as. The size is the print file's. */
export type PrintPlan =
  | ({ layout: 'whole' } & PlannedPiece)
  | ({ layout: 'repeat'; piece: PlannedPiece } & SizeIn)
  | ({ layout: 'placed'; pieces: (PlannedPiece & { positions: Position[] })[] } & SizeIn);

export type AcceptedWarning = Pick<Finding, 'code' | 'title'> & { artworkId: string };

/** A priced line: what the customer is shown, and what the shop needs to make and ship it. */
export interface SaleLine {
  shown: Omit<CartLine, 'thumbUrl' | 'problems'>;
  /** A file's key, or an address when it starts with a slash or a scheme. */
  thumb: string | null;
  finishId: string | null;
  print: PrintPlan | null;
  artworkIds: string[];
  /** What preflight found at the ordered size. Absent on a blank. */
  acceptedWarnings?: AcceptedWarning[];
  leadDays: number;
  /** Of the whole line. */
  weightOz: number;
  isClothing: boolean;
}

export interface TaxedLine extends SaleLine {
  discountCents: number;
  taxCents: number;
}

export type CertificateCopy = CertificateDetails;

/** Everything that a customer agrees to by paying. */
export interface Sale extends TradeTerms {
  lines: TaxedLine[];
  totals: Totals;
  fulfillment: Fulfillment;
  addressId: string | null;
  address: PostalAddress | null;
  rate: ShippingRate | null;
  /** The tax on shipping and handling, which is refunded with them. */
  feesTaxCents: number;
  taxBasis: { state: string; zip: string; certificate: CertificateCopy | null; calculationId: string | null };
  quotedShipDate: string;
  leadDays: number;
  priority: boolean;
  cashbackPercent: number;
}
