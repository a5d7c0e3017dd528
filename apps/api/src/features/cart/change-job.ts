import { randomUUID } from 'node:crypto';
import { type Cart, type JobProblem, lineChoice, type ParsedInput, type Reply } from '@printshop/contract';
import { sum } from '@printshop/core';
import { PLACEMENT_NAMES } from '@printshop/core/pairing';
import { and, eq } from 'drizzle-orm';
import { found } from '../../api-error';
import { cartLines, type StoredJob } from '../../db/schema/cart';
import type { Shop } from '../../shop';
import { storeUnlisted, unlistedRow } from '../artwork';
import {
  type CheckedJob,
  checkJob,
  findFaintPlacements,
  refuseProblems,
  sampleOf,
  storeMockUp,
  toRosterPrint,
} from '../pairing';
import { changeCart, removeLines } from './change-cart';
import { priceCart, priceEntries, readEntries } from './price-cart';
import type { PricedLine } from './priced-line';

const linesOfJob = (lines: PricedLine[], id: string): PricedLine[] =>
  lines.filter(({ shown }) => shown.jobIndex !== undefined && (shown.pairedLineId ?? shown.id) === id);

/** Prices the job beside the rest of the cart, which shares its stock and quantity breaks. Nothing is stored. */
async function tryJob(
  { db }: Shop,
  userId: string,
  { job, color, prints, settings, problems }: CheckedJob,
  replacedIds: (string | undefined)[],
): Promise<{ lines: PricedLine[]; problems: JobProblem[] }> {
  const id = randomUUID();
  const unsaved = prints.flatMap((print) => (print ? unlistedRow(userId, print) : []));
  const choice: StoredJob = {
    ...job,
    kind: 'job',
    color,
    roster: job.roster.filter((_, index) => prints[index]),
    rosterPrints: unsaved.map(toRosterPrint),
    mockUpId: null,
  };
  const others = (await readEntries(db, userId)).filter((entry) => !replacedIds.includes(entry.id));
  const lines = linesOfJob(
    await priceEntries(db, userId, [...others, { id, choice }], settings, unsaved),
    id,
  );
  const messages = new Set(lines.flatMap((line) => line.problems.map(({ message }) => message)));
  return { lines, problems: [...problems, ...[...messages].map((message) => ({ message }))] };
}

function costsOf(lines: PricedLine[], { job }: CheckedJob): Reply<'previewJob'>['costs'] {
  const shown = lines.map((line) => line.shown);
  const cost = (label: string, own: typeof shown, unitCents: (line: (typeof shown)[number]) => number) => ({
    label,
    quantity: sum(own.map((line) => line.quantity)),
    totalCents: sum(own.map((line) => unitCents(line) * line.quantity)),
  });
  const blanks = shown.filter(({ kind }) => kind === 'blank');
  return [
    cost('Blanks', blanks, (line) => line.unitPriceCents - (line.pressingCents ?? 0)),
    ...[...new Set(shown.flatMap((line) => line.placement ?? []))].map((placement) =>
      cost(
        job.designs.some((design) => design.placement === placement)
          ? PLACEMENT_NAMES[placement]
          : 'Names and numbers',
        shown.filter((line) => line.placement === placement),
        (line) => line.unitPriceCents,
      ),
    ),
    cost(
      'Pressing',
      blanks.filter((line) => line.pressingCents !== undefined),
      (line) => line.pressingCents ?? 0,
    ),
  ].filter(({ quantity }) => quantity > 0);
}

export async function previewJob(
  shop: Shop,
  userId: string,
  { id, replacesLineIds, shownIndex, ...job }: ParsedInput<'previewJob'>,
): Promise<Reply<'previewJob'>> {
  const checked = await checkJob(shop, userId, job);
  const [{ lines, problems }, sample, faintPlacements] = await Promise.all([
    tryJob(shop, userId, checked, [id, ...replacesLineIds]),
    sampleOf(shop, checked.prints[shownIndex]),
    findFaintPlacements(shop, checked),
  ]);
  const totalCents = sum(lines.map((line) => line.shown.totalCents));
  return { totalCents, costs: costsOf(lines, checked), problems, sample, faintPlacements };
}

/** The pictures are drawn first, since no long work may happen under the cart's lock. */
export async function saveJob(
  shop: Shop,
  userId: string,
  { id, replacesLineIds, ...job }: ParsedInput<'saveJob'>,
): Promise<Cart> {
  const checked = await checkJob(shop, userId, job);
  refuseProblems((await tryJob(shop, userId, checked, [id, ...replacesLineIds])).problems);
  const [mockUp, prints] = await Promise.all([
    storeMockUp(shop, userId, checked),
    storeUnlisted(
      shop,
      userId,
      checked.prints.flatMap((print) => print ?? []),
    ),
  ]);
  const choice: StoredJob = {
    ...job,
    kind: 'job',
    color: checked.color,
    rosterPrints: prints.map(toRosterPrint),
    mockUpId: mockUp.id,
  };
  return changeCart(shop, userId, async (tx) => {
    if (replacesLineIds.length > 0) await removeLines(tx, userId, replacesLineIds);
    const [row] = id
      ? await tx
          .update(cartLines)
          .set({ choice })
          .where(and(eq(cartLines.id, id), eq(cartLines.userId, userId)))
          .returning({ id: cartLines.id })
      : await tx.insert(cartLines).values({ userId, choice }).returning({ id: cartLines.id });
    return [found(row, 'job').id];
  });
}

export const splitJob = (shop: Shop, userId: string, { id, keep }: ParsedInput<'splitJob'>): Promise<Cart> =>
  changeCart(shop, userId, async (tx) => {
    const lines = linesOfJob(await priceCart(tx, userId), id).map((line) => line.shown);
    found(lines[0], 'job');
    await removeLines(tx, userId, [id]);
    const kept = lines
      .filter(({ kind }) => kind === keep)
      .map((line) => ({ userId, choice: { ...lineChoice.parse(line), pairedLineId: null } }));
    await tx.insert(cartLines).values(kept);
    return [];
  });
