import { setImmediate as nextTurn } from 'node:timers/promises';
import { FACETS, type FacetName, type ProductResults, type Reply, type Swatch } from '@printshop/contract';
import { COLOR_FAMILIES, compareSizes } from '@printshop/core/blanks';
import type { products } from '../../../db/schema/catalog';
import { describeProduct, swatchesOf } from '../describe-product';
import { keepRecent } from '../keep-recent';
import { buildTextIndex, type TextIndex, WEIGHT } from './text-index';
import { styleNumberAliases, wordsOf } from './words';

export type IndexedRow = Omit<
  typeof products.$inferSelect,
  'source' | 'fileName' | 'digest' | 'hidden' | 'revision'
>;

/** Numbers the values of a facet, whatever their letter case. A number never changes its meaning. */
export class Numbering {
  readonly values: string[] = [];
  private readonly numbers = new Map<string, number>();

  find(value: string): number | undefined {
    return this.numbers.get(value) ?? this.numbers.get(value.toLowerCase());
  }

  add(value: string): number {
    const number = this.find(value) ?? this.values.push(value) - 1;
    this.numbers.set(value, number).set(value.toLowerCase(), number);
    return number;
  }
}

export type Numberings = Record<FacetName, Numbering>;

export const perFacet = <Value>(make: (facet: FacetName) => Value): Record<FacetName, Value> =>
  Object.fromEntries(FACETS.map((facet) => [facet, make(facet)])) as Record<FacetName, Value>;

export interface Entry {
  basics: ReturnType<typeof describeProduct>;
  brand: number;
  style: number;
  swatches: Swatch[];
  /**
   * Colors that come in the same sizes at the same prices form a run, which a search tests once.
   * For each run: its counts of sizes and of colors, each size and its price, then each color, its family and its swatch.
   */
  runs: number[];
  variantCount: number;
  priceFromCents: number;
  sortName: string;
  words: string[];
  weights: Uint8Array;
}

function weighWords(row: IndexedRow, swatches: Swatch[]): Pick<Entry, 'words' | 'weights'> {
  const fields: [string[], number][] = [
    [wordsOf(row.description), WEIGHT.description],
    [wordsOf(swatches.map(({ name }) => name).join(' ')), WEIGHT.color],
    [wordsOf(row.name), WEIGHT.name],
    [[...wordsOf(row.brand), wordsOf(row.brand).join('')], WEIGHT.brand],
    [wordsOf(row.style), WEIGHT.style],
    [styleNumberAliases(row.brand, row.styleNumber), WEIGHT.alias],
    [wordsOf(row.styleNumber), WEIGHT.styleNumber],
  ];
  const weights = new Map<string, number>();
  for (const [words, weight] of fields) for (const word of words) weights.set(word, weight);
  if (weights.has('tee') && !weights.has('shirt')) weights.set('shirt', WEIGHT.color);
  return { words: [...weights.keys()], weights: Uint8Array.from(weights.values()) };
}

export function toEntry(row: IndexedRow, numberings: Numberings): Entry {
  const byColor = new Map<string, number[]>();
  let priceFromCents = Number.POSITIVE_INFINITY;
  const offers = row.offers?.split('\n') ?? [];
  for (const offer of offers) {
    const [color = '', size = '', price] = offer.split('\t');
    if (!byColor.has(color)) byColor.set(color, []);
    byColor.get(color)?.push(numberings.size.find(size) ?? numberings.size.add(size), Number(price));
    priceFromCents = Math.min(priceFromCents, Number(price));
  }
  const swatches = swatchesOf(row, new Set(byColor.keys()));
  const runs = new Map<string, { sizes: number[]; colors: number[] }>();
  swatches.forEach(({ name, family }, swatch) => {
    const sizes = byColor.get(name) ?? [];
    const key = sizes.join();
    if (!runs.has(key)) runs.set(key, { sizes, colors: [] });
    runs.get(key)?.colors.push(numberings.color.add(name), numberings.colorFamily.add(family), swatch);
  });
  return {
    basics: describeProduct(row),
    brand: numberings.brand.add(row.brand),
    style: numberings.style.add(row.style),
    swatches,
    runs: [...runs.values()].flatMap(({ sizes, colors }) =>
      [sizes.length / 2, colors.length / 3].concat(sizes, colors),
    ),
    variantCount: offers.length,
    priceFromCents,
    sortName: `${row.name.toLowerCase()}\t${row.id}`,
    ...weighWords(row, swatches),
  };
}

/** Writing the JSON costs a fifth of a search, so it is kept too. */
type WrittenResults = [results: ProductResults, json: string];

/** Holds no stock, so sales never make it stale. */
export interface SearchIndex {
  /** Those with the most variants first, which is how a supplier's staples stand out. */
  entries: Entry[];
  /** Each entry's kind, brand, style and runs, side by side, since a search reads thousands of them. */
  packed: Int32Array;
  /** Where each entry begins in `packed`, and where the last one ends. */
  starts: Int32Array;
  /** Each entry's place in the order of names. */
  nameRanks: Int32Array;
  text: TextIndex;
  numberings: Numberings;
  /** Each facet's numbers, in the order that people expect its values. */
  facetOrders: Record<FacetName, number[]>;
  summary: Reply<'getCatalogSummary'>['items'];
  /** Customers ask much the same things. A change makes a new index, so these are never stale. */
  recentResults: (key: string, search: () => WrittenResults) => WrittenResults;
}

const byName = new Intl.Collator('en-US').compare;
const familyRank = (name: string): number => COLOR_FAMILIES.findIndex(({ family }) => family === name);
const COMPARE: Record<FacetName, (a: string, b: string) => number> = {
  brand: byName,
  style: byName,
  color: byName,
  colorFamily: (a, b) => familyRank(a) - familyRank(b),
  size: compareSizes,
};
export const KINDS = ['apparel', 'hardGood'] as const;
const MAIN_STYLES = 12;
const KEPT_RESULTS = 500;

function summarize(entries: Entry[]): SearchIndex['summary'] {
  return KINDS.flatMap((kind) => {
    const ofKind = entries.filter(({ basics }) => basics.kind === kind);
    const styles = new Map<number, SearchIndex['summary'][number]['styles'][number]>();
    for (const { style, basics } of ofKind) {
      const seen = styles.get(style) ?? { style: basics.style, shape: basics.shape, count: 0 };
      styles.set(style, { ...seen, count: seen.count + 1 });
    }
    const priceFromCents = ofKind.reduce(
      (lowest, entry) => Math.min(lowest, entry.priceFromCents),
      Number.POSITIVE_INFINITY,
    );
    const main = [...styles.values()].sort((a, b) => b.count - a.count).slice(0, MAIN_STYLES);
    return ofKind.length > 0 ? { kind, count: ofKind.length, priceFromCents, styles: main } : [];
  });
}

function pack(entries: Entry[]): Pick<SearchIndex, 'packed' | 'starts'> {
  const packed = new Int32Array(entries.reduce((length, { runs }) => length + 3 + runs.length, 0));
  const starts = new Int32Array(entries.length + 1);
  entries.forEach(({ basics, brand, style, runs }, position) => {
    const start = starts[position] as number;
    packed.set([KINDS.indexOf(basics.kind), brand, style], start);
    packed.set(runs, start + 3);
    starts[position + 1] = start + 3 + runs.length;
  });
  return { packed, starts };
}

/** Works in slices, so that other requests are answered meanwhile. */
export async function buildSearchIndex(
  unsorted: Iterable<Entry>,
  numberings: Numberings,
): Promise<SearchIndex> {
  const named = [...unsorted]
    .sort((a, b) => (a.sortName < b.sortName ? -1 : 1))
    .map((entry, rank) => ({ entry, rank }));
  await nextTurn();
  named.sort((a, b) => b.entry.variantCount - a.entry.variantCount);
  const entries = named.map(({ entry }) => entry);
  return {
    entries,
    nameRanks: Int32Array.from(named, ({ rank }) => rank),
    text: await buildTextIndex(entries),
    ...pack(entries),
    numberings,
    facetOrders: perFacet((facet) => {
      const { values } = numberings[facet];
      return [...values.keys()].sort((a, b) => COMPARE[facet](values[a] ?? '', values[b] ?? ''));
    }),
    summary: summarize(entries),
    recentResults: keepRecent(KEPT_RESULTS),
  };
}
