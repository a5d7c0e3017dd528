import type { ReactElement, ReactNode } from 'react';

export const TONE_COLORS = {
  quiet: 'var(--mantine-color-dimmed)',
  measure: 'var(--measure)',
  success: 'var(--success)',
  warning: 'var(--warning)',
  error: 'var(--mantine-color-error)',
};
export type Tone = keyof typeof TONE_COLORS;

/** A word or two of status. */
export function Tag({
  tone = 'quiet',
  children,
}: {
  tone?: Tone | 'vip';
  children: ReactNode;
}): ReactElement {
  const colors = tone === 'vip' ? { color: '#16161A', background: '#FFD83D' } : { color: TONE_COLORS[tone] };
  return (
    <span className="tag" style={colors}>
      {children}
    </span>
  );
}
