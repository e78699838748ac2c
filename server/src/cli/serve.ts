import { parseArgs } from 'node:util';
import { readSettings, type Settings } from '../settings';
import { builtWebFolder } from './builtWebFolder';
import type { Command } from './command';
import { listen, stopOnSignal } from './listen';
import { checkPhotoStore, openContext, photoFolderOf, recordsLine } from './openContext';

export const serveCommand: Command = {
  name: 'serve',
  usage: '',
  summary: 'Serve the API and the web app. This is what runs when no command is given.',
  async run(args) {
    parseArgs({ args });
    const settings = readSettings(process.env);
    const context = await openContext(settings);
    await checkPhotoStore(context, settings);
    const server = await listen({ ...context, webFolder: builtWebFolder }, settings);
    stopOnSignal(server);
    console.log([`Booth Vendor Sales is at ${server.origin}/app/`, ...describe(settings)].join('\n  '));
  },
};

function describe(settings: Settings): string[] {
  const { databaseUrl, s3Url, smtp, secretKey } = settings;
  const lines = [
    recordsLine(settings),
    `Photos:  ${s3Url ? 'the S3 store' : photoFolderOf(settings)}`,
    `Mail:    ${smtp ? 'sent by SMTP' : 'SMTP_URL is not set, so sign-in codes and other mail are printed here'}`,
  ];
  if (databaseUrl && !secretKey)
    lines.push('To run on more than one machine, give them all the same SECRET_KEY.');
  return lines;
}
