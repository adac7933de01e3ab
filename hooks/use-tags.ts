import type { UseQueryResult } from '@tanstack/react-query';
import { DELETE_FAILURE_MESSAGE, useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { createTag } from '@/lib/tags/create-tag';
import type { NewTag } from '@/lib/tags/create-tag';
import { deleteTag } from '@/lib/tags/delete-tag';
import type { Tag, TagUsage } from '@/lib/tags/tag';

/** Every tag with its counts, ordered by name. */
export function useTagUsages({ isEnabled = true } = {}): UseQueryResult<TagUsage[]> {
  return useRuntimeQuery(['tagUsages'], ({ repositories }) => repositories.tags.listTagUsages(), {
    isEnabled,
  });
}

export function useCreateTag(): Action<NewTag, Tag> {
  return useAction(createTag);
}

export function useDeleteTag(): Action<string> {
  return useAction(deleteTag, { failureMessage: DELETE_FAILURE_MESSAGE });
}
