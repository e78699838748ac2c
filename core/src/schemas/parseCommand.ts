import type { Refusal } from '../commands/refusal';
import { commandSchema, type Command } from './commands';

export type ParsedCommand = { ok: true; command: Command } | { ok: false; refusal: Refusal };

/** Checks a command's shape and tidies its text. The refusal names the first field at fault. */
export function parseCommand(input: unknown): ParsedCommand {
  const result = commandSchema.safeParse(input);
  if (result.success) return { ok: true, command: result.data };
  const [issue] = result.error.issues;
  const message = issue?.message ?? 'This change could not be read.';
  return { ok: false, refusal: { code: 'invalid', message, field: issue?.path[0]?.toString() } };
}
