import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const TOOL_TIMEOUT_MS = 20 * 60_000;

/** Runs an executable from node_modules/.bin, offline, and returns its standard output. */
export function runTool(toolName: string, args: string[], workingDirectory: string): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Jest sets `test`, which selects another Babel configuration.
      NODE_ENV: 'production',
    },
    stdio: 'pipe',
    timeout: TOOL_TIMEOUT_MS,
  });
}
