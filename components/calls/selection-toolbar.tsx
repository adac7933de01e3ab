import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AddTagSheet } from '@/components/calls/add-tag-sheet';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useBulkAction } from '@/hooks/use-bulk-action';
import type { CallSelection } from '@/hooks/use-call-selection';
import type { BulkAction } from '@/lib/calls/bulk-action';
import { STATUS_LABELS } from '@/lib/calls/call-labels';
import type { Tag } from '@/lib/tags/tag';

const STATUS_BUTTONS = [
  { status: 'billable', icon: 'check' },
  { status: 'not_billable', icon: 'close' },
  { status: 'pending', icon: 'schedule' },
] as const;

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

function ToolbarButton({ icon, label, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const color = isDisabled ? 'outline' : 'primary-text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      {!hasLargeText && <Icon name={icon} size={24} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The actions on the selected calls. One that fails keeps the selection. */
export function SelectionToolbar({ selection }: { selection: CallSelection }): ReactNode {
  const { runBulkAction, isPending, progress } = useBulkAction();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);

  function applyAction(action: BulkAction): void {
    runBulkAction({ callIds: [...selection.callIds], action }, selection.clearSelection);
  }

  function addTag(tag: Tag): void {
    setIsTagSheetOpen(false);
    applyAction({ type: 'add_tag', tag });
  }

  return (
    <>
      {progress !== null && <ProgressBar label="Updating calls" fraction={progress} />}
      <View className="-mx-2 flex-row flex-wrap gap-x-2">
        {STATUS_BUTTONS.map(({ status, icon }) => (
          <ToolbarButton
            key={status}
            icon={icon}
            label={STATUS_LABELS[status]}
            isDisabled={isPending}
            onPress={() => applyAction({ type: 'set_status', status })}
          />
        ))}
        <ToolbarButton
          icon="sell"
          label="Add tag"
          isDisabled={isPending}
          onPress={() => setIsTagSheetOpen(true)}
        />
        <ToolbarButton
          icon="done-all"
          label="Complete"
          isDisabled={isPending}
          onPress={() => applyAction({ type: 'complete' })}
        />
      </View>
      {isTagSheetOpen && (
        <Overlay>
          <AddTagSheet
            callCount={selection.callIds.size}
            onSelect={addTag}
            onClose={() => setIsTagSheetOpen(false)}
          />
        </Overlay>
      )}
    </>
  );
}
