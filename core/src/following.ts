// Past this many, mending an answer row by row is slower than working it out afresh.
const fewChanges = 2_000;

/** Rows never change in place, so the ends that two lists share are passed over without reading a row. */
function changesBetween<Row>(before: readonly Row[], after: readonly Row[], widestStretch: number) {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shorter && before[head] === after[head]) head++;
  while (head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  if (Math.max(before.length, after.length) - head - tail > widestStretch) return undefined;

  const added = new Set(after.slice(head, after.length - tail));
  const gone = before.slice(head, before.length - tail).filter((row) => !added.delete(row));
  return gone.length + added.size > fewChanges ? undefined : { gone, added: [...added] };
}

/**
 * Returns an `answerFor` that follows a list from one save to the next. It answers for only the rows that have
 * gone and come, and has `mend` work those two answers into the last.
 *
 * Finding changes that lie far apart costs a pass over the rows between them, so `widestStretch` is worth raising
 * only for an answer that costs more than a pass.
 */
export function following<Row, Answer>(
  answerFor: (rows: readonly Row[]) => Answer,
  mend: (last: Answer, gone: Answer, added: Answer) => Answer,
  widestStretch = 50,
): (rows: readonly Row[]) => Answer {
  let last: { rows: readonly Row[]; answer: Answer } | undefined;
  return (rows) => {
    if (last?.rows === rows) return last.answer;
    // A filter that handed back the very list it was given has nothing to filter, and costs nothing to ask again.
    const changes = last && last.answer !== last.rows && changesBetween(last.rows, rows, widestStretch);
    const answer =
      last && changes
        ? mend(last.answer, answerFor(changes.gone), answerFor(changes.added))
        : answerFor(rows);
    last = { rows, answer };
    return answer;
  };
}
