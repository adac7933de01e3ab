import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { listUnknownFields, parseCallScript } from '@/dev/replay/call-script';
import { runCallScript } from '@/dev/replay/run-call-script';
import type { Call } from '@/lib/calls/call';
import { buildWorkbook } from '@/lib/export/build-workbook';

const USAGE = 'usage: npm run --silent replay -- SCRIPT.json [--xlsx FILE]';
const BYTE_ORDER_MARK = /^\uFEFF/;

async function readJsonFile(filePath: string): Promise<unknown> {
  const text = await readFile(filePath, 'utf8');
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${String(error)}`);
  }
}

function serializeCall({ isPromptPending, isUserModified, ...call }: Call): object {
  return {
    ...call,
    startedAt: new Date(call.startedAt).toISOString(),
    endedAt: new Date(call.endedAt).toISOString(),
    createdAt: new Date(call.createdAt).toISOString(),
    updatedAt: new Date(call.updatedAt).toISOString(),
    tags: call.tags.map((tag) => tag.name),
  };
}

/** Runs the command line `args`. `output` has the stored calls as JSON. */
export async function runReplayCommand(
  args: string[],
): Promise<{ output: string; warnings: string[] }> {
  const { values, positionals } = parseArgs({
    args,
    options: { xlsx: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return { output: USAGE, warnings: [] };
  const [scriptPath] = positionals;
  if (scriptPath === undefined || positionals.length > 1) {
    throw new Error(`expected 1 script path, received ${positionals.length}\n${USAGE}`);
  }

  const json = await readJsonFile(scriptPath);
  const script = parseCallScript(json);
  const { calls, runtime } = await runCallScript(script);

  if (values.xlsx !== undefined) {
    const workbookBytes = await buildWorkbook(calls, {
      includesAmounts: script.clients.some((client) => client.hourlyRateMinor !== undefined),
      defaultRoundingMinutes: script.roundingMinutes,
      uses24HourClock: runtime.locale.getSettings().uses24HourClock,
    });
    await writeFile(values.xlsx, workbookBytes);
  }

  return {
    output: JSON.stringify(calls.map(serializeCall), null, 2),
    warnings: listUnknownFields(json).map((fieldName) => `ignored unknown field "${fieldName}"`),
  };
}
