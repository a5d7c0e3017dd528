import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Box, Chip, Text } from '../../ui';
import { ColorDot } from '../../widgets/Swatches';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; hex?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among several, on a single scrolling line. */
export function OptionChips<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <Box role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 8 }}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            before={option.hex !== undefined && <ColorDot hex={option.hex} size={16} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </Box>
  );
}
