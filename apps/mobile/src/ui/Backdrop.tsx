import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Box, type BoxProps } from './Box';
import { PIGMENT } from './theme';

/** A checkerboard, light, dark, or a garment's color as #RRGGBB. */
export type BackdropKind = 'checker' | 'light' | 'dark' | `#${string}`;

// Mid grays in both themes, so that white ink and black ink both show.
const CHECKS = ['#E6E5E1', '#D3D2CD'];
const FILLS: Record<string, string | undefined> = {
  checker: CHECKS[0],
  light: PIGMENT.white,
  dark: PIGMENT.black,
};

export function Backdrop({
  kind = 'checker',
  square = 8,
  style,
  children,
  ...box
}: BoxProps & { kind?: BackdropKind; square?: number }): ReactElement {
  const id = `checks${useId().replace(/\W/g, '')}`;
  return (
    <Box {...box} style={[{ backgroundColor: FILLS[kind] ?? kind, overflow: 'hidden' }, style]}>
      {kind === 'checker' && (
        // On a phone, 100% of a padded box leaves out the padding.
        <Box aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <Pattern id={id} width={2 * square} height={2 * square} patternUnits="userSpaceOnUse">
                <Path d={`M0 0h${square}v${2 * square}h${square}v-${square}H0z`} fill={CHECKS[1]} />
              </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id})`} />
          </Svg>
        </Box>
      )}
      {children}
    </Box>
  );
}
