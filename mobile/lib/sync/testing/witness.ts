/** Stands between the phones and the server, noting what was called saved and what the server accepted. */
import type { Command } from '@booth/core/schemas/commands';
import type { BatchEntry, BatchReply, BatchRequest } from '@booth/core/wire';
import type { OutboxEntry } from '../entry';

export interface Acceptance {
  command: Command;
  /** 0 before the restore and 1 after it. */
  history: number;
  version: number;
}

/** The same through every retry and repair, unlike its key. */
export const changeName = ({ at, command }: Pick<BatchEntry, 'at' | 'command'>) =>
  `${at} ${command.type} ${command.id}`;

export class Witness {
  history = 0;
  readonly saved = new Map<string, OutboxEntry>();
  readonly givenUp = new Set<string>();
  readonly mergeable = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly accepted = new Map<string, Acceptance[]>();

  async watch(request: Request, deliver: (request: Request) => Promise<Response>): Promise<Response> {
    if (!request.url.endsWith('/batch')) return deliver(request);
    const { commands } = (await request.clone().json()) as BatchRequest;
    const response = await deliver(request);
    const { outcomes = [] } = (await response.clone().json()) as Partial<BatchReply>;

    outcomes.forEach((outcome, index) => {
      if (!('version' in outcome)) return;
      const name = changeName(commands[index]!);
      const earlier = this.accepted.get(name) ?? [];
      // A stored outcome repeats its version. Any other version means that the command ran again.
      if (earlier.some(({ version }) => version === outcome.version)) return;
      const acceptance = {
        command: commands[index]!.command,
        history: this.history,
        version: outcome.version,
      };
      this.accepted.set(name, [...earlier, acceptance]);
    });
    return response;
  }

  inOrder(stands: (name: string) => boolean): Acceptance[] {
    return [...this.accepted]
      .flatMap(([name, runs]) => (stands(name) ? runs : []))
      .sort((a, b) => a.history - b.history || a.version - b.version);
  }
}
