import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from '@/app/app-root';
import type { Scenario } from '@/dev/data/scenario';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { yieldToEventLoop } from '@/lib/task-queue';
import { createTestPhone } from '@/test/support/create-test-phone';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 32, bottom: 16, left: 0, right: 0 },
};

let queryNotificationCount = 0;
notifyManager.setScheduler((notifyObservers) => {
  queryNotificationCount += 1;
  queueMicrotask(notifyObservers);
});
// Jest's Android preset reports a fontScale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
configure({ asyncUtilTimeout: 10_000 });
// The library's own cleanup waits a tick first, in which a navigation timer can update the tree.
afterEach(cleanupAsync);

/** Runs `performStep`, then waits until the writes and queries that it starts have rendered. */
export async function runStep(performStep: () => unknown) {
  await act(async () => {
    await performStep();
    await yieldToEventLoop();
  });

  let previousCount;
  do {
    previousCount = queryNotificationCount;
    await act(yieldToEventLoop);
  } while (previousCount !== queryNotificationCount);
}

/** Cold-starts the app on `phone`. */
export async function launchApp(phone: FakePhone) {
  phone.stopApp();
  phone.openApp();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppRoot application={phone.getApplication()} />
    </SafeAreaProvider>,
  );
  await runStep(yieldToEventLoop);
}

/** Ends the app's process, as swiping it out of the recent apps does. */
export function closeApp(phone: FakePhone) {
  screen.unmount();
  phone.stopApp();
}

/** Renders the whole app with the real logic and SQL. */
export async function renderApp(scenario: Scenario = {}) {
  const { phone, dialogs } = await createTestPhone(scenario);
  await launchApp(phone);
  return { phone, dialogs };
}

export async function pressElement(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await runStep(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export async function openTab(name: 'Calls' | 'Reports' | 'Tags' | 'Settings') {
  await pressElement('tab', new RegExp(`^${name}`));
}

/** Replaces the text of the input labelled `label`. */
export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await runStep(() => fireEvent.changeText(input, text));
}
