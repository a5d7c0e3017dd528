import { open } from 'node:fs/promises';
import { PictureError } from '../picture-error';

export type Format = 'png' | 'jpg' | 'webp' | 'tiff' | 'heic' | 'pdf' | 'svg';

/** Room for the license comment or DOCTYPE that can come before an SVG's first tag. */
const HEAD_BYTES = 64 * 1024;

// Each is matched against the file's first bytes, written as hex.
const hex = (ascii: string): string => Buffer.from(ascii, 'latin1').toString('hex');
const signature = (...starts: string[]): RegExp => new RegExp(`^(?:${starts.join('|')})`);
const brand = (name: string): string => `.{8}${hex(`ftyp${name}`)}`;

const ACCEPTED: [RegExp, Format][] = [
  [signature('89504e47'), 'png'],
  [signature('ffd8ff'), 'jpg'],
  [signature(`${hex('RIFF')}.{8}${hex('WEBP')}`), 'webp'],
  [signature('49492[ab]00', '4d4d002[ab]'), 'tiff'],
  [signature(...['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'].map(brand)), 'heic'],
];

const REFUSED: [RegExp, string][] = [
  [
    signature(hex('%!PS'), 'c5d0d3c6'),
    'That is an EPS or older Illustrator file. Export it as a PDF or SVG.',
  ],
  [signature(hex('8BPS')), 'That is a Photoshop file. Export it as a PNG, with transparency on.'],
  [signature(`${hex('RIFF')}.{8}${hex('CDR')}`), 'That is a CorelDRAW file. Export it as a PDF.'],
  [signature(hex('gimp xcf')), 'That is a GIMP file. Export it as a PNG.'],
  [signature(hex('GIF8')), 'That is a GIF. Export it as a PNG.'],
  [signature(brand('avif')), 'That is an AVIF file. Export it as a PNG.'],
  [signature('504b0304'), 'That is a ZIP archive or a document. Export each design as a PNG or PDF.'],
  [/^$/, 'That file is empty. Export it again as a PNG or PDF.'],
];

/** Goes by content alone. */
export async function detectFormat(path: string): Promise<Format> {
  const file = await open(path);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(HEAD_BYTES)).finally(() => file.close());
  const start = buffer.toString('hex', 0, Math.min(16, bytesRead));
  const accepted = ACCEPTED.find(([pattern]) => pattern.test(start));
  if (accepted) return accepted[1];
  const advice = REFUSED.find(([pattern]) => pattern.test(start))?.[1];
  if (!advice) {
    const head = buffer.toString('utf8', 0, bytesRead).trimStart();
    if (/^<(\?xml|!--|!DOCTYPE svg|svg)/.test(head) && /<svg[\s>]/.test(head)) return 'svg';
    // Readers allow a kilobyte of anything before a PDF's header.
    if (head.slice(0, 1024).includes('%PDF-')) return 'pdf';
  }
  throw new PictureError(
    'unsupported_file',
    advice ?? 'That file is not a picture we can print. Export it as a PNG, JPG, PDF or SVG.',
  );
}
