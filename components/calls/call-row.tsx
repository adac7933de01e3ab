import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListKind } from '@/components/calls/call-badges';
import { CallCard } from '@/components/calls/call-card';
import { CallSummary } from '@/components/calls/call-summary';
import type { CallSummaryProps } from '@/components/calls/call-summary';
import { DecisionCard } from '@/components/calls/decision-card';
import { CARD_GAP } from '@/constants/theme';
import type { Call } from '@/lib/calls/call';

export function offersDecision({ status }: Call, listKind: ListKind): boolean {
  return status === 'pending' || (status === 'suppressed' && listKind === 'review');
}

export function CallRow({ call, listKind, isSelected, onToggle }: CallSummaryProps): ReactNode {
  const RowCard = offersDecision(call, listKind) ? DecisionCard : CallCard;
  return (
    <View style={{ paddingBottom: CARD_GAP }}>
      <RowCard call={call} isSelected={isSelected}>
        <CallSummary call={call} listKind={listKind} isSelected={isSelected} onToggle={onToggle} />
      </RowCard>
    </View>
  );
}
