export const ONE_SIZE = 'One size';

const SPELLINGS: [RegExp, string][] = [
  [/EXTRA/g, 'X'],
  [/SMALL|(?<=^|X)SM$/g, 'S'],
  [/MEDIUM|^MED$|^MD$/g, 'M'],
  [/LARGE|(?<=^|X)LR?G$/g, 'L'],
  [/^(YOUTH|KIDS)/, 'Y'],
  [/^ADULT/, ''],
  [/TALL$/, 'T'],
  [/MONTHS?$|MOS?$/, 'M'],
  [/^NEWBORN$/, 'NB'],
  [/^0(?=\dM$)/, ''],
  [/^(\d)X(T?)$/, '$1XL$2'],
  [/^1X/, 'X'],
];
const LETTERED = /^(Y?)(?:M|(\d*)(X?)([SL]))(T?)$/;

/** One spelling for each size: XXL, 2X and XX-Large are all 2XL. Sizes of other kinds keep their own. */
export function tidySize(size: string): string {
  const typed = size.trim();
  const packed = typed.toUpperCase().replace(/[\s._-]/g, '');
  if (/^(|OS|OSFA|OSFM|O\/S|ONESIZE(FITS(ALL|MOST))?)$/.test(packed)) return ONE_SIZE;
  if (/^\d+(\.\d+)? ?oz\.?$/i.test(typed)) return `${Number.parseFloat(typed)} oz`;
  if (/^\d+ ?[-.] ?\d/.test(typed)) return typed;
  const short = SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), packed).replace(
    /X{2,}/,
    (run) => `${run.length}X`,
  );
  return LETTERED.test(short) || /^(NB|\d+[MT])$/.test(short) ? short : typed;
}

/** Babies, toddlers, youth, adults, talls, one size, then anything measured. */
function rankOf(size: string): number {
  const [first = '', second] = size.split('/');
  if (second !== undefined && LETTERED.test(tidySize(first))) return rankOf(tidySize(first)) + 0.5;
  if (size === 'NB') return 0;
  if (/^[\d-]+ ?M$/.test(size)) return 1 + Number.parseInt(size, 10);
  if (/^[\d/]+T$/.test(size)) return 100 + Number.parseInt(size, 10);
  const lettered = LETTERED.exec(size);
  if (!lettered) return size === ONE_SIZE ? 600 : 700;
  const [, youth, count, extra, letter, tall] = lettered;
  const steps = letter ? 1 + (extra ? Number(count || 1) : 0) : 0;
  return (youth ? 250 : tall ? 450 : 350) + (letter === 'S' ? -steps : steps);
}

const natural = new Intl.Collator('en-US', { numeric: true });

/** Takes tidied sizes. */
export const compareSizes = (a: string, b: string): number => rankOf(a) - rankOf(b) || natural.compare(a, b);
