import { screen } from '@testing-library/react-native';
import type { Scenario } from '@/dev/data/scenario';
import { createPermissionStatuses } from '@/dev/fakes/phone-state';
import { placeCall } from '@/dev/fakes/place-call';
import { createBackupText, createPickedFile } from '@/test/support/backup';
import { buildWeek } from '@/test/support/build-week';
import { listStoredCalls } from '@/test/support/create-test-phone';
import {
  closeApp,
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  runStep,
} from '@/test/support/render-app';

const ALL_GRANTED = createPermissionStatuses('granted');
const SATURDAY_ENTRY = {
  type: 1,
  at: Date.parse('2027-03-06T10:00:00-05:00'),
  durationSec: 120,
  number: '+12025550143',
  visibleAt: 0,
};
const WITH_EARLIER_CALL = {
  permissions: ALL_GRANTED,
  phoneState: { callLogEntries: [SATURDAY_ENTRY] },
};

async function openPermissionsStep(scenario: Scenario = {}) {
  const app = await renderApp({ isFirstRun: true, ...scenario });
  await pressButton('Get started');
  return app;
}

async function openScheduleStep(scenario: Scenario = {}) {
  const app = await openPermissionsStep(scenario);
  await pressButton('Continue');
  return app;
}

describe('steps', () => {
  test('starts by saying that the data stays on the phone', async () => {
    await renderApp({ isFirstRun: true });

    expect(await screen.findByText('Everything stays on this phone')).toBeOnTheScreen();
  });

  test('returns to the previous step on the Back button', async () => {
    await openPermissionsStep();

    await pressButton('Back');

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('returns to the previous step on Android’s Back', async () => {
    const { phone } = await openScheduleStep();

    await runStep(phone.services.activity.pressBack);

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('does not consume Android’s Back on the first step', async () => {
    const { phone } = await renderApp({ isFirstRun: true });

    expect(phone.services.activity.pressBack()).toBe(false);
  });
});

describe('permissions', () => {
  test.each(['Phone', 'Call history', 'Notifications', 'Contacts'])(
    'marks %s as allowed once it is granted',
    async (title) => {
      await openPermissionsStep();

      await pressButton(`Allow ${title}`);

      expect(screen.getByLabelText(`${title} is allowed`)).toBeOnTheScreen();
    },
  );

  test('shows no warning before the phone permission is requested', async () => {
    await openPermissionsStep();

    expect(screen.queryByText('Call tracking is off')).not.toBeOnTheScreen();
  });

  test('explains manual entry when the phone permission is refused', async () => {
    await openPermissionsStep({
      phoneState: { permissionAnswers: createPermissionStatuses('denied') },
    });

    await pressButton('Allow Phone');

    expect(screen.getByText('You can still add calls by hand.')).toBeOnTheScreen();
  });

  test('explains manual entry when the phone permission is skipped', async () => {
    await openScheduleStep();

    expect(screen.getByText('You can still add calls by hand.')).toBeOnTheScreen();
  });

  test('links a permanent denial to the system settings', async () => {
    const { phone } = await openPermissionsStep({ permissions: { callLog: 'blocked' } });

    await pressButton('Allow Call history in settings');
    await pressButton('Open settings');

    expect(phone.store.getState().openedSettingsScreens).toEqual(['app']);
  });
});

describe('schedule', () => {
  test('defaults to Monday to Friday, 09:00 to 17:00, with a reminder at 17:30', async () => {
    await openScheduleStep();

    expect(screen.getByText('Mon–Fri, 9:00 AM – 5:00 PM')).toBeOnTheScreen();
    expect(screen.getByText(/^5:30 PM/)).toBeOnTheScreen();
  });

  test('starts from the work hours and reminder of a restored backup', async () => {
    const backupText = await createBackupText({
      workHours: buildWeek([2, 3, 4]),
      settings: { reminderTime: '18:15' },
    });
    const { dialogs } = await renderApp({ isFirstRun: true });
    dialogs.answers.files.push(createPickedFile(backupText));
    await pressButton('Restore from a backup');
    await pressButton('Restore');

    await pressButton('Get started');
    await pressButton('Continue');

    expect(screen.getByText('Tue–Thu, 9:00 AM – 5:00 PM')).toBeOnTheScreen();
    expect(screen.getByText(/^6:15 PM/)).toBeOnTheScreen();
  });

  test('shows the edited work hours', async () => {
    await openScheduleStep();

    await pressButton(/^Work hours/);
    await pressElement('switch', 'Saturday');
    await pressButton('Save');

    expect(screen.getByText('Mon–Sat, 9:00 AM – 5:00 PM')).toBeOnTheScreen();
  });

  test('closes the editor and stays on the step on Android’s Back', async () => {
    const { phone } = await openScheduleStep();
    await pressButton(/^Work hours/);

    await runStep(phone.services.activity.pressBack);

    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  });
});

describe('"Allow all"', () => {
  test('requests every permission', async () => {
    const { phone } = await openPermissionsStep();

    await pressButton('Allow all');

    expect(phone.store.getState().permissions).toEqual(ALL_GRANTED);
  });

  test('continues after a refusal, and then says that tracking is off', async () => {
    await openPermissionsStep({
      phoneState: { permissionAnswers: { ...ALL_GRANTED, phoneState: 'denied' } },
    });

    await pressButton('Allow all');

    expect(screen.getByLabelText('Contacts is allowed')).toBeOnTheScreen();
    expect(screen.getByText('Call tracking is off')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('opens Calls with every permission skipped', async () => {
    await openScheduleStep();

    await pressButton('Finish');

    expect(screen.getByRole('tab', { name: 'Calls', selected: true })).toBeOnTheScreen();
  });

  test('bills the first call in the chosen increment', async () => {
    const { phone } = await openScheduleStep({ permissions: ALL_GRANTED });
    await pressElement('radio', '6 min');
    await pressButton('Finish');

    await runStep(() => placeCall(phone, { number: '+12025550143', durationSec: 420 }));

    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  test('does not show setup at the next launch', async () => {
    const { phone } = await openScheduleStep();
    await pressButton('Finish');

    closeApp(phone);
    await launchApp(phone);

    expect(await screen.findByRole('tab', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('tracks the first call that follows', async () => {
    const { phone } = await openScheduleStep({ permissions: ALL_GRANTED });
    await pressButton('Finish');

    closeApp(phone);
    await placeCall(phone, { number: '+12025550143', durationSec: 120 });

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending', durationSec: 120 }]);
  });

  test('stays on the last step when the write fails', async () => {
    const { phone } = await openScheduleStep();
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Finish');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
  });
});

describe('importing earlier calls', () => {
  test('is not offered without the call log permission', async () => {
    await openScheduleStep({ permissions: { phoneState: 'granted' } });

    expect(screen.queryByText('Import earlier calls')).not.toBeOnTheScreen();
  });

  test('imports nothing by default', async () => {
    const { phone } = await openScheduleStep(WITH_EARLIER_CALL);

    await pressButton('Finish');

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('applies the work hours chosen in setup', async () => {
    const { phone } = await openScheduleStep(WITH_EARLIER_CALL);
    await pressElement('radio', 'Last 7 days');
    await pressButton(/^Work hours/);
    await pressElement('switch', 'Saturday');
    await pressButton('Save');

    await pressButton('Finish');

    expect(await screen.findByText('1 call imported')).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toMatchObject([
      { localDate: '2027-03-06', status: 'pending' },
    ]);
  });

  test('ends setup even when the import fails', async () => {
    const { phone } = await openScheduleStep({ permissions: { callLog: 'granted' } });
    jest.spyOn(phone.services.callLog, 'listEntries').mockRejectedValue(new Error('query failed'));
    await pressElement('radio', 'Last 30 days');

    await pressButton('Finish');

    expect(await screen.findByText(/^Couldn’t import earlier calls/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Calls', selected: true })).toBeOnTheScreen();
  });
});
