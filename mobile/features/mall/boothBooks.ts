import type { BoothAccount } from '@booth/core/mall/wire';
import type { Desk } from './desk';

/** What each part of a booth's page is given. */
export interface BoothBooks {
  desk: Desk;
  boothId: string;
  account: BoothAccount;
  reload: () => void;
}
