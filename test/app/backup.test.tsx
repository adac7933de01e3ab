import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import type { ScriptedDialogs } from '@/dev/fakes/system-dialogs';
import type { PickedFile } from '@/lib/services';
import { createBackupText, createPickedFile } from '@/test/support/backup';
import { listStoredCalls } from '@/test/support/create-test-phone';
import { openTab, pressButton, renderApp, runStep } from '@/test/support/render-app';

const TWO_CALLS: Scenario = { calls: [buildCall({ tags: [buildTag()] }), buildCall()] };

async function openBackupScreen(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  await pressButton(/Backup and restore/);
  return app;
}

async function chooseFile(dialogs: ScriptedDialogs, file: PickedFile) {
  dialogs.answers.files.push(file);
  await pressButton('Restore from a backup');
}

async function chooseBackup(dialogs: ScriptedDialogs, scenario = TWO_CALLS) {
  await chooseFile(dialogs, createPickedFile(await createBackupText(scenario)));
}

describe('the Settings row', () => {
  test('gives the date of a recent backup, with no mark', async () => {
    await renderApp({ ...TWO_CALLS, settings: { lastBackupAt: Date.parse('2027-03-01T12:00Z') } });

    await openTab('Settings');

    expect(screen.getByText('Last backup Mar 1')).toBeOnTheScreen();
  });

  test('is marked after 30 days without a backup', async () => {
    await renderApp({ ...TWO_CALLS, settings: { lastBackupAt: Date.parse('2027-02-01T12:00Z') } });

    await openTab('Settings');

    expect(screen.getByText('Due · Last backup Feb 1')).toBeOnTheScreen();
  });
});

describe('backing up', () => {
  test('says what the file contains', async () => {
    await openBackupScreen(TWO_CALLS);

    expect(screen.getByText('2 calls')).toBeOnTheScreen();
    expect(screen.getByText('1 tag')).toBeOnTheScreen();
  });

  test('opens the share sheet with the file', async () => {
    const { dialogs } = await openBackupScreen(TWO_CALLS);

    await pressButton('Back up now');

    expect(dialogs.sharedFiles).toMatchObject([{ fileName: 'Callworth backup 2027-03-09.json' }]);
  });

  test('shows the time of the new backup', async () => {
    await openBackupScreen(TWO_CALLS);

    await pressButton('Back up now');

    expect(screen.getByText('Tue, Mar 9, 2027 at 10:00 AM')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    await openBackupScreen({ phoneState: { shouldFailFileWrites: true } });

    await pressButton('Back up now');

    expect(screen.getByRole('alert')).toHaveTextContent('Backup failed — check storage');
  });
});

describe('restoring', () => {
  test('shows what the file will add', async () => {
    const { dialogs } = await openBackupScreen();

    await chooseBackup(dialogs);

    expect(screen.getByText('Adds 2 calls')).toBeOnTheScreen();
    expect(screen.getByText('Adds 1 tag')).toBeOnTheScreen();
  });

  test('names a tag that it will rename', async () => {
    const { dialogs } = await openBackupScreen({ tags: [buildTag({ kind: 'project' })] });

    await chooseBackup(dialogs);

    expect(screen.getByText(/Adds “Acme” as “Acme \(client\)”/)).toBeOnTheScreen();
  });

  test('stores the calls after confirmation', async () => {
    const { dialogs, phone } = await openBackupScreen();
    await chooseBackup(dialogs);

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent('2 calls restored');
    expect(await listStoredCalls(phone)).toHaveLength(2);
  });

  test('stores nothing when the preview is closed', async () => {
    const { dialogs, phone } = await openBackupScreen();
    await chooseBackup(dialogs);

    await pressButton('Close');

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('says so when the phone has everything in the file', async () => {
    const { dialogs } = await openBackupScreen(TWO_CALLS);

    await chooseBackup(dialogs);

    expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  });

  test('shows nothing when the file picker is cancelled', async () => {
    await openBackupScreen();

    await pressButton('Restore from a backup');

    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeEnabled();
  });

  test('keeps its busy indicator when Back is pressed', async () => {
    const { dialogs, phone } = await openBackupScreen();
    await chooseBackup(dialogs);
    const { writeQueue } = await phone.getRuntime();
    const releaseQueue = jest.fn();
    void writeQueue.runTask(
      () => new Promise((resolve) => releaseQueue.mockImplementation(resolve)),
    );
    await pressButton('Restore');

    await runStep(() => phone.services.activity.pressBack());

    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
    await runStep(releaseQueue);
  });

  test('returns to the preview after a failed write', async () => {
    const { dialogs, phone } = await openBackupScreen();
    await chooseBackup(dialogs);
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Restore failed — check storage/);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  test('works on the first setup screen, which stays open', async () => {
    const { dialogs, phone } = await renderApp({ isFirstRun: true });
    await chooseBackup(dialogs);

    await pressButton('Restore');

    expect(await listStoredCalls(phone)).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

describe('a bad file', () => {
  test('gets a message that names the cause', async () => {
    const { dialogs } = await openBackupScreen();

    await chooseFile(dialogs, createPickedFile(''));

    expect(screen.getByRole('alert')).toHaveTextContent('This file is empty.');
  });

  test('gets a message when it cannot be read', async () => {
    const { dialogs } = await openBackupScreen();
    const readText = jest.fn().mockRejectedValue(new Error('EIO'));

    await chooseFile(dialogs, { name: 'backup.json', sizeBytes: 10, readText });

    expect(screen.getByRole('alert')).toHaveTextContent(/^This file couldn’t be read/);
  });

  test('can be followed by another file', async () => {
    const { dialogs } = await openBackupScreen();
    await chooseFile(dialogs, createPickedFile(''));
    dialogs.answers.files.push(createPickedFile(await createBackupText(TWO_CALLS)));

    await pressButton('Choose another');

    expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
  });
});
