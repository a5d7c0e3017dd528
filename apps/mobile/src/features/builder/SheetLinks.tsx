import FileUp from 'lucide-react-native/icons/file-up';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { useNavigate } from '../../data/navigation';
import { Card, Divider, ListRow } from '../../ui';
import type { SectionProps } from './section-props';

/** The two other ways to order a sheet. */
export function SheetLinks({ data: { artwork }, plan: { product } }: SectionProps): ReactElement | null {
  const navigation = useNavigate();
  const { type } = product;
  if (type === 'specialty') return null;
  return (
    <Card padY={4} gap={0}>
      <ListRow
        label="Mix designs on one sheet"
        detail="We nest them on the shortest film"
        icon={LayoutDashboard}
        onPress={() => navigation.push('SheetBuilder', { type, artworkIds: artwork?.id })}
      />
      <Divider />
      <ListRow
        label="Print a finished sheet"
        detail="Your own layout, at its own size"
        icon={FileUp}
        onPress={() => navigation.push('FinishedSheet', { type, artworkId: artwork?.id })}
      />
    </Card>
  );
}
