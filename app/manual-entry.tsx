import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function ManualEntryScreen(): ReactNode {
  return <Screen header={<StackHeader title="ManualEntry" />}>{null}</Screen>;
}
