/**
 * The rows that make up a vendor's books, as stored and as sent.
 * Money is whole cents, an absent value is null, and a deleted row stays as a tombstone.
 */
import type { Day, Instant, Month } from './calendar';
import type { Membership, Notification, Payout, Rent, WorkCredit, Workday } from './mall/records';
import type { Currency } from './money';

export interface SyncedRow {
  id: string;
  /** Position in the owner's feed; 0 until the server has stored the row. */
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export const reminderLeads = ['sameDay', 'eveningBefore'] as const;
export const notificationTypes = ['sale', 'payout', 'rent', 'schedule'] as const;
export type NotificationType = (typeof notificationTypes)[number];

/** The account's own settings. Its id is the user's. */
export interface Profile extends SyncedRow {
  email: string;
  currency: Currency;
  reminderEnabled: boolean;
  reminderLead: (typeof reminderLeads)[number];
  pushTypes: Record<NotificationType, boolean>;
}

export interface Booth extends SyncedRow {
  name: string;
  label: string | null;
  /** Null for an independent booth. */
  mallId: string | null;
  /** Null for a mall booth that nobody has paired with yet. */
  vendorUserId: string | null;
  archived: boolean;
  commissionPct: number;
  cardFeePct: number;
}

export const itemStatuses = ['available', 'offBooth', 'sold', 'removed'] as const;
export type ItemStatus = (typeof itemStatuses)[number];
export const removalReasons = ['broken', 'missing', 'donated', 'kept', 'other'] as const;
export type RemovalReason = (typeof removalReasons)[number];

export interface Restock {
  id: string;
  addedOn: Day;
  units: number;
}

export interface Removal {
  removedOn: Day;
  units: number;
}

export interface Item extends SyncedRow {
  boothId: string;
  sku: string;
  /** The SKU that clashed at sync, kept until the vendor has been told. */
  replacedSku: string | null;
  title: string;
  description: string | null;
  /** Price and cost are per unit. A null cost is unknown, never zero. */
  priceCents: number;
  costCents: number | null;
  originalPriceCents: number | null;
  /** The price on the last tag printed. */
  taggedPriceCents: number | null;
  tags: string[];
  /** The cover. */
  photoUrl: string | null;
  morePhotoUrls: string[];
  status: ItemStatus;
  /** Units first acquired; see `unitsLeft` for what is in stock. */
  quantity: number;
  restocks: Restock[];
  /** Recounted from the item's sales whenever one changes. Returned sales do not count. */
  unitsSold: number;
  removals: Removal[];
  removedAt: Instant | null;
  removedReason: RemovalReason | null;
  acquiredOn: Day;
  source: string | null;
}

export interface Sale extends SyncedRow {
  boothId: string;
  itemId: string | null;
  freeTitle: string | null;
  /** Price, fee and cost are for the whole line, whatever its quantity. */
  priceCents: number;
  feeCents: number;
  /** Counts only while the sale has no item. */
  costCents: number | null;
  quantity: number;
  paidByCard: boolean;
  soldAt: Instant;
  /** Fixed when the sale is recorded, so that travel never moves it to another month. */
  soldOn: Day;
  source: 'self' | 'mall';
  recordedBy: string;
  returnedOn: Day | null;
  feeRefunded: boolean;
}

export const expenseKinds = ['rent', 'supplies', 'travel', 'other'] as const;
export type ExpenseKind = (typeof expenseKinds)[number];

export interface Expense extends SyncedRow {
  boothId: string;
  kind: ExpenseKind;
  /** The amount and day of the only charge, or of a monthly series' first. */
  amountCents: number;
  spentOn: Day;
  note: string | null;
  monthly: boolean;
  /** The last month charged; null while the series runs on. */
  endMonth: Month | null;
  /** Later amounts of a series, in month order. */
  amountChanges: { fromMonth: Month; amountCents: number }[];
}

export interface Rows {
  profiles: Profile;
  booths: Booth;
  items: Item;
  sales: Sale;
  expenses: Expense;
  memberships: Membership;
  payouts: Payout;
  rents: Rent;
  workdays: Workday;
  workCredits: WorkCredit;
  notifications: Notification;
}

export type Kind = keyof Rows;

export const kinds = [
  'profiles',
  'booths',
  'items',
  'sales',
  'expenses',
  'memberships',
  'payouts',
  'rents',
  'workdays',
  'workCredits',
  'notifications',
] as const satisfies readonly Kind[];

export type RowsByKind = { [K in Kind]: Rows[K][] };

/** A row together with the kind it belongs to. */
export type Change = { [K in Kind]: { kind: K; row: Rows[K] } }[Kind];

export function newProfile(id: string, email: string, at: Instant): Profile {
  return {
    ...newRow(id, at),
    email,
    currency: 'USD',
    reminderEnabled: false,
    reminderLead: 'eveningBefore',
    pushTypes: { sale: true, payout: true, rent: true, schedule: true },
  };
}

export function newRow(id: string, at: Instant): SyncedRow {
  return { id, version: 0, createdAt: at, updatedAt: at, deletedAt: null };
}
