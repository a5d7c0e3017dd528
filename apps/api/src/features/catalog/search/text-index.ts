import { setImmediate as nextTurn } from 'node:timers/promises';
import { isNear, wordsOf } from './words';

const MAX_QUERY_WORDS = 12;
const PRODUCTS_PER_SLICE = 2000;

/** What a word is worth by where it stands. A word of the description matches only when typed in full. */
export const WEIGHT = { description: 1, color: 2, name: 4, brand: 6, style: 6, alias: 10, styleNumber: 14 };

export interface TextIndex {
  count: number;
  /** Sorted, so that the words with one beginning stand together. */
  vocabulary: string[];
  /** Those that a typo may be corrected to. Numbers never are. */
  spellable: string[];
  /** For each word, pairs of a product's position and the word's weight in it. */
  postings: Map<string, number[]>;
}

export async function buildTextIndex(
  products: { words: string[]; weights: Uint8Array }[],
): Promise<TextIndex> {
  const postings = new Map<string, number[]>();
  for (const [position, { words, weights }] of products.entries()) {
    if (position % PRODUCTS_PER_SLICE === 0) await nextTurn();
    words.forEach((word, at) => {
      const list = postings.get(word);
      if (list) list.push(position, weights[at] ?? 0);
      else postings.set(word, [position, weights[at] ?? 0]);
    });
  }
  await nextTurn();
  const vocabulary = [...postings.keys()].sort();
  return {
    count: products.length,
    vocabulary,
    spellable: vocabulary.filter((word) => !/\d/.test(word)),
    postings,
  };
}

function startingWith(vocabulary: string[], start: string): string[] {
  const firstFrom = (word: string): number => {
    let [low, high] = [0, vocabulary.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((vocabulary[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return vocabulary.slice(firstFrom(start), firstFrom(`${start}\uFFFF`));
}

/** The word itself and words that begin with it; failing those, the nearest spellings. */
function scoreWord({ count, vocabulary, spellable, postings }: TextIndex, typed: string): Uint8Array {
  const scores = new Uint8Array(count);
  let isFound = false;
  function credit(word: string, isWhole: boolean): void {
    const list = postings.get(word) ?? [];
    for (let at = 0; at < list.length; at += 2) {
      const position = list[at] as number;
      const weight = list[at + 1] as number;
      if (!isWhole && weight === WEIGHT.description) continue;
      scores[position] = Math.max(scores[position] as number, isWhole ? 3 * weight : weight);
      isFound = true;
    }
  }
  for (const word of startingWith(vocabulary, typed)) credit(word, word === typed);
  const typos = /\d/.test(typed) || typed.length < 3 ? 0 : typed.length < 6 ? 1 : 2;
  for (let limit = 1; limit <= typos && !isFound; limit += 1)
    for (const word of spellable) {
      if (isNear(typed, word, limit)) credit(word, true);
      else if (typed.length > 4 && isNear(typed, word.slice(0, typed.length), 1)) credit(word, false);
    }
  return scores;
}

/** A score for each product, zero unless it matches every word. Undefined when there is nothing to match. */
export function scoreText(index: TextIndex, query: string): Uint16Array | undefined {
  const [first, ...others] = [...new Set(wordsOf(query))]
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => scoreWord(index, word));
  if (!first) return undefined;
  const total = new Uint16Array(first);
  for (const scores of others)
    for (let at = 0; at < total.length; at += 1)
      total[at] = total[at] && scores[at] ? (total[at] as number) + (scores[at] as number) : 0;
  return total;
}
