import { sql } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { catalogState, products } from '../../../db/schema/catalog';
import { applyCommittedSteps } from '../staged-change';
import { buildSearchIndex, type Entry, Numbering, perFacet, type SearchIndex, toEntry } from './search-index';

const PRODUCTS_PER_READ = 400;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Returns a function that brings an index up to the database's version, reading only the products that changed. */
function followCatalog(db: Db): () => Promise<SearchIndex> {
  const entries = new Map<string, Entry>();
  const numberings = perFacet(() => new Numbering());
  const readVersion = db
    .select({ version: catalogState.version })
    .from(catalogState)
    .prepare('read_catalog_version');
  let known: { version: number; index: SearchIndex } | undefined;

  const readAfter = (revision: number, id: string) =>
    db
      .select()
      .from(products)
      .where(sql`(${products.revision}, ${products.id}) > (${revision}, ${id})`)
      .orderBy(products.revision, products.id)
      .limit(PRODUCTS_PER_READ);

  return async () => {
    // Finishes an import that a stopped process left half applied, so that it is never seen that way.
    if (!known) await applyCommittedSteps(db);
    const version = (await readVersion.execute())[0]?.version ?? 0;
    if (known?.version === version) return known.index;
    let reading = readAfter(known?.version ?? -1, LAST_ID).execute();
    for (let rows = await reading; rows.length > 0; rows = await reading) {
      const last = rows.at(-1) as (typeof rows)[number];
      reading = readAfter(last.revision, last.id).execute();
      for (const row of rows)
        if (row.hidden || row.offers === null) entries.delete(row.id);
        else entries.set(row.id, toEntry(row, numberings));
    }
    known = { version, index: buildSearchIndex(entries.values(), numberings) };
    return known.index;
  };
}

/** Callers share a run, but only one that starts after they ask, so none gets an answer older than its question. */
function shared<Value>(run: () => Promise<Value>): () => Promise<Value> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Value> | undefined;
  return () => {
    if (next) return next;
    next = running.then(() => {
      next = undefined;
      return run();
    });
    running = next.catch(() => undefined);
    return next;
  };
}

const followers = new WeakMap<Db, () => Promise<SearchIndex>>();

/** This process's search index, holding every change that any process had made by the time of the call. */
export function currentIndex(db: Db): Promise<SearchIndex> {
  const follow = followers.get(db) ?? shared(followCatalog(db));
  followers.set(db, follow);
  return follow();
}
