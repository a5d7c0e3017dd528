import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

const WORD = /[\p{L}\p{N}]+/gu;

/** The words of some columns, split at punctuation. A query uses an index only if both are built by this. */
export function wordsOf(...columns: SQLWrapper[]): SQL {
  const joined = sql.join(
    columns.map((column) => sql`coalesce(${column}, '')`),
    sql` || ' ' || `,
  );
  return sql`to_tsvector('simple', translate(${joined}, '@.-_+/:<>&~', '           '))`;
}

/** True where each typed word begins one of `words`. Text without a word matches nothing. */
export function hasWords(words: SQL, typed: string): SQL {
  const prefixes = (typed.match(WORD) ?? []).map((word) => `${word}:*`);
  return prefixes.length > 0 ? sql`${words} @@ to_tsquery('simple', ${prefixes.join(' & ')})` : sql`false`;
}
