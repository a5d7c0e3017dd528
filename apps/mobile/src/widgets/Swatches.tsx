import type { Swatch } from '@printshop/contract';
import type { ReactElement } from 'react';
import { Box, TARGET, Tap, useColors } from '../ui';

export function ColorDot({ hex, size }: { hex: string; size: number }): ReactElement {
  const borderColor = `${useColors().inputBorder}99`;
  return (
    <Box
      radius="round"
      style={{ width: size, height: size, backgroundColor: hex, borderWidth: 1, borderColor }}
    />
  );
}

interface Props {
  swatches: Swatch[];
  value: string;
  onChange: (name: string) => void;
}

/** Show the chosen color's name beside it. */
export function Swatches({ swatches, value, onChange }: Props): ReactElement {
  const { text } = useColors();
  return (
    <Box role="radiogroup" aria-label="Color" row wrap>
      {swatches.map(({ name, hex }) => (
        <Tap
          key={name}
          role="radio"
          aria-checked={name === value}
          label={name || 'Standard'}
          onPress={() => onChange(name)}
          align="center"
          justify="center"
          radius="round"
          style={{ width: TARGET }}
        >
          <Box
            radius="round"
            style={{ padding: 3, borderWidth: 2, borderColor: name === value ? text : 'transparent' }}
          >
            <ColorDot hex={hex} size={34} />
          </Box>
        </Tap>
      ))}
    </Box>
  );
}
