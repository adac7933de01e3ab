import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import type { CallCounts } from '@/lib/db/call-list-repository';

export function useCallCounts(): UseQueryResult<CallCounts> {
  return useRuntimeQuery(['callCounts'], ({ repositories }) =>
    repositories.callLists.getCallCounts(),
  );
}
