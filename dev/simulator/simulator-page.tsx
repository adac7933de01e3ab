import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { ThemeProvider } from '@/components/ui/theme-provider';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { PhoneFrame } from '@/dev/simulator/phone-frame';
import { SimulatorPanel } from '@/dev/simulator/simulator-panel';
import { startSimulator } from '@/dev/simulator/start-simulator';
import type { Simulator } from '@/dev/simulator/start-simulator';

const MIN_SIDE_BY_SIDE_WIDTH = 840;

interface LayoutProps {
  phone: FakePhone;
  panel: ReactNode;
}

function SideBySideLayout({ phone, panel }: LayoutProps): ReactNode {
  return (
    <View className="flex-1 flex-row items-center justify-center gap-8 bg-neutral-fill p-4">
      <View className="h-full max-h-[856px] w-[402px] overflow-hidden rounded-[36px] border-[6px] border-toast">
        <PhoneFrame phone={phone} />
      </View>
      <View className="h-full max-h-[856px] w-[380px] overflow-hidden rounded-sheet border border-border">
        {panel}
      </View>
    </View>
  );
}

function DrawerLayout({ phone, panel }: LayoutProps): ReactNode {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  // A tap on a notification opens the app, which the drawer would cover.
  useEffect(
    () =>
      phone.services.notifications.subscribeToResponses(({ type }) => {
        if (type !== 'prompt_action') setIsDrawerOpen(false);
      }),
    [phone],
  );

  return (
    <>
      <View className="flex-1">
        <PhoneFrame phone={phone} />
        {isDrawerOpen && <View className="absolute inset-0">{panel}</View>}
      </View>
      <Button
        label={isDrawerOpen ? 'Close simulator' : 'Open simulator'}
        size="small"
        className="rounded-none"
        onPress={() => setIsDrawerOpen(!isDrawerOpen)}
      />
    </>
  );
}

function SimulatorLayout({ phone, panel }: LayoutProps): ReactNode {
  const appearance = useStore(phone.store, (state) => state.appearance);
  const Layout =
    useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH ? DrawerLayout : SideBySideLayout;
  return (
    <ThemeProvider appearance={appearance}>
      {window.initialScenario ? (
        <PhoneFrame phone={phone} />
      ) : (
        <Layout phone={phone} panel={panel} />
      )}
    </ThemeProvider>
  );
}

export function SimulatorPage(): ReactNode {
  const [simulator, setSimulator] = useState<Simulator | null>(null);
  useEffect(() => void startSimulator(window.initialScenario).then(setSimulator), []);
  if (!simulator) return null;

  const { phone, resetPhone } = simulator;
  const panel = (
    <SimulatorPanel
      phone={phone}
      onReset={(scenario) => void resetPhone(scenario).then(setSimulator)}
    />
  );
  return <SimulatorLayout phone={phone} panel={panel} />;
}
