// `Contact.presentPicker` on the main import can open the photo picker (expo/expo#50081).
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import type { Contacts } from '@/lib/services';
import { phoneEventsModule } from '@/modules/phone-events';

export const contacts: Contacts = {
  findContactName: (number) => phoneEventsModule.findContactName(number),
  async pickContact() {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    const phoneNumbers = contact.phoneNumbers ?? [];
    return {
      name: contact.name,
      numbers: phoneNumbers.flatMap(({ number }) => (number ? [number] : [])),
    };
  },
};
