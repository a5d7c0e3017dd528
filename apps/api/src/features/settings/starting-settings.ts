import type { Finish, GangSize, ShopSettings } from '@printshop/contract';
import { scaleCents } from '@printshop/core';

const sheet = (widthIn: number, heightIn: number, priceCents: number): GangSize => ({
  label: `${widthIn} × ${heightIn} in`,
  widthIn,
  heightIn,
  priceCents,
});

/** A sheet for every foot of length, priced evenly between the listed `[length, cents]` points. */
function sheetsByTheFoot(widthIn: number, points: [number, number][]): GangSize[] {
  return points.flatMap(([toIn, toCents], index) => {
    const [fromIn, fromCents] = points[index - 1] ?? [toIn - 12, toCents];
    const steps = (toIn - fromIn) / 12;
    return Array.from({ length: steps }, (_, step) =>
      sheet(
        widthIn,
        fromIn + 12 * (step + 1),
        Math.round(fromCents + ((toCents - fromCents) * (step + 1)) / steps),
      ),
    );
  });
}

const PRESS_AND_PEEL = 'Press at 300–325 °F for 10–15 seconds, peel, then press again.';
const PRESS_PATCH =
  'Cover with a pressing sheet and press at 300 °F for 20 seconds. Let it cool before wearing.';

function specialty(
  id: string,
  name: string,
  description: string,
  [ratePerSqInCents, minChargeCents, maxWidthIn]: [number, number, number],
  { soldAsSheets, ...more }: Partial<Finish> & { soldAsSheets?: true } = {},
): Finish {
  const sheetPrice = (lengthIn: number): number =>
    scaleCents(ratePerSqInCents * maxWidthIn * lengthIn, { amount: 70, scale: 2 });
  return {
    id,
    type: 'specialty',
    name,
    description,
    ratePerSqInCents,
    minChargeCents,
    maxWidthIn,
    gangSizes: soldAsSheets
      ? [12, 24, 60].map((lengthIn) => sheet(maxWidthIn, lengthIn, sheetPrice(lengthIn)))
      : [],
    filmWidthIn: 24,
    goesOn: 'fabric',
    isPatch: false,
    oneColor: false,
    minLineIn: 0.02,
    leadDays: 0,
    pressing: more.isPatch ? PRESS_PATCH : PRESS_AND_PEEL,
    ...more,
  };
}

const FOIL = { soldAsSheets: true, oneColor: true, minLineIn: 0.04 } as const;

const finishes: Finish[] = [
  specialty('dtf', 'DTF', 'Full-color heat transfers for light and dark fabric.', [3, 100, 22], {
    type: 'dtf',
    gangSizes: sheetsByTheFoot(22, [
      [12, 700],
      [24, 1200],
      [36, 1800],
      [48, 2300],
      [60, 2800],
      [120, 5200],
      [240, 9600],
    ]),
  }),
  specialty(
    'uvdtf',
    'UV-DTF',
    'Peel-and-stick transfers for drinkware, glass, acrylic and more.',
    [8, 100, 11],
    {
      type: 'uvdtf',
      gangSizes: [sheet(11, 12, 900), sheet(11, 24, 1600), sheet(11, 60, 3600), sheet(11, 120, 6600)],
      filmWidthIn: 12,
      goesOn: 'hardGoods',
      pressing: 'No heat. Clean the surface, rub the transfer down, then peel the film.',
    },
  ),
  specialty('crystal-white', 'Crystal white', 'A bright white with a fine sparkle.', [5, 125, 22], {
    soldAsSheets: true,
  }),
  specialty('glow', 'Glow in the dark', 'Charges in daylight and glows at night.', [6, 150, 11], {
    soldAsSheets: true,
  }),
  specialty('gold-foil', 'Gold foil', 'Mirror-bright metal in one color.', [7, 150, 11], FOIL),
  specialty('silver-foil', 'Silver foil', 'Mirror-bright metal in one color.', [7, 150, 11], FOIL),
  specialty('faux-embroidery', 'Faux embroidery', 'The look of stitching, with no digitizing.', [9, 175, 11]),
  specialty('puff', '3D puff', 'Rises under the press. Best for bold shapes.', [12, 200, 11], {
    minLineIn: 0.08,
  }),
  specialty('raised-uv-patch', 'Raised UV patch', 'A glossy, raised patch for caps and bags.', [25, 250, 5], {
    isPatch: true,
    filmWidthIn: 12,
  }),
  specialty('leatherette-patch', 'Leatherette patch', 'An engraved look in one color.', [35, 300, 4], {
    isPatch: true,
    oneColor: true,
  }),
  specialty('luxury-branding', 'Luxury branding', 'Fine, raised marks for labels and logos.', [30, 250, 5]),
];

/** What a new shop starts with. Its owner changes them in the back office. */
export const STARTING_SETTINGS: Omit<ShopSettings, 'confirmed'> = {
  name: 'Proof & Press',
  logo: null,
  address: { name: 'Proof & Press', line1: '100 Printers Row', city: 'Columbus', state: 'OH', zip: '43215' },
  pickupHours: { opens: '09:00', closes: '17:00' },
  carrierPickup: '17:30',
  calendar: { timeZone: 'America/New_York', cutoff: '15:00', closedDates: [] },
  finishes,
  breaks: [
    { minQuantity: 15, percentOff: 10 },
    { minQuantity: 50, percentOff: 15 },
    { minQuantity: 100, percentOff: 20 },
    { minQuantity: 250, percentOff: 25 },
  ],
  handling: { feeCents: 250, vipWaivedFromCents: 2500 },
  flatRates: [
    { id: 'flat', name: 'Flat rate', priceCents: 799, deliveryDays: 5 },
    { id: 'flat-two-day', name: '2-day', priceCents: 1999, deliveryDays: 2 },
    { id: 'flat-overnight', name: 'Overnight', priceCents: 3999, deliveryDays: 1 },
  ],
  vipTiers: [
    { id: 'vip-5', name: 'VIP', percentOff: 5, monthlyCents: 900 },
    { id: 'vip-10', name: 'VIP Pro', percentOff: 10, monthlyCents: 1900 },
  ],
  cashbackPercent: 2,
  placements: [
    { id: 'front', name: 'Front', widthIn: 11 },
    { id: 'back', name: 'Full back', widthIn: 12 },
    { id: 'left-chest', name: 'Left chest', widthIn: 3.5 },
    { id: 'sleeve', name: 'Sleeve', widthIn: 3 },
    { id: 'neck', name: 'Neck label', widthIn: 2.5 },
    { id: 'front-plus', name: 'Front, 2XL and up', widthIn: 12 },
    { id: 'front-youth', name: 'Youth front', widthIn: 8.5 },
    { id: 'front-toddler', name: 'Toddler front', widthIn: 6 },
    { id: 'front-infant', name: 'Infant front', widthIn: 4.5 },
    { id: 'left-chest-youth', name: 'Youth left chest', widthIn: 3 },
  ],
  pressing: { firstCents: 300, furtherCents: 200, leadDays: 2 },
  supplierLeadDays: 2,
  largeOrder: { overTransfers: 1000, overSheetIn: 1200, leadDays: 1 },
  taxTable: [{ state: 'OH', ratePercent: 8, taxesShipping: true, taxesClothing: true }],
  quoteMinutes: 15,
  holdMinutes: 15,
  completeAfterDays: 7,
  declinesPerHour: 5,
};
