import type { MallOverview } from '@booth/core/mall/wire';
import type { MallApi } from '@/services/mall';

/** What every page of the console is given. */
export interface Desk extends MallOverview {
  api: MallApi;
  isManager: boolean;
  /** Fetches the mall, its booths and its members again. */
  reload: () => void;
}

export function emailOf({ members }: Desk, userId: string): string {
  return members.find((member) => member.userId === userId)?.email ?? 'Deleted account';
}

export const isRevoked = ({ members }: Desk, userId: string | null | undefined): boolean =>
  members.some((member) => member.userId === userId && member.status === 'revoked');

export function vendorOf(desk: Desk, { vendorUserId }: { vendorUserId: string | null }): string {
  return vendorUserId ? emailOf(desk, vendorUserId) : 'No vendor yet';
}
