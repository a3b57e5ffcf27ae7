import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useUnreadReplyCount } from '@/features/support';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { sizes, spacing, useTheme } from '@/lib/theme';

const TABS = [
  { name: 'index', labelKey: 'home', icon: 'home' },
  { name: 'courses', labelKey: 'courses', icon: 'golf' },
  { name: 'history', labelKey: 'history', icon: 'stats-chart' },
  { name: 'my-page', labelKey: 'myPage', icon: 'person' },
] as const;

export function TabLayout() {
  const { t } = useTranslation(['common', 'support']);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const unreadCount = useUnreadReplyCount();
  const getBadge = (name: string) =>
    name === 'my-page' && unreadCount > 0 ? unreadCount : undefined;
  const unreadLabel = t('support:unreadReplies', { count: unreadCount });
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarBadgeStyle: { color: colors.onAccent },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.xxs },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${labelKey}`),
            tabBarAccessibilityLabel: joinDetails(
              t(`tabs.${labelKey}`),
              !!getBadge(name) && unreadLabel,
            ),
            tabBarBadge: getBadge(name),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="smallStrong"
                color={focused ? 'accent' : 'textTertiary'}
                allowFontScaling={false}
              >
                {children}
              </Text>
            ),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="iconLarge" color={focused ? 'accent' : 'textTertiary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
