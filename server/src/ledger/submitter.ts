import { inGroups } from '../db/inGroups';
import type { Database } from '../db/tables';
import { accountDeleted, RequestRefused } from '../errors';
import type { WhenBusy } from './lockFeeds';
import { runSubmissions, type Outcome, type Submission } from './submissions';

/** A larger batch gains nothing from company, and would hold up the others. */
const MOST_ENTRIES_TO_GROUP = 50;
const MIDDLE_ID = '80000000';

export type Submit = (submission: Submission) => Promise<Outcome[]>;

/**
 * Submissions that arrive together run as one transaction. A group never waits for a feed that is
 * busy, say with an import, and never fails for one member's fault: those run again on their own.
 */
export function submitter({ write, engine }: Database): Submit {
  const run = (submissions: Submission[], whenBusy: WhenBusy) =>
    write((tx) => runSubmissions(tx, submissions, whenBusy));

  async function runGroup(submissions: Submission[]) {
    const answers = await run(submissions, 'skip').catch(() => undefined);
    return submissions.map((submission) => answers?.get(submission));
  }

  // While PostgreSQL works on one lane's group, the rules run for the other's. An account keeps to one lane,
  // so that its own requests never find its feed busy.
  const [first, second] = [inGroups(runGroup), inGroups(runGroup)];
  const inGroup = (submission: Submission) =>
    (engine === 'postgres' && submission.userId >= MIDDLE_ID ? second : first)(submission);

  return async (submission) => {
    const answer =
      (submission.entries.length <= MOST_ENTRIES_TO_GROUP ? await inGroup(submission) : undefined) ??
      (await run([submission], 'wait')).get(submission) ??
      accountDeleted();
    if (answer instanceof RequestRefused) throw answer;
    return answer;
  };
}
