import type { CatalogImport, ImportReport } from '@printshop/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { catalogImports } from '../../db/schema/catalog-imports';
import { applyCommittedSteps, changeBehindSearch, discardChange } from '../catalog';
import { emptyReport } from './plan-import';

const { id, status, stage, heardAt, startedAt } = catalogImports;

export const isRunning = eq(status, 'running');

export function toImport({
  report,
  heardAt: _heardAt,
  ...row
}: typeof catalogImports.$inferSelect): CatalogImport {
  return { ...row, ...report, startedAt: row.startedAt.toISOString() };
}

/** Does nothing to an import that has begun saving, which can only finish. */
export async function failImport(
  db: Db,
  importId: string,
  message: string,
  report: ImportReport = emptyReport(),
): Promise<void> {
  const problems = [{ row: 0, message }, ...report.problems];
  await db
    .update(catalogImports)
    .set({ status: 'failed', report: { ...emptyReport(), problems, problemCount: report.problemCount + 1 } })
    .where(and(eq(id, importId), isRunning, sql`${stage} <> 'saving'`));
  await discardChange(db, importId);
}

export async function finishSaving(db: Db, importId: string, onStep?: () => void): Promise<void> {
  await changeBehindSearch(db, () => applyCommittedSteps(db, onStep));
  await db
    .update(catalogImports)
    .set({ status: 'done', progress: 1 })
    .where(and(eq(id, importId), eq(stage, 'saving')));
}

/** Ends the imports whose process has stopped: undone if they had not begun saving, and otherwise completed. */
export async function settleAbandoned(db: Db): Promise<void> {
  const silent = await db
    .select({ id, stage })
    .from(catalogImports)
    .where(and(isRunning, lt(heardAt, sql`now() - interval '20 seconds'`)));
  for (const each of silent)
    await (each.stage === 'saving'
      ? finishSaving(db, each.id)
      : failImport(
          db,
          each.id,
          'The shop stopped during this import, which changed nothing. Import the files again.',
        ));
}

export async function readImport(db: Db, importId: string): Promise<CatalogImport> {
  return toImport(found((await db.select().from(catalogImports).where(eq(id, importId)))[0], 'import'));
}

export async function listImports(db: Db): Promise<Omit<CatalogImport, 'problems' | 'examples'>[]> {
  const rows = await db.select().from(catalogImports).orderBy(desc(startedAt)).limit(20);
  return rows.map(toImport).map(({ problems: _problems, examples: _examples, ...summary }) => summary);
}
