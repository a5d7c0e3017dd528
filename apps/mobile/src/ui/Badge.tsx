import type { ReactElement } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { type Tone, tint, useColors } from './theme';

export function Badge({ label, tone = 'secondary' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const backgroundColor = tone === 'vip' ? colors.vip : tint(colors[tone]);
  return (
    <Box padX={8} radius="round" style={{ backgroundColor, paddingVertical: 2, alignSelf: 'flex-start' }}>
      <Text variant="label" tone={tone === 'vip' ? 'onVip' : tone} figures>
        {label}
      </Text>
    </Box>
  );
}
