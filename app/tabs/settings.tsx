import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Tile } from '@/components/ui/tile';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="Your data">
        <RowCard>
          <ListRow
            title="Export data"
            subtitle="Excel or PDF"
            leading={<Tile icon="share" color="purple" />}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            title="Backup and restore"
            leading={<Tile icon="settings-backup-restore" color="blue" />}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
