import { parseArgs } from 'node:util';
import { appointManager, createMall } from '../malls/createMall';
import { OperatorError } from '../settings';
import type { Command } from './command';
import { withContext } from './openContext';

const text = { type: 'string' } as const;
const usageOf = ({ name, usage }: Command) => new OperatorError(`Usage: booth-vendor-sales ${name} ${usage}`);

export const createMallCommand: Command = {
  name: 'create-mall',
  usage: '--name NAME --timezone ZONE --manager EMAIL [--fee PERCENT]',
  summary:
    'Create a mall and its first manager. ZONE is like America/Chicago, and the fee is 0 unless given.',
  async run(args) {
    const { values } = parseArgs({ args, options: { name: text, timezone: text, manager: text, fee: text } });
    const { name, timezone, manager, fee = '0' } = values;
    if (!name || !timezone || !manager) throw usageOf(createMallCommand);
    const mall = await withContext((context) =>
      createMall(context, {
        name,
        timezone,
        managerEmail: manager,
        defaultFeePct: Number(fee.replace(/%$/, '')),
      }),
    );
    console.log(`Created ${mall.name} (${mall.id}). ${manager} can now sign in and open the Mall tab.`);
  },
};

export const addManagerCommand: Command = {
  name: 'add-manager',
  usage: '--mall NAME_OR_ID --manager EMAIL',
  summary: 'Give a mall a manager, when none of its own can sign in.',
  async run(args) {
    const { mall, manager } = parseArgs({ args, options: { mall: text, manager: text } }).values;
    if (!mall || !manager) throw usageOf(addManagerCommand);
    const { name } = await withContext((context) => appointManager(context, mall, manager));
    console.log(`${manager} now manages ${name}.`);
  },
};
