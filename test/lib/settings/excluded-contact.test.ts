import { sortExcludedContacts } from '@/lib/settings/excluded-contact';

test('sorts labels alphabetically, with unlabelled numbers last', () => {
  const contacts = ['', 'Zoe', 'dad', 'Émile'].map((label) => ({
    id: label,
    phoneNumberE164: '+12025550143',
    label,
  }));

  const labels = sortExcludedContacts(contacts).map((contact) => contact.label);

  expect(labels).toEqual(['dad', 'Émile', 'Zoe', '']);
});
