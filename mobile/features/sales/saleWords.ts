import type { Sale } from '@booth/core/records';

export const sourceNames: Record<Sale['source'], string> = { self: 'Self', mall: 'Mall' };

export const feeNote = (feeCents: number, money: (cents: number) => string): string =>
  feeCents === 0 ? 'No fee' : `Fee ${money(feeCents)}`;
