import { useState } from 'react';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRequestPermission } from '@/hooks/use-permissions';
import { useCanImportCalls, useImportEarlierCalls } from '@/hooks/use-tracking';
import type { ImportDayCount } from '@/lib/tracking/import-earlier-calls';

export const IMPORT_SEGMENTS: Segment<ImportDayCount>[] = [
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

export function ImportCallsSheet({ onClose }: { onClose(): void }): ReactNode {
  const canImportCalls = useCanImportCalls();
  const requestPermission = useRequestPermission();
  const importCalls = useImportEarlierCalls();
  const [dayCount, setDayCount] = useState<ImportDayCount>(7);

  const importButton = (
    <Button
      label="Import"
      isDisabled={!canImportCalls}
      isBusy={importCalls.isPending}
      onPress={() => importCalls.runAction(dayCount, onClose)}
    />
  );
  return (
    <Sheet title="Import earlier calls" footer={importButton} onClose={onClose}>
      <Text color="muted">
        Adds answered calls from your phone’s call history. Your work hours and excluded contacts
        apply, and no call is added twice.
      </Text>
      {canImportCalls ? (
        <SegmentedControl
          label="Period"
          segments={IMPORT_SEGMENTS}
          value={dayCount}
          onChange={setDayCount}
        />
      ) : (
        <Banner
          tone="warning"
          icon="history"
          title="No access to call history"
          message="Allow it to import calls."
          action={{
            label: 'Allow',
            accessibilityLabel: 'Allow Call history',
            onPress: () => requestPermission.runAction('callLog'),
          }}
        />
      )}
    </Sheet>
  );
}
