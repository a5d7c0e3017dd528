import type { ReactElement } from 'react';
import { Box, type Children } from './Box';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Children;
  children: Children;
}): ReactElement {
  return (
    <Box gap={8}>
      <Box row wrap justify="space-between" gap={8}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {action}
      </Box>
      {children}
    </Box>
  );
}
