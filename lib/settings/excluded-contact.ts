export interface ExcludedContact {
  id: string;
  phoneNumberE164: string;
  /** The contact's name; empty for a typed number without one. */
  label: string;
}
