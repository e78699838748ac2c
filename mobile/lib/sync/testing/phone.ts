import type { Command } from '@booth/core/schemas/commands';
import { createHttp } from '@/services/http';
import { SyncEngine, type EngineSetup } from '../engine';
import type { OutboxEntry } from '../entry';
import { diceFor } from './dice';
import { Disk } from './disk';
import { Network, type Deliver } from './network';

export interface PhoneSetup {
  name: string;
  deliver: Deliver;
  signIn(): Promise<{ id: string; token: string }>;
  now(): Date;
  disk?: Disk;
  photoFiles?: EngineSetup['photoFiles'];
}

const noPhotos = { waitingIds: async () => [], uploadPart: async () => null, release: async () => {} };

/** The app's real sync engine, on a disk and a network that can be made to fail. */
export class Phone {
  readonly disk: Disk;
  readonly network: Network;
  engine!: SyncEngine;
  clockErrorMs = 0;
  private readonly dice;
  private account?: { id: string; token: string };
  private run = { isAlive: true };
  private ticks = 0;

  constructor(private readonly setup: PhoneSetup) {
    this.dice = diceFor(setup.name);
    this.disk = setup.disk ?? new Disk();
    this.network = new Network(setup.deliver, diceFor(`${setup.name} network`));
  }

  get isAlive() {
    return this.run.isAlive;
  }

  get books() {
    return this.engine.snapshot.books;
  }

  get outbox() {
    return this.engine.snapshot.outbox;
  }

  /** Never the same twice, so that a save's time identifies it. */
  now = () => new Date(this.setup.now().getTime() + this.clockErrorMs + this.ticks++);

  async restart(): Promise<this> {
    this.run.isAlive = false;
    const run = (this.run = { isAlive: true });
    this.disk.writesUntilKilled = Infinity;
    this.account ??= await this.setup.signIn();
    const send = (url: string, init: RequestInit) =>
      run.isAlive
        ? this.network.send(new Request(url, { ...init, signal: null }))
        : Promise.reject(new Error('Killed'));
    this.engine = await SyncEngine.open({
      userId: this.account.id,
      storage: this.disk.mount(run),
      http: createHttp({
        baseUrl: 'http://server.test',
        fetch: send as typeof fetch,
        token: this.account.token,
      }),
      photoFiles: this.setup.photoFiles ?? noPhotos,
      now: this.now,
      newId: this.dice.id,
      onChange: () => {},
      recordError: () => {},
    });
    return this;
  }

  async sync() {
    const link = await this.engine.sync();
    if (link === 'signedOut') {
      this.account = undefined;
      await this.restart();
    }
    return link;
  }

  /** The entries that the app called saved, or none if it refused them or was killed first. */
  async save(...commands: Command[]): Promise<OutboxEntry[]> {
    const before = this.ticks;
    const result = await this.engine.save(commands, { onRefusal: 'skip' });
    if (!result.ok || !this.isAlive) return [];
    const tickOf = (entry: OutboxEntry) =>
      Date.parse(entry.at) - this.setup.now().getTime() - this.clockErrorMs;
    return this.outbox.filter((entry) => tickOf(entry) >= before && tickOf(entry) < this.ticks);
  }
}
