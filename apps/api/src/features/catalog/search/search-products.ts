import {
  type FacetName,
  PAGE_SIZE,
  type ProductCard,
  type ProductResults,
  type ProductSearch,
  type Swatch,
} from '@printshop/contract';
import { tidySize } from '@printshop/core/blanks';
import { pictureOf } from '../describe-product';
import { type Entry, KINDS, perFacet, type SearchIndex } from './search-index';
import { scoreText } from './text-index';
import { wordsOf } from './words';

const CARD_COLORS = 5;
const NONE = 0x7fff_ffff;
/** A hit is sorted as one number: its sort key times this, plus its position. */
const POSITIONS = 2 ** 24;

/** One facet during a search: which values pass, and how many products each would give. */
class Tally {
  readonly passes: Uint8Array;
  /** For each value: its count, then the complement of the last product counted. */
  readonly marks: Int32Array;

  constructor({ numberings }: SearchIndex, facet: FacetName, chosen: string[] = []) {
    const numbering = numberings[facet];
    const wanted = chosen.filter(Boolean);
    this.passes = new Uint8Array(numbering.values.length).fill(wanted.length > 0 ? 0 : 1);
    this.marks = new Int32Array(2 * numbering.values.length);
    for (const value of wanted) {
      const number = numbering.find(facet === 'size' ? tidySize(value) : value.trim());
      if (number !== undefined) this.passes[number] = 1;
    }
  }
}

/** A product counts once for a value, however many of its variants have it. */
const count = (marks: Int32Array, value: number, product: number): void => {
  if (marks[2 * value + 1] === ~product) return;
  marks[2 * value + 1] = ~product;
  (marks[2 * value] as number) += 1;
};

/** Walks products' variants, counting each facet under every filter but its own. */
class Sieve {
  readonly tallies: Record<FacetName, Tally>;
  lowestCents = NONE;
  highestCents = 0;
  private readonly minCents: number;
  private readonly maxCents: number;

  constructor(
    readonly index: SearchIndex,
    search: ProductSearch,
  ) {
    this.tallies = perFacet((facet) => new Tally(index, facet, search[facet]));
    this.minCents = Math.min(search.minPriceCents ?? 0, NONE);
    this.maxCents = Math.min(search.maxPriceCents ?? NONE, NONE);
  }

  /** Returns the lowest price among the variants that pass, or NONE. Adds the swatches that pass to `passed`. */
  sift(position: number, passed?: number[]): number {
    const { brand, style, color, colorFamily, size } = this.tallies;
    const { packed, starts } = this.index;
    const start = starts[position] as number;
    const brandId = packed[start + 1] as number;
    const styleId = packed[start + 2] as number;
    const isBrand = brand.passes[brandId] === 1;
    const isStyle = style.passes[styleId] === 1;
    if (!isBrand && !isStyle) return NONE;
    const isProduct = isBrand && isStyle;
    const { minCents, maxCents } = this;
    const { passes: sizePasses, marks: sizeMarks } = size;
    const { passes: colorPasses, marks: colorMarks } = color;
    const { passes: familyPasses, marks: familyMarks } = colorFamily;
    let fromCents = NONE;
    for (let at = start + 3, end = starts[position + 1] as number; at < end; ) {
      const sizesAt = at + 2;
      const colorsAt = sizesAt + 2 * (packed[at] as number);
      const runEnd = colorsAt + 3 * (packed[at + 1] as number);
      let runFromCents = NONE;
      for (at = sizesAt; at < colorsAt; at += 2) {
        if (sizePasses[packed[at] as number] === 0) continue;
        const cents = packed[at + 1] as number;
        if (cents >= minCents && cents <= maxCents && cents < runFromCents) runFromCents = cents;
      }
      const countsColors = isProduct && runFromCents !== NONE;
      let hasColor = false;
      for (; at < runEnd; at += 3) {
        const colorId = packed[at] as number;
        const familyId = packed[at + 1] as number;
        const isColor = colorPasses[colorId] === 1;
        const isFamily = familyPasses[familyId] === 1;
        if (countsColors && isFamily) count(colorMarks, colorId, position);
        if (!isColor) continue;
        if (countsColors) count(familyMarks, familyId, position);
        if (!isFamily) continue;
        hasColor = true;
        if (runFromCents !== NONE) passed?.push(packed[at + 2] as number);
      }
      if (!hasColor) continue;
      if (runFromCents < fromCents) fromCents = runFromCents;
      if (!isProduct) continue;
      for (let sizeAt = sizesAt; sizeAt < colorsAt; sizeAt += 2) {
        const sizeId = packed[sizeAt] as number;
        const cents = packed[sizeAt + 1] as number;
        if (cents >= minCents && cents <= maxCents) count(sizeMarks, sizeId, position);
        if (sizePasses[sizeId] === 0) continue;
        if (cents < this.lowestCents) this.lowestCents = cents;
        if (cents > this.highestCents) this.highestCents = cents;
      }
    }
    if (fromCents === NONE) return NONE;
    if (isStyle) count(brand.marks, brandId, position);
    if (isBrand) count(style.marks, styleId, position);
    return isProduct ? fromCents : NONE;
  }
}

/** Sifts the product again, which counts it again, so the facets must have been read by now. */
function toCard(sieve: Sieve, position: number, colorWords: string[]): ProductCard {
  const entry = sieve.index.entries[position] as Entry;
  const places: number[] = [];
  const priceFromCents = sieve.sift(position, places);
  const named = places.filter((place) =>
    colorWords.some((word) => entry.swatches[place]?.name.toLowerCase().includes(word)),
  );
  const swatch = entry.swatches[Math.min(...(named.length > 0 ? named : places))] as Swatch;
  const { id, kind, brand, styleNumber, style, name, shape } = entry.basics;
  return {
    id,
    kind,
    brand,
    styleNumber,
    style,
    name,
    shape,
    priceFromCents,
    thumbUrl: swatch.photoUrl ?? pictureOf(shape, swatch),
    swatch,
    colorCount: entry.swatches.length,
    hexes: entry.swatches.slice(0, CARD_COLORS).map(({ hex }) => hex),
  };
}

const inOrder = (hits: number[]): Float64Array => new Float64Array(hits).sort();

/** Counts every hit, but sorts only those that may be on the pages up to the one asked for. */
function findHits(
  sieve: Sieve,
  { kind, q = '', sort, page }: ProductSearch,
): { shown: number[]; total: number } {
  const { text, packed, starts, nameRanks } = sieve.index;
  const scores = scoreText(text, q);
  const kindId = kind ? KINDS.indexOf(kind) : -1;
  const isByScore = sort === 'best';
  const isByName = sort === 'name';
  const priceSign = sort === 'priceLow' ? 1 : -1;
  const needed = page * PAGE_SIZE;
  let hits: number[] = [];
  let bound = Number.POSITIVE_INFINITY;
  let total = 0;
  for (let position = 0, end = nameRanks.length; position < end; position += 1) {
    const score = scores ? (scores[position] as number) : 1;
    if (score === 0 || (kindId >= 0 && packed[starts[position] as number] !== kindId)) continue;
    const cents = sieve.sift(position);
    if (cents === NONE) continue;
    let key = priceSign * cents;
    if (isByScore) key = -score;
    else if (isByName) key = nameRanks[position] as number;
    total += 1;
    const hit = key * POSITIONS + position;
    if (hit > bound || hits.push(hit) < 3 * needed) continue;
    hits = [...inOrder(hits).subarray(0, needed)];
    bound = hits[needed - 1] as number;
  }
  const onPage = [...inOrder(hits).subarray(needed - PAGE_SIZE, needed)];
  return { shown: onPage.map((hit) => hit & (POSITIONS - 1)), total };
}

export function searchProducts(index: SearchIndex, search: ProductSearch): ProductResults {
  const { numberings, facetOrders } = index;
  const sieve = new Sieve(index, search);
  const { shown, total } = findHits(sieve, search);
  const facets = {
    ...perFacet((facet) => {
      const { marks } = sieve.tallies[facet];
      const { values } = numberings[facet];
      return facetOrders[facet]
        .filter((number) => marks[2 * number] !== 0)
        .map((number) => ({ value: values[number] as string, count: marks[2 * number] as number }));
    }),
    price: sieve.lowestCents === NONE ? null : { minCents: sieve.lowestCents, maxCents: sieve.highestCents },
  };
  // "navy hoodie" shows each hoodie in navy.
  const colorWords = wordsOf(search.q ?? '').filter(
    (word) => (numberings.color.find(word) ?? numberings.colorFamily.find(word)) !== undefined,
  );
  return { items: shown.map((position) => toCard(sieve, position, colorWords)), total, facets };
}
