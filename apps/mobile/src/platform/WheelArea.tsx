import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WheelAreaProps } from './types';

/** A phone has no wheel. */
export const WheelArea = ({ children }: WheelAreaProps): ReactElement => (
  <View style={{ flex: 1 }}>{children}</View>
);
