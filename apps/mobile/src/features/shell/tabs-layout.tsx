import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../ui/theme';
import { FONTS, SPACING } from '../../ui/tokens';
import { useSettings } from '../settings/settings';

const TAB_BAR_HEIGHT = 60;

const TABS: { name: string; title: string; icon: LucideIcon }[] = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'plans', title: 'Plans', icon: CalendarRange },
  { name: 'habits', title: 'Habits', icon: CircleCheck },
  { name: 'progress', title: 'Progress', icon: TrendingUp },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isOnboarded } = useSettings();

  // Redirect waits for focus, so a share link opens its own screen first on a new install.
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 12 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon: Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon size={24} color={color} /> }}
        />
      ))}
    </Tabs>
  );
}
