import type { Db } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    /** A workday that moves to another day is reminded of again. */
    reminders: {
      workday_id: string;
      date: string;
      /** Until then one process is sending it. Null once it has been sent. */
      claimed_until: string | null;
    };
  }
}

export async function createReminderTables(tx: Db) {
  await tx.schema
    .createTable('reminders')
    .addColumn('workday_id', 'text', (column) => column.notNull())
    .addColumn('date', 'text', (column) => column.notNull())
    .addColumn('claimed_until', 'text')
    .addPrimaryKeyConstraint('reminders_key', ['workday_id', 'date'])
    .execute();
}
