import type { ReactElement } from 'react';
import type { SliderProps } from './types';

export function DeviceSlider({ label, color, onChange, ...range }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ accentColor: color, height: 48, margin: 0, width: '100%', cursor: 'pointer' }}
    />
  );
}
