import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { type Pack, pack } from 'tar-stream';
import { only, type Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { BACKUP_FORMAT, type Manifest } from './manifest';

const ROWS_IN_A_PART = 5000;

interface Dump {
  manifest: Manifest;
  parts: { name: string; path: string }[];
}

/** Writes to scratch files, so that the snapshot is not held open for as long as a slow download takes. */
async function dumpDatabase(tx: Tx, folder: string): Promise<Dump> {
  const select = async <Row extends Record<string, unknown>>(text: string) =>
    (await tx.execute<Row>(sql.raw(text))).rows;
  const parts: Dump['parts'] = [];
  for (const { name } of await select<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  )) {
    await tx.execute(
      sql`declare backup cursor for select to_json(whole)::text as json from ${sql.identifier(name)} whole`,
    );
    for (;;) {
      const rows = await select<{ json: string }>(`fetch ${ROWS_IN_A_PART} from backup`);
      if (rows.length === 0) break;
      const path = join(folder, `${parts.length}.json`);
      await writeFile(path, `[${rows.map((row) => row.json).join(',\n')}]`);
      parts.push({ name: `rows/${name}/${parts.length}.json`, path });
    }
    await select('close backup');
  }
  const { hasJobs, schemaVersion } = only(
    await select<{ hasJobs: boolean; schemaVersion: number }>(
      `select to_regclass('pgboss.job') is not null as "hasJobs", count(*)::int as "schemaVersion" from printshop.migrations`,
    ),
  );
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    schemaVersion,
    createdAt: new Date().toISOString(),
    sequences: await select(
      "select sequencename as name, last_value::text as last from pg_sequences where schemaname = 'public' and last_value is not null",
    ),
    jobs: hasJobs
      ? await select(
          "select name, data from pgboss.job where name in ('quick', 'heavy', 'failed') and state < 'completed'",
        )
      : [],
  };
  return { manifest, parts };
}

const addEntry = (tar: Pack, name: string, size: number, content: Readable): Promise<void> =>
  pipeline(content, tar.entry({ name, size }));

/** Streams the whole shop. Stored files never change, so copying them after the snapshot is enough. */
export async function writeBackup(
  { db, files }: Pick<Shop, 'db' | 'files'>,
  scratchFolder: string,
  openOut: () => Writable,
): Promise<void> {
  const { manifest, parts } = await db.transaction((tx) => dumpDatabase(tx, scratchFolder), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  const tar = pack();
  async function addAll(): Promise<void> {
    tar.entry({ name: 'manifest.json' }, JSON.stringify(manifest));
    for (const { name, path } of parts)
      await addEntry(tar, name, (await stat(path)).size, createReadStream(path));
    for await (const key of files.list()) {
      const file = await files.read(key);
      if (file) await addEntry(tar, `files/${key}`, file.bytes, file.stream);
    }
    // A tar cut between two entries still reads as whole, so the last one says that it is.
    tar.entry({ name: 'end' }, '');
    tar.finalize();
  }
  await Promise.all([pipeline(tar, openOut()), addAll().catch((error) => tar.destroy(error))]);
}
