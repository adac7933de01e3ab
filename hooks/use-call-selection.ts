import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackHandler } from '@/hooks/use-back-handler';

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

  return { callIds, isActive, toggleCall, addCalls, clearSelection };
}
