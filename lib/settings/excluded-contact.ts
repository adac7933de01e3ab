export interface ExcludedContact {
  id: string;
  phoneNumberE164: string;
  /** The contact's name; empty for a typed number without one. */
  label: string;
}

/** Orders labels alphabetically, which SQLite does not, and puts numbers without a label last. */
export function sortExcludedContacts(contacts: ExcludedContact[]): ExcludedContact[] {
  const namedContacts = contacts
    .filter((contact) => contact.label !== '')
    .sort((first, second) => first.label.localeCompare(second.label));
  return [...namedContacts, ...contacts.filter((contact) => contact.label === '')];
}
