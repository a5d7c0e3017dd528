import { formatAddress, type PostalAddress } from '@printshop/contract';
import type { BoughtLabel, Shipment } from './shipping-provider';

const asText = (text: string): string => text.replace(/[<>&]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const line = (text: string, y: number, size: number, weight = 400): string =>
  `<text x="70" y="${y}" font-size="${size}" font-weight="${weight}">${asText(text)}</text>`;

function block({ name, ...place }: PostalAddress, top: number, size: number): string {
  const lines = [name, place.line1, place.line2, formatAddress({ ...place, line1: '', line2: '' })];
  return lines
    .flatMap((text) => text || [])
    .map((text, index) => line(text.toUpperCase(), top + index * size * 1.3, size, index === 0 ? 700 : 400))
    .join('');
}

/** A 4 × 6 in label at 300 DPI that no carrier accepts. */
export async function drawTestLabel(
  { from, to, parcel }: Shipment,
  { service, trackingNumber }: Pick<BoughtLabel, 'service' | 'trackingNumber'>,
): Promise<Uint8Array> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1800" font-family="sans-serif">
    <rect width="1200" height="1800" fill="#fff"/>
    <path d="M30 30H1170V1770H30ZM30 260H1170M30 600H1170M30 1250H1170" fill="none" stroke="#000" stroke-width="8"/>
    ${line(service.toUpperCase(), 180, 100, 700)}${block(from, 340, 40)}
    ${line('SHIP TO', 700, 40)}${block(to, 820, 60)}
    ${line(`${parcel.weightOz} OZ · ${parcel.lengthIn} × ${parcel.widthIn} × ${parcel.heightIn} IN`, 1190, 40)}
    ${line(trackingNumber, 1440, 84, 700)}${line('TEST LABEL · NOT FOR MAILING', 1640, 56, 700)}
  </svg>`;
  return sharp(Buffer.from(svg)).withDensity(300).png({ palette: true, colors: 4 }).toBuffer();
}
