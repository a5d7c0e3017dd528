import { mixColors } from '../blanks/colors';
import type { Shape } from '../blanks/shapes';
import { ACCESSORIES } from './accessories';
import { HARD_GOODS } from './hard-goods';
import type { Area, Drawing, Placement, Side } from './pen';
import { TOPS } from './tops';

const DRAWINGS: Record<Shape, Drawing> = { ...TOPS, ...ACCESSORIES, ...HARD_GOODS };
const [WIDTH, HEIGHT] = [400, 500];

/** Light across a piece, as stops of position and strength: below zero is shadow, above is highlight. */
const LIGHTS: Record<string, { slope: number; stops: [number, number][] }> = {
  soft: {
    slope: 0.06,
    stops: [
      [0, -0.13],
      [0.14, -0.02],
      [0.36, 0.07],
      [0.66, 0.01],
      [0.88, -0.05],
      [1, -0.16],
    ],
  },
  sleeve: {
    slope: 0.3,
    stops: [
      [0, -0.1],
      [0.5, 0.03],
      [1, -0.1],
    ],
  },
  round: {
    slope: 0,
    stops: [
      [0, -0.22],
      [0.18, -0.03],
      [0.36, 0.12],
      [0.7, -0.03],
      [1, -0.26],
    ],
  },
  gloss: {
    slope: 0,
    stops: [
      [0, -0.24],
      [0.1, -0.03],
      [0.18, 0.12],
      [0.23, 0.42],
      [0.3, 0.1],
      [0.6, -0.02],
      [0.86, -0.2],
      [0.94, 0.08],
      [1, -0.24],
    ],
  },
  sheen: {
    slope: 1,
    stops: [
      [0, 0.2],
      [0.4, 0.04],
      [0.6, -0.02],
      [1, -0.14],
    ],
  },
};

function gradients(prefix: string): string {
  const stop = ([offset, strength]: [number, number]): string =>
    `<stop offset="${offset}" stop-color="${strength < 0 ? '#000' : '#FFF'}" stop-opacity="${Math.abs(strength)}"/>`;
  const lights = Object.entries(LIGHTS).map(
    ([name, { slope, stops }]) =>
      `<linearGradient id="${prefix}${name}" x1="0" y1="0" x2="1" y2="${slope}">${stops.map(stop).join('')}</linearGradient>`,
  );
  return `${lights.join('')}<radialGradient id="${prefix}shadow">${stop([0.3, -0.28])}${stop([1, -0.001])}</radialGradient>`;
}

/**
 * A blank as SVG text, 4:5 on a clear background. `hex` is #RRGGBB.
 * Drawings placed inline in one page each need their own `idPrefix`.
 */
export function drawBlank(shape: Shape, hex: string, side: Side = 'front', idPrefix = ''): string {
  const isDark = Number.parseInt(hex.slice(3, 5), 16) < 70;
  const paints: Record<string, string> = {
    color: hex,
    edge: mixColors(hex, '#000000', isDark ? 0.6 : 0.34),
    inside: mixColors(hex, '#000000', isDark ? 0.38 : 0.22),
    thread: mixColors(hex, isDark ? '#FFFFFF' : '#000000', 0.24),
    cord: mixColors(hex, '#FFFFFF', 0.22),
  };
  const markup = DRAWINGS[shape]
    .draw(side)
    .replace(/\{(\w+)\}/g, (_, name: string) => paints[name] ?? `url(#${idPrefix}${name})`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"><defs>${gradients(idPrefix)}</defs><g transform="translate(${WIDTH / 2} 0)" stroke-linejoin="round" stroke-linecap="round">${markup}</g></svg>`;
}

export interface PrintArea {
  placement: Placement;
  /** The picture that shows it. */
  side: Side;
  /** The middle of the area's top edge, from the picture's top left. Artwork hangs from this point. */
  centerXIn: number;
  topIn: number;
  /** The largest print. A wrap is wider than the item, since it goes around. */
  widthIn: number;
  heightIn: number;
  /** Clockwise, about the point that artwork hangs from. */
  rotationDeg: number;
}

export interface BlankScale {
  /** What the whole picture measures at the item's scale. Clothes are an adult large. */
  widthIn: number;
  heightIn: number;
  printAreas: PrintArea[];
}

export function measureBlank(shape: Shape): BlankScale {
  const { unitsPerInch, areas } = DRAWINGS[shape];
  return {
    widthIn: WIDTH / unitsPerInch,
    heightIn: HEIGHT / unitsPerInch,
    printAreas: (Object.entries(areas) as [Placement, Area][]).map(
      ([placement, [x, y, widthIn, heightIn, rotationDeg = 0]]) => ({
        placement,
        side: placement === 'back' || placement === 'neck' ? 'back' : 'front',
        centerXIn: (x + WIDTH / 2) / unitsPerInch,
        topIn: y / unitsPerInch,
        widthIn,
        heightIn,
        rotationDeg,
      }),
    ),
  };
}
