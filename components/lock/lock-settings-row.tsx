import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Tile } from '@/components/ui/tile';
import { useHasScreenLock, useSetLockEnabled } from '@/hooks/use-app-lock';
import { useSettings } from '@/hooks/use-settings';

export function LockSettingsRow(): ReactNode {
  const { lockEnabled } = useSettings();
  const { data: hasScreenLock = true } = useHasScreenLock();
  const setLockEnabled = useSetLockEnabled();

  return (
    <ListRow
      title="App lock"
      subtitle={
        hasScreenLock
          ? 'Fingerprint, face or screen lock'
          : 'Works once your phone has a screen lock'
      }
      leading={<Tile icon="lock" color="slate" />}
      control={<Switch label="App lock" value={lockEnabled} onChange={setLockEnabled.runAction} />}
    />
  );
}
