import type { Cart } from '@printshop/contract';
import { sum } from '@printshop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { cartLines } from '../../db/schema/cart';
import type { Signer } from '../../signer';
import { readArtworks } from '../artwork';
import { readVariants } from '../catalog';
import { pictureUrl } from '../files';
import { readSheets } from '../gang-sheets';
import { readSettings, type Settings } from '../settings';
import { priceBlank } from './price-blank';
import { priceBuiltSheet } from './price-built-sheet';
import { priceTransfer } from './price-transfer';
import type { PricedLine, StoredLine } from './priced-line';

function quantitiesBy(lines: StoredLine[], field: 'sku' | 'transferProductId'): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { choice } of lines) {
    const key = choice[field];
    if (key) counts.set(key, (counts.get(key) ?? 0) + choice.quantity);
  }
  return counts;
}

const selectLines = prepared((db) =>
  db
    .select({ id: cartLines.id, choice: cartLines.choice })
    .from(cartLines)
    .where(eq(cartLines.userId, sql.placeholder('userId')))
    .orderBy(cartLines.position),
);

/** Prices are never stored in a cart: each read works them out from today's settings and catalog. */
export async function priceCart(db: Db, userId: string, known?: Settings): Promise<PricedLine[]> {
  const settings = known ?? (await readSettings(db));
  const lines = await selectLines(db, { userId });
  const units = quantitiesBy(lines, 'sku');
  const sheets = await readSheets(
    db,
    userId,
    lines.flatMap(({ choice }) => choice.gangSheetId ?? []),
  );
  const artworkIds = [
    ...lines.flatMap(({ choice }) => choice.artworkId ?? []),
    ...[...sheets.values()].flatMap((sheet) => sheet.artworkIds),
  ];
  const context = {
    settings,
    sheets,
    units,
    pieces: quantitiesBy(lines, 'transferProductId'),
    artworks: await readArtworks(db, userId, [...new Set(artworkIds)]),
    variants: await readVariants(db, [...units.keys()]),
  };
  return lines.map((line) => {
    if (line.choice.kind === 'blank') return priceBlank(line, context);
    return line.choice.gangSheetId ? priceBuiltSheet(line, context) : priceTransfer(line, context);
  });
}

export const toCart = (signer: Signer, lines: PricedLine[]): Cart => ({
  lines: lines.map(({ shown, thumb, problems }) => ({
    ...shown,
    thumbUrl: pictureUrl(signer, thumb),
    problems,
  })),
  subtotalCents: sum(lines.map((line) => line.shown.totalCents)),
});
