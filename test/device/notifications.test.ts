import {
  buildExpoNotification,
  buildExpoResponse,
  mockExpoNotifications as expo,
} from '@/test/device/mocks/expo-notifications';
import { createNotifications } from '@/device/notifications';

const PROMPT = { callId: 'c1', title: 'Billable? Dana', body: '02:00', hasActions: true };

function emitResponse(identifier: string, actionIdentifier?: string) {
  for (const [listener] of expo.addNotificationResponseReceivedListener.mock.calls) {
    listener(buildExpoResponse(identifier, actionIdentifier));
  }
}

beforeEach(() => jest.resetAllMocks());

describe('prompts', () => {
  test('posts a prompt at once, with the call id in its identifier', async () => {
    await createNotifications().showPrompt(PROMPT);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'prompt-c1',
      content: { title: 'Billable? Dana', body: '02:00', categoryIdentifier: 'prompt' },
      trigger: { channelId: 'prompts' },
    });
  });

  test('gives a prompt without actions no category', async () => {
    await createNotifications().showPrompt({ ...PROMPT, hasActions: false });

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ content: { title: 'Billable? Dana', body: '02:00' } }),
    );
  });

  test('registers three actions that do not open the app', async () => {
    const options = { opensAppToForeground: false };

    await createNotifications().showPrompt(PROMPT);

    expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('prompt', [
      { identifier: 'billable', buttonTitle: 'Billable', options },
      { identifier: 'not_billable', buttonTitle: 'Not billable', options },
      { identifier: 'later', buttonTitle: 'Later', options },
    ]);
  });

  test('gives the prompt channel the importance that a banner needs', async () => {
    await createNotifications().showPrompt(PROMPT);

    expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith(
      'prompts',
      expect.objectContaining({ importance: expo.AndroidImportance.HIGH }),
    );
  });

  test.each([
    'setNotificationChannelAsync',
    'setNotificationCategoryAsync',
    'registerTaskAsync',
  ] as const)('rejects and posts nothing when %s fails', async (functionName) => {
    expo[functionName].mockRejectedValue(new Error('native failure'));

    await expect(createNotifications().showPrompt(PROMPT)).rejects.toThrow('native failure');

    expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('shows a prompt that is raised in the foreground', async () => {
    createNotifications();
    const handler = expo.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildExpoNotification('prompt-c1'));

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('lists the call ids of prompts, and not the reminder or a group summary', async () => {
    const identifiers = ['prompt-c1', 'reminder', 'expo-notifications://foreign', 'prompt-c-2'];
    expo.getPresentedNotificationsAsync.mockResolvedValue(identifiers.map(buildExpoNotification));

    expect(await createNotifications().listPromptCallIds()).toEqual(['c1', 'c-2']);
  });

  test('dismisses the prompt of a call', async () => {
    await createNotifications().dismissPrompt('c1');

    expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('prompt-c1');
  });
});

describe('reminder', () => {
  test('schedules a daily trigger under a fixed identifier', async () => {
    const content = { title: 'Close off your day', body: '3 calls to review' };

    await createNotifications().scheduleReminder({ time: '08:05', ...content });

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content,
      trigger: { type: 'daily', channelId: 'reminders', hour: 8, minute: 5 },
    });
  });

  test('cancels both the trigger and a reminder that is showing', async () => {
    await createNotifications().cancelReminder();

    expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
    expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('reminder');
  });
});

describe('responses', () => {
  test.each([
    ['prompt-c1', undefined, [{ type: 'prompt_tap', callId: 'c1' }]],
    ['prompt-c1', 'later', [{ type: 'prompt_action', callId: 'c1', action: 'later' }]],
    ['reminder', undefined, [{ type: 'reminder_tap' }]],
    ['prompt-c1', 'unknown', []],
    ['unknown', undefined, []],
  ])('reports notification %s with action %s as %j', (identifier, action, expectedResponses) => {
    const listener = jest.fn();
    createNotifications().subscribeToResponses(listener);

    emitResponse(identifier, action);

    expect(listener.mock.calls.flat()).toEqual(expectedResponses);
  });

  test('returns the tap that launched the app only once', () => {
    expo.getLastNotificationResponse.mockReturnValue(buildExpoResponse('prompt-c1'));
    const notifications = createNotifications();

    const taps = [notifications.takeLastTap(), notifications.takeLastTap()];

    expect(taps).toEqual([{ type: 'prompt_tap', callId: 'c1' }, null]);
  });

  test('does not take the action that started the process for a tap', () => {
    expo.getLastNotificationResponse.mockReturnValue(buildExpoResponse('prompt-c1', 'billable'));

    expect(createNotifications().takeLastTap()).toBeNull();
  });

  test('returns a tap from inside the listener that receives it', () => {
    const notifications = createNotifications();
    const listener = jest.fn(() => notifications.takeLastTap());
    notifications.subscribeToResponses(listener);

    emitResponse('reminder');

    expect(listener).toHaveReturnedWith({ type: 'reminder_tap' });
  });

  test('keeps a tap when an action on another prompt follows it', () => {
    const notifications = createNotifications();

    emitResponse('prompt-c1');
    emitResponse('prompt-c2', 'billable');

    expect(notifications.takeLastTap()).toEqual({ type: 'prompt_tap', callId: 'c1' });
  });

  test('stops calling a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createNotifications().subscribeToResponses(listener);

    unsubscribe();
    emitResponse('reminder');

    expect(listener).not.toHaveBeenCalled();
  });
});
