import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format/count';
import { TAG_KINDS } from '@/lib/tags/tag';
import type { TagKind, TagUsage } from '@/lib/tags/tag';
import { formatKindChangeWarning, TAG_KIND_LABELS } from '@/lib/tags/tag-labels';

const KIND_SEGMENTS = TAG_KINDS.map((value) => ({ value, label: TAG_KIND_LABELS[value] }));

interface TagKindFieldProps {
  kind: TagKind;
  /** Undefined for a new tag. */
  usage?: TagUsage;
  onChange(kind: TagKind): void;
}

export function TagKindField({ kind, usage, onChange }: TagKindFieldProps): ReactNode {
  // A call can arrive after another kind was chosen. The control then stays, to choose it back.
  if (usage && usage.callCount > 0 && kind === usage.tag.kind) {
    return (
      <Field
        label="Kind"
        hint={`Used by ${formatCount(usage.callCount, 'call')}, so the kind can’t change.`}
      >
        <View className="min-h-12 flex-row items-center gap-2 rounded-input bg-neutral-fill px-3.5">
          <Text variant="value" color="muted" className="flex-1">
            {TAG_KIND_LABELS[kind]}
          </Text>
          <Icon name="lock-outline" size={18} color="muted" />
        </View>
      </Field>
    );
  }

  const warning = usage ? formatKindChangeWarning(usage, kind) : null;
  return (
    <Field label="Kind">
      <SegmentedControl label="Kind" segments={KIND_SEGMENTS} value={kind} onChange={onChange} />
      {warning !== null && (
        <View aria-live="polite" collapsable={false} className="pt-1">
          <Banner tone="warning" icon="warning-amber" title={warning} />
        </View>
      )}
    </Field>
  );
}
