import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppRoot } from '@/app/app-root';
import { EmptyState } from '@/components/ui/empty-state';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { PickerDialogs } from '@/dev/simulator/picker-dialogs';

/** The heights of Android's status bar and gesture bar. */
const SYSTEM_BAR_INSETS = { top: 32, bottom: 16, left: 0, right: 0 };

/** Mounted once per launch, so that each launch gets the process that is running then. */
function RunningApp({ phone }: { phone: FakePhone }): ReactNode {
  return (
    <SafeAreaInsetsContext value={SYSTEM_BAR_INSETS}>
      <AppRoot application={phone.getApplication()} />
    </SafeAreaInsetsContext>
  );
}

export function PhoneFrame({ phone }: { phone: FakePhone }): ReactNode {
  const appState = useStore(phone.store, (state) => state.appState);

  return (
    <View role="region" aria-label="Phone" className="flex-1 overflow-clip bg-background">
      <View aria-hidden={appState !== 'foreground'} className="flex-1">
        {appState !== 'stopped' && <RunningApp phone={phone} />}
      </View>
      {appState !== 'foreground' && (
        <View className="absolute inset-0 bg-neutral-fill">
          <EmptyState
            icon="smartphone"
            title={
              appState === 'stopped' ? 'Callworth is not running' : 'Callworth is in the background'
            }
            message="Calls and notification actions still reach its background tasks."
            action={{ label: 'Open Callworth', onPress: phone.openApp }}
          />
        </View>
      )}
      <PickerDialogs />
    </View>
  );
}
