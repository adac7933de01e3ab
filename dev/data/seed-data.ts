import type { Call } from '@/lib/calls/call';
import type { Repositories } from '@/lib/db/repositories';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';
import type { Settings } from '@/lib/settings/settings';
import type { ClientNumber, Tag } from '@/lib/tags/tag';

export interface SeedData {
  calls?: Call[];
  /** Tags that `calls` use need not be listed. */
  tags?: Tag[];
  clientNumbers?: ClientNumber[];
  excludedContacts?: ExcludedContact[];
  settings?: Partial<Settings>;
}

export async function storeSeedData(repositories: Repositories, seedData: SeedData): Promise<void> {
  const {
    calls = [],
    tags = [],
    clientNumbers = [],
    excludedContacts = [],
    settings = {},
  } = seedData;
  const allTags = [...tags, ...calls.flatMap((call) => call.tags)];
  const tagsById = new Map(allTags.map((tag) => [tag.id, tag]));

  await repositories.tags.saveTags([...tagsById.values()]);
  await repositories.tags.saveClientNumbers(clientNumbers);
  await repositories.calls.saveCalls(calls);
  await repositories.settings.addExcludedContacts(excludedContacts);
  if (Object.keys(settings).length > 0) await repositories.settings.updateSettings(settings);
}
