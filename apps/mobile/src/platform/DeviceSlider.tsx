import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import type { SliderProps } from './types';

export function DeviceSlider({ label, value, min, max, step, color, onChange }: SliderProps): ReactElement {
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      minimumTrackTintColor={color}
      thumbTintColor={color}
      onValueChange={onChange}
      style={{ height: 48 }}
    />
  );
}
