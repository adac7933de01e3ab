import { isGranted } from '@/dev/fakes/phone-state';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { SystemDialogs } from '@/dev/fakes/system-dialogs';
import { normalizePhoneNumber } from '@/lib/calls/phone-number';
import type { Contacts } from '@/lib/services';

export function createFakeContacts(store: PhoneStore, dialogs: SystemDialogs): Contacts {
  function getLookupKey(number: string): string {
    return normalizePhoneNumber(number, store.getState().simRegion).phoneNumberE164 ?? number;
  }

  return {
    async findContactName(number) {
      if (!isGranted(store, 'contacts')) return null;
      const lookupKey = getLookupKey(number);
      const contact = store
        .getState()
        .contacts.find(({ numbers }) => numbers.map(getLookupKey).includes(lookupKey));
      return contact?.name ?? null;
    },
    async pickContact() {
      if (!isGranted(store, 'contacts')) throw new Error('pickContact requires READ_CONTACTS');
      return dialogs.pickContact(store.getState().contacts);
    },
  };
}
