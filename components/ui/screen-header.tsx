import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface TabHeaderProps {
  title: string;
  badge?: ReactNode;
  actions?: ReactNode;
}

export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="min-h-[60px] flex-row items-center gap-2 py-1.5">{children}</View>;
}

export function TabHeader({ title, badge, actions }: TabHeaderProps): ReactNode {
  return (
    <HeaderRow>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Text role="heading" variant="tabTitle" numberOfLines={1}>
          {title}
        </Text>
        {badge}
      </View>
      {actions}
    </HeaderRow>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, actions }: StackHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <HeaderRow>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="plain"
        className="-ml-2"
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text role="heading" variant="stackTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </HeaderRow>
  );
}
