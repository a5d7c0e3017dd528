export const PRINT_DPI = 300;
export const MIN_SHARP_DPI = 150;
export const MIN_WIDTH_IN = 0.5;
export const MAX_LENGTH_IN = 240;

export interface SizeIn {
  widthIn: number;
  heightIn: number;
}

export interface SizePx {
  widthPx: number;
  heightPx: number;
}

/** `toFixed` first, so that 1.005 rounds as written and not as its binary neighbor. */
export const toHundredths = (inches: number): number => Math.round(Number((inches * 100).toFixed(6)));

export const roundIn = (inches: number): number => toHundredths(inches) / 100;

export const toPrintPx = (inches: number): number => Math.round(inches * PRINT_DPI);

/** The printed size of a picture at a width, with its shape kept. */
export function sizeAtWidth(picture: SizePx, widthIn: number): SizeIn {
  const width = toHundredths(widthIn);
  const height = Math.max(1, Math.round((width * picture.heightPx) / picture.widthPx));
  return { widthIn: width / 100, heightIn: height / 100 };
}

export const effectiveDpi = (widthPx: number, widthIn: number): number =>
  Math.floor((widthPx * 100) / toHundredths(widthIn));

export const widestSharpIn = (widthPx: number): number => Math.floor((widthPx * 100) / MIN_SHARP_DPI) / 100;

export const formatSize = ({ widthIn, heightIn }: SizeIn): string => `${widthIn} × ${heightIn} in`;

/** Says why a piece cannot be printed at this size, or returns null. */
export function sizeProblem({ widthIn, heightIn }: SizeIn, maxWidthIn: number): string | null {
  if (!(widthIn >= MIN_WIDTH_IN && widthIn <= maxWidthIn))
    return `Choose a width from ${MIN_WIDTH_IN} to ${maxWidthIn} in.`;
  if (heightIn > MAX_LENGTH_IN)
    return `At this width the piece is ${heightIn} in long. The longest is ${MAX_LENGTH_IN} in.`;
  return null;
}
