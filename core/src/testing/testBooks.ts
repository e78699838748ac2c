import { applyAndWrite } from '../commands/apply';
import type { CommandContext } from '../commands/run';
import { MemoryLedger } from '../ledger/memoryLedger';
import { parseCommand } from '../schemas/parseCommand';

export const idNumber = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** One vendor's books, changed only through real commands. */
export function testBooks() {
  const ledger = new MemoryLedger();
  let lastId = 0;
  const newId = () => idNumber(++lastId);
  const userId = newId();

  /** Undefined when the command went through. */
  function attempt(command: object, context: Partial<CommandContext> = {}) {
    const parsed = parseCommand(command);
    if (!parsed.ok) return parsed.refusal;
    const at = '2026-04-10T09:00:00-07:00';
    const result = applyAndWrite(ledger, parsed.command, {
      userId,
      at,
      latestDay: '2026-04-10',
      mode: 'typed',
      ...context,
    });
    return result.ok ? undefined : result.refusal;
  }

  function run(
    command: { type: string; id?: string; [field: string]: unknown },
    context?: Partial<CommandContext>,
  ) {
    const id = command.id ?? newId();
    const refusal = attempt({ ...command, id }, context);
    if (refusal) throw new Error(refusal.message);
    return id;
  }

  const boothId = run({ type: 'booth.create', name: 'Booth 14' });
  const saleOf = (itemId: string | null, fields: object = {}) => ({
    type: 'sale.create',
    id: newId(),
    boothId,
    itemId,
    priceCents: 2500,
    soldAt: '2026-04-01T12:00:00-07:00',
    ...fields,
  });

  return {
    ledger,
    userId,
    boothId,
    newId,
    attempt,
    run,
    saleOf,
    addItem: (fields: object = {}, context?: Partial<CommandContext>) =>
      run({ type: 'item.create', boothId, title: 'Brass lamp', priceCents: 2500, ...fields }, context),
    item: (id: string) => ledger.row('items', id)!,
    sale: (id: string) => ledger.row('sales', id)!,
  };
}
