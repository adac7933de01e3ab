import type { Page } from '@playwright/test';
import { pressElement } from '@/dev/screenshots/define-screenshot';
import type { Repositories } from '@/lib/db/repositories';

type RepositoryName = Exclude<keyof Repositories, 'subscribeToWrites'>;

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses the button named `buttonName`, and answers its date or time picker with `value`. */
export async function pickValue(page: Page, buttonName: RegExp, value: string): Promise<void> {
  await pressElement(page, 'button', buttonName);
  await page.getByLabel(/^Selected (date|time)$/).fill(value);
  await pressElement(page, 'button', 'OK');
}

export async function openTab(page: Page, name: 'Reports' | 'Tags' | 'Settings'): Promise<void> {
  await pressElement(page, 'tab', new RegExp(`^${name}`));
}

/** Presses the first button whose name starts with `title`. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await pressElement(page, 'button', new RegExp(`^${title}`));
}

export async function openSettingsRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressRow(page, title);
}

export async function failDatabaseReads(page: Page): Promise<void> {
  await page.evaluate(() => window.phone.store.setState({ shouldFailDatabaseReads: true }));
}

export async function failDatabaseWrites(page: Page): Promise<void> {
  await page.evaluate(() => window.phone.store.setState({ shouldFailDatabaseWrites: true }));
}

/** Makes a repository method wait forever, so that a loading or progress state stays visible. */
export async function blockRepositoryMethod<Name extends RepositoryName>(
  page: Page,
  repositoryName: Name,
  methodName: keyof Repositories[Name] & string,
): Promise<void> {
  const method: [RepositoryName, string] = [repositoryName, methodName];
  await page.evaluate(async ([repository, name]) => {
    const { repositories } = await window.phone.getRuntime();
    Object.assign(repositories[repository], { [name]: () => new Promise(() => undefined) });
  }, method);
}
