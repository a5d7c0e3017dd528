import type { ImportReport, ImportStage } from '@printshop/contract';
import { boolean, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../columns';

export const catalogImports = pgTable('catalog_imports', {
  id: primaryId(),
  status: text({ enum: ['running', 'done', 'failed'] })
    .notNull()
    .default('running'),
  dryRun: boolean().notNull(),
  files: jsonb().$type<string[]>().notNull(),
  /** From `saving` on, the import is certain to finish. */
  stage: text().$type<ImportStage>().notNull().default('reading'),
  progress: real().notNull().default(0),
  report: jsonb().$type<ImportReport>().notNull(),
  startedAt: createdAt(),
  /** When its process last showed that it was alive. */
  heardAt: createdAt(),
});
