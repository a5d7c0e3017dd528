import { hexColor } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { Backdrop, type BackdropKind, Box, Field } from '../../ui';
import { Swatch } from '../../widgets/BackdropPicker';

const INKS = {
  Black: '#000000',
  White: '#FFFFFF',
  Red: '#D7182A',
  Navy: '#14224F',
  Gold: '#FFC20E',
  Green: '#00843D',
  Blue: '#1D5BD6',
  Orange: '#FF6A13',
  Pink: '#F25CA2',
  Purple: '#5B2C91',
};

interface Props {
  label: string;
  /** #RRGGBB or "transparent". */
  value: string | undefined;
  onChange: (color: string) => void;
}

const toKind = (color = 'transparent'): BackdropKind =>
  color === 'transparent' ? 'checker' : (color as BackdropKind);

/** Reports a color once all six digits are typed. */
export function ColorField({ label, value, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<{ text: string; over: string | undefined }>();
  const shown = value === 'transparent' ? 'Clear' : (value ?? '');
  return (
    <Field
      label={label}
      placeholder="#RRGGBB"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={7}
      value={typed && typed.over === value ? typed.text : shown}
      onChangeText={(text) => {
        const color = `#${text.replace('#', '').toUpperCase()}`;
        const isWhole = hexColor.safeParse(color).success;
        setTyped(isWhole ? undefined : { text, over: value });
        if (isWhole) onChange(color);
      }}
      onBlur={() => setTyped(undefined)}
      before={
        <Backdrop
          kind={toKind(value)}
          square={6}
          radius="round"
          border="inputBorder"
          style={{ width: 24, height: 24, marginLeft: 12 }}
        />
      }
    />
  );
}

export function InkSwatches({
  label,
  value,
  onChange,
  withClear,
}: Props & { withClear?: boolean }): ReactElement {
  const inks = Object.entries({ ...(withClear && { Transparent: 'transparent' }), ...INKS });
  return (
    <Box role="radiogroup" aria-label={label}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {inks.map(([name, color]) => (
          <Swatch
            key={name}
            name={name}
            kind={toKind(color)}
            selected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
      </ScrollView>
    </Box>
  );
}
