import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

export function BackupScreen(): ReactNode {
  return <Screen header={<StackHeader title="Backup" />}>{null}</Screen>;
}
