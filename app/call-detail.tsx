import type { ReactNode } from 'react';
import { CallDetailFooter } from '@/components/call-detail/call-detail-footer';
import { CallMenu } from '@/components/call-detail/call-menu';
import { CallSummaryCard } from '@/components/call-detail/call-summary-card';
import { SelectedTagsField } from '@/components/call-detail/selected-tags-field';
import { StatusSection } from '@/components/call-detail/status-section';
import { TimesCard } from '@/components/call-detail/times-card';
import { DeletedCallState } from '@/components/call-form/deleted-call-state';
import { NoteField } from '@/components/call-form/note-field';
import { Card } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { Action } from '@/hooks/use-action';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useCall, useDeleteCall } from '@/hooks/use-call';
import { useCallDetailForm } from '@/hooks/use-call-detail-form';
import { showToast } from '@/hooks/use-toast';
import type { Call } from '@/lib/calls/call';

const TITLE = 'Call';

interface CallEditorProps {
  storedCall: Call;
  deleteCall: Action;
}

function CallEditor({ storedCall, deleteCall }: CallEditorProps): ReactNode {
  const form = useCallDetailForm(storedCall);
  const subtitle = storedCall.source === 'manual' ? 'Manual entry' : undefined;
  const hasFooter = form.hasChanges || !storedCall.completed;

  function handleDelete(): void {
    deleteCall.runAction(undefined, () => {
      showToast({ message: 'Call deleted' });
      form.closeScreen();
    });
  }

  const menu = (
    <CallMenu call={storedCall} hasUnsavedChanges={form.hasChanges} onDelete={handleDelete} />
  );
  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={subtitle} actions={menu} />}
      footer={hasFooter && <CallDetailFooter form={form} />}
    >
      <CallSummaryCard form={form} />
      <StatusSection form={form} />
      <TimesCard form={form} />
      <Card className="gap-3.5">
        <SelectedTagsField form={form} />
        <NoteField form={form} />
      </Card>
    </Screen>
  );
}

export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>): ReactNode {
  const { callId } = route.params;
  const query = useCall(callId);
  const deleteCall = useDeleteCall(callId);
  if (query.data)
    return <CallEditor key={callId} storedCall={query.data} deleteCall={deleteCall} />;

  const isDeletedElsewhere = query.data === null && !deleteCall.isPending;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      {isDeletedElsewhere ? <DeletedCallState /> : <QueryFallback query={query} />}
    </Screen>
  );
}
