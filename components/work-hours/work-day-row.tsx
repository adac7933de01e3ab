import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker-button';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-locale';
import { usePickers } from '@/hooks/use-pickers';
import { formatShortWeekday, WEEKDAY_NAMES } from '@/lib/settings/weekdays';
import type { WorkHours } from '@/lib/settings/work-hours';
import { findDayError } from '@/lib/settings/work-hours-form';

const TIME_BUTTON_CLASSES = 'min-w-[86px] grow justify-center px-1.5';

interface WorkDayRowProps {
  day: WorkHours;
  onChange(day: WorkHours): void;
}

/** The day takes the spare width. Times that do not fit beside it fill a line of their own. */
export function WorkDayRow({ day, onChange }: WorkDayRowProps): ReactNode {
  const { formatTime } = useFormatter();
  const { pickTime } = usePickers();
  const dayName = WEEKDAY_NAMES[day.weekday];
  const error = findDayError(day);

  return (
    <View className="gap-1.5 py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
        <View className="min-h-12 grow-[100] flex-row items-center gap-2.5">
          <Switch
            label={dayName}
            value={day.enabled}
            onChange={(enabled) => onChange({ ...day, enabled })}
          />
          <Text
            aria-hidden
            variant="rowTitle"
            color={day.enabled ? 'foreground' : 'muted'}
            className="min-w-9"
          >
            {formatShortWeekday(day.weekday)}
          </Text>
        </View>
        {day.enabled ? (
          <View className="max-w-full grow flex-row flex-wrap items-center gap-1.5">
            <PickerButton
              label={`${dayName} start`}
              value={formatTime(day.start)}
              hasError={error !== undefined}
              className={TIME_BUTTON_CLASSES}
              onPress={() => pickTime(day.start, (start) => onChange({ ...day, start }))}
            />
            <Text aria-hidden color="muted">
              –
            </Text>
            <PickerButton
              label={`${dayName} end`}
              value={formatTime(day.end)}
              hasError={error !== undefined}
              className={TIME_BUTTON_CLASSES}
              onPress={() => pickTime(day.end, (end) => onChange({ ...day, end }))}
            />
          </View>
        ) : (
          <Text color="muted">No prompts</Text>
        )}
      </View>
      <FieldError message={error} className="justify-end" />
    </View>
  );
}
