import type { ShopSettings } from '@printshop/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';

export const shopStamp = pgTable(
  'shop_stamp',
  { single: boolean().primaryKey().default(true), kind: text({ enum: ['demo', 'real'] }).notNull() },
  (table) => [check('one_stamp', sql`${table.single}`)],
);

/** Each change adds a version. The highest is in force. */
export const settingsVersions = pgTable('settings_versions', {
  version: integer().primaryKey(),
  settings: jsonb().$type<ShopSettings>().notNull(),
  createdAt: createdAt(),
});
