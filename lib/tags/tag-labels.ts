import { formatCount } from '@/lib/format/count';
import type { Tag, TagKind, TagUsage } from '@/lib/tags/tag';

export const TAG_KIND_LABELS: Record<TagKind, string> = {
  client: 'Client',
  project: 'Project',
  service: 'Service',
};

export const NO_CLIENT_LABEL = 'No client';

export function formatDuplicateNameMessage(existingTag: Tag): string {
  return `You already have a ${existingTag.kind} named “${existingTag.name}”`;
}

/** `48 calls · 2 numbers`. */
export function formatTagUsage({ callCount, numberCount }: TagUsage): string {
  const callText = callCount === 0 ? 'No calls' : formatCount(callCount, 'call');
  return numberCount === 0 ? callText : `${callText} · ${formatCount(numberCount, 'number')}`;
}

/** Lists what only a client has: `hourly rate and 2 numbers`. Empty if the tag has none of it. */
function formatClientData({ tag, numberCount }: TagUsage): string {
  const items = [
    tag.hourlyRateMinor !== null && 'hourly rate',
    tag.roundingMinutes !== null && 'billing increment',
    numberCount > 0 && formatCount(numberCount, 'number'),
  ].filter((item) => item !== false);
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Returns null if the tag loses nothing by becoming `kind`. */
export function formatKindChangeWarning(usage: TagUsage, kind: TagKind): string | null {
  const clientData = formatClientData(usage);
  if (kind === 'client' || clientData === '') return null;
  return `As a ${kind}, ${usage.tag.name} loses its ${clientData}.`;
}

export function formatDeletionWarning(usage: TagUsage): string {
  const { tag, callCount } = usage;
  const clientData = formatClientData(usage);
  const sentences = [
    callCount === 0
      ? 'No calls use this tag.'
      : `It will be removed from ${formatCount(callCount, 'call')}. No call is deleted.`,
    clientData !== '' && `Its ${clientData} will be forgotten.`,
    callCount > 0 && tag.hourlyRateMinor !== null && 'Only completed calls keep their amounts.',
  ];
  return sentences.filter(Boolean).join(' ');
}
