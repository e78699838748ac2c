import type { Membership } from '@booth/core/mall/records';
import * as schemas from '@booth/core/mall/schemas';
import * as field from '@booth/core/schemas/fields';
import type { HTTPMethods } from 'fastify';
import { z } from 'zod';
import type { App, Context } from '../context';
import { atDesk } from './atDesk';
import { addBooth, changeBooth } from './booths';
import { boothAccount, itemsBySku, overview, salesIn } from './consoleViews';
import { deleteMistaken } from './deleteMistaken';
import { requireRole, type Desk } from './desk';
import { appoint, changeSettings, revoke } from './members';
import { issueCode } from './pairingCodes';
import { postPayout } from './payouts';
import { changeRent, grantCredit, setRent } from './rent';
import { addWorkday, cancelWorkday, changeWorkday, readWorkdays } from './workdays';

const paramsOf = (path: string) =>
  z.object({ mallId: field.id, ...(path.endsWith(':id') && { id: field.id }) });
type Params = { mallId: string; id: string };

const days = z.object({ from: field.day, to: field.day });
const nothing = z.object({});

/** Staff read. Only a manager reads a booth's money, and only a manager changes anything here. */
export function addConsoleRoutes(app: App, context: Context): void {
  const { db } = context;

  function view<Query>(
    role: 'staff' | 'manager',
    path: string,
    summary: string,
    querystring: z.ZodType<Query>,
    read: (caller: Membership, query: Query, id: string) => Promise<object>,
  ) {
    app.get(
      `/malls/:mallId${path}`,
      { schema: { summary, params: paramsOf(path), querystring } },
      async (request) => {
        const { mallId, id } = request.params as Params;
        return read(await requireRole(db, mallId, request.userId, role), request.query as Query, id);
      },
    );
  }

  function change<Body>(
    route: `${HTTPMethods} ${string}`,
    summary: string,
    body: z.ZodType<Body> | null,
    make: (desk: Desk, body: Body, id: string) => Promise<object>,
  ) {
    const [method, path] = route.split(' ') as [HTTPMethods, string];
    app.route({
      method,
      url: `/malls/:mallId${path}`,
      schema: { summary, params: paramsOf(path), ...(body && { body }) },
      handler(request) {
        const { mallId, id } = request.params as Params;
        return atDesk(context, request, { mallId, role: 'manager' }, (desk) =>
          make(desk, request.body as Body, id),
        );
      },
    });
  }

  view('staff', '', 'The mall, with its booths and members', nothing, (caller) =>
    overview(db, caller, context.now()),
  );
  view(
    'staff',
    '/items',
    'Items in stock whose SKU starts with this',
    z.object({ sku: field.sku.min(1, 'Enter a SKU.') }),
    async ({ mallId }, { sku }) => ({ items: await itemsBySku(db, mallId, sku) }),
  );
  view('staff', '/sales', 'The mall’s sales, newest first', days, ({ mallId }, range) =>
    salesIn(db, mallId, range),
  );
  view('staff', '/workdays', 'The mall’s schedule', days, async ({ mallId }, range) => ({
    workdays: await readWorkdays(db, mallId, range),
  }));
  view('manager', '/booths/:id', 'A booth’s payouts, rent and credits', nothing, ({ mallId }, _, id) =>
    boothAccount(db, mallId, id),
  );

  change('PATCH ', 'Change the mall’s settings', schemas.mallSettingsSchema, changeSettings);
  change('POST /booths', 'Add a booth', schemas.newBoothSchema, addBooth);
  change('PATCH /booths/:id', 'Rename or archive a booth', schemas.boothChangeSchema, (desk, body, id) =>
    changeBooth(desk, id, body),
  );
  change('POST /members', 'Add staff or a manager', schemas.newStaffSchema, appoint);
  change('DELETE /members/:id', 'Revoke a member, by user id', null, (desk, _, id) => revoke(desk, id));
  change('POST /pairing-codes', 'Make a pairing code', schemas.newPairingCodeSchema, (desk, { boothIds }) =>
    issueCode(desk, boothIds),
  );
  change('POST /payouts', 'Post a payout', schemas.newPayoutSchema, postPayout);
  change('DELETE /payouts/:id', 'Delete a mistaken payout', null, (desk, _, id) =>
    deleteMistaken(desk, 'payouts', id),
  );
  change('POST /rents', 'Set a booth’s rent for a month', schemas.rentSchema, setRent);
  change(
    'PATCH /rents/:id',
    'Mark rent paid, or apply credits to it',
    schemas.rentChangeSchema,
    (desk, body, id) => changeRent(desk, id, body),
  );
  change('DELETE /rents/:id', 'Delete a mistaken rent', null, (desk, _, id) =>
    deleteMistaken(desk, 'rents', id),
  );
  change('POST /credits', 'Grant a work credit', schemas.newCreditSchema, grantCredit);
  change('POST /workdays', 'Add a workday', schemas.newWorkdaySchema, addWorkday);
  change('PATCH /workdays/:id', 'Change a workday', schemas.workdayChangeSchema, (desk, body, id) =>
    changeWorkday(desk, id, body),
  );
  change('DELETE /workdays/:id', 'Cancel a workday', null, (desk, _, id) => cancelWorkday(desk, id));
}
