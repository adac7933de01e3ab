import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openRepositories } from '@/lib/db/repositories';
import type { Repositories } from '@/lib/db/repositories';
import {
  V1_EXPORT_OPTIONS,
  V1_PHONE_SETTINGS,
  V1_TRACKING_STATE,
  V1_USER_DATA,
} from '@/test/fixtures/formats/v1-contents';
import { restoreText } from '@/test/support/backup';
import { createTestConnection, createTestPhone } from '@/test/support/create-test-phone';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../fixtures/formats', fileName));
}

async function openVersion1Database() {
  return openRepositories(await createTestConnection(readFixture('v1.sqlite')));
}

async function readUserData({ backups, callLists, settings, tags }: Repositories) {
  const { reminderEnabled, reminderTime, roundingMinutes } = await settings.getSettings();
  return {
    settings: { reminderEnabled, reminderTime, roundingMinutes },
    workHours: await settings.listWorkHours(),
    tags: await tags.listTags(),
    clientNumbers: await backups.listClientNumbers(),
    excludedContacts: await settings.listExcludedContacts(),
    calls: (await callLists.listCalls({}, { limit: 100 })).reverse(),
    callImports: await backups.listCallImports('', 100),
    callCounts: await callLists.getCallCounts(),
  };
}

describe('a version 1 database', () => {
  test('opens with every field of its user data', async () => {
    const repositories = await openVersion1Database();

    expect(await readUserData(repositories)).toEqual(V1_USER_DATA);
  });

  test('opens with the settings that belong to the phone', async () => {
    const { settings } = await openVersion1Database();

    expect(await settings.getSettings()).toMatchObject(V1_PHONE_SETTINGS);
  });

  test('opens with its tracking state', async () => {
    const { tracking } = await openVersion1Database();

    expect(await tracking.getTrackingState()).toEqual(V1_TRACKING_STATE);
  });

  test('opens with its last export options', async () => {
    const repositories = await openVersion1Database();

    expect(await repositories.exports.getLastOptions()).toEqual(V1_EXPORT_OPTIONS);
  });

  test('has name keys that find its tags', async () => {
    const { tags } = await openVersion1Database();

    expect(await tags.findTagByName('ÉMILE & SØN')).toMatchObject({ id: 'tag-emile' });
  });
});

test('a version 1 backup restores with every field', async () => {
  const { runtime, repositories } = await createTestPhone();

  await restoreText(runtime, readFixture('v1-backup.json').toString());

  expect(await readUserData(repositories)).toEqual(V1_USER_DATA);
});
