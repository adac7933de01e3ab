import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
    <ScrollView
      role="region"
      aria-label="Simulator"
      className="bg-surface"
      contentContainerClassName="gap-4 p-5"
    >
      <Text role="heading" variant="sheetTitle">
        Simulator
      </Text>
      <NotificationSection phone={phone} />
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
  );
}
