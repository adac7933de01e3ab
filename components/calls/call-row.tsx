import type { ReactNode } from 'react';
import { View } from 'react-native';
import { needsClient } from '@/components/calls/call-badges';
import type { ListKind } from '@/components/calls/call-badges';
import { CallCard } from '@/components/calls/call-card';
import { CallSummary } from '@/components/calls/call-summary';
import type { CallSummaryProps } from '@/components/calls/call-summary';
import { DecisionCard } from '@/components/calls/decision-card';
import { Button } from '@/components/ui/button';
import { CARD_GAP } from '@/constants/theme';
import { openConfirmSheet } from '@/hooks/use-confirm-sheet';
import { useFormatter } from '@/hooks/use-locale';
import type { Call } from '@/lib/calls/call';

export function offersDecision({ status }: Call, listKind: ListKind): boolean {
  return status === 'pending' || (status === 'suppressed' && listKind === 'review');
}

function ChooseClientButton({ call }: { call: Call }): ReactNode {
  const caller = useFormatter().formatCaller(call);
  return (
    <View className="-mt-1 pb-3 pl-4 pr-3.5 pt-1">
      <Button
        label="Choose a client"
        accessibilityLabel={`Choose a client: ${caller}`}
        variant="tonal"
        size="small"
        onPress={() => openConfirmSheet(call.id)}
      />
    </View>
  );
}

export function CallRow({ call, listKind, isSelected, onToggle }: CallSummaryProps): ReactNode {
  const CardComponent = offersDecision(call, listKind) ? DecisionCard : CallCard;
  return (
    <View style={{ paddingBottom: CARD_GAP }}>
      <CardComponent call={call} isSelected={isSelected}>
        <CallSummary call={call} listKind={listKind} isSelected={isSelected} onToggle={onToggle} />
        {needsClient(call, listKind) && isSelected === undefined && (
          <ChooseClientButton call={call} />
        )}
      </CardComponent>
    </View>
  );
}
