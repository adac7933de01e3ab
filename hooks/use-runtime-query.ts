import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/use-runtime';
import type { Runtime } from '@/lib/runtime';

interface RuntimeQueryOptions {
  /** Shows the previous key's data while a new key loads, instead of the loading state. */
  keepsPreviousData?: boolean;
  /** A disabled query keeps its data, and reads again once it is enabled. */
  isEnabled?: boolean;
}

/** Runs `readData`, and runs it again after each write and each return to the foreground. */
export function useRuntimeQuery<Data>(
  queryKey: QueryKey,
  readData: (runtime: Runtime) => Promise<Data>,
  { keepsPreviousData = false, isEnabled = true }: RuntimeQueryOptions = {},
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({
    queryKey,
    queryFn: () => readData(runtime),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: isEnabled,
  });
}
