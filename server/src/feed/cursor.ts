import { z } from 'zod';

/** How far a phone has read its feed, and in which history of the database. */
export interface Cursor {
  epoch: string;
  version: number;
}

export const formatCursor = ({ epoch, version }: Cursor) => `${epoch}.${version}`;

/** Empty, or left out, at first. */
export const cursorText = z
  .string()
  .regex(
    /^([0-9a-f]{1,32}\.\d{1,15})?$/,
    'That cursor is not one from this server. Leave it empty to start again.',
  )
  .optional();

export function parseCursor(text: string | undefined): Cursor | undefined {
  const [epoch, version] = text?.split('.') ?? [];
  return epoch ? { epoch, version: Number(version) } : undefined;
}

/** A cursor ahead of its feed also means a restore: one made by copying files back. */
export const isFromBeforeRestore = (cursor: Cursor, latest: Cursor) =>
  cursor.epoch !== latest.epoch || cursor.version > latest.version;
