import type { Page } from '@playwright/test';
import { buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import type { Steps } from '@/dev/screenshots/define-screenshot';
import {
  blockRepositoryMethod,
  failDatabaseWrites,
  openSettingsRow,
  openTab,
} from '@/dev/screenshots/steps';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/lib/backup/backup-format';
import type { Backup } from '@/lib/backup/backup-format';
import { convertCallToRecord, convertTagToRecord } from '@/lib/backup/backup-records';
import { WEEKDAYS } from '@/lib/time/local-time';

const RECENT_BACKUP_AT = Date.parse('2027-03-01T17:42:00-05:00');
const OLD_BACKUP_AT = Date.parse('2027-01-22T09:05:00-05:00');

const SAMPLE_BACKUP: Backup = {
  createdAt: Date.parse('2027-03-10T16:11:00-05:00'),
  settings: { reminderEnabled: true, reminderTime: '17:30', roundingMinutes: 6 },
  workHours: WEEKDAYS.map((weekday) => ({
    weekday,
    enabled: weekday >= 1 && weekday <= 5,
    start: '09:00',
    end: '17:00',
  })),
  tags: SAMPLE_DATA.tags.map(convertTagToRecord),
  clientNumbers: SAMPLE_DATA.clientNumbers,
  excludedContacts: SAMPLE_DATA.excludedContacts,
  calls: SAMPLE_DATA.calls.map(convertCallToRecord),
  callImports: [],
};

/** A phone that has been in use for some days before the restore. */
const PARTIAL_DATA: Scenario = {
  calls: SAMPLE_DATA.calls.slice(0, 9).map((call) => ({ ...call, tags: [] })),
  tags: [buildTag({ name: 'Acme' }), buildTag({ name: 'Merger', kind: 'service' })],
};

function createBackedUpScenario(lastBackupAt: number): Scenario {
  return { ...SAMPLE_DATA, settings: { ...SAMPLE_DATA.settings, lastBackupAt } };
}

function serializeBackup(overrides: Partial<Backup> & { version?: number } = {}): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...SAMPLE_BACKUP,
    ...overrides,
  });
}

async function chooseFile(page: Page, content = serializeBackup()): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressElement(page, 'button', 'Restore from a backup');
  await (
    await fileChooser
  ).setFiles({
    name: 'Callworth backup 2027-03-10.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

async function openPreview(page: Page): Promise<void> {
  await chooseFile(page);
  await page.getByRole('button', { name: 'Close' }).waitFor();
}

function defineBackupScreenshot(name: string, scenario: Scenario, performSteps?: Steps): void {
  defineScreenshot(name, scenario, async (page) => {
    await openSettingsRow(page, 'Backup and restore');
    await page.getByRole('heading', { name: 'In the backup file' }).waitFor();
    await performSteps?.(page);
  });
}

defineScreenshot('backup-settings-row-due', createBackedUpScenario(OLD_BACKUP_AT), async (page) => {
  await openTab(page, 'Settings');
  await page.getByText('App lock').scrollIntoViewIfNeeded();
});

defineBackupScreenshot('backup-recent', createBackedUpScenario(RECENT_BACKUP_AT));

defineBackupScreenshot('backup-due', createBackedUpScenario(OLD_BACKUP_AT));

defineBackupScreenshot('backup-empty', {});

defineBackupScreenshot('backup-progress', SAMPLE_DATA, async (page) => {
  await blockRepositoryMethod(page, 'backups', 'listCallImports');
  await pressElement(page, 'button', 'Back up now');
});

defineBackupScreenshot(
  'backup-failed',
  { ...SAMPLE_DATA, phoneState: { shouldFailFileWrites: true } },
  (page) => pressElement(page, 'button', 'Back up now'),
);

defineScreenshot('restore-during-setup', { isFirstRun: true }, openPreview);

defineBackupScreenshot('restore-merge', PARTIAL_DATA, openPreview);

defineBackupScreenshot('restore-nothing-new', SAMPLE_DATA, openPreview);

defineBackupScreenshot('restore-checking', {}, async (page) => {
  await blockRepositoryMethod(page, 'tags', 'listTags');
  await chooseFile(page);
});

defineBackupScreenshot('restore-progress', {}, async (page) => {
  await blockRepositoryMethod(page, 'backups', 'applyRestore');
  await chooseFile(page);
  await pressElement(page, 'button', 'Restore');
});

defineBackupScreenshot('restore-done', {}, async (page) => {
  await chooseFile(page);
  await pressElement(page, 'button', 'Restore');
  await page.getByText('calls restored').waitFor();
});

defineBackupScreenshot('restore-failed', {}, async (page) => {
  await chooseFile(page);
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Restore');
  await page.getByText('Restore failed').waitFor();
});

defineBackupScreenshot('restore-truncated-file', {}, (page) =>
  chooseFile(page, serializeBackup().slice(0, 5000)),
);

defineBackupScreenshot('restore-other-file', {}, (page) => chooseFile(page, '{"contacts":[]}'));

defineBackupScreenshot('restore-newer-version', {}, (page) =>
  chooseFile(page, serializeBackup({ version: BACKUP_VERSION + 1 })),
);

defineBackupScreenshot('restore-broken-reference', {}, (page) =>
  chooseFile(page, serializeBackup({ tags: [] })),
);
