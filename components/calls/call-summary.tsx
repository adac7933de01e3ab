import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { listBadgeLabels, listCallBadges } from '@/components/calls/call-badges';
import type { ListKind } from '@/components/calls/call-badges';
import { CallerTile, DIRECTION_ICONS } from '@/components/calls/caller-tile';
import { TagBadge } from '@/components/tags/tag-badge';
import { Badge } from '@/components/ui/badge';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { formatDatedStart, formatRowBilling } from '@/lib/call-list/row-text';
import type { Call } from '@/lib/calls/call';
import { DIRECTION_LABELS } from '@/lib/calls/call-labels';
import { isBillableOrPending } from '@/lib/calls/call-transitions';
import { formatDuration } from '@/lib/format/duration';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

export interface CallSummaryProps {
  call: Call;
  listKind: ListKind;
  /** Undefined unless the list has an active selection. */
  isSelected?: boolean;
  /** Undefined in a list whose calls cannot be selected. */
  onToggle?(callId: string): void;
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        color={isSelected ? 'primary' : 'outline'}
        size={28}
      />
    </View>
  );
}

function BadgeRow({ call, listKind }: Pick<CallSummaryProps, 'call' | 'listKind'>): ReactNode {
  const badges = listCallBadges(call, listKind);
  if (call.tags.length === 0 && badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {call.tags.map((tag) => (
        <TagBadge key={tag.id} tag={tag} />
      ))}
      {badges.length > 0 && (
        <View className="shrink grow flex-row flex-wrap justify-end gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The part of a row that opens its call, or toggles it during a selection. */
export function CallSummary({ call, listKind, isSelected, onToggle }: CallSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { today } = useLocale();
  const { roundingMinutes } = useSettings();
  const hasLargeText = useHasLargeText();

  const isSelecting = isSelected !== undefined;
  const isManual = call.source === 'manual';
  const showsBilling = listKind === 'review' || isBillableOrPending(call);
  const caller = formatter.formatCaller(call);
  const duration = formatDuration(call.durationSec);
  const start =
    listKind === 'review'
      ? formatDatedStart(call, today, formatter)
      : formatter.formatStartTime(call);
  const billing = showsBilling ? formatRowBilling(call, roundingMinutes, formatter) : null;
  const labelParts = [
    caller,
    isManual ? 'Manual' : DIRECTION_LABELS[call.direction],
    start,
    duration,
    billing,
    ...call.tags.map((tag) => tag.name),
    ...listBadgeLabels(call, listKind),
  ];
  const toggleCall = onToggle && (() => onToggle(call.id));

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={labelParts.filter((part) => part !== null).join(', ')}
      accessibilityActions={toggleCall && SELECT_ACTIONS}
      onAccessibilityAction={toggleCall}
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      onPress={
        isSelecting ? toggleCall : () => navigation.navigate('CallDetail', { callId: call.id })
      }
      onLongPress={toggleCall}
      className="gap-2.5 py-3 pl-4 pr-3.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        {isSelecting ? <SelectionMark isSelected={isSelected} /> : <CallerTile call={call} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text
              variant="rowTitle"
              numberOfLines={hasLargeText ? 2 : 1}
              className="min-w-0 flex-1"
            >
              {caller}
            </Text>
            <Text variant="rowTitle" isNumeric className="font-inter-bold">
              {duration}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink flex-row items-center gap-1">
              <Icon
                name={isManual ? 'edit' : DIRECTION_ICONS[call.direction]}
                size={14}
                color="muted"
              />
              <Text variant="caption" color="muted" className="shrink">
                {isManual ? `${start} · Manual` : start}
              </Text>
            </View>
            {billing !== null && (
              <Text variant="caption" color="muted" isNumeric>
                {billing}
              </Text>
            )}
          </View>
        </View>
      </View>
      <BadgeRow call={call} listKind={listKind} />
    </Pressable>
  );
}
