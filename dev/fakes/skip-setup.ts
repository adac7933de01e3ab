import type { FakePhone } from '@/dev/fakes/fake-phone';

/** Leaves the phone as first-run setup does, with the permissions that it already has. */
export async function skipSetup(phone: FakePhone): Promise<void> {
  const { repositories, phoneEvents } = await phone.getRuntime();
  await repositories.settings.updateSettings({ setupDone: true });
  await phoneEvents.registerSyncTask();
  await phone.runSyncTask();
}
