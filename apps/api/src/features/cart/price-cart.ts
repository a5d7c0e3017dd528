import { type Cart, type SavedJob, savedJob } from '@printshop/contract';
import { sum } from '@printshop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { cartLines } from '../../db/schema/cart';
import type { Signer } from '../../signer';
import { type ArtworkRow, readArtworks } from '../artwork';
import { readVariants } from '../catalog';
import { pictureUrl } from '../files';
import { readSheets } from '../gang-sheets';
import { expandJob, type JobLine } from '../pairing';
import { readSettings, type Settings } from '../settings';
import { priceBlank } from './price-blank';
import { priceBuiltSheet } from './price-built-sheet';
import { asJobLine, checkPairs } from './price-pairs';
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

/** A row of the cart: a plain line, or a paired job. */
type Entry = Pick<typeof cartLines.$inferSelect, 'id' | 'choice'>;

export const readEntries = (db: Db, userId: string): Promise<Entry[]> => selectLines(db, { userId });

/** `unsaved` is artwork that a preview has measured and not stored. */
export async function priceEntries(
  db: Db,
  userId: string,
  entries: Entry[],
  settings: Settings,
  unsaved: ArtworkRow[] = [],
): Promise<PricedLine[]> {
  const choices = entries.flatMap(({ choice }) => (choice.kind === 'job' ? [] : choice));
  const jobs = entries.flatMap(({ choice }) => (choice.kind === 'job' ? choice : []));
  const sheets = await readSheets(
    db,
    userId,
    choices.flatMap((choice) => choice.gangSheetId ?? []),
  );
  const artworkIds = new Set([
    ...[...choices, ...jobs.flatMap((job) => [...job.designs, ...job.rosterPrints])].flatMap(
      ({ artworkId }) => artworkId ?? [],
    ),
    ...jobs.flatMap((job) => job.mockUpId ?? []),
    ...[...sheets.values()].flatMap((sheet) => sheet.artworkIds),
  ]);
  for (const { id } of unsaved) artworkIds.delete(id);
  const artworks = await readArtworks(db, userId, [...artworkIds]);
  for (const row of unsaved) artworks.set(row.id, row);
  const skus = [...choices, ...jobs.flatMap((job) => job.garments)].flatMap(({ sku }) => sku ?? []);
  const known = { settings, sheets, artworks, variants: await readVariants(db, [...new Set(skus)]) };

  const groups = entries.map(({ id, choice }): { lines: JobLine[]; job?: SavedJob } =>
    choice.kind === 'job'
      ? { lines: expandJob(id, choice, known), job: savedJob.parse(choice) }
      : { lines: [{ id, choice }] },
  );
  const all = groups.flatMap((group) => group.lines);
  const context = {
    ...known,
    units: quantitiesBy(all, 'sku'),
    pieces: quantitiesBy(all, 'transferProductId'),
  };
  function price(line: StoredLine): PricedLine {
    if (line.choice.kind === 'blank') return priceBlank(line, context);
    return line.choice.gangSheetId ? priceBuiltSheet(line, context) : priceTransfer(line, context);
  }
  const priced = groups.flatMap(({ lines, job }) =>
    lines.map((line, index) => (job ? asJobLine(price(line), line, index, job, context) : price(line))),
  );
  return checkPairs(priced, settings);
}

/** Prices are never stored in a cart: each read works them out from today's settings and catalog. */
export async function priceCart(db: Db, userId: string, known?: Settings): Promise<PricedLine[]> {
  const settings = known ?? (await readSettings(db));
  return priceEntries(db, userId, await readEntries(db, userId), settings);
}

export const toCart = (signer: Signer, lines: PricedLine[]): Cart => ({
  lines: lines.map(({ shown, thumb, problems }) => ({
    ...shown,
    thumbUrl: pictureUrl(signer, thumb),
    problems,
  })),
  subtotalCents: sum(lines.map((line) => line.shown.totalCents)),
});
