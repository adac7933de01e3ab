import { runReplayCommand } from '@/dev/replay/replay-command';

runReplayCommand(process.argv.slice(2))
  .then(({ output, warnings }) => {
    for (const warning of warnings) console.error(`replay: ${warning}`);
    console.log(output);
  })
  .catch((error: unknown) => {
    console.error(`replay: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  });
