import type { SizeIn } from '@printshop/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT, useColors } from '../../ui';
import { type Camera, RULER_PT, type Viewport } from './camera';

const STEPS_IN = [1, 2, 4, 12, 24, 60];
const MIN_LABEL_GAP_PT = 28;
const TICKS_PER_LABEL = 4;

/** Inch rulers along the top and left of the view. Only the ticks in view are drawn. */
export const Rulers = memo(function Rulers({
  view,
  sheet,
  x,
  y,
  ptPerIn,
}: Camera & { view: Viewport; sheet: SizeIn }): ReactElement {
  const colors = useColors();
  const tickIn = (STEPS_IN.find((step) => step * ptPerIn >= MIN_LABEL_GAP_PT) ?? 120) / TICKS_PER_LABEL;
  function ticksOf(origin: number, viewPt: number, lengthIn: number) {
    const first = Math.max(0, Math.ceil((RULER_PT - origin) / ptPerIn / tickIn));
    const last = Math.floor(Math.min(lengthIn, (viewPt - origin) / ptPerIn) / tickIn);
    return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => {
      const [inches, isLabeled] = [(first + index) * tickIn, (first + index) % TICKS_PER_LABEL === 0];
      return { inches, isLabeled, at: origin + inches * ptPerIn, length: isLabeled ? 7 : 3 };
    });
  }
  const [across, along] = [ticksOf(x, view.width, sheet.widthIn), ticksOf(y, view.height, sheet.heightIn)];
  const ticks = [
    `M${RULER_PT} ${view.height}V${RULER_PT}H${view.width}`,
    ...across.map(({ at, length }) => `M${at} ${RULER_PT}v-${length}`),
    ...along.map(({ at, length }) => `M${RULER_PT} ${at}h-${Math.min(length, 4)}`),
  ];
  const label = {
    fill: colors.secondary,
    fontSize: 9,
    fontFamily: FONT.semibold,
    textAnchor: 'middle',
  } as const;
  return (
    <Svg aria-hidden {...view} pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Path d={`M0 0H${view.width}V${RULER_PT}H${RULER_PT}V${view.height}H0Z`} fill={colors.surface} />
      <Path d={ticks.join('')} stroke={colors.inputBorder} fill="none" />
      {across
        .filter((tick) => tick.isLabeled)
        .map(({ inches, at }) => (
          <SvgText key={inches} {...label} x={at} y={10}>
            {inches}
          </SvgText>
        ))}
      {along
        .filter((tick) => tick.isLabeled)
        .map(({ inches, at }) => (
          <SvgText key={inches} {...label} x={8} y={at + 3}>
            {inches}
          </SvgText>
        ))}
    </Svg>
  );
});
