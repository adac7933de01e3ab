import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runReplayCommand } from '@/dev/replay/replay-command';

const SCRIPT_DIRECTORY = path.join(__dirname, '../../fixtures/call-scripts');

const scripts = readdirSync(SCRIPT_DIRECTORY).map((fileName) => {
  const scriptPath = path.join(SCRIPT_DIRECTORY, fileName);
  const { description, expectedCalls } = JSON.parse(readFileSync(scriptPath, 'utf8'));
  return [fileName, description, scriptPath, expectedCalls];
});

test.each(scripts)('%s: %s', async (_fileName, _description, scriptPath, expectedCalls) => {
  const { output } = await runReplayCommand([scriptPath]);

  expect(JSON.parse(output)).toMatchObject(expectedCalls);
});
