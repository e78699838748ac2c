/** What travels between a phone and the server when they sync. */
import type { Instant } from './calendar';
import type { Change, RowsByKind } from './records';
import type { Command } from './schemas/commands';

/** The body of every error reply. */
export interface Problem {
  code: string;
  message: string;
  field?: string;
}

export interface SignInReply {
  token: string;
  user: { id: string; email: string; createdAt: Instant };
}

export interface BatchEntry {
  /** The command's idempotency key. */
  key: string;
  /** When the user acted, with their offset. Defaults to now. */
  at?: Instant;
  command: Command;
}

export interface BatchRequest {
  /** The sender's sync cursor. One from before a restore gets 409 `restored`, and nothing is run. */
  cursor?: string;
  commands: BatchEntry[];
}

/** Commands run in order and stand alone: a refused or malformed one does not stop the rest. */
export type BatchOutcome = { key: string; status: number } & ({ version: number } | Problem);

export interface BatchReply {
  outcomes: BatchOutcome[];
}

export interface SyncPage extends RowsByKind {
  cursor: string;
  more: boolean;
  /** The cursor is from before a restore: the rows start again from the beginning. */
  reset: boolean;
  /** How far this page reaches, and how far the feed does. */
  version: number;
  latestVersion: number;
}

/** The kinds that a phone can bring back after the server was restored from a backup. */
export const recoverableKinds = ['profiles', 'booths', 'sales', 'items', 'expenses'] as const;

export type RecoverableChange = Extract<Change, { kind: (typeof recoverableKinds)[number] }>;

export interface RecoveryRequest {
  /** The phone's cursor from before the restore, which says what the rows' versions count in. */
  cursor: string;
  rows: RecoverableChange[];
}

export interface RecoveryReply {
  recovered: number;
}
