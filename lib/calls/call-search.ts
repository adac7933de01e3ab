import type { Call } from '@/lib/calls/call';
import { createSearchKey, extractDigits } from '@/lib/text';

type SearchableFields = Pick<Call, 'contactName' | 'phoneNumberE164' | 'rawNumber' | 'note'>;

/** Returns the text that a search matches against. SQLite's own case folding covers only ASCII. */
export function createCallSearchKey(call: SearchableFields): string {
  const numbers = [call.phoneNumberE164 ?? '', call.rawNumber].map(extractDigits);
  return createSearchKey([call.contactName ?? '', ...numbers, call.note].join(' '));
}
