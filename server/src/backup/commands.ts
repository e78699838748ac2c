import { parseArgs } from 'node:util';
import type { Command } from '../cli/command';
import { withContext } from '../cli/openContext';
import { markRestored } from '../recovery/marks';
import { OperatorError } from '../settings';
import { backUp } from './backUp';
import type { OnProgress, PhotoCount } from './copyPhotos';
import { requireAccounts } from './requireAccounts';
import { restore } from './restore';

const showProgress: OnProgress = (done, total) => {
  if (done % 1000 === 0) console.log(`${done} of ${total} photos`);
};

const photosLine = ({ copied, missing }: PhotoCount) =>
  `Photos: ${copied}${missing > 0 ? `, and ${missing} listed without a file` : ''}.`;

function onlyFolder([folder, ...extra]: string[]): string {
  if (!folder || extra.length > 0) throw new OperatorError('Name one folder. See booth-vendor-sales --help.');
  return folder;
}

const phonesFollow = 'Each phone hands back its newer independent records when it next syncs.';

export const backupCommands: Command[] = [
  {
    name: 'backup',
    usage: 'FOLDER',
    summary: 'Copy the records and photos into a new folder. The server can keep running.',
    async run(args) {
      const folder = onlyFolder(parseArgs({ args, allowPositionals: true }).positionals);
      const count = await withContext((context) => backUp(context, folder, showProgress));
      console.log(`Backed up to ${folder}. ${photosLine(count)}`);
    },
  },
  {
    name: 'restore',
    usage: 'FOLDER [--replace]',
    summary: 'Load a backup from either database engine. Stop the server first.',
    async run(args) {
      const options = { replace: { type: 'boolean' } } as const;
      const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
      const folder = onlyFolder(positionals);
      const count = await withContext((context) =>
        restore(context, folder, { ...values, onProgress: showProgress }),
      );
      console.log(`Restored ${folder}. ${photosLine(count)}\n${phonesFollow}`);
    },
  },
  {
    name: 'mark-restored',
    usage: '',
    summary: 'Run this, before starting the server, after restoring the database with any other tool.',
    async run(args) {
      parseArgs({ args });
      await withContext(async ({ db, write }) => {
        await requireAccounts(db);
        await write(markRestored);
      });
      console.log(`The database is marked as restored. ${phonesFollow}`);
    },
  },
];
