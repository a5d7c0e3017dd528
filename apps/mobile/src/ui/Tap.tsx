import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { CARD, type Children, type Layout, takeLayout } from './Box';
import { TARGET, useColors } from './theme';

interface Props extends Layout, Omit<PressableProps, 'children' | 'style'> {
  /** What a screen reader says. */
  label: string;
  /** Looks like a Card. */
  card?: boolean;
  children?: Children;
  style?: StyleProp<ViewStyle>;
}

/** The one pressable: labeled, large enough for a thumb, and visibly pressed. */
export function Tap({ card, ...props }: Props): ReactElement {
  const [layout, { label, style, ...rest }] = takeLayout({ ...(card && CARD), ...props }, useColors());
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        layout,
        { minHeight: TARGET, opacity: rest.disabled ? 0.45 : pressed ? 0.65 : 1 },
        style,
      ]}
    />
  );
}
