import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TABS, type TabName } from '../data/navigation';
import { Box, Icon, type IconType, Tap, Text, useColors, useIsWide } from '../ui';

const ICONS: Record<TabName, IconType> = { Home: House, Shop: Shirt, Artwork: Images, Orders: Package };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const colors = useColors();
  if (useIsWide()) return null;
  return (
    <Box
      role="navigation"
      row
      fill="surface"
      style={{ borderTopWidth: 1, borderColor: colors.line, paddingBottom: insets.bottom }}
    >
      {TABS.map((tab, index) => {
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'text' : 'secondary';
        return (
          <Tap
            key={tab}
            role="link"
            label={tab}
            // ARIA has no selected link, and a phone has no current page.
            {...(Platform.OS === 'web'
              ? { 'aria-current': isCurrent && 'page' }
              : { accessibilityState: { selected: isCurrent } })}
            onPress={() => navigation.navigate(tab)}
            grow
            align="center"
            padY={8}
          >
            <Box padX={16} padY={4} radius="round" fill={isCurrent ? 'well' : undefined}>
              <Icon icon={ICONS[tab]} tone={tone} size={22} />
            </Box>
            <Text variant={isCurrent ? 'label' : 'caption'} tone={tone} maxFontSizeMultiplier={1.3}>
              {tab}
            </Text>
          </Tap>
        );
      })}
    </Box>
  );
}
