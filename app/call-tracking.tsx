import type { ReactNode } from 'react';
import { PERMISSION_DETAILS } from '@/components/permissions/permission-details';
import { PermissionRow } from '@/components/permissions/permission-row';
import { BatteryCard } from '@/components/settings/battery-card';
import { LastCallCard } from '@/components/settings/last-call-card';
import { TrackingStatusCard } from '@/components/settings/tracking-status-card';
import { RowCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useRequestPermission } from '@/hooks/use-permissions';

export function CallTrackingScreen(): ReactNode {
  const requestPermission = useRequestPermission();

  return (
    <Screen header={<StackHeader title="Call tracking" />}>
      <TrackingStatusCard />
      <Section title="Permissions">
        <RowCard>
          {PERMISSION_DETAILS.map((permission) => (
            <PermissionRow
              key={permission.name}
              permission={permission}
              subtitle={permission.denialEffect}
              onRequest={requestPermission.runAction}
            />
          ))}
        </RowCard>
      </Section>
      <Section title="Last call recorded">
        <LastCallCard />
      </Section>
      <Section title="Calls missing or late?">
        <BatteryCard />
      </Section>
    </Screen>
  );
}
