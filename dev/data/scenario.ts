import { storeSeedData } from '@/dev/data/seed-data';
import type { SeedData } from '@/dev/data/seed-data';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createPermissionStatuses } from '@/dev/fakes/phone-state';
import type { PhoneState } from '@/dev/fakes/phone-state';
import { skipSetup } from '@/dev/fakes/skip-setup';
import type { PermissionStatuses } from '@/lib/services';

/** The starting point of a test or a screenshot. By default setup is done, with every permission. */
export interface Scenario extends SeedData {
  /** Starts before setup, with no permission granted. */
  isFirstRun?: boolean;
  permissions?: Partial<PermissionStatuses>;
  phoneState?: Partial<PhoneState>;
}

const NO_DATABASE_FAILURES: Partial<PhoneState> = {
  shouldFailDatabaseOpen: false,
  shouldFailDatabaseReads: false,
  shouldFailDatabaseWrites: false,
};

export async function applyScenario(phone: FakePhone, scenario: Scenario): Promise<void> {
  const { isFirstRun = false, permissions, phoneState = {} } = scenario;
  phone.store.setState({
    ...phoneState,
    ...NO_DATABASE_FAILURES,
    permissions: { ...createPermissionStatuses(isFirstRun ? 'denied' : 'granted'), ...permissions },
  });

  const { repositories } = await phone.getRuntime();
  await storeSeedData(repositories, scenario);
  if (!isFirstRun) await skipSetup(phone);

  // The scenario's failures start only once its data is stored.
  phone.store.setState(phoneState);
}
