import { Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  label: string;
  value: string;
  note?: string;
  children?: ReactNode;
}

/** One headline number, with a chart or an action under it. */
export function Figure({ label, value, note, children }: Props): ReactElement {
  return (
    <Paper component="section" aria-label={label} withBorder p="md" miw={0}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text ff="heading" fw={700} fz={30} lh={1.2}>
        {value}
      </Text>
      <Text size="xs" c="dimmed" mb={children ? 'md' : 0}>
        {note}
      </Text>
      {children}
    </Paper>
  );
}
