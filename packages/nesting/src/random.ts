export type Random = () => number;

/** Numbers from 0 up to 1, the same for the same seed. A xorshift is enough to vary a search. */
export function createRandom(seed = 1): Random {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
