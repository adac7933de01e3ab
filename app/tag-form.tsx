import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function TagFormScreen(): ReactNode {
  return <Screen header={<StackHeader title="TagForm" />}>{null}</Screen>;
}
