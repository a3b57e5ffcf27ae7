import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes, spacing, typography, useTheme } from '@/lib/theme';

const TABS = [
  { name: 'index', labelKey: 'home', icon: 'home' },
  { name: 'courses', labelKey: 'courses', icon: 'golf' },
  { name: 'history', labelKey: 'history', icon: 'stats-chart' },
  { name: 'my-page', labelKey: 'myPage', icon: 'person' },
] as const;

export function TabLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.smallStrong,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xxs },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="iconLarge" color={focused ? 'accent' : 'textTertiary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
