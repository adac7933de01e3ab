import type { UseQueryResult } from '@tanstack/react-query';
import { DELETE_FAILURE_MESSAGE, useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { saveCallDraft } from '@/lib/call-editing/save-call-draft';
import type { DraftSubmission } from '@/lib/call-editing/save-call-draft';
import { splitCall } from '@/lib/call-editing/split-call';
import type { SplitRequest } from '@/lib/call-editing/split-call';
import { deleteCall } from '@/lib/call-editing/stored-call';
import type { Call } from '@/lib/calls/call';

/** The data is null once the call is deleted. */
export function useCall(callId: string): UseQueryResult<Call | null> {
  return useRuntimeQuery(['call', callId], ({ repositories }) =>
    repositories.calls.findCall(callId),
  );
}

export function useSaveCallDraft(callId: string): Action<DraftSubmission, Call> {
  return useAction((runtime, submission) => saveCallDraft(runtime, callId, submission));
}

export function useSplitCall(callId: string): Action<SplitRequest> {
  return useAction((runtime, request) => splitCall(runtime, callId, request));
}

export function useDeleteCall(callId: string): Action {
  return useAction((runtime) => deleteCall(runtime, callId), {
    failureMessage: DELETE_FAILURE_MESSAGE,
  });
}
