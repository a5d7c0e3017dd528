import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { PRINT_DPI, SHEET_GAP_IN, type SizeIn } from '@printshop/core';
import type { SheetPiece } from '@printshop/imaging';
import { inArray } from 'drizzle-orm';
import { found } from '../../api-error';
import { artworks } from '../../db/schema/artwork';
import type { StoredRunFile } from '../../db/schema/production';
import type { Shop } from '../../shop';
import { printSource } from '../artwork';
import { withScratch } from '../files';
import type { OrderRow } from '../orders';
import { type FilmFile, LABEL_HEIGHT_IN, type Strip } from './lay-out-film';
import type { PlacedPiece } from './print-plan';

/** 30 pixels to the inch. */
const PREVIEW_SCALE = 0.1;
/** A piece longer than this needs more pixels in the preview than its thumbnail has. */
const THUMB_COVERS_IN = 12;
const WRITE_LIMIT = { timeLimitMs: 600_000 };

/** The strip may go out in a blind parcel, so it names neither the shop nor the customer. */
function labelWords({ order, pieces, part, parts }: Strip<OrderRow>): string {
  return [
    order.number,
    `${pieces} ${pieces === 1 ? 'PC' : 'PCS'}`,
    `${order.fulfillment.toUpperCase()} ${order.shipDate.slice(5).replace('-', '/')}`,
    ...(parts > 1 ? [`${part}/${parts}`] : []),
  ].join('  ');
}

async function drawLabel(shop: Shop, strip: Strip<OrderRow>, path: string): Promise<SheetPiece> {
  const label = { code: String(strip.order.number), words: labelWords(strip), heightIn: LABEL_HEIGHT_IN };
  const size = await shop.pool.run('renderStripLabel', [label, path]);
  return {
    ...size,
    source: { path },
    positions: [{ xIn: SHEET_GAP_IN, yIn: strip.labelTopIn, rotationDeg: 0 }],
  };
}

/** One entry for each design and size, so that each is decoded once however many sheets repeat it. */
function mergeRepeats(designs: PlacedPiece[]): PlacedPiece[] {
  const merged = new Map<string, PlacedPiece>();
  for (const design of designs) {
    const key = `${design.artworkId} ${design.widthIn} ${design.heightIn}`;
    merged.set(key, { ...design, positions: (merged.get(key)?.positions ?? []).concat(design.positions) });
  }
  return [...merged.values()];
}

const shrink = ({ widthIn, heightIn }: SizeIn): SizeIn => ({
  widthIn: Math.max(1 / PRINT_DPI, widthIn * PREVIEW_SCALE),
  heightIn: Math.max(1 / PRINT_DPI, heightIn * PREVIEW_SCALE),
});

const forPreview = (piece: SheetPiece): SheetPiece => ({
  ...shrink(piece),
  source: piece.source,
  positions: piece.positions.map((at) => ({
    ...at,
    xIn: at.xIn * PREVIEW_SCALE,
    yIn: at.yIn * PREVIEW_SCALE,
  })),
});

/** Writes and stores one file of a run, and a preview drawn from the same layout. */
export function writeRunFile(
  shop: Shop,
  filmWidthIn: number,
  file: FilmFile<OrderRow>,
): Promise<StoredRunFile> {
  return withScratch(shop, async (folder) => {
    const designs = mergeRepeats(file.designs);
    const artworkIds = designs.map((design) => design.artworkId);
    const pictures = await shop.db.select().from(artworks).where(inArray(artworks.id, artworkIds));
    const pieces: SheetPiece[] = [];
    const small: SheetPiece[] = [];
    for (const [index, strip] of file.strips.entries()) {
      const label = await drawLabel(shop, strip, join(folder, `label-${index}.png`));
      pieces.push(label);
      small.push(forPreview(label));
    }
    for (const design of designs) {
      const picture = found(
        pictures.find(({ id }) => id === design.artworkId),
        'artwork',
      );
      const smallKey =
        Math.max(design.widthIn, design.heightIn) > THUMB_COVERS_IN ? picture.previewKey : picture.thumbKey;
      pieces.push({ ...design, source: await printSource(shop, design.artworkId, folder) });
      small.push(forPreview({ ...design, source: { path: await shop.files.localPath(smallKey, folder) } }));
    }

    const sheet = { widthIn: filmWidthIn, heightIn: file.lengthIn };
    const [path, previewPath] = [join(folder, 'film.png'), join(folder, 'preview.png')];
    await shop.pool.run('composeSheet', [sheet, pieces, path], WRITE_LIMIT);
    await shop.pool.run('composeSheet', [shrink(sheet), small, previewPath]);
    const name = `print-runs/${randomUUID()}`;
    const keys = { key: `${name}.png`, previewKey: `${name}-preview.png` };
    await shop.files.put(keys.key, path);
    await shop.files.put(keys.previewKey, previewPath);
    return {
      ...keys,
      lengthIn: file.lengthIn,
      bytes: (await stat(path)).size,
      orderNumbers: file.strips.map(({ order }) => String(order.number)),
    };
  });
}
