import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Tile } from '@/components/ui/tile';
import { useFormatter } from '@/hooks/use-locale';
import { usePermissions } from '@/hooks/use-permissions';
import { usePickers } from '@/hooks/use-pickers';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

const TITLE = 'Daily reminder';

export function ReminderRow(): ReactNode {
  const { reminderEnabled, reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const permissions = usePermissions();
  const { formatTime } = useFormatter();
  const { pickTime } = usePickers();
  const hint = permissions.notifications === 'granted' ? 'tap to change' : 'needs notifications';

  function pickReminderTime(): void {
    pickTime(reminderTime, (time) =>
      updateSettings.runAction({ reminderEnabled: true, reminderTime: time }),
    );
  }

  return (
    <ListRow
      title={TITLE}
      subtitle={reminderEnabled ? `${formatTime(reminderTime)} · ${hint}` : 'Off'}
      leading={<Tile icon="notifications" color="orange" />}
      control={
        <Switch
          label={TITLE}
          value={reminderEnabled}
          onChange={(isEnabled) => updateSettings.runAction({ reminderEnabled: isEnabled })}
        />
      }
      onPress={pickReminderTime}
    />
  );
}
