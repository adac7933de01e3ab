import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function ExcludedContactsScreen(): ReactNode {
  return <Screen header={<StackHeader title="ExcludedContacts" />}>{null}</Screen>;
}
