import type { PromptAction } from '@/lib/services';

/** The buttons of a prompt, in order. */
export const PROMPT_ACTIONS: { action: PromptAction; label: string }[] = [
  { action: 'billable', label: 'Billable' },
  { action: 'not_billable', label: 'Not billable' },
  { action: 'later', label: 'Later' },
];
