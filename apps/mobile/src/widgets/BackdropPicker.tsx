import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Backdrop, type BackdropKind, Box, PIGMENT, TARGET, Tap, useColors } from '../ui';

const BACKDROPS: { kind: BackdropKind; name: string }[] = [
  { kind: 'checker', name: 'Checkerboard' },
  { kind: 'light', name: 'Light' },
  { kind: 'dark', name: 'Dark' },
  { kind: '#9E2231', name: 'Red garment' },
  { kind: '#22305C', name: 'Navy garment' },
  { kind: '#2F5D46', name: 'Green garment' },
  { kind: '#A3A5A8', name: 'Gray garment' },
];

interface SwatchProps {
  kind: BackdropKind;
  name: string;
  selected: boolean;
  onPress: () => void;
}

/** One of a set of colors. Wrap the set in a Box with the role `radiogroup`. */
export function Swatch({ kind, name, selected, onPress }: SwatchProps): ReactElement {
  const { measure } = useColors();
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={name}
      onPress={onPress}
      align="center"
      justify="center"
      radius="control"
      style={{ width: TARGET }}
    >
      <Box
        radius="round"
        style={{ padding: 2, borderWidth: 2, borderColor: selected ? measure : 'transparent' }}
      >
        <Backdrop
          kind={kind}
          square={6}
          radius="round"
          style={{ width: 26, height: 26, borderWidth: 1, borderColor: PIGMENT.silver }}
        />
      </Box>
    </Tap>
  );
}

/** A column of what artwork can be seen against, to stand beside a preview. */
export function BackdropPicker({
  value,
  onChange,
}: {
  value: BackdropKind;
  onChange: (kind: BackdropKind) => void;
}): ReactElement {
  return (
    <Box role="radiogroup" aria-label="Backdrop" style={{ width: TARGET }}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
      >
        {BACKDROPS.map((backdrop) => (
          <Swatch
            key={backdrop.kind}
            {...backdrop}
            selected={backdrop.kind === value}
            onPress={() => onChange(backdrop.kind)}
          />
        ))}
      </ScrollView>
    </Box>
  );
}
