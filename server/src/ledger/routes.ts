import { limits } from '@booth/core/limits';
import * as field from '@booth/core/schemas/fields';
import { parseCommand } from '@booth/core/schemas/parseCommand';
import type { BatchOutcome, BatchReply } from '@booth/core/wire';
import { z } from 'zod';
import type { Routes } from '../context';
import { cursorText, parseCursor } from '../feed/cursor';
import { atDesk } from '../malls/atDesk';
import { isTillCommand, mallServedBy, runAtTill } from '../malls/till';
import { addCommandRoutes } from './commandRoutes';
import { idempotencyKey, keyOf } from './outcomes';
import { refusedOutcome, type Entry, type Outcome } from './submissions';
import { submitter } from './submitter';

const batchBody = z.object({
  cursor: cursorText,
  commands: z
    .array(z.object({ key: idempotencyKey, at: z.string().optional(), command: z.unknown() }))
    .max(limits.batchCommands, `A batch can hold up to ${limits.batchCommands} commands.`),
});

/** A malformed command is refused alone. A malformed time is only dropped: the phone's clock is not the vendor's fault. */
function readEntry({ key, at, command }: z.infer<typeof batchBody>['commands'][number]): Entry | Outcome {
  const parsed = parseCommand(command);
  if (!parsed.ok) return refusedOutcome(parsed.refusal);
  return { key, at: at && field.instant.safeParse(at).data, command: parsed.command };
}

export const ledgerRoutes: Routes = (app, context) => {
  const submit = submitter(context);

  addCommandRoutes(app, async (request, command) => {
    const mallId = isTillCommand(command) && (await mallServedBy(context.db, request.userId, command));
    if (mallId) {
      const body = await atDesk(context, request, { mallId, role: 'staff' }, (desk, caller) =>
        runAtTill(desk, caller, command),
      );
      return { status: 200, body };
    }

    const entries = [{ key: keyOf(request), command }];
    // A find may have been saved long before it is sent, and a SKU that clashes must not cost it.
    const mode = command.type === 'item.create' ? 'sync' : 'typed';
    const [outcome] = await submit({ userId: request.userId, now: context.now(), mode, entries });
    return outcome as Outcome;
  });

  app.post(
    '/batch',
    {
      bodyLimit: limits.batchBytes,
      schema: { summary: 'Run many commands, each with its own outcome', body: batchBody },
    },
    async ({ userId, body }): Promise<BatchReply> => {
      const read = body.commands.map(readEntry);
      const entries = read.filter((entry) => 'command' in entry);
      const ran = await submit({
        userId,
        now: context.now(),
        mode: 'sync',
        cursor: parseCursor(body.cursor),
        entries,
      });
      let next = 0;
      const outcomes = read.map((entry, index) => {
        const { status, body: answer } = 'command' in entry ? (ran[next++] as Outcome) : entry;
        return { key: body.commands[index]?.key, status, ...answer } as BatchOutcome;
      });
      return { outcomes };
    },
  );
};
