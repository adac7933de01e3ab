import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function SettingsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Settings" />}>{null}</Screen>;
}
