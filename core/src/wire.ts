/** What travels between a phone and the server when they sync. */
import type { Instant } from './calendar';
import type { Profile, RowsByKind } from './records';
import type { Command } from './schemas/commands';

/** The body of every error reply. */
export interface Problem {
  code: string;
  message: string;
  field?: string;
}

export interface SignInReply {
  token: string;
  user: Profile;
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
