import { createUserTables } from '../account/tables';
import { createSignInTables } from '../auth/tables';
import { createImportTables } from '../imports/tables';
import { createLedgerTables } from '../ledger/tables';
import { createMallTables } from '../malls/tables';
import { createPhotoTables } from '../photos/tables';
import { createRecoveryTables } from '../recovery/tables';
import { createReminderTables } from '../reminders/tables';
import { createMetaTable } from './epoch';
import type { Database, Db } from './tables';

type Step = (tx: Db, engine: Database['engine']) => Promise<void>;

const FIRST_RELEASE: Step[] = [
  createMetaTable,
  createUserTables,
  createLedgerTables,
  createSignInTables,
  createPhotoTables,
  createRecoveryTables,
  createMallTables,
  createReminderTables,
  createImportTables,
];

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly Step[][] = [FIRST_RELEASE];
