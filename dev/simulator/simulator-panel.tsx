import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { createSampleData } from '@/dev/data/sample-data';
import type { Scenario } from '@/dev/data/scenario';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { CallSection } from '@/dev/simulator/call-section';
import { NotificationSection } from '@/dev/simulator/notification-section';
import {
  ClockSection,
  ConditionSection,
  PermissionSection,
  ProcessSection,
} from '@/dev/simulator/phone-sections';

interface SimulatorPanelProps {
  phone: FakePhone;
  onReset(scenario: Scenario): void;
}

export function SimulatorPanel({ phone, onReset }: SimulatorPanelProps): ReactNode {
  function loadSampleData(): void {
    const { timeMs } = phone.store.getState();
    const sampleData = createSampleData(timeMs, phone.services.clock.getUtcOffsetMinutes(timeMs));
    onReset({ ...sampleData, phoneState: { timeMs } });
  }

  return (
    <View role="region" aria-label="Simulator" className="flex-1 bg-surface">
      <ScrollView
        className="max-h-[40%] shrink-0 grow-0 border-b border-border"
        contentContainerClassName="gap-2 px-5 py-4"
      >
        <Text role="heading" variant="sheetTitle">
          Simulator
        </Text>
        <NotificationSection phone={phone} />
      </ScrollView>
      <ScrollView contentContainerClassName="gap-4 px-5 py-3">
        <CallSection phone={phone} />
        <ProcessSection phone={phone} />
        <Section title="Data">
          <ChipGroup>
            <Chip label="Replace with sample data" onPress={loadSampleData} />
            <Chip label="Clear all data" onPress={() => onReset({ isFirstRun: true })} />
          </ChipGroup>
        </Section>
        <ClockSection phone={phone} />
        <PermissionSection phone={phone} />
        <ConditionSection phone={phone} />
      </ScrollView>
    </View>
  );
}
