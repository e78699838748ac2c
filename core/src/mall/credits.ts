import type { Rent, WorkCredit } from './records';

/** Credits granted, less credits applied to rent. */
export const creditBalance = (credits: readonly WorkCredit[], rents: readonly Rent[]): number =>
  credits.reduce((sum, { amountCents }) => sum + amountCents, 0) -
  rents.reduce((sum, { creditsAppliedCents }) => sum + creditsAppliedCents, 0);
