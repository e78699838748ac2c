import { hasAccounts } from '../account/users';
import type { Db } from '../db/tables';
import { OperatorError } from '../settings';

/** A wrong setting opens a new, empty database, on which a command would seem to succeed. */
export async function requireAccounts(db: Db): Promise<void> {
  if (!(await hasAccounts(db))) {
    throw new OperatorError(
      'This database has no accounts. Give DATA_DIR or DATABASE_URL as the server has it.',
    );
  }
}
