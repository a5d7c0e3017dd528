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
import { type Entry, perFacet, type SearchIndex } from './search-index';
import { scoreText } from './text-index';
import { wordsOf } from './words';

const CARD_COLORS = 5;
const NONE = 2 ** 31 - 1;
/** A hit is sorted as one number: its sort key times this, plus its position. */
const POSITIONS = 2 ** 24;

/** One facet during a search: which values pass, and how many products each would give. */
class Tally {
  readonly passes: Uint8Array;
  readonly counts: Int32Array;
  private readonly lastCounted: Int32Array;

  constructor({ numberings }: SearchIndex, facet: FacetName, chosen: string[] = []) {
    const numbering = numberings[facet];
    const wanted = chosen.filter(Boolean);
    this.passes = new Uint8Array(numbering.values.length).fill(wanted.length > 0 ? 0 : 1);
    this.counts = new Int32Array(numbering.values.length);
    this.lastCounted = new Int32Array(numbering.values.length).fill(-1);
    for (const value of wanted) {
      const number = numbering.find(facet === 'size' ? tidySize(value) : value.trim());
      if (number !== undefined) this.passes[number] = 1;
    }
  }

  /** A product counts once for a value, however many of its variants have it. */
  count(value: number, product: number): void {
    if (this.lastCounted[value] === product) return;
    this.lastCounted[value] = product;
    (this.counts[value] as number) += 1;
  }
}

/** Walks products' variants, counting each facet under every filter but its own. */
class Sieve {
  readonly tallies: Record<FacetName, Tally>;
  lowestCents = NONE;
  highestCents = 0;
  /** The swatches that passed, in the product last sifted with `keepsSwatches`. */
  passed: Swatch[] = [];
  private readonly minCents: number;
  private readonly maxCents: number;

  constructor(index: SearchIndex, search: ProductSearch) {
    this.tallies = perFacet((facet) => new Tally(index, facet, search[facet]));
    this.minCents = Math.min(search.minPriceCents ?? 0, NONE);
    this.maxCents = Math.min(search.maxPriceCents ?? NONE, NONE);
  }

  /** Returns the lowest price among the variants that pass, or NONE. Sifting a product again counts it again. */
  sift(entry: Entry, position: number, keepsSwatches = false): number {
    const { brand, style, color, colorFamily, size } = this.tallies;
    const isBrand = brand.passes[entry.brand] === 1;
    const isStyle = style.passes[entry.style] === 1;
    if (!isBrand && !isStyle) return NONE;
    const isProduct = isBrand && isStyle;
    const { offers } = entry;
    const { minCents, maxCents } = this;
    const sizePasses = size.passes;
    let fromCents = NONE;
    for (let at = 0, swatch = 0; at < offers.length; swatch += 1) {
      const colorId = offers[at] as number;
      const familyId = offers[at + 1] as number;
      const end = at + 3 + 2 * (offers[at + 2] as number);
      const isColor = color.passes[colorId] === 1;
      const isFamily = colorFamily.passes[familyId] === 1;
      const countsVariants = isProduct && isColor && isFamily;
      let colorFromCents = NONE;
      for (at += 3; at < end; at += 2) {
        const sizeId = offers[at] as number;
        const cents = offers[at + 1] as number;
        const isPrice = cents >= minCents && cents <= maxCents;
        if (countsVariants && isPrice) size.count(sizeId, position);
        if (sizePasses[sizeId] === 0) continue;
        if (isPrice && cents < colorFromCents) colorFromCents = cents;
        if (countsVariants) {
          if (cents < this.lowestCents) this.lowestCents = cents;
          if (cents > this.highestCents) this.highestCents = cents;
        } else if (isPrice && !(isColor && isFamily)) break;
      }
      // For a color that is not chosen, one passing variant is enough to count it.
      at = end;
      if (colorFromCents === NONE) continue;
      if (isProduct && isFamily) color.count(colorId, position);
      if (isProduct && isColor) colorFamily.count(familyId, position);
      if (!isColor || !isFamily) continue;
      if (colorFromCents < fromCents) fromCents = colorFromCents;
      if (keepsSwatches) this.passed.push(entry.swatches[swatch] as Swatch);
    }
    if (fromCents === NONE) return NONE;
    if (isStyle) brand.count(entry.brand, position);
    if (isBrand) style.count(entry.style, position);
    return isProduct ? fromCents : NONE;
  }
}

function toCard(sieve: Sieve, entry: Entry, position: number, colorWords: string[]): ProductCard {
  sieve.passed = [];
  const priceFromCents = sieve.sift(entry, position, true);
  const isNamed = ({ name }: Swatch): boolean => colorWords.some((word) => name.toLowerCase().includes(word));
  const swatch = sieve.passed.find(isNamed) ?? (sieve.passed[0] as Swatch);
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

export function searchProducts(index: SearchIndex, search: ProductSearch): ProductResults {
  const { entries, nameRanks, numberings, facetOrders } = index;
  const { kind, q = '', sort, page } = search;
  const scores = scoreText(index.text, q);
  const sieve = new Sieve(index, search);
  const hits: number[] = [];
  for (let position = 0; position < entries.length; position += 1) {
    if (scores?.[position] === 0) continue;
    const entry = entries[position] as Entry;
    if (kind && entry.basics.kind !== kind) continue;
    const cents = sieve.sift(entry, position);
    if (cents === NONE) continue;
    let key = -(scores?.[position] ?? 0);
    if (sort === 'name') key = nameRanks[position] as number;
    else if (sort !== 'best') key = sort === 'priceLow' ? cents : -cents;
    hits.push(key * POSITIONS + position);
  }

  const facets = {
    ...perFacet((facet) =>
      facetOrders[facet]
        .map((number) => ({
          value: numberings[facet].values[number] ?? '',
          count: sieve.tallies[facet].counts[number] ?? 0,
        }))
        .filter(({ count }) => count > 0),
    ),
    price: sieve.lowestCents === NONE ? null : { minCents: sieve.lowestCents, maxCents: sieve.highestCents },
  };
  // "navy hoodie" shows each hoodie in navy.
  const colorWords = wordsOf(q).filter(
    (word) => (numberings.color.find(word) ?? numberings.colorFamily.find(word)) !== undefined,
  );
  const shown = Float64Array.from(hits)
    .sort()
    .subarray((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  const items = Array.from(shown, (hit) => {
    const position = hit - Math.floor(hit / POSITIONS) * POSITIONS;
    return toCard(sieve, entries[position] as Entry, position, colorWords);
  });
  return { items, total: hits.length, facets };
}
