import { RequestRefused } from './errors';

/** Bounds how much of one kind of heavy work runs at once, in all and for each account. The rest is refused. */
export class Turns {
  private readonly users: string[] = [];

  constructor(private readonly limits: { atOnce: number; perAccount: number; refusal: string }) {}

  async take<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const { atOnce, perAccount, refusal } = this.limits;
    const own = this.users.filter((user) => user === userId).length;
    if (this.users.length >= atOnce || own >= perAccount) throw new RequestRefused(429, 'busy', refusal);
    this.users.push(userId);
    try {
      return await work();
    } finally {
      this.users.splice(this.users.indexOf(userId), 1);
    }
  }
}
