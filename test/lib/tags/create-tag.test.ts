import { buildTag } from '@/dev/data/builders';
import { createTag } from '@/lib/tags/create-tag';
import { createTestPhone } from '@/test/support/create-test-phone';

test('trims the name and collapses its spaces', async () => {
  const { runtime } = await createTestPhone();

  const tag = await createTag(runtime, { name: ' Harbor   Dental ', kind: 'client' });

  expect(tag.name).toBe('Harbor Dental');
});

test('counts an emoji as one character', async () => {
  const { runtime, repositories } = await createTestPhone();

  await createTag(runtime, { name: '😀'.repeat(40), kind: 'project' });

  expect(await repositories.tags.countTags()).toBe(1);
});

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
  ['e\u0301mile ', 'You already have a client named “Émile”'],
])('rejects the name %j', async (name, userMessage) => {
  const { runtime } = await createTestPhone({ tags: [buildTag({ name: 'Émile' })] });

  await expect(createTag(runtime, { name, kind: 'project' })).rejects.toMatchObject({
    userMessage,
  });
});
