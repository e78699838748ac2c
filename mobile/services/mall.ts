/** The mall console's requests, as plain values: a hook sends them, and can tell when one is sent again. */
import type { DayRange } from '@booth/core/calendar';
import type { Workday } from '@booth/core/mall/records';
import type * as schemas from '@booth/core/mall/schemas';
import type { BoothAccount, MallItem, MallOverview, MallSale, PairingCode } from '@booth/core/mall/wire';
import type { CommandOf } from '@booth/core/schemas/commands';
import type { z } from 'zod';
import type { Http } from './http';

type Body<Name extends keyof typeof schemas> = z.input<(typeof schemas)[Name]> & object;

export interface MallRequest<Data = unknown> {
  method: Parameters<Http>[0];
  path: string;
  body?: object;
  /** Never set: it carries the reply's type. */
  answer?: Data;
}

export type MallApi = ReturnType<typeof mallApi>;

export function mallApi(mallId: string) {
  const request = <Data>(method: MallRequest['method'], path: string, body?: object): MallRequest<Data> => ({
    method,
    path: `/malls/${mallId}${path}`,
    body,
  });
  return {
    overview: () => request<MallOverview>('GET', ''),
    itemsBySku: (sku: string) =>
      request<{ items: MallItem[] }>('GET', `/items?sku=${encodeURIComponent(sku)}`),
    sales: ({ from, to }: DayRange) =>
      request<{ sales: MallSale[]; more: boolean }>('GET', `/sales?from=${from}&to=${to}`),
    workdays: ({ from, to }: DayRange) =>
      request<{ workdays: Workday[] }>('GET', `/workdays?from=${from}&to=${to}`),
    boothAccount: (id: string) => request<BoothAccount>('GET', `/booths/${id}`),

    recordSale: (body: Omit<CommandOf<'sale.create'>, 'type'>): MallRequest => ({
      method: 'POST',
      path: '/sales',
      body,
    }),
    deleteSale: (id: string): MallRequest => ({ method: 'DELETE', path: `/sales/${id}` }),
    changeSettings: (body: Body<'mallSettingsSchema'>) => request('PATCH', '', body),
    addBooth: (body: Body<'newBoothSchema'>) => request('POST', '/booths', body),
    changeBooth: (id: string, body: Body<'boothChangeSchema'>) => request('PATCH', `/booths/${id}`, body),
    addStaff: (body: Body<'newStaffSchema'>) => request('POST', '/members', body),
    revoke: (userId: string) => request('DELETE', `/members/${userId}`),
    makePairingCode: (body: Body<'newPairingCodeSchema'>) =>
      request<PairingCode>('POST', '/pairing-codes', body),
    postPayout: (body: Body<'newPayoutSchema'>) => request('POST', '/payouts', body),
    deletePayout: (id: string) => request('DELETE', `/payouts/${id}`),
    setRent: (body: Body<'rentSchema'>) => request('POST', '/rents', body),
    changeRent: (id: string, body: Body<'rentChangeSchema'>) => request('PATCH', `/rents/${id}`, body),
    deleteRent: (id: string) => request('DELETE', `/rents/${id}`),
    grantCredit: (body: Body<'newCreditSchema'>) => request('POST', '/credits', body),
    addWorkday: (body: Body<'newWorkdaySchema'>) => request<Workday>('POST', '/workdays', body),
    changeWorkday: (id: string, body: Body<'workdayChangeSchema'>) =>
      request<Workday>('PATCH', `/workdays/${id}`, body),
    cancelWorkday: (id: string) => request('DELETE', `/workdays/${id}`),
  };
}
