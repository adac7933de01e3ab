import type { Page } from '@playwright/test';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import type { Steps } from '@/dev/screenshots/define-screenshot';
import {
  blockRepositoryMethod,
  failDatabaseReads,
  openSettingsRow,
  openTab,
  pressRow,
} from '@/dev/screenshots/steps';

async function blockAllRepositories(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { repositories } = await window.phone.getRuntime();
    for (const repository of Object.values<object>({ ...repositories })) {
      for (const methodName of Object.keys(repository)) {
        Object.assign(repository, { [methodName]: () => new Promise(() => undefined) });
      }
    }
  });
}

/** Captures the screen that `openScreen` opens while its data loads, and after its read failed. */
function defineQueryScreenshots(name: string, openScreen: Steps, openParentScreen?: Steps): void {
  for (const [state, interruptReads] of [
    ['loading', blockAllRepositories],
    ['error', failDatabaseReads],
  ] as const) {
    defineScreenshot(`${name}-${state}`, SAMPLE_DATA, async (page) => {
      await page.getByRole('button', { name: /^Dana/ }).waitFor();
      await openParentScreen?.(page);
      await interruptReads(page);
      await openScreen(page);
    });
  }
}

async function openTags(page: Page): Promise<void> {
  await openTab(page, 'Tags');
  await page.getByRole('button', { name: /^Acme/ }).waitFor();
}

defineQueryScreenshots('review', (page) => pressElement(page, 'button', /open Review$/));
defineQueryScreenshots('call-detail', (page) => pressRow(page, 'Dana'));
defineQueryScreenshots('reports', (page) => openTab(page, 'Reports'));
defineQueryScreenshots('tags', (page) => openTab(page, 'Tags'));
defineQueryScreenshots('tags-form', async (page) => {
  await openTab(page, 'Tags');
  await pressElement(page, 'button', 'New client');
});
defineQueryScreenshots('client', (page) => pressRow(page, 'Acme'), openTags);
defineQueryScreenshots('manual-entry-tags', async (page) => {
  await pressElement(page, 'button', 'Add a call');
  await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();
});

for (const [name, rowTitle] of [
  ['export', 'Export data'],
  ['backup', 'Backup and restore'],
] as const) {
  defineQueryScreenshots(
    name,
    (page) => pressRow(page, rowTitle),
    (page) => openTab(page, 'Settings'),
  );
}

// Settings reads the data of these screens for its rows, so it opens after the reads have stopped.
for (const [name, rowTitle] of [
  ['settings-work-hours', 'Work hours'],
  ['settings-excluded', 'Excluded contacts'],
] as const) {
  defineQueryScreenshots(name, (page) => openSettingsRow(page, rowTitle));
}

defineQueryScreenshots('settings-tracking', async (page) => {
  await openSettingsRow(page, 'Call tracking');
  await page.getByRole('heading', { name: 'Calls missing or late?' }).scrollIntoViewIfNeeded();
});

defineScreenshot('calls-loading', {}, async (page) => {
  await page.getByText('No calls yet').waitFor();
  await blockAllRepositories(page);
  await pressElement(page, 'tab', 'All');
});

defineScreenshot('confirm-error', SAMPLE_DATA, async (page) => {
  await page.getByRole('button', { name: /^Dana/ }).waitFor();
  await failDatabaseReads(page);
  await page.evaluate(() => window.phone.tapPrompt('unreadable-call'));
});

defineScreenshot('export-preview-loading', SAMPLE_DATA, async (page) => {
  await blockRepositoryMethod(page, 'callLists', 'countCalls');
  await openSettingsRow(page, 'Export data');
});

defineScreenshot('export-preview-error', SAMPLE_DATA, async (page) => {
  await openSettingsRow(page, 'Export data');
  await page.getByRole('checkbox', { name: 'Acme' }).waitFor();
  await failDatabaseReads(page);
  await pressElement(page, 'radio', 'Last month');
});
