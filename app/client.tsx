import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CallList } from '@/components/calls/call-list';
import { ClientNumbers } from '@/components/tags/client-numbers';
import { ClientSummaryCard } from '@/components/tags/client-summary-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useClientSummary } from '@/hooks/use-client';

export function ClientScreen({ navigation, route }: ScreenProps<'Client'>): ReactNode {
  const { tagId } = route.params;
  const isFocused = useIsFocused();
  const summaryQuery = useClientSummary(tagId);
  const summary = summaryQuery.data;

  // The tag form can delete the client or change its kind.
  useEffect(() => {
    if (isFocused && summary === null) navigation.goBack();
  }, [isFocused, navigation, summary]);

  const editButton = (
    <IconButton
      icon="edit"
      label="Edit client"
      onPress={() => navigation.navigate('TagForm', { tagId })}
    />
  );

  return (
    <Screen header={<StackHeader title="Client" actions={editButton} />} isScrollable={false}>
      {summary ? (
        <CallList
          filter={{ tagIds: [tagId] }}
          header={
            <View className="gap-2.5 pb-1.5">
              <ClientSummaryCard summary={summary} />
              <ClientNumbers summary={summary} />
            </View>
          }
          emptyState={
            <EmptyState
              icon="call"
              title="No calls with this client yet"
              message={`Calls tagged ${summary.client.name} appear here.`}
            />
          }
        />
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}
