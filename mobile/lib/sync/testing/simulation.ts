/** One vendor with two phones, a mall, and everything that can go wrong between them and the server. */
import assert from 'node:assert/strict';
import { heldEntries, isDelete, isSaleEdit, rowHeldUpBy } from '../entry';
import { diceFor, type Dice } from './dice';
import type { Disk } from './disk';
import { openMall } from './mallStaff';
import type { Deliver } from './network';
import { Phone } from './phone';
import { repairSomething, someChange } from './vendorChanges';
import { checkOutcome } from './verdict';
import { changeName, Witness } from './witness';
import type { World } from './world';

const steps = 45;
const email = 'vendor@example.com';
const hourMs = 3_600_000;

/** For proving that the simulation notices a broken server or phone. */
export interface PlantedFault {
  tamper?(deliver: Deliver): Deliver;
  disk?(): Disk;
}

/** Mending a refused sale sends its waiting edits as part of it, and no longer under their own names. */
function noteMergeable({ outbox }: Phone, witness: Witness) {
  for (const entry of heldEntries(outbox, rowHeldUpBy)) {
    if (isSaleEdit(entry.command) && !('returnedOn' in entry.command))
      witness.mergeable.add(changeName(entry));
  }
}

async function recordChange(phone: Phone, dice: Dice, witness: Witness) {
  noteMergeable(phone, witness);
  const commands = someChange(phone, dice);
  for (const { id } of commands.filter(isDelete)) witness.deletedIds.add(id);
  for (const entry of await phone.save(...commands)) witness.saved.set(changeName(entry), entry);
}

async function recordRepair(phone: Phone, dice: Dice, witness: Witness) {
  noteMergeable(phone, witness);
  for (const entry of await repairSomething(phone, dice)) witness.givenUp.add(changeName(entry));
}

function damageCache({ disk }: Phone, dice: Dice) {
  const key = dice.pick([...disk.values.keys()].filter((name) => name.startsWith('cache/')));
  if (key) disk.values.set(key, '{"unreadable');
}

async function settle(phones: Phone[]) {
  for (const phone of phones) {
    phone.network.faultPercent = 0;
    phone.disk.writesUntilFull = Infinity;
    await phone.network.deliverStragglers();
    await phone.restart();
  }
  for (let round = 0; round < 3; round++) for (const phone of phones) await phone.sync();
  for (const phone of phones) assert.equal(phone.engine.snapshot.link, 'online');
}

export async function simulate(world: World, seed: number, planted: PlantedFault = {}): Promise<void> {
  const dice = diceFor(`seed ${seed}`);
  const witness = new Witness();
  const toServer = planted.tamper?.(world.deliver) ?? world.deliver;
  await world.wipe();
  const vendor = await world.signIn(email);
  await vendor.post('/booths', { id: dice.id(), name: 'Booth 14' });

  const mall = dice.chance(40) ? await openMall(world, dice, email) : undefined;

  const phones: Phone[] = [];
  for (const name of ['first', 'second']) {
    const phone = new Phone({
      name: `${name} phone of seed ${seed}`,
      deliver: (request) => witness.watch(request, toServer),
      signIn: () => world.signIn(email),
      now: () => world.clock.now,
      disk: planted.disk?.(),
    });
    phone.clockErrorMs = dice.pick([0, 0, -5, 3, -9000, 100])! * hourMs + phones.length * 60_000;
    await (await phone.restart()).sync();
    phone.network.faultPercent = dice.pick([0, 20, 40, 60])!;
    phones.push(phone);
  }

  const backUpAt = dice.chance(30) ? dice.below(steps / 3) : Infinity;
  const restoreAt = backUpAt + 1 + dice.below((2 * steps) / 3 - 1);
  const restartAt = dice.chance(5) ? dice.below(steps) : Infinity;

  for (let step = 0; step < steps; step++) {
    const phone = dice.pick(phones)!;
    if (step === backUpAt) await world.backUp();
    if (step === restartAt) await world.restart();
    if (step === restoreAt) {
      await world.restore();
      witness.history = 1;
    }

    const actions: (() => unknown)[] = [
      ...Array(14).fill(() => recordChange(phone, dice, witness)),
      ...Array(7).fill(() => phone.sync()),
      ...Array(2).fill(() => recordRepair(phone, dice, witness)),
      () => Promise.all([phone.engine.sync(), recordChange(phone, dice, witness)]),
      () => Promise.all(phones.map((each) => each.sync())),
      ...Array(mall ? 5 : 0).fill(() => mall?.act()),
      () => phone.network.deliverStragglers(),
      () => phone.restart(),
      () => ((phone.disk.writesUntilKilled = dice.below(5)), phone.sync()),
      () => (phone.disk.writesUntilKilled = dice.below(5)),
      () => (phone.disk.writesUntilFull = phone.disk.writesUntilFull === Infinity ? dice.below(4) : Infinity),
      () => dice.chance(30) && world.expireTokens(vendor.id),
      // A restore can bring back only what some phone can still read.
      () => backUpAt === Infinity && (damageCache(phone, dice), phone.restart()),
    ];
    await dice.pick(actions)!();
    for (const each of phones) if (!each.isAlive) await each.restart();
  }

  await settle(phones);
  checkOutcome(phones, await world.rowsOf(email), witness);
}
