import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useRuntime } from '@/hooks/use-runtime';

export function VersionRow(): ReactNode {
  const { appVersion } = useRuntime();

  return (
    <ListRow
      title={`Version ${appVersion}`}
      subtitle="No account. Your calls stay on this phone."
      leading={<Tile icon="info-outline" color="slate" />}
    />
  );
}
