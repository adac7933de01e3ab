import { buildTag } from '@/dev/data/builders';
import { mergeTags } from '@/lib/backup/merge-tags';

function createId() {
  return 'new-id';
}

describe('matching', () => {
  test('adds a tag that matches nothing, unchanged', () => {
    const tag = buildTag();

    expect(mergeTags([tag], [buildTag({ name: 'Northwind' })], createId).addedTags).toEqual([tag]);
  });

  test('matches by name and kind, ignoring case and Unicode form', () => {
    const fileTag = buildTag({ id: 'file', name: 'E\u0301MILE' });

    const merge = mergeTags([fileTag], [buildTag({ id: 'stored', name: 'Émile' })], createId);

    expect(merge.tagsByRecordId.get('file')).toMatchObject({ id: 'stored', name: 'Émile' });
  });

  test('matches a tag that was renamed on this phone by its id', () => {
    const storedTag = buildTag({ id: 'acme', name: 'Acme Corp' });

    const merge = mergeTags([buildTag({ id: 'acme' })], [storedTag], createId);

    expect(merge.tagsByRecordId.get('acme')).toMatchObject({ id: 'acme', name: 'Acme Corp' });
  });

  test('never merges two tags of the file into one', () => {
    const fileTags = [buildTag({ id: 'a', name: 'Acme' }), buildTag({ id: 'b', name: 'Beta' })];

    const merge = mergeTags(fileTags, [buildTag({ id: 'a', name: 'Beta' })], createId);

    expect(Object.fromEntries(merge.tagsByRecordId)).toMatchObject({
      a: { id: 'new-id', name: 'Acme' },
      b: { id: 'a', name: 'Beta' },
    });
  });

  test('gives a new id to a tag whose id belongs to another kind', () => {
    const storedTag = buildTag({ id: 'acme', name: 'Lease', kind: 'project' });

    const merge = mergeTags([buildTag({ id: 'acme' })], [storedTag], createId);

    expect(merge.addedTags).toMatchObject([{ id: 'new-id', name: 'Acme', kind: 'client' }]);
  });
});

describe('a name that another kind has', () => {
  const STORED_PROJECT = buildTag({ kind: 'project' });

  test('gets the kind as a suffix', () => {
    const merge = mergeTags([buildTag()], [STORED_PROJECT], createId);

    expect(merge.renames).toEqual([{ previousName: 'Acme', name: 'Acme (client)' }]);
  });

  test('gets a number when the file has the suffixed name too', () => {
    const fileTags = [buildTag(), buildTag({ name: 'Acme (client)' })];

    const merge = mergeTags(fileTags, [STORED_PROJECT], createId);

    expect(merge.addedTags.map((tag) => tag.name)).toEqual(['Acme (client 2)', 'Acme (client)']);
  });

  test('is shortened to 40 characters without splitting an emoji', () => {
    const name = '😀'.repeat(40);

    const merge = mergeTags([buildTag({ name })], [{ ...STORED_PROJECT, name }], createId);

    expect(merge.addedTags).toMatchObject([{ name: `${'😀'.repeat(31)} (client)` }]);
  });

  test('matches the tag that an earlier restore renamed', () => {
    const storedTags = [STORED_PROJECT, buildTag({ name: 'Acme (client)' })];

    expect(mergeTags([buildTag()], storedTags, createId).addedTags).toEqual([]);
  });
});

describe('client terms', () => {
  const FILE_CLIENT = buildTag({ id: 'file', hourlyRateMinor: 30_000, roundingMinutes: 6 });

  test.each([0, 20_000])('keeps a stored client with a rate of %d as it is', (hourlyRateMinor) => {
    const merge = mergeTags([FILE_CLIENT], [buildTag({ hourlyRateMinor })], createId);

    expect(merge.updatedClients).toEqual([]);
  });

  test('gives a stored client without a rate the terms of the file', () => {
    const merge = mergeTags([FILE_CLIENT], [buildTag({ id: 'stored' })], createId);

    expect(merge.updatedClients).toMatchObject([
      { id: 'stored', hourlyRateMinor: 30_000, currency: 'USD', roundingMinutes: 6 },
    ]);
  });

  test('keeps the increment of a stored client without a rate', () => {
    const merge = mergeTags([FILE_CLIENT], [buildTag({ roundingMinutes: 15 })], createId);

    expect(merge.updatedClients).toMatchObject([{ hourlyRateMinor: 30_000, roundingMinutes: 15 }]);
  });

  test('does not restore a rate that was removed after the backup', () => {
    const storedClient = buildTag({ id: 'file', updatedAt: FILE_CLIENT.updatedAt + 1 });

    expect(mergeTags([FILE_CLIENT], [storedClient], createId).updatedClients).toEqual([]);
  });
});
