import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { Children } from './Box';
import { LabelAndDetail } from './choices';
import { Icon, type IconType } from './Icon';
import { Tap } from './Tap';

interface Props {
  label: string;
  detail?: string;
  icon?: IconType;
  after?: Children;
  onPress: () => unknown;
}

/** A row that leads somewhere. */
export function ListRow({ label, detail, icon, after, onPress }: Props): ReactElement {
  return (
    <Tap label={label} onPress={() => onPress()} row gap={12} padY={8} radius="small">
      {icon && <Icon icon={icon} tone="secondary" />}
      <LabelAndDetail label={label} detail={detail} />
      {after}
      <Icon icon={ChevronRight} tone="secondary" />
    </Tap>
  );
}
