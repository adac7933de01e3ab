import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallsScreen } from '@/app/tabs/calls';
import { ReportsScreen } from '@/app/tabs/reports';
import { SettingsScreen } from '@/app/tabs/settings';
import { TagsScreen } from '@/app/tabs/tags';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { TabParamList } from '@/hooks/use-app-navigation';
import { usePermissions } from '@/hooks/use-permissions';
import { isRequiredPermissionMissing } from '@/lib/tracking/tracking-status';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Calls: 'call',
  Reports: 'bar-chart',
  Tags: 'sell',
  Settings: 'settings',
};

interface TabItemProps {
  name: keyof TabParamList;
  isFocused: boolean;
}

function TabIcon({ name, isFocused, hasDot }: TabItemProps & { hasDot: boolean }): ReactNode {
  return (
    <View>
      <Icon name={TAB_ICONS[name]} size={24} color={isFocused ? 'primary-text' : 'muted'} />
      {hasDot && (
        <View className="absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-background bg-error" />
      )}
    </View>
  );
}

function TabLabel({ name, isFocused }: TabItemProps): ReactNode {
  return (
    <Text
      variant="badge"
      color={isFocused ? 'primary-text' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {name}
    </Text>
  );
}

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const needsPermission = isRequiredPermissionMissing(usePermissions());

  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => {
        const hasDot = name === 'Settings' && needsPermission;
        return {
          headerShown: false,
          tabBarAccessibilityLabel: hasDot ? `${name}, a permission is missing` : name,
          tabBarIcon: ({ focused }) => <TabIcon name={name} isFocused={focused} hasDot={hasDot} />,
          tabBarLabel: ({ focused }) => <TabLabel name={name} isFocused={focused} />,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3, elevation: 0 },
        };
      }}
    >
      <Tabs.Screen name="Calls" component={CallsScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Tags" component={TagsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
