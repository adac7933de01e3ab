import type { ReactNode } from 'react';
import { BackupSettingsRow } from '@/components/backup/backup-settings-row';
import { LockSettingsRow } from '@/components/lock/lock-settings-row';
import { AppearanceRow } from '@/components/settings/appearance-row';
import { CallTrackingRow } from '@/components/settings/call-tracking-row';
import { ExcludedContactsRow } from '@/components/settings/excluded-contacts-row';
import { ImportCallsRow } from '@/components/settings/import-calls-row';
import { IncrementRow } from '@/components/settings/increment-row';
import { ReminderRow } from '@/components/settings/reminder-row';
import { VersionRow } from '@/components/settings/version-row';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Tile } from '@/components/ui/tile';
import { WorkHoursRow } from '@/components/work-hours/work-hours-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="Calls">
        <RowCard>
          <CallTrackingRow onPress={() => navigation.navigate('CallTracking')} />
          <WorkHoursRow onPress={() => navigation.navigate('WorkHours')} />
          <ExcludedContactsRow onPress={() => navigation.navigate('ExcludedContacts')} />
          <ReminderRow />
        </RowCard>
      </Section>
      <Section title="Billing">
        <RowCard>
          <IncrementRow />
        </RowCard>
      </Section>
      <Section title="Your data">
        <RowCard>
          <ListRow
            title="Export data"
            subtitle="Excel or PDF"
            leading={<Tile icon="share" color="purple" />}
            onPress={() => navigation.navigate('Export')}
          />
          <BackupSettingsRow />
          <ImportCallsRow />
          <LockSettingsRow />
        </RowCard>
      </Section>
      <Section title="App">
        <RowCard>
          <AppearanceRow />
          <VersionRow />
        </RowCard>
      </Section>
    </Screen>
  );
}
