import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOffline } from '../data/connection';
import { Box, Icon, Text } from '../ui';

export function OfflineBanner(): ReactElement | null {
  if (!useOffline()) return null;
  return (
    <Box role="status" aria-live="polite" row justify="center" gap={8} padX={16} padY={8} fill="text">
      <Icon icon={WifiOff} tone="page" size={16} />
      <Text variant="label" tone="page">
        You're offline. Showing saved data.
      </Text>
    </Box>
  );
}
