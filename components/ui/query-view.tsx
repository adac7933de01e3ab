import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ErrorState } from '@/components/ui/empty-state';
import { useColors } from '@/hooks/use-colors';

interface QueryState {
  isError: boolean;
  refetch(): Promise<unknown>;
}

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title="Couldn’t load this"
      message="Nothing was changed. Try again."
      onRetry={() => void query.refetch()}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
