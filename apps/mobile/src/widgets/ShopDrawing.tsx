import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PIGMENT } from '../ui';

const { cyan, magenta, yellow, orange, navy, green, gold, leather, black, white, silver } = PIGMENT;

/** A sunset badge, 60 units wide, around its own center. */
const Sunset = ({ at }: { at: string }): ReactElement => (
  <G transform={at}>
    <Circle r={30} fill={yellow} />
    <Path d="M-28.6-9h57.2a30 30 0 1 1-57.2 0z" fill={orange} />
    <Path d="M-29.9 2h59.8a30 30 0 0 1-59.8 0z" fill={magenta} />
    <Path d="M-27 13-11-8-1 4l8-9 20 18z" fill={navy} />
    <Path d="M-11-8l5 6-4-1-2 3-4-2z" fill={white} />
    <Path d="M-27 13h54a30 30 0 0 1-54 0z" fill={cyan} />
    <Path d="M-14 19h12m5 0h11M-6 24h12" stroke={white} strokeWidth={1.6} strokeLinecap="round" />
  </G>
);

const STAR = 'M0-26 7.6-9.5 25.7-7.3 12.3 5 15.9 23 0 14-15.9 23-12.3 5-25.7-7.3-7.6-9.5z';

const DRAWINGS = {
  dtf: (
    <>
      <Path d="M52 10c5 7 31 7 36 0l24 9 18 28-19 11-7-10v66H36V48l-7 10-19-11 18-28z" fill={navy} />
      <Path d="M52 10c3 16 33 16 36 0-5 7-31 7-36 0z" fill={black} opacity={0.5} />
      <Path d="M36 48V32m68 16V32" stroke={black} opacity={0.3} strokeWidth={1.2} />
      <Sunset at="translate(70 54) scale(.72)" />
      <G transform="rotate(9 124 84)">
        <Path d="M97 54h54v46l-13 13H97z" fill={white} opacity={0.92} stroke={silver} strokeWidth={0.8} />
        <Path d="M151 100h-13v13z" fill={silver} />
        <Sunset at="translate(124 81) scale(.62)" />
      </G>
    </>
  ),
  uvdtf: (
    <>
      <Path
        d="m86 16 4-13h12"
        stroke={magenta}
        strokeWidth={4}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M53 24h54l-7 86a6 6 0 0 1-6 5H66a6 6 0 0 1-6-5z" fill={green} />
      <Path d="M59 28h6l5 81h-5z" fill={white} opacity={0.18} />
      <Rect x={51} y={15} width={58} height={11} rx={4} fill={silver} />
      <Sunset at="translate(81 64) scale(.6)" />
    </>
  ),
  specialty: (
    <>
      <G transform="rotate(-10 54 76)">
        <Rect x={18} y={54} width={72} height={46} rx={9} fill={leather} />
        <Rect
          x={23}
          y={59}
          width={62}
          height={36}
          rx={6}
          fill="none"
          stroke={white}
          opacity={0.7}
          strokeDasharray="3 2.5"
        />
        <Path d="m33 86 11-17 7 10 5-6 10 13z" fill={black} opacity={0.55} />
      </G>
      <Circle cx={102} cy={52} r={38} fill={navy} />
      <Circle cx={102} cy={52} r={33} fill="none" stroke={gold} strokeWidth={2} />
      <Path d={STAR} fill={gold} transform="translate(102 53)" />
      <Path
        d="M0-26V0l7.6-9.5zM25.7-7.3 0 0l12.3 5zM15.9 23 0 0v14zM-15.9 23 0 0l-12.3 5zM-25.7-7.3 0 0l-7.6-9.5z"
        fill={yellow}
        transform="translate(102 53)"
      />
    </>
  ),
  apparel: (
    <>
      <Path
        d="M60 24 38 34c-8 14-14 44-15 68l14 2 11-44v54h64V60l11 44 14-2c-1-24-7-54-15-68l-22-10z"
        fill={orange}
      />
      <Path d="M58 27C56 10 68 4 80 4s24 6 22 23L80 42z" fill={orange} />
      <Path d="M66 24c0-8 6-12 14-12s14 4 14 12L80 38zM48 107h64v7H48z" fill={black} opacity={0.25} />
      <Path
        d="M58 27l22 15 22-15M65 80h30l7 19H58z"
        fill="none"
        stroke={black}
        opacity={0.22}
        strokeWidth={1.4}
      />
      <Path d="M74 40v19m12-19v16" stroke={white} strokeWidth={1.8} strokeLinecap="round" />
    </>
  ),
  hardGoods: (
    <>
      <Path d="M92 100V34l22-24 22 24v66z" fill={cyan} opacity={0.45} />
      <Path d={STAR} fill={gold} transform="translate(114 52) scale(.5)" />
      <Rect x={84} y={98} width={60} height={14} rx={3} fill={leather} />
      <Path d="M38 64c-24-4-24 36 0 32" fill="none" stroke={magenta} strokeWidth={7} />
      <Path d="M36 52h54v52a10 10 0 0 1-10 10H46a10 10 0 0 1-10-10z" fill={magenta} />
      <Ellipse cx={63} cy={52} rx={27} ry={5} fill={navy} stroke={magenta} strokeWidth={1.5} />
      <Path d="M43 63h5v42h-5z" fill={white} opacity={0.25} />
    </>
  ),
};

export type DrawingName = keyof typeof DRAWINGS;

/** What the shop sells, drawn at 4:3. */
export function ShopDrawing({ name, height }: { name: DrawingName; height: number }): ReactElement {
  return (
    <Svg aria-hidden viewBox="0 0 160 120" width={(height * 4) / 3} height={height}>
      {DRAWINGS[name]}
    </Svg>
  );
}
