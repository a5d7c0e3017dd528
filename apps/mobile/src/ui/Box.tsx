import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Colors, RADIUS, type Space, type Tone, useColors } from './theme';

/** Elements only. Bare text, including the '' or 0 that `&&` can leave, crashes on a phone. */
export type Children = ReactElement | boolean | null | undefined | Children[];

export interface Layout {
  /** A row centers its children vertically unless `align` says otherwise. */
  row?: boolean;
  wrap?: boolean;
  grow?: boolean;
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: Tone;
  border?: Tone;
  radius?: keyof typeof RADIUS;
}

export interface BoxProps extends Layout, Omit<ViewProps, 'children'> {
  children?: Children;
}

/** Splits a component's layout props, as a style, from its others. */
export function takeLayout<Props extends Layout>(
  props: Props,
  colors: Colors,
): [ViewStyle, Omit<Props, keyof Layout>] {
  const { row, wrap, grow, gap, pad, padX, padY, align, justify, fill, border, radius, ...rest } = props;
  const style: ViewStyle = {
    flexDirection: row ? 'row' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
    gap,
    paddingHorizontal: padX ?? pad,
    paddingVertical: padY ?? pad,
    alignItems: align ?? (row ? 'center' : undefined),
    justifyContent: justify,
    backgroundColor: fill && colors[fill],
    borderColor: border && colors[border],
    borderWidth: border && 1,
    borderRadius: radius && RADIUS[radius],
  };
  return [style, rest];
}

export function Box(props: BoxProps): ReactElement {
  const [layout, { style, ...rest }] = takeLayout(props, useColors());
  return <View {...rest} style={[layout, style]} />;
}

export const CARD = { fill: 'surface', border: 'line', radius: 'card' } as const;

export const Card = (props: BoxProps): ReactElement => <Box {...CARD} pad={16} gap={12} {...props} />;

export const Divider = (): ReactElement => <Box fill="line" style={{ height: 1 }} />;
