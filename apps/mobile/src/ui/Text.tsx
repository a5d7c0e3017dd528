import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Tone, TYPE, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'center' | 'right';
  grow?: boolean;
  /** Tabular figures, for prices and counts. */
  figures?: boolean;
  /** Marks a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  figures,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        TYPE[variant],
        { color, textAlign: align, flexShrink: 1 },
        grow && { flex: 1 },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
