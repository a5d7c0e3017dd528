// Drawings are 400 × 500 units, with x measured from the center line.

export type Side = 'front' | 'back';
export type Placement = 'front' | 'back' | 'leftChest' | 'sleeve' | 'neck' | 'face' | 'wrap';

/** The middle of the area's top edge in units, its size in inches, and a clockwise turn about that point. */
export type Area = [x: number, y: number, widthIn: number, heightIn: number, rotationDeg?: number];

export interface Drawing {
  unitsPerInch: number;
  areas: Partial<Record<Placement, Area>>;
  /** The markup names its paints in braces, such as {color} and {round}. See `draw-blank.ts`. */
  draw(side: Side): string;
}

/** Closes the right half of an outline with its mirror image. Takes absolute M, L and C commands. */
export function symmetric(half: string): string {
  const steps = [...half.matchAll(/([MLC])([^MLC]+)/g)].map(([, command, numbers = '']) => ({
    command,
    points: [...numbers.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => `${-Number(x)} ${y}`),
  }));
  const back = steps
    .slice(1)
    .map(
      ({ command, points }, at) =>
        `${command}${[...points.slice(0, -1).reverse(), steps[at]?.points.at(-1)].join(' ')}`,
    );
  return `${half}L${steps.at(-1)?.points.at(-1)}${back.reverse().join('')}Z`;
}

export const bothSides = (markup: string): string => `${markup}<g transform="scale(-1 1)">${markup}</g>`;

export const fill = (path: string, paint: string, opacity = 1): string =>
  `<path d="${path}" fill="${paint}" opacity="${opacity}"/>`;

export const line = (path: string, paint: string, width: number, opacity = 1, dashes = ''): string =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" opacity="${opacity}"${dashes && ` stroke-dasharray="${dashes}" stroke-linecap="butt"`}/>`;

/** A piece of the item: its color, the light on it, and its edge. */
export const piece = (path: string, light = '{soft}', paint = '{color}'): string =>
  fill(path, paint) + fill(path, light) + line(path, '{edge}', 0.9, 0.7);

export const seam = (path: string): string => line(path, '{edge}', 1, 0.6);
export const stitches = (path: string): string => line(path, '{thread}', 0.8, 0.75, '2.6 1.8');

/** Ribbed knit, along a path. */
export const ribbing = (path: string, width: number): string => line(path, '{edge}', width, 0.25, '0.9 2.1');

/** A soft crease from one point to another, bowed to one side: a shadow with a highlight beside it. */
export function fold(x1: number, y1: number, x2: number, y2: number, bow: number): string {
  const sliver = (from: number, to: number): string => {
    const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
    const length = Math.hypot(x2 - x1, y2 - y1);
    const at = (by: number): string =>
      `${(x + ((y2 - y1) / length) * by).toFixed(1)} ${(y - ((x2 - x1) / length) * by).toFixed(1)}`;
    return `M${x1} ${y1}Q${at(from)} ${x2} ${y2}Q${at(to)} ${x1} ${y1}Z`;
  };
  return (
    fill(sliver(bow, bow + 14), '#000', 0.035) +
    fill(sliver(bow, bow + 6), '#000', 0.05) +
    fill(sliver(bow - 9, bow), '#FFF', 0.05)
  );
}

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** A rounded rectangle on the center line. */
export function slab(top: number, width: number, height: number, radius: number): string {
  const corner = (x: number, y: number): string => `q${x * y > 0 ? x : 0} ${x * y > 0 ? 0 : y} ${x} ${y}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${-across / 2} ${top}h${across}${corner(radius, radius)}v${down}${corner(-radius, radius)}h${-across}${corner(-radius, -radius)}v${-down}${corner(radius, -radius)}Z`;
}

/** The shadow that an item casts on the table. */
export const ground = (y: number, halfWidth: number): string => fill(oval(0, y, halfWidth, 13), '{shadow}');
