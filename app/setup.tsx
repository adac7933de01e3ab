import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function SetupScreen(): ReactNode {
  return <Screen header={<TabHeader title="Callworth" />}>{null}</Screen>;
}
