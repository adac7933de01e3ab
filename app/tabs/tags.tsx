import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function TagsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Tags" />}>{null}</Screen>;
}
