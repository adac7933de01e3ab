import type { UseQueryResult } from '@tanstack/react-query';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useFormatter } from '@/hooks/use-locale';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import {
  addClientNumbers,
  listNumberConflicts,
  removeClientNumber,
} from '@/lib/tags/client-numbers';
import type { NumberConflict } from '@/lib/tags/client-numbers';
import { findClientSummary } from '@/lib/tags/client-summary';
import type { ClientSummary } from '@/lib/tags/client-summary';
import type { Tag } from '@/lib/tags/tag';

export function useClientSummary(tagId: string): UseQueryResult<ClientSummary | null> {
  return useRuntimeQuery(['clientSummary', tagId], (runtime) => findClientSummary(runtime, tagId));
}

/** Takes numbers in E.164, and asks before it moves one from another client. */
export function useAddClientNumbers(client: Tag): Action<string[], { isAdded: boolean }> {
  const formatter = useFormatter();

  async function confirmMove(conflicts: NumberConflict[]): Promise<boolean> {
    const sentences = conflicts.map(
      (conflict) =>
        `${formatter.formatPhoneNumber(conflict.phoneNumberE164)} belongs to ${conflict.client.name}.`,
    );
    const answer = await requestConfirmation({
      title: `Move ${conflicts.length === 1 ? 'this number' : 'these numbers'} to ${client.name}?`,
      message: `${sentences.join(' ')} Earlier calls keep their client.`,
      confirmLabel: 'Move',
    });
    return answer === 'confirmed';
  }

  return useAction(async (runtime, phoneNumbersE164) => {
    const newNumbers = { tagId: client.id, phoneNumbersE164 };
    const conflicts = await listNumberConflicts(runtime, newNumbers);
    const shouldAdd = conflicts.length === 0 || (await confirmMove(conflicts));
    if (shouldAdd) await addClientNumbers(runtime, newNumbers);
    return { isAdded: shouldAdd };
  });
}

/** Takes a number in E.164. */
export function useRemoveClientNumber(client: Tag): Action<string> {
  return useAction((runtime, phoneNumberE164) =>
    removeClientNumber(runtime, { tagId: client.id, phoneNumberE164 }),
  );
}
