import { setTimeout as sleep } from 'node:timers/promises';
import type { CatalogImport, ImportOptions, ImportReport, ImportStage } from '@printshop/contract';
import { TableError } from '@printshop/tables';
import { and, eq, sql } from 'drizzle-orm';
import { type Db, only } from '../../db/database';
import { catalogImports } from '../../db/schema/catalog-imports';
import type { Shop } from '../../shop';
import { commitChange, stageStep } from '../catalog';
import { oneLine } from './clean-text';
import { failImport, finishSaving, isRunning, readImport, settleAbandoned, toImport } from './import-records';
import { emptyReport, ImportPlan } from './plan-import';
import { type ImportFile, readListing } from './read-listing';

const HEARTBEAT_MS = 500;

export interface ImportRequest extends ImportOptions {
  files: ImportFile[];
}

export interface ImportProgress {
  stage: ImportStage;
  progress: number;
}

export async function beginImport(db: Db, { files, dryRun }: ImportRequest): Promise<CatalogImport> {
  const values = { dryRun, files: files.map(({ name }) => oneLine(name, 200)), report: emptyReport() };
  return toImport(only(await db.insert(catalogImports).values(values).returning()));
}

/** Imports run one at a time, in the order they began, so that each compares with what the last one left. */
async function waitForTurn(db: Db, id: string): Promise<void> {
  for (;;) {
    await settleAbandoned(db);
    const running = await db
      .select({ id: catalogImports.id })
      .from(catalogImports)
      .where(isRunning)
      .orderBy(catalogImports.startedAt, catalogImports.id);
    if (running.findIndex((each) => each.id === id) <= 0) return;
    await sleep(HEARTBEAT_MS);
  }
}

type EnterStage = (stage: ImportStage) => (share: number) => void;

/** A function of its own, so that the files' rows are let go before saving begins. */
async function stageChanges(
  db: Db,
  id: string,
  request: ImportRequest,
  enter: EnterStage,
): Promise<{ report: ImportReport; stepCount: number }> {
  const listing = await readListing(request.files, request.markupPercent, enter('reading'));
  const plan = new ImportPlan(db, listing, request.discontinueMissing);
  let stepCount = 0;
  for await (const step of plan.steps(enter('comparing'))) {
    if (request.dryRun || Object.values(step).every((list) => list.length === 0)) continue;
    await stageStep(db, id, step);
    stepCount += 1;
  }
  return { report: plan.report, stepCount };
}

async function load(db: Db, id: string, request: ImportRequest, state: ImportProgress): Promise<void> {
  const enter: EnterStage = (stage) => {
    Object.assign(state, { stage, progress: 0 });
    return (share) => void (state.progress = Math.min(1, share));
  };
  await waitForTurn(db, id);
  const { report, stepCount } = await stageChanges(db, id, request, enter);
  if (report.variants === 0)
    return failImport(db, id, 'No row could be imported, so nothing was changed.', report);

  await db.transaction(async (tx) => {
    const stillRunning = await tx
      .update(catalogImports)
      .set({ report, stage: 'saving', progress: 0 })
      .where(and(eq(catalogImports.id, id), isRunning))
      .returning({ id: catalogImports.id });
    if (stillRunning.length === 0) throw new Error('The import was given up for stopped');
    await commitChange(tx, id);
  });
  const saved = enter('saving');
  let applied = 0;
  await finishSaving(db, id, () => saved(++applied / Math.max(1, stepCount)));
}

/** Runs a begun import to its end. Nothing changes until every row has been read and compared. */
export async function runImport(
  { db, log }: Pick<Shop, 'db' | 'log'>,
  id: string,
  request: ImportRequest,
  onProgress?: (progress: ImportProgress) => void,
): Promise<CatalogImport> {
  const state: ImportProgress = { stage: 'waiting', progress: 0 };
  const heartbeat = setInterval(() => {
    onProgress?.(state);
    const { stage } = catalogImports;
    db.update(catalogImports)
      .set({
        progress: state.progress,
        stage: sql`case when ${stage} = 'saving' then ${stage} else ${state.stage} end`,
        heardAt: sql`now()`,
      })
      .where(and(eq(catalogImports.id, id), isRunning))
      .catch((err) => log.warn({ err }, "An import's progress was not saved"));
  }, HEARTBEAT_MS).unref();
  try {
    await load(db, id, request, state);
  } catch (err) {
    if (!(err instanceof TableError)) log.error({ err, importId: id }, 'An import failed');
    await failImport(
      db,
      id,
      err instanceof TableError
        ? err.message
        : 'Something went wrong on our side, and nothing was changed. Try again.',
    );
  } finally {
    clearInterval(heartbeat);
  }
  return readImport(db, id);
}
