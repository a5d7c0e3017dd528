import { z } from 'zod';
import { byId, defineRoutes, id, listOf, moment } from './route';

export const importOptions = z.object({
  markupPercent: z.preprocess(
    (sent) => (typeof sent === 'string' ? sent.replace(/%$/, '').trim() || undefined : sent),
    z.coerce
      .number<number>('Enter the mark-up as a number, such as 40.')
      .min(0, 'A mark-up cannot be negative.')
      .max(1000, 'A mark-up is at most 1,000%.')
      .optional(),
  ),
  dryRun: z.union([z.boolean(), z.stringbool()]).default(false),
  /** Lifts the guard against a file that was cut short. */
  discontinueMissing: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type ImportOptions = z.output<typeof importOptions>;

/** `row` is 0 for a problem with a whole file. */
const importProblem = z.object({ row: z.int(), message: z.string(), file: z.string().optional() });
export type ImportProblem = z.output<typeof importProblem>;

const changeCounts = z.object({ added: z.int(), changed: z.int(), discontinued: z.int() });

const importReport = z.object({
  /** How many the files list. */
  products: z.int(),
  variants: z.int(),
  changes: z.object({ products: changeCounts, variants: changeCounts }),
  /** The first few changes of each kind, in words. */
  examples: z.array(z.string()),
  /** The first 1,000. */
  problems: z.array(importProblem),
  problemCount: z.int(),
});
export type ImportReport = z.output<typeof importReport>;

export const IMPORT_STAGES = {
  waiting: 'Waiting for an earlier import',
  reading: 'Reading',
  comparing: 'Comparing with the catalog',
  saving: 'Saving',
} as const;
export type ImportStage = keyof typeof IMPORT_STAGES;

export const catalogImport = importReport.extend({
  id,
  status: z.enum(['running', 'done', 'failed']),
  dryRun: z.boolean(),
  files: z.array(z.string()),
  startedAt: moment,
  stage: z.enum(Object.keys(IMPORT_STAGES) as ImportStage[]),
  /** Of the stage, from 0 to 1. */
  progress: z.number(),
});
export type CatalogImport = z.output<typeof catalogImport>;

export const catalogImportRoutes = defineRoutes({
  startCatalogImport: {
    method: 'POST',
    path: '/staff/catalog/imports',
    access: 'owner',
    summary: 'Starts an import of catalog, supplier or stock files. Supplier files need `markupPercent`',
    input: importOptions,
    upload: { maxFiles: 10, maxBytes: 2 ** 30 },
    reply: catalogImport,
    changes: ['catalog-imports'],
  },
  getCatalogImport: {
    method: 'GET',
    path: '/staff/catalog/imports/:id',
    access: 'owner',
    summary: "Returns an import's progress, what it changes, and its problems by row",
    input: byId,
    reply: catalogImport,
  },
  listCatalogImports: {
    method: 'GET',
    path: '/staff/catalog/imports',
    access: 'owner',
    summary: 'Lists the last 20 imports',
    reply: listOf(catalogImport.omit({ problems: true, examples: true })),
    reads: ['catalog-imports'],
  },
});
