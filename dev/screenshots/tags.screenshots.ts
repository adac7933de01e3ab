import type { Page } from '@playwright/test';
import { LARGE_AMOUNTS, NO_RATES, THREE_CURRENCIES } from '@/dev/screenshots/client-scenarios';
import { defineScreenshot, pressElement, SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import { failDatabaseWrites, openTab, typeText } from '@/dev/screenshots/steps';

async function openTags(page: Page): Promise<void> {
  await openTab(page, 'Tags');
}

async function openNewClientForm(page: Page): Promise<void> {
  await openTags(page);
  await pressElement(page, 'button', 'New client');
}

async function openClient(page: Page, name = /^Acme/): Promise<void> {
  await openTags(page);
  await pressElement(page, 'button', name);
}

async function openClientForm(page: Page, name?: RegExp): Promise<void> {
  await openClient(page, name);
  await pressElement(page, 'button', 'Edit client');
}

defineScreenshot('tags-clients', THREE_CURRENCIES, openTags);
defineScreenshot('tags-projects', SAMPLE_DATA, async (page) => {
  await openTags(page);
  await pressElement(page, 'tab', 'Projects');
});
defineScreenshot('tags-long-names', LARGE_AMOUNTS, openTags);
defineScreenshot('tags-empty', {}, openTags);
defineScreenshot('tags-search', SAMPLE_DATA, async (page) => {
  await openTags(page);
  await typeText(page, 'Search tags', 'a');
});
defineScreenshot('tags-search-no-match', SAMPLE_DATA, async (page) => {
  await openTags(page);
  await typeText(page, 'Search tags', 'Zenith');
});
defineScreenshot('tags-form-new', SAMPLE_DATA, openNewClientForm);
defineScreenshot('tags-form-client', SAMPLE_DATA, openClientForm);
defineScreenshot('tags-form-errors', SAMPLE_DATA, async (page) => {
  await openNewClientForm(page);
  await typeText(page, 'Name', 'acme');
  await typeText(page, 'Hourly rate', '1.200');
  await pressElement(page, 'button', 'Save');
});
defineScreenshot('tags-form-failed-save', SAMPLE_DATA, async (page) => {
  await openNewClientForm(page);
  await pressElement(page, 'radio', 'Service');
  await typeText(page, 'Name', 'Due diligence');
  await failDatabaseWrites(page);
  await pressElement(page, 'button', 'Save');
});
defineScreenshot('tags-form-currency', SAMPLE_DATA, async (page) => {
  await openNewClientForm(page);
  await pressElement(page, 'button', 'Currency, USD');
});
defineScreenshot('tags-form-kind-warning', { ...SAMPLE_DATA, calls: [] }, async (page) => {
  await openClientForm(page);
  await pressElement(page, 'radio', 'Project');
});
defineScreenshot('tags-form-first-rate', SAMPLE_DATA, async (page) => {
  await openClientForm(page, /^Okafor Trust/);
  await typeText(page, 'Hourly rate', '220');
  await pressElement(page, 'button', 'Save');
});
defineScreenshot('tags-form-delete', SAMPLE_DATA, async (page) => {
  await openClientForm(page);
  await pressElement(page, 'button', 'Delete client');
});

defineScreenshot('client-page', SAMPLE_DATA, openClient);
defineScreenshot('client-no-rate', NO_RATES, openClient);
defineScreenshot('client-empty', { tags: SAMPLE_DATA.tags }, openClient);
defineScreenshot('client-long-name', LARGE_AMOUNTS, (page) =>
  openClient(page, /^Featherstonehaugh/),
);
defineScreenshot('client-add-number', SAMPLE_DATA, async (page) => {
  await openClient(page);
  await pressElement(page, 'button', 'Add a number');
});
defineScreenshot('client-move-number', SAMPLE_DATA, async (page) => {
  await openClient(page);
  await pressElement(page, 'button', 'Add a number');
  await typeText(page, 'Phone number', '312 555 0187');
  await pressElement(page, 'button', 'Add number');
});
