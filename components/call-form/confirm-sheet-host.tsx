import type { ReactNode } from 'react';
import { DeletedCallState } from '@/components/call-form/deleted-call-state';
import { ConfirmSheet } from '@/components/call-form/confirm-sheet';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { QueryFallback } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCall } from '@/hooks/use-call';
import { closeConfirmSheet, useConfirmSheet } from '@/hooks/use-confirm-sheet';

function ConfirmSheetLoader({ callId }: { callId: string }): ReactNode {
  const query = useCall(callId);
  if (query.data) return <ConfirmSheet storedCall={query.data} />;
  // The read takes milliseconds, and a loading sheet would make the sheet rise twice.
  if (query.isPending) return null;

  return (
    <Sheet
      title="Call"
      onClose={closeConfirmSheet}
      footer={<Button label="OK" variant="outline" onPress={closeConfirmSheet} />}
    >
      {query.data === null ? <DeletedCallState /> : <QueryFallback query={query} />}
    </Sheet>
  );
}

/** Shows what `openConfirmSheet` asks. The root mounts it once. */
export function ConfirmSheetHost(): ReactNode {
  const callId = useConfirmSheet(({ callIds }) => callIds[0]);
  if (callId === undefined) return null;
  return (
    <Overlay key={callId}>
      <ConfirmSheetLoader callId={callId} />
    </Overlay>
  );
}
