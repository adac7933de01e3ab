import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { SAMPLE_CONTACTS } from '@/dev/data/sample-data';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { placeCall } from '@/dev/fakes/place-call';
import { DateTimeInput } from '@/dev/simulator/date-time-input';
import { findWorkingTimeMs, parseInputValue } from '@/dev/simulator/simulator-time';
import { startBackgroundTask } from '@/dev/simulator/start-background-task';

const DIRECTIONS = [
  { value: 'incoming', label: 'Incoming' },
  { value: 'outgoing', label: 'Outgoing' },
] as const;

const CALLERS = [
  ...SAMPLE_CONTACTS.flatMap(({ name, numbers }) => numbers.map((number) => ({ name, number }))),
  { name: 'Withheld', number: '' },
];

export function CallSection({ phone }: { phone: FakePhone }): ReactNode {
  const [direction, setDirection] = useState<'incoming' | 'outgoing'>('incoming');
  const [number, setNumber] = useState(CALLERS[0]?.number ?? '');
  const [durationText, setDurationText] = useState('120');
  const [startText, setStartText] = useState('');
  const [isAnswered, setIsAnswered] = useState(true);
  const isDurationValid = /^\d{1,6}$/.test(durationText);

  async function placeSimulatedCall(): Promise<void> {
    const { repositories, clock } = await phone.getRuntime();
    const at = startText
      ? parseInputValue(startText, clock)
      : findWorkingTimeMs(await repositories.settings.listWorkHours(), clock);
    await placeCall(phone, {
      number,
      direction,
      isAnswered,
      at,
      durationSec: Number(durationText),
    });
    setStartText('');
  }

  return (
    <Section title="Place a call">
      <SegmentedControl
        label="Direction"
        segments={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      <ChipGroup>
        {CALLERS.map((caller) => (
          <Chip
            key={caller.number}
            label={caller.name}
            isSelected={caller.number === number}
            onPress={() => setNumber(caller.number)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-2">
        <TextField label="Number" className="flex-[3]" value={number} onChangeText={setNumber} />
        <TextField
          label="Seconds"
          className="flex-[2]"
          value={durationText}
          error={isDurationValid ? undefined : 'Enter whole seconds'}
          onChangeText={setDurationText}
        />
      </View>
      <Field label="Start" hint="Leave it empty for the next moment inside work hours.">
        <DateTimeInput
          type="datetime-local"
          label="Start"
          value={startText}
          onChange={setStartText}
        />
      </Field>
      <SwitchRow label="Answered" value={isAnswered} onChange={setIsAnswered} />
      <Button
        label="Place call"
        icon="call"
        size="medium"
        isDisabled={!isDurationValid}
        onPress={() => startBackgroundTask(phone, placeSimulatedCall())}
      />
    </Section>
  );
}
