import type { AuditEntry } from '@printshop/contract';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';
import { staff } from './staff';

/** Append-only. It holds no free text, so a deleted account leaves nothing here. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    action: text().notNull(),
    details: jsonb().$type<AuditEntry['details']>().notNull(),
    at: createdAt(),
  },
  (table) => [index().on(table.staffId, table.id)],
);
