import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunksOf } from '../../db/chunks';

/** Visits every value, and lets other requests be answered along the way. */
export async function inTurns<Value>(values: Iterable<Value>, visit: (value: Value) => void): Promise<void> {
  for (const turn of chunksOf(values)) {
    for (const value of turn) visit(value);
    await letOthersRun();
  }
}
