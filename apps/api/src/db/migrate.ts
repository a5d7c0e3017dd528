import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { distPath } from '../dist-path';
import { SetUpError } from '../set-up-error';
import { only, type Tx } from './database';

const MIGRATION_LOCK = 7_300_001;

const migrations = readMigrationFiles({ migrationsFolder: distPath('migrations') });

/** How many migrations this program has. */
export const SCHEMA_VERSION = migrations.length;

export const newerThanProgram = (what: string): SetUpError =>
  new SetUpError(`This ${what} was written by a newer release. Upgrade printshop to open it.`);

/** Held until the transaction ends, so that processes that start together take turns. */
export const lockSchema = (tx: Tx): Promise<unknown> =>
  tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);

/** Zero for an empty database. Takes the schema's lock. */
export async function schemaVersionOf(tx: Tx): Promise<number> {
  await lockSchema(tx);
  await tx.execute(sql`create schema if not exists printshop`);
  await tx.execute(sql`create table if not exists printshop.migrations (version integer primary key)`);
  return only((await tx.execute<{ count: number }>(sql`select count(*)::int from printshop.migrations`)).rows)
    .count;
}

/** Drizzle's own migrator always goes to the end. A restore must stop at its backup's version to load it. */
export async function migrate(tx: Tx, toVersion = SCHEMA_VERSION): Promise<void> {
  const from = await schemaVersionOf(tx);
  if (from > SCHEMA_VERSION) throw newerThanProgram('database');
  for (const [index, migration] of migrations.slice(from, toVersion).entries()) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into printshop.migrations values (${from + index + 1})`);
  }
}
