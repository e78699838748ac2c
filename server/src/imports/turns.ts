import { RequestRefused } from '../errors';

const mostAtOnce = 6;
const mostPerAccount = 3;

/** Bounds the imports held in memory at once. A turn starts before the upload, since that is held too. */
export class Turns {
  private readonly users: string[] = [];

  async take<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const own = this.users.filter((user) => user === userId).length;
    if (this.users.length >= mostAtOnce || own >= mostPerAccount) {
      throw new RequestRefused(
        429,
        'busy',
        'Other files are being imported just now. Try again in a moment.',
      );
    }
    this.users.push(userId);
    try {
      return await work();
    } finally {
      this.users.splice(this.users.indexOf(userId), 1);
    }
  }
}
