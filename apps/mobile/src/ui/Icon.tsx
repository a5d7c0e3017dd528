import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type Tone, useColors } from './theme';

/** Import each from its own file, such as `lucide-react-native/icons/house`, or Metro bundles them all. */
export type IconType = LucideIcon;

export function Icon({
  icon: Shape,
  tone = 'text',
  size = 20,
}: {
  icon: IconType;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Shape aria-hidden color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} />;
}
