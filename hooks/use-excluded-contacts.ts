import type { UseQueryResult } from '@tanstack/react-query';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { excludeNumbers } from '@/lib/settings/exclude-numbers';
import type { NumberExclusion } from '@/lib/settings/exclude-numbers';
import { sortExcludedContacts } from '@/lib/settings/excluded-contact';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';

export function useExcludedContacts(): UseQueryResult<ExcludedContact[]> {
  return useRuntimeQuery(['excludedContacts'], async ({ repositories }) =>
    sortExcludedContacts(await repositories.settings.listExcludedContacts()),
  );
}

/** The result is the count of numbers added. */
export function useExcludeNumbers(): Action<NumberExclusion, number> {
  return useAction(excludeNumbers);
}

export function useRemoveExcludedContact(): Action<string> {
  return useAction(({ repositories }, excludedContactId) =>
    repositories.settings.deleteExcludedContact(excludedContactId),
  );
}
