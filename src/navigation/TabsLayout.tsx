import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { KanbanIcon, ListChecksIcon, SunIcon, UsersIcon } from '../components/ui/icons';
import { spacing } from '../theme/tokens';
import { textStyles } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const TAB_BAR_HEIGHT = 68;

const TABS = [
  { routeName: 'index', labelKey: 'today', icon: SunIcon },
  { routeName: 'people', labelKey: 'people', icon: UsersIcon },
  { routeName: 'pipelines', labelKey: 'pipelines', icon: KanbanIcon },
  { routeName: 'tasks', labelKey: 'tasks', icon: ListChecksIcon },
] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
          backgroundColor: colors.background,
          borderColor: colors.surfacePressed,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`navigation.${labelKey}`),
            tabBarAccessibilityLabel: t(`navigation.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                source={icon}
                color={focused ? 'accent' : 'textSecondary'}
                weight={focused ? 'fill' : 'regular'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
