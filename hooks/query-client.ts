import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '@/hooks/use-toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A first load shows its own error state. A failed refresh leaves old data on the screen.
      onError(error, query) {
        if (query.state.data !== undefined) showErrorToast(error, 'Couldn’t refresh this screen');
      },
    }),
    // The default network mode pauses offline. With gcTime 0, no form starts from outdated data.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a first load, which may have read rows from before a write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
