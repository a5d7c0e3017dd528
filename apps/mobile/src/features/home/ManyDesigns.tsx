import Files from 'lucide-react-native/icons/files';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { countOf } from '../../data/format';
import { useNavigate } from '../../data/navigation';
import { useQuickRows } from '../../data/quick-order';
import { Box, Card, ListRow, useIsWide } from '../../ui';

export function ManyDesigns(): ReactElement {
  const navigation = useNavigate();
  const isWide = useIsWide();
  const waiting = useQuickRows().rows.length;
  return (
    <Box row={isWide} gap={12}>
      <Card grow={isWide} padY={4}>
        <ListRow
          label="Quick order"
          detail={
            waiting > 0
              ? `Continue with ${countOf(waiting, 'design')}`
              : 'Many designs at once, at the best price'
          }
          icon={Files}
          onPress={() => navigation.navigate('QuickOrder')}
        />
      </Card>
      <Card grow={isWide} padY={4}>
        <ListRow
          label="Gang sheets"
          detail="Build, upload or reorder a sheet"
          icon={LayoutDashboard}
          onPress={() => navigation.navigate('Sheets')}
        />
      </Card>
    </Box>
  );
}
