/** The one write path: the phone and the server both run every change through `applyCommand`. */
import type { Ledger } from '../ledger/ledger';
import type { Change } from '../records';
import type { Command, CommandOf, CommandType } from '../schemas/commands';
import { readNotification, updateProfile } from './account';
import { createBooth, updateBooth } from './booths';
import { changeExpenseAmount, createExpense, deleteExpense, updateExpense } from './expenses';
import { addPhoto, removePhoto } from './itemPhotos';
import { createItem, deleteItem, restockItem, updateItem } from './items';
import type { Refusal } from './refusal';
import { Refused, Run, type CommandContext } from './run';
import { createSale, deleteSale, updateSale } from './sales';

export type CommandResult = { ok: true; changes: Change[] } | { ok: false; refusal: Refusal };

const rules: { [Type in CommandType]: (run: Run, command: CommandOf<Type>) => void } = {
  'profile.update': updateProfile,
  'notification.read': readNotification,
  'booth.create': createBooth,
  'booth.update': updateBooth,
  'item.create': createItem,
  'item.update': updateItem,
  'item.restock': restockItem,
  'item.addPhoto': addPhoto,
  'item.removePhoto': removePhoto,
  'item.delete': deleteItem,
  'sale.create': createSale,
  'sale.update': updateSale,
  'sale.delete': deleteSale,
  'expense.create': createExpense,
  'expense.update': updateExpense,
  'expense.changeAmount': changeExpenseAmount,
  'expense.delete': deleteExpense,
};

const mallCommands: readonly CommandType[] = ['sale.create', 'sale.delete'];

/** Pure: it reads the ledger and returns the changed rows, the command's own row first. */
export function applyCommand(ledger: Ledger, command: Command, context: CommandContext): CommandResult {
  if (context.mall && !mallCommands.includes(command.type)) {
    return { ok: false, refusal: { code: 'forbidden', message: 'Only the vendor can make this change.' } };
  }
  const run = new Run(ledger, context);
  try {
    (rules[command.type] as (run: Run, command: Command) => void)(run, command);
    return { ok: true, changes: run.changes };
  } catch (thrown) {
    if (thrown instanceof Refused) return { ok: false, refusal: thrown.refusal };
    throw thrown;
  }
}

/** Runs the command and, unless it is refused, writes its rows to the ledger. */
export function applyAndWrite(
  ledger: Ledger & { put(change: Change): void },
  command: Command,
  context: CommandContext,
): CommandResult {
  const result = applyCommand(ledger, command, context);
  if (result.ok) for (const change of result.changes) ledger.put(change);
  return result;
}
