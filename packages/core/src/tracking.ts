const CARRIERS = [
  { name: 'UPS', number: /^1Z[A-Z\d]{16}$/, page: 'https://www.ups.com/track?tracknum=' },
  {
    name: 'USPS',
    number: /^(9\d{19,25}|[A-Z]{2}\d{9}US)$/,
    page: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
  },
  { name: 'FedEx', number: /^(\d{12}|\d{15})$/, page: 'https://www.fedex.com/fedextrack/?trknbr=' },
];

/** The carrier's own page where the number's shape tells which, and otherwise a page that asks them all. */
export function trackingPage(trackingNumber: string): { carrier?: string; url: string } {
  const number = trackingNumber.replace(/\s/g, '').toUpperCase();
  const carrier = CARRIERS.find((known) => known.number.test(number));
  return {
    carrier: carrier?.name,
    url: (carrier?.page ?? 'https://t.17track.net/en#nums=') + encodeURIComponent(number),
  };
}
