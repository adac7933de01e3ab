import type { ReactNode } from 'react';
import { PERMISSION_DETAILS } from '@/components/permissions/permission-details';
import { PermissionRow } from '@/components/permissions/permission-row';
import { TrackingOffBanner } from '@/components/permissions/tracking-off-banner';
import { SetupCard } from '@/components/setup/setup-card';
import { Button } from '@/components/ui/button';
import { DividedRows } from '@/components/ui/card';
import { useRequestAllPermissions } from '@/hooks/use-request-all-permissions';
import { useSetupPermissions } from '@/hooks/use-setup';
import { useTrackingStatus } from '@/hooks/use-tracking';

const PERMISSION_NAMES = PERMISSION_DETAILS.map(({ name }) => name);

export function PermissionsStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { isPhoneRefused, requestPermission } = useSetupPermissions();
  const { canRequestAll, hasRequestedAll, isPending, requestAll } =
    useRequestAllPermissions(PERMISSION_NAMES);
  const isTrackingOff = useTrackingStatus() === 'off';

  const footer = canRequestAll ? (
    <>
      <Button label="Allow all" isBusy={isPending} onPress={requestAll} />
      <Button
        label="Continue"
        variant="text"
        size="medium"
        className="-mb-3 mt-1"
        onPress={onContinue}
      />
    </>
  ) : (
    <Button label="Continue" onPress={onContinue} />
  );
  return (
    <SetupCard
      title="Let it see your calls"
      subtitle="You can skip any of these for now."
      footer={footer}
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
      {(isPhoneRefused || (hasRequestedAll && isTrackingOff)) && <TrackingOffBanner />}
    </SetupCard>
  );
}
