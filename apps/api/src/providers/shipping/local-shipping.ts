import type { Shipment, ShippingProvider } from './shipping-provider';

const SERVICES = [
  { id: 'ground', name: 'Ground', baseCents: 640, perPoundCents: 38, perZoneCents: 45, days: null },
  { id: 'two-day', name: '2-day', baseCents: 1450, perPoundCents: 115, perZoneCents: 130, days: 2 },
  { id: 'overnight', name: 'Overnight', baseCents: 2950, perPoundCents: 210, perZoneCents: 260, days: 1 },
];
const FAR_STATES = ['AK', 'HI', 'PR', 'VI', 'GU', 'AA', 'AE', 'AP'];

/** From 1 to 8. ZIP codes rise from east to west, so their difference stands in for distance. */
function zone({ from, to }: Shipment): number {
  if (FAR_STATES.includes(to.state)) return 8;
  const apart = Math.abs(Number(from.zip.slice(0, 3)) - Number(to.zip.slice(0, 3)));
  return Math.min(7, 1 + Math.ceil(apart / 100));
}

export const localShipping: ShippingProvider = {
  async rates(shipment) {
    const zones = zone(shipment);
    const pounds = Math.max(1, Math.ceil(shipment.weightOz / 16));
    return SERVICES.map(({ id, name, baseCents, perPoundCents, perZoneCents, days }) => ({
      id,
      name,
      priceCents: baseCents + perZoneCents * zones + Math.round(perPoundCents * pounds * (1 + zones / 4)),
      deliveryDays: days ?? 1 + Math.ceil(zones / 2),
    }));
  },
};
