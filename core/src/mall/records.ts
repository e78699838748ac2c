/** Rows that a mall writes into its members' feeds. */
import type { Day, Instant, Month } from '../calendar';
import type { NotificationType, SyncedRow } from '../records';

export interface Mall {
  id: string;
  name: string;
  timezone: string;
  scheduleEnabled: boolean;
  workCreditsEnabled: boolean;
  defaultFeePct: number;
}

export const roles = ['vendor', 'staff', 'manager'] as const;
export type Role = (typeof roles)[number];

export interface Membership extends SyncedRow {
  userId: string;
  mallId: string;
  role: Role;
  status: 'active' | 'revoked';
  mall: Mall;
}

export interface Payout extends SyncedRow {
  boothId: string;
  periodMonth: Month;
  amountCents: number;
  paidAt: Day;
  note: string | null;
}

export interface Rent extends SyncedRow {
  boothId: string;
  periodMonth: Month;
  amountCents: number;
  dueDate: Day;
  creditsAppliedCents: number;
  status: 'due' | 'paid' | 'overdue';
}

export interface Workday extends SyncedRow {
  mallId: string;
  userId: string;
  date: Day;
  shift: string;
}

export interface WorkCredit extends SyncedRow {
  boothId: string;
  amountCents: number;
  workdayId: string | null;
}

export interface Notification extends SyncedRow {
  userId: string;
  type: NotificationType;
  refId: string;
  title: string;
  message: string;
  readAt: Instant | null;
}
