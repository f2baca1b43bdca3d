import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/lib/theme/theme';
import { TEXT_STYLES } from '@/lib/theme/typography';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: 'index', title: 'Play', icon: 'golf' },
  { name: 'history', title: 'History', icon: 'time' },
  { name: 'stats', title: 'Stats', icon: 'podium' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabLayout() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [TEXT_STYLES.small, { fontWeight: 'normal' }],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} size={25} />
              ) : (
                <Icon name={`${icon}-outline`} size={25} color="textMuted" />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}
