/** What the mall console and the pairing screen receive. Nothing here holds a vendor's cost or source. */
import type { Day, Instant } from '../calendar';
import type { Booth, Item, Sale } from '../records';
import type { MallSummary } from '../reports/mallSummaries';
import type { Mall, Membership, Notification, Payout, Rent, Role, WorkCredit, Workday } from './records';

export interface PairingReply {
  mall: Mall;
  booths: Booth[];
  version: number;
}

export type MemberStanding = Pick<Membership, 'userId' | 'role' | 'status'>;

export interface Member extends MemberStanding {
  /** Null once the account is deleted. */
  email: string | null;
}

export type MallBooth = Pick<Booth, 'id' | 'name' | 'label' | 'archived' | 'vendorUserId'>;

export interface MallOverview {
  mall: Mall;
  role: Role;
  /** In the mall's time zone. */
  today: Day;
  booths: MallBooth[];
  members: Member[];
}

export interface MallItem extends Pick<
  Item,
  'id' | 'boothId' | 'sku' | 'title' | 'priceCents' | 'photoUrl' | 'status'
> {
  boothName: string;
  unitsLeft: number;
  /** The whole SKU matches, and not only its start. These come first. */
  exact: boolean;
}

export interface MallSale extends Pick<
  Sale,
  'id' | 'boothId' | 'itemId' | 'priceCents' | 'feeCents' | 'quantity' | 'soldAt' | 'soldOn' | 'recordedBy'
> {
  title: string;
  sku: string | null;
}

export interface PairingCode {
  code: string;
  boothIds: string[];
  expiresAt: Instant;
}

/** One booth's money, newest first. */
export interface BoothAccount {
  payouts: Payout[];
  rents: Rent[];
  workCredits: WorkCredit[];
  creditBalanceCents: number;
  months: MallSummary[];
}

export interface ScheduleReply {
  /** Whether any of the caller's malls has scheduling on. */
  enabled: boolean;
  workdays: Workday[];
  workCredits: WorkCredit[];
  creditBalanceCents: number;
}

export interface NotificationsReply {
  notifications: Notification[];
  unreadCount: number;
}
