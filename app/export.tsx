import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function ExportScreen(): ReactNode {
  return <Screen header={<StackHeader title="Export" />}>{null}</Screen>;
}
