import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function FilteredCallsScreen(): ReactNode {
  return <Screen header={<StackHeader title="FilteredCalls" />}>{null}</Screen>;
}
