import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { BackupScreen } from '@/app/backup';
import { CallDetailScreen } from '@/app/call-detail';
import { CallTrackingScreen } from '@/app/call-tracking';
import { ClientScreen } from '@/app/client';
import { ExcludedContactsScreen } from '@/app/excluded-contacts';
import { ExportScreen } from '@/app/export';
import { FilteredCallsScreen } from '@/app/filtered-calls';
import { ManualEntryScreen } from '@/app/manual-entry';
import { NotificationRouter } from '@/app/notification-router';
import { ReviewScreen } from '@/app/review';
import { SetupScreen } from '@/app/setup';
import { TabNavigator } from '@/app/tab-navigator';
import { TagFormScreen } from '@/app/tag-form';
import { WorkHoursScreen } from '@/app/work-hours';
import { ConfirmSheetHost } from '@/components/call-form/confirm-sheet-host';
import { ConfirmationHost } from '@/components/ui/confirmation-host';
import { OverlayProvider } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import type { Colors } from '@/constants/theme';
import type { RootStackParamList } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useSettings } from '@/hooks/use-settings';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    colors: {
      primary: colors['primary-text'],
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.warning,
    },
  };
}

export function RootNavigator(): ReactNode {
  const colors = useColors();
  const { setupDone } = useSettings();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  return (
    <NavigationContainer
      theme={createNavigationTheme(colors)}
      onReady={() => setIsNavigationReady(true)}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {setupDone ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="CallDetail" component={CallDetailScreen} />
              <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="FilteredCalls" component={FilteredCallsScreen} />
              <Stack.Screen name="Client" component={ClientScreen} />
              <Stack.Screen name="TagForm" component={TagFormScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
              <Stack.Screen name="CallTracking" component={CallTrackingScreen} />
              <Stack.Screen name="WorkHours" component={WorkHoursScreen} />
              <Stack.Screen name="ExcludedContacts" component={ExcludedContactsScreen} />
              <Stack.Screen name="Backup" component={BackupScreen} />
            </>
          ) : (
            <Stack.Screen name="Setup" component={SetupScreen} />
          )}
        </Stack.Navigator>
        {isNavigationReady && setupDone && <NotificationRouter />}
        <ConfirmSheetHost />
        <ConfirmationHost />
      </OverlayProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
