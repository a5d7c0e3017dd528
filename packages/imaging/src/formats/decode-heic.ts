import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { openRaster } from '../raster';

/** A PNG's signature and header chunk. */
const PNG_HEADER_BYTES = 33;
/** A color box that names Display P3's primaries (12 in ITU-T H.273) in place of holding a profile. */
const NAMES_P3 = Buffer.from('colrnclx\0\x0c', 'latin1');

/** Labels a PNG's pixels with a profile. sharp can only convert to one. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(profile)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(body.length - 4);
  checksum.writeUInt32BE(crc32(body));
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    length,
    body,
    checksum,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

async function displayP3(): Promise<Buffer | undefined> {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp reads a HEIC's profile but not its pixels, and libheif gives upright pixels but no profile. */
export async function decodeHeic(path: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const buffer = await readFile(path);
  const { icc, hasAlpha } = await sharp(path).metadata();
  const { data, width, height } = await decode({ buffer });
  const decoded = openRaster({ data: new Uint8Array(data.buffer), width, height });
  const pixels = hasAlpha ? decoded : decoded.removeAlpha();
  const profile = icc ?? (buffer.includes(NAMES_P3) ? await displayP3() : undefined);
  return profile ? sharp(withProfile(await pixels.png({ compressionLevel: 0 }).toBuffer(), profile)) : pixels;
}
