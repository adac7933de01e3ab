import type { ReactNode } from 'react';
import { PERMISSION_DETAILS } from '@/components/permissions/permission-details';
import { PermissionRow } from '@/components/permissions/permission-row';
import { TrackingOffBanner } from '@/components/permissions/tracking-off-banner';
import { SetupCard } from '@/components/setup/setup-card';
import { Button } from '@/components/ui/button';
import { DividedRows } from '@/components/ui/card';
import { useSetupPermissions } from '@/hooks/use-setup';

export function PermissionsStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { isPhoneRefused, requestPermission } = useSetupPermissions();

  return (
    <SetupCard
      title="Let it see your calls"
      subtitle="You can skip any of these for now."
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <DividedRows>
        {PERMISSION_DETAILS.map((permission) => (
          <PermissionRow
            key={permission.name}
            permission={permission}
            subtitle={permission.reason}
            onRequest={requestPermission}
          />
        ))}
      </DividedRows>
      {isPhoneRefused && <TrackingOffBanner />}
    </SetupCard>
  );
}
