import { useState } from 'react';
import type { ReactNode } from 'react';
import { TrackingOffBanner } from '@/components/permissions/tracking-off-banner';
import { ChoiceRow } from '@/components/settings/choice-row';
import { IMPORT_SEGMENTS } from '@/components/settings/import-calls-sheet';
import { IncrementRow } from '@/components/settings/increment-row';
import { ReminderRow } from '@/components/settings/reminder-row';
import { SetupCard } from '@/components/setup/setup-card';
import { Button } from '@/components/ui/button';
import { DividedRows } from '@/components/ui/card';
import { Overlay } from '@/components/ui/overlay';
import { Tile } from '@/components/ui/tile';
import { WorkHoursRow } from '@/components/work-hours/work-hours-row';
import { WorkHoursSheet } from '@/components/work-hours/work-hours-sheet';
import { useSetupCompletion } from '@/hooks/use-setup';
import { useCanImportCalls, useTrackingStatus } from '@/hooks/use-tracking';
import type { ImportDayCount } from '@/lib/tracking/import-earlier-calls';

const OPTIONAL_IMPORT_SEGMENTS = [{ value: null, label: 'None' }, ...IMPORT_SEGMENTS];

export function ScheduleStep(): ReactNode {
  const trackingStatus = useTrackingStatus();
  const canImportCalls = useCanImportCalls();
  const { isFinishing, finishSetup } = useSetupCompletion();
  const [importDayCount, setImportDayCount] = useState<ImportDayCount | null>(null);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  return (
    <SetupCard
      title="Your hours and billing"
      subtitle="You’re only asked about calls in work hours."
      footer={
        <Button label="Finish" isBusy={isFinishing} onPress={() => finishSetup(importDayCount)} />
      }
    >
      <DividedRows>
        <WorkHoursRow onPress={() => setIsEditorOpen(true)} />
        <ReminderRow />
        <IncrementRow />
        {canImportCalls && (
          <ChoiceRow
            title="Import earlier calls"
            subtitle="From your phone’s call history"
            leading={<Tile icon="history" color="teal" />}
            segments={OPTIONAL_IMPORT_SEGMENTS}
            value={importDayCount}
            onChange={setImportDayCount}
          />
        )}
      </DividedRows>
      {trackingStatus === 'off' && <TrackingOffBanner />}
      {isEditorOpen && (
        <Overlay>
          <WorkHoursSheet onClose={() => setIsEditorOpen(false)} />
        </Overlay>
      )}
    </SetupCard>
  );
}
