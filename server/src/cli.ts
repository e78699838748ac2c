#!/usr/bin/env node
import { backupCommands } from './backup/commands';
import type { Command } from './cli/command';
import { addManagerCommand, createMallCommand } from './cli/malls';
import { serveCommand } from './cli/serve';
import { OperatorError } from './settings';

const commands: Command[] = [serveCommand, createMallCommand, addManagerCommand, ...backupCommands];

const help = [
  'Usage: booth-vendor-sales [command]',
  ...commands.map(({ name, usage, summary }) => `  ${name} ${usage}`.trimEnd() + `\n      ${summary}`),
  'Settings are environment variables: see docs/running-a-server.md.',
].join('\n\n');

async function main([name = 'serve', ...args]: string[]) {
  if ([name, ...args].some((word) => word === '--help' || word === '-h') || name === 'help') {
    return console.log(help);
  }
  const command = commands.find((candidate) => candidate.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}".\n\n${help}`);
  await command.run(args);
}

const isBadArgument = (error: NodeJS.ErrnoException) => error.code?.startsWith('ERR_PARSE_ARGS');

await main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof OperatorError || isBadArgument(error) ? error.message : error);
  process.exit(1);
});
