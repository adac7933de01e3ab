import { create } from 'zustand';

/** The sheet shows the first call. A second prompt tap waits, so that it discards nothing typed. */
export const useConfirmSheet = create<{ callIds: string[] }>(() => ({ callIds: [] }));

export function openConfirmSheet(callId: string): void {
  useConfirmSheet.setState(({ callIds }) => ({ callIds: [...new Set([...callIds, callId])] }));
}

export function closeConfirmSheet(): void {
  useConfirmSheet.setState(({ callIds }) => ({ callIds: callIds.slice(1) }));
}

export function resetConfirmSheet(): void {
  useConfirmSheet.setState({ callIds: [] });
}
