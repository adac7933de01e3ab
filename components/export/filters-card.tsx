import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MinDurationRow } from '@/components/export/min-duration-row';
import { OptionGroup } from '@/components/export/option-group';
import { TagPicker } from '@/components/tags/tag-picker';
import { RowCard } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/switch-row';
import { useHasRates } from '@/hooks/use-export';
import type { ExportForm } from '@/hooks/use-export';
import { useTagUsages } from '@/hooks/use-tags';
import type { CallStatus } from '@/lib/calls/call';
import { STATUS_LABELS } from '@/lib/calls/call-labels';
import { statusesSchema, toggleItem, UNLOGGED_STATUSES } from '@/lib/export/export-options';
import { TAG_KINDS } from '@/lib/tags/tag';
import { findInputError } from '@/lib/validation';

const STATUS_OPTIONS: CallStatus[] = ['billable', ...UNLOGGED_STATUSES];

function StatusFilter({ options: { statuses }, changeOptions }: ExportForm): ReactNode {
  return (
    <OptionGroup title="Status" error={findInputError(statusesSchema, statuses)}>
      <ChipGroup>
        {STATUS_OPTIONS.map((status) => (
          <Chip
            key={status}
            label={STATUS_LABELS[status]}
            isSelected={statuses.includes(status)}
            onPress={() => changeOptions({ statuses: toggleItem(statuses, status) })}
          />
        ))}
      </ChipGroup>
    </OptionGroup>
  );
}

function TagFilter({ options: { tagIds }, changeOptions }: ExportForm): ReactNode {
  const { data: usages } = useTagUsages();
  if (!usages?.length) return null;

  return (
    <OptionGroup title="Any of these tags">
      <TagPicker
        noun="tag"
        kinds={TAG_KINDS}
        canCreate={false}
        selectedTags={usages.map(({ tag }) => tag).filter((tag) => tagIds.includes(tag.id))}
        onToggle={(tag) => changeOptions({ tagIds: toggleItem(tagIds, tag.id) })}
      />
    </OptionGroup>
  );
}

/** The options that apply only to Excel. */
export function FiltersCard(form: ExportForm): ReactNode {
  const { options, changeOptions } = form;
  const { data: hasRates } = useHasRates(options.dateRange);

  return (
    <RowCard>
      <View className="gap-3.5 py-3.5">
        <StatusFilter {...form} />
        <TagFilter {...form} />
      </View>
      <MinDurationRow
        valueSec={options.minDurationSec}
        onChange={(minDurationSec) => changeOptions({ minDurationSec })}
      />
      <SwitchRow
        label="Completed only"
        value={options.completedOnly}
        onChange={(completedOnly) => changeOptions({ completedOnly })}
      />
      {hasRates && (
        <SwitchRow
          label="Include rates and amounts"
          value={options.includesAmounts}
          onChange={(includesAmounts) => changeOptions({ includesAmounts })}
        />
      )}
    </RowCard>
  );
}
