import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function ReportsButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="See your reports"
      icon="bar-chart"
      variant="tonal"
      onPress={() => navigation.popTo('Tabs', { screen: 'Reports' })}
    />
  );
}
