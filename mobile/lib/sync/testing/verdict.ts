/** What must hold once the faults have stopped and every phone has synced. */
import assert from 'node:assert/strict';
import { kinds, type RowsByKind } from '@booth/core/records';
import { hasFailed, heldEntries, rowHeldUpBy } from '../entry';
import type { Phone } from './phone';
import { changeName, type Witness } from './witness';

const byId = <Row extends { id: string }>(rows: readonly Row[]) => new Map(rows.map((row) => [row.id, row]));

function checkAgreement(phone: Phone, server: RowsByKind) {
  const held = heldEntries(phone.outbox, rowHeldUpBy);
  const stuck = phone.outbox.filter((entry) => !hasFailed(entry) && !held.has(entry));
  assert.deepEqual(stuck, [], 'An entry neither went nor failed');

  const ownIds = new Set(phone.outbox.flatMap(({ command, rowIds }) => [command.id, ...rowIds]));
  // A failed sale is shown against whichever item it names now.
  for (const sale of server.sales) if (ownIds.has(sale.id)) ownIds.add(sale.itemId!);
  for (const { command } of phone.outbox) if ('itemId' in command) ownIds.add(command.itemId!);

  for (const kind of kinds) {
    const isShared = (row: { id: string; deletedAt: string | null }) => !row.deletedAt && !ownIds.has(row.id);
    const onServer: readonly RowsByKind[typeof kind][number][] = server[kind];
    assert.deepEqual(
      byId(phone.books.list(kind).filter(isShared)),
      byId(onServer.filter(isShared)),
      `The ${kind} differ`,
    );
  }
}

function checkEachChangeOnce(phones: Phone[], server: RowsByKind, witness: Witness) {
  const shown = new Set(phones.flatMap(({ outbox }) => outbox.map(changeName)));
  const stored = byId(kinds.flatMap((kind): { id: string; deletedAt: string | null }[] => server[kind]));

  for (const [name, { command }] of witness.saved) {
    const runs = witness.accepted.get(name) ?? [];
    assert.equal(new Set(runs.map(({ history }) => history)).size, runs.length, `Ran twice: ${name}`);
    if (shown.has(name) || witness.givenUp.has(name) || witness.mergeable.has(name)) continue;
    // Deleting a record withdraws the failed changes to it.
    if (witness.deletedIds.has(command.id) && runs.length === 0) continue;
    assert.ok(runs.length > 0, `Never reached the server: ${name}`);
    const isMalls =
      'boothId' in command && server.booths.find(({ id }) => id === command.boothId)?.mallId !== null;
    if (command.type.endsWith('.create') && !(isMalls && witness.history > 0)) {
      assert.ok(stored.has(command.id), `Lost: ${name}`);
    }
  }
}

/** Worked out afresh from the accepted commands, with none of the app's rules. */
function checkItems(phones: Phone[], server: RowsByKind, witness: Witness) {
  // A restore can undo a change whose second sending is refused. The phone then shows it as failed.
  const failed = new Set(phones.flatMap(({ outbox }) => outbox.filter(hasFailed).map(changeName)));
  const accepted = witness.inOrder(
    (name) => witness.history === 0 || !(failed.has(name) || witness.givenUp.has(name)),
  );
  const saleItems = new Map(server.sales.map((sale) => [sale.id, sale.itemId]));
  const editedSinceRestore = new Set(
    accepted
      .filter(({ history }) => history > 0)
      .flatMap(({ command }) => [command.id, saleItems.get(command.id)]),
  );
  const skus = server.items.map(({ boothId, sku }) => `${boothId} ${sku.toLowerCase()}`);
  assert.equal(new Set(skus).size, skus.length, 'Two items share a SKU');

  for (const item of server.items) {
    const sales = server.sales.filter(
      (sale) => sale.itemId === item.id && !sale.deletedAt && !sale.returnedOn,
    );
    assert.equal(
      item.unitsSold,
      sales.reduce((sum, sale) => sum + sale.quantity, 0),
      `Miscounted: ${item.id}`,
    );
    const isMalls = server.booths.some(({ id, mallId }) => id === item.boothId && mallId);
    if (witness.history > 0 && (isMalls || editedSinceRestore.has(item.id))) continue;

    const own = accepted.map(({ command }) => command).filter(({ id }) => id === item.id);
    const prices = own.flatMap((command) => ('priceCents' in command ? (command.priceCents ?? []) : []));
    assert.equal(item.priceCents, prices.at(-1), `Not the last price: ${item.id}`);
    assert.equal(
      item.restocks.length,
      own.filter(({ type }) => type === 'item.restock').length,
      `Restocks: ${item.id}`,
    );
    const removed = item.removals.reduce((sum, { units }) => sum + units, 0);
    if (witness.history === 0) {
      assert.ok(item.quantity + item.restocks.length >= item.unitsSold + removed, `Oversold: ${item.id}`);
    }
  }
}

export function checkOutcome(phones: Phone[], server: RowsByKind, witness: Witness) {
  for (const phone of phones) checkAgreement(phone, server);
  checkEachChangeOnce(phones, server, witness);
  checkItems(phones, server, witness);
}
