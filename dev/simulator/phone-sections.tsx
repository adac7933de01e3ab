import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { DateTimeInput } from '@/dev/simulator/date-time-input';
import { formatInputValue, parseInputValue } from '@/dev/simulator/simulator-time';
import { startBackgroundTask } from '@/dev/simulator/start-background-task';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/local-time';

interface SectionProps {
  phone: FakePhone;
}

const CLOCK_STEPS_MS = { '+1 minute': MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

const PERMISSIONS = [
  { name: 'phoneState', label: 'Phone state' },
  { name: 'callLog', label: 'Call log' },
  { name: 'notifications', label: 'Notifications' },
  { name: 'contacts', label: 'Contacts' },
] as const;

const PERMISSION_STATUSES = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' },
] as const;

const CONDITIONS = [
  { field: 'shouldFailDatabaseWrites', label: 'Database writes fail' },
  { field: 'shouldFailDatabaseReads', label: 'Database reads fail' },
  { field: 'shouldFailDatabaseOpen', label: 'Database fails to open at launch' },
  { field: 'shouldFailFileWrites', label: 'File writes fail' },
  { field: 'hasScreenLock', label: 'Phone has a screen lock' },
  { field: 'shouldAuthenticationSucceed', label: 'Authentication succeeds' },
] as const;

export function ProcessSection({ phone }: SectionProps): ReactNode {
  return (
    <Section title="App">
      <ChipGroup>
        <Chip label="Open app" onPress={phone.openApp} />
        <Chip label="Go to home screen" onPress={phone.moveAppToBackground} />
        <Chip label="Stop app" onPress={phone.stopApp} />
        <Chip
          label="Reboot phone"
          onPress={() => startBackgroundTask(phone, phone.rebootPhone())}
        />
      </ChipGroup>
    </Section>
  );
}

export function ClockSection({ phone }: SectionProps): ReactNode {
  const { timeMs, timeZone } = useStore(phone.store);
  const { clock } = phone.services;

  function setClock(value: string): void {
    if (value) phone.store.setState({ timeMs: parseInputValue(value, clock) });
  }

  return (
    <Section title="Clock">
      <Field label={timeZone} hint="The clock moves only when you set it or place a call.">
        <DateTimeInput
          type="datetime-local"
          label="Clock"
          value={formatInputValue(timeMs, clock)}
          onChange={setClock}
        />
      </Field>
      <ChipGroup>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip key={label} label={label} onPress={() => void clock.waitForDuration(stepMs)} />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function PermissionSection({ phone }: SectionProps): ReactNode {
  const { permissions } = useStore(phone.store);
  return (
    <Section title="Permissions">
      <Text variant="caption" color="muted">
        The app reads these when it returns to the foreground.
      </Text>
      {PERMISSIONS.map(({ name, label }) => (
        <Field key={name} label={label}>
          <SegmentedControl
            label={label}
            segments={PERMISSION_STATUSES}
            value={permissions[name]}
            onChange={(status) => phone.services.permissions.setStatus(name, status)}
          />
        </Field>
      ))}
    </Section>
  );
}

export function ConditionSection({ phone }: SectionProps): ReactNode {
  const state = useStore(phone.store);
  return (
    <Section title="Conditions">
      {CONDITIONS.map(({ field, label }) => (
        <SwitchRow
          key={field}
          label={label}
          value={state[field]}
          onChange={(value) => phone.store.setState({ [field]: value })}
        />
      ))}
      {state.loggedErrors.length > 0 && (
        <Text variant="caption" color="error">
          Last logged error: {state.loggedErrors.at(-1)}
        </Text>
      )}
    </Section>
  );
}
