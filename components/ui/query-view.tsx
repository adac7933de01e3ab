import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field';
import { Spinner } from '@/components/ui/spinner';

const LOAD_FAILURE_MESSAGE = 'Couldn’t load this';

interface QueryState {
  isError: boolean;
  refetch(): Promise<unknown>;
}

export function LoadingState(): ReactNode {
  return (
    <View className="grow items-center justify-center p-8">
      <Spinner label="Loading" size="large" />
    </View>
  );
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title={LOAD_FAILURE_MESSAGE}
      message="Nothing was changed. Try again."
      onRetry={() => void query.refetch()}
    />
  );
}

/** `QueryFallback` in one line, for a part of a form or card. */
export function InlineQueryFallback({ query }: { query: QueryState }): ReactNode {
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      {query.isError ? (
        <>
          <FieldError message={LOAD_FAILURE_MESSAGE} className="flex-1" />
          <Button label="Retry" variant="tonal" size="small" onPress={() => void query.refetch()} />
        </>
      ) : (
        <Spinner label="Loading" />
      )}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
