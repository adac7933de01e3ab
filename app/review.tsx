import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function ReviewScreen(): ReactNode {
  return <Screen header={<StackHeader title="Review" />}>{null}</Screen>;
}
