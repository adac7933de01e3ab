import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useRuntime } from '@/hooks/use-runtime';

const NO_CALL_IDS: ReadonlySet<string> = new Set();

export interface CallSelection {
  callIds: ReadonlySet<string>;
  /** True while any call is selected. A tap on a row then toggles it. */
  isActive: boolean;
  toggleCall(callId: string): void;
  addCalls(callIds: string[]): void;
  clearSelection(): void;
}

function toggleMember(members: ReadonlySet<string>, member: string): ReadonlySet<string> {
  const nextMembers = new Set(members);
  if (members.has(member)) nextMembers.delete(member);
  else nextMembers.add(member);
  return nextMembers;
}

/** The selected calls of one screen. Back clears them while that screen is focused. */
export function useCallSelection(): CallSelection {
  const [callIds, setCallIds] = useState(NO_CALL_IDS);
  const { notifications } = useRuntime();
  const isFocused = useIsFocused();
  const isActive = callIds.size > 0;

  function toggleCall(callId: string): void {
    setCallIds((previousIds) => toggleMember(previousIds, callId));
  }

  function addCalls(addedIds: string[]): void {
    setCallIds((previousIds) => new Set([...previousIds, ...addedIds]));
  }

  function clearSelection(): void {
    setCallIds(NO_CALL_IDS);
  }

  useBackHandler(isFocused && isActive, clearSelection);

  // Otherwise a bulk action would overwrite a decision made on the call's prompt.
  useEffect(
    () =>
      notifications.subscribeToResponses((response) => {
        if (response.type === 'reminder_tap') return;
        if (response.type === 'prompt_action' && response.action === 'later') return;
        setCallIds((ids) => (ids.has(response.callId) ? toggleMember(ids, response.callId) : ids));
      }),
    [notifications],
  );

  return { callIds, isActive, toggleCall, addCalls, clearSelection };
}
