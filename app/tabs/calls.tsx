import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function CallsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Calls" />}>{null}</Screen>;
}
