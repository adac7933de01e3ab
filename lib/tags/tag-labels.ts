import type { Tag, TagKind } from '@/lib/tags/tag';

export const TAG_KIND_LABELS: Record<TagKind, string> = {
  client: 'Client',
  project: 'Project',
  service: 'Service',
};

export const NO_CLIENT_LABEL = 'No client';

export function formatDuplicateNameMessage(existingTag: Tag): string {
  return `You already have a ${existingTag.kind} named “${existingTag.name}”`;
}
